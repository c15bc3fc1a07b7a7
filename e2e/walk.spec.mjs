import { seeded } from "../testing/makeBackup.mjs";
import { MONDAY } from "./drive.mjs";
import { expect, test } from "./fixtures.mjs";
import { sample } from "./tours.mjs";

const STEPS = Number(process.env.WALK_STEPS ?? 150);
const SEEDS = (process.env.WALK_SEEDS ?? "1,2").split(",").map(Number);
const ZONES = ["Pacific/Auckland", "America/Los_Angeles", "Asia/Kathmandu", "Europe/Berlin"];
const TEXTS = ["Piano", "study ", "", "09:15", "22:00", "👨‍👩‍👧 قراءة", "x".repeat(61), "- a\n- b", '"<b>;\\'];
const CONTROLS =
  ':is(button, input, textarea, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"])';

/** Runs in the page: lets the test make IndexedDB's writes fail. */
function allowWriteFaults() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    if (globalThis.writesFail) throw new DOMException("the disk is full", "QuotaExceededError");
    return put.apply(this, args);
  };
}

// The walk sets the time zone itself, which Chromium allows only if Playwright has not.
test.use({ timezoneId: "", reducedMotion: "reduce" });

for (const seed of SEEDS) {
  test(`a random walk of ${STEPS} steps, seed ${seed}, ends with data that exports and imports unchanged`, async ({
    app,
    page,
  }) => {
    test.setTimeout(120_000 + STEPS * 1500);
    const random = seeded(seed);
    const pick = (list) => list[Math.floor(random() * list.length)];
    const devtools = await page.context().newCDPSession(page);
    const resume = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    const failWrites = (fail) => page.evaluate((value) => (globalThis.writesFail = value), fail);
    let now = MONDAY.getTime();
    await page.addInitScript(allowWriteFaults);
    await app.load(sample());

    const upsets = [
      () => page.reload().then(() => page.getByRole("heading").first().waitFor()),
      () => failWrites(true),
      () => failWrites(false),
      () => page.clock.setFixedTime((now += 17 * 3_600_000)).then(resume),
      () => devtools.send("Emulation.setTimezoneOverride", { timezoneId: pick(ZONES) }).then(resume),
    ];
    async function touchSomething() {
      const reachable = page.locator(
        `${CONTROLS}:visible:not([aria-hidden="true"] *, [aria-disabled="true"], [aria-label="Import JSON"])`,
      );
      const control = pick(await reachable.elementHandles());
      const isField = await control.evaluate((element) =>
        element.matches("input, textarea") ? !element.select() : element.click(),
      );
      if (!isField) return;
      await control.evaluate((field) => field.focus());
      await page.keyboard.insertText(pick(TEXTS));
      await page.keyboard.press("Enter");
    }

    for (let step = 0; step < STEPS; step++) {
      await (random() < 0.08 ? pick(upsets)() : touchSomething());
      await page.waitForTimeout(30);
      expect(
        await page.getByText(/This screen failed|Nothing has been changed/).allTextContents(),
        `step ${step}`,
      ).toEqual([]);
    }

    await page.goto("/");
    const before = await app.exported();
    await app.press("Delete all data");
    await app.field("Type DELETE to confirm").fill("DELETE");
    await app.press("Delete all data");
    await app.load(before);
    expect(await app.exported()).toEqual({
      ...before,
      settings: { ...before.settings, timezone: expect.any(String) },
    });
  });
}
