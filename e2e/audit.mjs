import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "./fixtures.mjs";

/** Runs in the page: text that is cut short, spills out of its box or runs off the side. */
function clippedText() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  // These have one line by design, and lead to the whole name.
  const mayBeShortened = (text) =>
    scrollsSideways(text) || text.closest('[data-testid="block"], [aria-label^="Focus timer"]');
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const spills = text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 3;
      const isOffScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      const hasEllipsis = getComputedStyle(text).textOverflow === "ellipsis";
      return isOffScreen || (spills && !(hasEllipsis && mayBeShortened(text)));
    })
    .map((text) => text.textContent);
}

/** Runs in the page. With no graphics card, drawing the character's loops takes most of a check's time. */
function pauseEndlessAnimations() {
  for (const each of document.getAnimations())
    if (each.effect.getComputedTiming().endTime === Infinity) each.pause();
}

/** Fails the test, and carries on, if what is on screen has an axe violation or clipped text. */
export async function audit({ page, settle }, scene) {
  await page.evaluate(pauseEndlessAnimations);
  await settle();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft([...found, ...(await page.evaluate(clippedText))], scene).toEqual([]);
}
