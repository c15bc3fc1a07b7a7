// Photographs every screen and sheet into screenshots/, and makes the README's strip. Arguments name tours to run.
import fs from "node:fs";
import { chromium } from "@playwright/test";
import { drive, MONDAY, PHONE, setTextScale } from "../e2e/drive.mjs";
import { sample, tours } from "../e2e/tours.mjs";
import { seeded } from "../testing/makeBackup.mjs";
import { launchOptions } from "./browser.mjs";
import { serve } from "./serve.mjs";

const SMALL = { width: 320, height: 568 };
const LOOKS = {
  light: {},
  dark: { colorScheme: "dark" },
  "small-light": { viewport: SMALL },
  "small-dark": { viewport: SMALL, colorScheme: "dark", long: true },
  "small-large-text": { viewport: SMALL, long: true, textScale: 2 },
};
const STRIPS = {
  "docs/screens.png": ["spin", "spin-result", "pools", "calendar-preview"],
  "docs/calendar-states.png": ["refused", "choose", "preview", "progress", "partial-failure", "summary"].map(
    (state) => `calendar-${state}`,
  ),
};

const asked = process.argv.slice(2);
const { server, url } = await serve("dist/stand-in");
const browser = await chromium.launch(launchOptions);

async function photograph([look, { long, textScale, ...options }]) {
  for (const name of asked.length > 0 ? asked : Object.keys(tours)) {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, ...options });
    const app = drive(page);
    await page.clock.setFixedTime(MONDAY);
    await page.addInitScript(`Math.random = (${seeded})(1)`);
    await setTextScale(page, textScale);
    await page.goto(url);
    const stop = async (scene) => {
      await app.settle();
      await page.screenshot({ path: `screenshots/${look}/${scene}.png` });
    };
    await tours[name](app, stop, sample({ long }));
    await page.close();
  }
}

async function makeStrip([path, scenes]) {
  const page = await browser.newPage({ viewport: { width: 1600, height: 900 } });
  const images = scenes.map((scene) => {
    const picture = fs.readFileSync(`screenshots/light/${scene}.png`, "base64");
    return `<img src="data:image/png;base64,${picture}" style="width:0;flex:1;border-radius:24px">`;
  });
  await page.setContent(
    `<main style="display:flex;gap:14px;padding:14px;background:#231A14">${images.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path });
}

await Promise.all(Object.entries(LOOKS).map(photograph));
if (asked.length === 0) await Promise.all(Object.entries(STRIPS).map(makeStrip));
await browser.close();
server.close();
