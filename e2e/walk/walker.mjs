// What the random walk can do to the app. Every touch is followed by a check of what is stored.
import { expect } from "@playwright/test";
import { MONDAY } from "../drive.mjs";
import { brokenInvariants } from "./invariants.mjs";
import { MEETINGS } from "./startingData.mjs";
import { storedData } from "./storedData.mjs";

const CONTROLS =
  ':is(button, input, textarea, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"])';
const OUT_OF_REACH = '[aria-hidden="true"] *, [aria-disabled="true"], [aria-label="Import JSON"]';
const PAUSE_MS = 30;

/** Runs in the page: lets the test make IndexedDB's writes fail. */
function allowWriteFaults() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...args) {
    if (globalThis.writesFail) throw new DOMException("the disk is full", "QuotaExceededError");
    return put.apply(this, args);
  };
}

/** Runs in the page: presses, or selects the text of, one of the controls whose name matches. */
function touchOne({ selector, pattern, roll }) {
  const nameOf = (each) => each.ariaLabel ?? each.textContent;
  const controls = [...document.querySelectorAll(selector)].filter(
    (each) => pattern.test(nameOf(each)) && each.checkVisibility({ visibilityProperty: true }),
  );
  const control = controls[Math.floor(roll * controls.length)];
  if (!control) return undefined;
  const touched = { name: nameOf(control), isField: control.matches("input, textarea") };
  if (touched.isField) {
    control.focus();
    control.select();
  } else control.click();
  return touched;
}

export async function createWalker(app, random) {
  const { page } = app;
  const devtools = await page.context().newCDPSession(page);
  const resume = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await page.addInitScript(allowWriteFaults);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId: "UTC" });

  const walker = {
    app,
    random,
    now: MONDAY.getTime(),
    zone: "UTC",
    /** The stored data, as of the last look. */
    data: undefined,
    /** The names of the controls touched so far. */
    trail: [],
    unlinkedIds: new Set(),
    pick: (list) => list[Math.floor(random() * list.length)],
    dayOf: (instant) => new Date(instant).toLocaleDateString("sv", { timeZone: walker.zone }),
    today: () => walker.dayOf(walker.now - (walker.data.settings.dayEndsAt ?? 0) * 3_600_000),

    async look() {
      await page.waitForTimeout(PAUSE_MS);
      const [data, text] = await Promise.all([
        storedData(page),
        page.evaluate(() => document.body.textContent),
      ]);
      walker.data = data;
      const crashes = text.match(/This screen failed|Nothing has been changed/g) ?? [];
      expect(
        [...crashes, ...brokenInvariants(walker.data, walker.now, walker.unlinkedIds)],
        `after ${walker.trail.slice(-12).join(" → ")}`,
      ).toEqual([]);
    },

    /** Touches any one control of that name, and types `text` if it is a field. False if there is none. */
    async touch(name, { text = "", within = "", enter = true, roll = random() } = {}) {
      const touched = await page.evaluate(touchOne, {
        selector: `${within} ${CONTROLS}:not(${OUT_OF_REACH})`,
        pattern: typeof name === "string" ? new RegExp(`^${name}$`) : name,
        roll,
      });
      if (!touched) return false;
      if (touched.isField) await page.keyboard.insertText(text);
      if (touched.isField && enter) await page.keyboard.press("Enter");
      walker.trail.push(touched.name);
      await walker.look();
      return true;
    },

    async moveClockTo(instant) {
      walker.now = Math.round(instant);
      await page.clock.setFixedTime(walker.now);
      await resume();
      await walker.look();
    },

    async travelTo(timezoneId) {
      await walker.look();
      const { completions } = walker.data;
      walker.zone = timezoneId;
      await devtools.send("Emulation.setTimezoneOverride", { timezoneId });
      await resume();
      await walker.look();
      expect(walker.data.completions, "travel moves no completion").toEqual(completions);
    },

    failWrites: (fail) => page.evaluate((value) => (globalThis.writesFail = value), fail),

    /** The calendar's stand-in forgets its events and its permission with the page. */
    async fillCalendar() {
      await page.evaluate(async (meetings) => {
        await globalThis.phone.library.requestCalendarPermissionsAsync();
        for (const meeting of meetings) globalThis.phone.add(meeting);
      }, MEETINGS);
      await walker.look();
    },

    async restart(address = page.url()) {
      await page.goto(address);
      await page.getByRole("heading").first().waitFor();
      await walker.fillCalendar();
    },
  };
  return walker;
}
