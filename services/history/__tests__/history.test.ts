import fc from "fast-check";
import { contrast } from "@/services/utils/color";
import { activity, completion, dataWith, DAY, MONDAY, NOW } from "@/testing/records";
import { statsOf } from "../stats";
import { bestStreak, currentStreak } from "../streaks";

const doneAt = (instants) => instants.map((instant) => completion("run", instant));
const daysAgo = (days) => doneAt(days.map((ago) => NOW - ago * DAY));
const streaksOf = (completions, today = MONDAY) => [
  currentStreak(completions, today),
  bestStreak(completions, today),
];

test("streaks count local days across a clock change", () => {
  setTimeZone("Europe/Berlin");
  expect(
    streaksOf(
      doneAt(["2027-03-27T12:00+01:00", "2027-03-28T12:00+02:00", "2027-03-29T12:00+02:00"]),
      "2027-03-29",
    ),
  ).toEqual([3, 3]);
  expect(streaksOf(doneAt(["2027-01-03T22:59Z", "2027-01-03T23:01Z"]))).toEqual([2, 2]);
});

test.each([
  ["runs back from yesterday", [1, 2], [2, 2]],
  ["ends after a day off", [2, 3], [0, 2]],
  ["runs back from tomorrow after a flight west, but not from later", [-5, -1, 0, 1], [3, 3]],
  ["may be years long", Array.from({ length: 800 }, (_, day) => day), [800, 800]],
])("a streak %s", (_, days, streaks) => {
  expect(streaksOf(daysAgo(days))).toEqual(streaks);
});

test("over any period the bars stay few, and every chart adds up to the history", () => {
  setTimeZone("America/Santiago");
  const days = fc
    .nat(4000)
    .chain((reach) => fc.array(fc.integer({ min: -3, max: reach }), { minLength: 1, maxLength: 60 }));
  const property = fc.property(
    days,
    fc.constantFrom("week", "month", "all"),
    fc.nat(6),
    (list, period, weekStart) => {
      const { bars, completions, minutes } = statsOf(
        dataWith({ completions: daysAgo(list) }),
        period,
        MONDAY,
        weekStart,
      );
      expect(bars.length).toBeLessThanOrEqual(31);
      expect(bars.reduce((sum, { count }) => sum + count, 0)).toBe(
        period === "all" ? list.length : completions.length,
      );
      expect(minutes).toBe(30 * completions.length);
    },
  );
  fc.assert(property, { seed: 1 });
});

test("time goes to categories, with the uncategorized and the deleted apart", () => {
  const data = dataWith({
    categories: [{ id: "body", name: "Body", color: "#62B3A6" }],
    activities: [activity("Run", { categoryId: "body" }), activity("Read")],
    completions: [
      ["run", 50],
      ["run", 10],
      ["read", 20],
      ["gone", 5],
    ].map(([id, minutes]) => completion(id, NOW, { minutes })),
  });
  expect(
    statsOf(data, "week", MONDAY, 1).time.parts.map(({ name, minutes }) => `${name} ${minutes}`),
  ).toEqual(["Body 60", "Uncategorized 20", "Deleted activity 5"]);
});

test("no two parts of the time look alike, and a colour that is alone stays", () => {
  const colors = ["#F2D98A", "#7FA6D1", "#F2D98A", "#F3E5C4"];
  const activities = colors.map((color, at) => activity(`A${at}`, { color }));
  const completions = activities.map(({ id }, at) => completion(id, NOW, { minutes: 40 - at }));
  const { parts } = statsOf(dataWith({ activities, completions }), "week", MONDAY, 1).time;
  const [first, alone, second, third] = parts.map(({ color }) => color);
  expect([first, alone]).toEqual(colors.slice(0, 2));
  for (const pair of [
    [first, second],
    [first, third],
    [second, third],
  ])
    expect(contrast(...pair)).toBeGreaterThan(1.3);
});
