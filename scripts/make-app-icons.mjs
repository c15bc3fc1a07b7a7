// Draws the character for the app icon, Android's adaptive icon, the splash and the web app's icons.
import { chromium } from "@playwright/test";
import { launchOptions } from "./browser.mjs";
import { serve } from "./serve.mjs";

const { server, url } = await serve("dist/web");
const browser = await chromium.launch(launchOptions);

/** Runs in the page: leaves only the empty Week tab's mascot, `zoom` times its size, with its point `focusY` centred. */
function isolate({ zoom, focusY, background }) {
  const mascot = document.querySelector('[data-testid="mascot"]');
  const centred = `translate(-50%, -${focusY}%) scale(${zoom})`;
  Object.assign(mascot.style, {
    position: "fixed",
    left: "50%",
    top: "50%",
    transform: centred,
    transformOrigin: `50% ${focusY}%`,
  });
  document.body.replaceChildren(mascot);
  document.body.style.background = background;
}

const SUNBURST = "repeating-conic-gradient(#EDB53F 0 15deg, #F2C766 0 30deg)";
const PICTURES = {
  icon: { pixels: 1024, zoom: 1.38, focusY: 53, background: SUNBURST },
  // Android may crop to the middle 61%.
  "adaptive-foreground": { pixels: 1024, zoom: 0.88, focusY: 55, background: "none" },
  "adaptive-background": { pixels: 1024, zoom: 0, focusY: 50, background: SUNBURST },
  splash: {
    pixels: 768,
    zoom: 1.2,
    focusY: 54,
    background: "radial-gradient(circle closest-side, #F3E5C4 99%, transparent)",
  },
  favicon: { pixels: 96, zoom: 2.04, focusY: 44.3, background: "none" },
};

const FILES = {
  ...Object.fromEntries(
    Object.entries(PICTURES).map(([name, picture]) => [`assets/images/${name}.png`, picture]),
  ),
  "public/icon-192.png": { ...PICTURES.icon, pixels: 192 },
  "public/icon-512.png": { ...PICTURES.icon, pixels: 512 },
  // A home screen may crop to a circle of 80%.
  "public/icon-maskable.png": { ...PICTURES.icon, pixels: 512, zoom: 1.1 },
};

for (const [path, { pixels, ...framing }] of Object.entries(FILES)) {
  const page = await browser.newPage({
    viewport: { width: 256, height: 768 },
    deviceScaleFactor: pixels / 256,
  });
  await page.goto(`${url}/?at=week`);
  await page.getByTestId("mascot").waitFor();
  await page.evaluate(isolate, framing);
  await page.screenshot({
    path,
    omitBackground: true,
    clip: { x: 0, y: 256, width: 256, height: 256 },
  });
}
await browser.close();
server.close();
