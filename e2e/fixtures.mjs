import { expect, test as base } from "@playwright/test";
import { seeded } from "../testing/makeBackup.mjs";
import { drive, MONDAY, setTextScale } from "./drive.mjs";

export { expect };

/** `app` is a fresh install. A console warning, an error or a request to another host fails the test. */
export const test = base.extend({
  textScale: [1, { option: true }],
  async app({ page, baseURL, textScale }, use) {
    const faults = [];
    page.on(
      "console",
      (message) => ["warning", "error"].includes(message.type()) && faults.push(message.text()),
    );
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("request", (request) => request.url().includes(baseURL) || faults.push(request.url()));
    await page.clock.setFixedTime(MONDAY);
    await page.addInitScript(`Math.random = (${seeded})(1)`);
    await setTextScale(page, textScale);
    await page.goto("/");
    await use(drive(page));
    expect(faults).toEqual([]);
  },
});
