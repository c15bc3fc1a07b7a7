import ICAL from "ical.js";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, at, DAY, MONDAY, NOW } from "@/testing/records";
import { desiredEvents } from "../desiredEvents";
import { icsText } from "../icsFile";

const textOf = (data, now) => icsText(desiredEvents(data, { firstDay: MONDAY, days: 7 }), at(now));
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
