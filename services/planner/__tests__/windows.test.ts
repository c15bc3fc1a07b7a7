import fc from "fast-check";
import { ruleSetSchema } from "@/services/records/ruleSet";
import { timeOfMinutes } from "@/services/time/clockTime";
import { rules, windows } from "@/testing/records";
import { resnapped, steppedTime, withTypedWindow } from "../windows";

test.each([
  ["22:10", "6", [...windows([6], "22:00", "24:00"), ...windows([0], "00:00", "06:00")]],
  ["24:00", "0:40", windows([0], "00:00", "01:00")],
  ["12 am", "12 am", windows([6], "00:00", "24:00")],
  ["22:00", "6:01", undefined],
  ["3", "3", undefined],
])("Saturday from %s to %s", (startText, endText, expected) => {
  const typed = { weekdays: [6], startText, endText };
  expect(withTypedWindow(rules({ availability: [] }), typed).availability).toEqual(expected);
});

test("the part after midnight may not overlap the next day's windows", () => {
  const current = rules({ availability: windows([2], "00:30", "02:00") });
  const { error } = withTypedWindow(current, { weekdays: [1], startText: "22", endText: "1" });
  expect(error).toBe("the Tuesday window 00:00–01:00 overlaps 00:30–02:00");
});

test.each([
  ["end", "12:00 AM", -1, "23:30"],
  ["end", "24:00", 1, "00:30"],
  ["end", "00:30", -1, "24:00"],
  ["start", "11:30 PM", 1, "00:00"],
  ["start", "12:00 AM", -1, "23:30"],
  ["start", "9:10", -1, "09:00"],
  ["start", "9:20", 1, "09:30"],
])("the %s %s steps by %i to %s", (edge, text, by, expected) => {
  expect(timeOfMinutes(steppedTime(text, edge, by, 30))).toBe(expected);
});

const monday = (start, end, ...poolIds) => ({ weekday: 1, start, end, poolIds });

test.each([
  ["11:00", [monday("09:00", "10:30", "a"), monday("10:30", "11:00", "b")]],
  ["10:30", [monday("09:00", "10:00", "a"), monday("10:00", "10:30", "b")]],
])("two pools that meet inside a block stay apart, the later one ending at %s", (end, expected) => {
  expect(resnapped([monday("10:15", end, "b"), monday("09:00", "10:15", "a")], 30)).toEqual(expected);
});

test("snapping leaves valid windows, loses no free time, and gives pools only blocks that they reached into", () => {
  const stretch = fc.tuple(fc.integer({ min: 1, max: 5 }), fc.constantFrom(undefined, [], ["a"], ["a", "b"]));
  const covering = (list, minutes) =>
    list.find(({ start, end }) => start <= timeOfMinutes(minutes) && timeOfMinutes(minutes) < end);
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 12 }), (stretches) => {
      let reached = 0;
      const before = stretches.flatMap(([quarters, poolIds]) => {
        const times = [reached, (reached += 15 * quarters)].map(timeOfMinutes);
        return poolIds ? monday(...times, ...poolIds) : [];
      });
      const after = resnapped(before, 30);
      expect(ruleSetSchema.safeParse(rules({ availability: after })).error).toBeUndefined();
      for (let block = 0; block < reached; block += 30) {
        const claims = [block, block + 15].flatMap((minutes) => covering(before, minutes) ?? []);
        const allowed = claims.length > 0 ? claims.map(({ poolIds }) => poolIds) : [undefined];
        expect(allowed).toContainEqual(covering(after, block)?.poolIds);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
