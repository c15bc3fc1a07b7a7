import ICAL from "ical.js";
import { removeBlock } from "@/services/planner/editBlocks";
import { placeBlock } from "@/services/planner/placeBlock";
import { acceptedBlocks } from "@/services/planner/weeks";
import { fiveBlockWeek, planned, plannedAnew } from "@/testing/plans";
import { activity, at, DAY, MONDAY, NOW } from "@/testing/records";
import { icsText } from "../icsFile";
import { recordShared, weekFile } from "../sharedFiles";

const textOf = (data, now = NOW) => icsText(weekFile(data, MONDAY, now), at(now));
const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents("vevent").map((each) => new ICAL.Event(each));

test("a name stays text, whatever it holds, on lines of at most 75 bytes", () => {
  const name = `a,b;c\\n\nEND:VEVENT ${"漢🎸".repeat(20)}`;
  const text = textOf(fiveBlockWeek({ activities: [activity("Run", { name })] }));
  expect(eventsIn(text).map(({ summary }) => summary)).toEqual(Array(5).fill(`👟 ${name}`));
  expect(Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test("UIDs stay the same between exports, and the sequence grows", () => {
  const data = fiveBlockWeek({ device: { reminderMinutes: 15 } });
  const [first, second] = [NOW, NOW + DAY].map((now) => eventsIn(textOf(data, now)));
  expect(second.map(({ uid }) => uid)).toEqual([...new Set(first.map(({ uid }) => uid))]);
  expect(second[0].sequence).toBeGreaterThan(first[0].sequence);
  expect(textOf(data)).toContain("TRIGGER:-PT15M");
});

test("a deleted activity's event does not outrank the one that has its title", () => {
  const [event] = eventsIn(textOf({ ...fiveBlockWeek(), activities: [] }));
  expect(event.sequence).toBe(0);
});

test("the file is made on Hermes too, which has no crypto", () => {
  Object.defineProperty(globalThis, "crypto", { value: undefined, writable: true });
  expect(eventsIn(textOf(fiveBlockWeek()))).toHaveLength(5);
});

describe("a calendar that imports one file after another, all in the same minute", () => {
  let held;
  beforeEach(() => void (held = new Map()));

  function share(data, { week = MONDAY, imported = true, now = NOW } = {}) {
    const file = weekFile(data, week, now);
    for (const event of imported ? eventsIn(icsText(file, at(now))) : [])
      if (event.sequence > (held.get(event.uid)?.sequence ?? -1)) held.set(event.uid, event);
    return recordShared(data, file, at(now));
  }

  function expectJust(data, count) {
    const live = [...held.values()].filter(
      ({ component }) => component.getFirstPropertyValue("status") !== "CANCELLED",
    );
    expect(live.map(({ startDate }) => startDate.toJSDate().getTime()).sort()).toEqual(
      acceptedBlocks(data, MONDAY, 14).map(({ from }) => from),
    );
    expect(live).toHaveLength(count);
  }

  test("holds only the new plan after Regenerate, even if a file was left out", () => {
    const second = share(plannedAnew(share(fiveBlockWeek())), { imported: false });
    expectJust(share(plannedAnew(second)), 5);
  });

  test("gets a cancelled event back with its block", () => {
    const first = share(fiveBlockWeek());
    const second = share(removeBlock(first, { blockId: first.blocks[0].id }, at()));
    expectJust(second, 4);
    expectJust(share({ ...second, blocks: first.blocks }), 5);
  });

  test("keeps another week's events, and a block that moved there", () => {
    const both = share(share(planned(fiveBlockWeek(), "2027-01-11")), { week: "2027-01-11" });
    const [{ id: blockId, activityId }] = both.blocks;
    expectJust(share(placeBlock(both, { blockId, activityId, from: NOW + 8 * DAY }, at())), 10);
  });

  test("weeks long past are forgotten", () => {
    const later = share(planned(share(fiveBlockWeek()), "2027-03-01"), {
      week: "2027-03-01",
      now: NOW + 56 * DAY,
    });
    expect(later.device.sharedFiles.events.map(({ day }) => day.slice(0, 7))).toEqual(
      Array(5).fill("2027-03"),
    );
  });
});
