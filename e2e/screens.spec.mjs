import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./fixtures.mjs";
import { sample, tours } from "./tours.mjs";

/** Runs in the page: text that spills out of its box or off the side. An ellipsis and a sideways strip are meant. */
function clippedText() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const spills = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 3;
      const isOffScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      return isOffScreen || (spills && getComputedStyle(text).textOverflow !== "ellipsis");
    })
    .map((text) => text.textContent);
}

const LOOKS = {
  light: {},
  dark: { colorScheme: "dark" },
  "at 320×568 with 200% text and 60-character names": { viewport: { width: 320, height: 568 }, textScale: 2 },
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use(options);
    for (const [name, tour] of Object.entries(tours)) {
      test(`${name}: no axe violation, and no clipped text`, async ({ app, page }) => {
        async function stop(scene) {
          await app.settle();
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const found = violations.flatMap(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
          expect.soft([...found, ...(await page.evaluate(clippedText))], scene).toEqual([]);
        }
        await tour(app, stop, sample({ long: !!options.textScale }));
      });
    }
  });
}
