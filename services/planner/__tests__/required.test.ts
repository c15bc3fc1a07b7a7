import fc from "fast-check";
import { timeOfMinutes } from "@/services/time/clockTime";
import hardCases from "@/testing/files/planner-hard-cases.json";
import { activity, at, completion, dataWith, DAY, MONDAY, NOW, rules, windows } from "@/testing/records";
import { generateDraft } from "../generate";
import { brokenRules } from "./checker";
import { canFit } from "./solver";

const BEFORE = NOW - 7 * DAY;

function outcomeOf({ required, ...ruleEdits }) {
  const activities = required.map((each, index) =>
    activity(`A${index}`, { ...each, required: true, maxPerWeek: each.minPerWeek }),
  );
  const {
    plans: [plan],
    blocks,
  } = generateDraft(dataWith({ ruleSets: [rules(ruleEdits)], activities }), MONDAY, at(BEFORE));
  expect(brokenRules({ plan, blocks, activities, timeZone: "UTC", now: BEFORE })).toEqual([]);
  const isWhole = plan.unplacedRequired.length === 0;
  return {
    isWhole,
    isSpread:
      isWhole &&
      new Set(blocks.map(({ activityId, start }) => activityId + start.slice(0, 10))).size === blocks.length,
  };
}

test.each(hardCases.map((each, index) => [index, each]))(
  "hard case %i is placed whole, on separate days if it can be",
  (_, { everythingFits, separateDays, ...week }) => {
    expect(outcomeOf(week)).toEqual({ isWhole: everythingFits, isSpread: separateDays });
  },
);

test("a random week is placed whole, and on separate days, exactly when an exhaustive search can", () => {
  const windowOf = (hour) =>
    fc.option(
      fc
        .integer({ min: 2, max: 7 })
        .map((halves) => ({ start: timeOfMinutes(hour * 60), end: timeOfMinutes(hour * 60 + halves * 30) })),
      { freq: 3 },
    );
  const week = fc.record({
    breakBlocks: fc.nat(2),
    dailyCapBlocks: fc.constantFrom(0, 0, 2, 4, 5, 8),
    availability: fc
      .array(fc.tuple(windowOf(7), windowOf(18)), { minLength: 7, maxLength: 7 })
      .map((days) =>
        days.flatMap((day, weekday) => day.flatMap((window) => (window ? { weekday, ...window } : []))),
      ),
    required: fc.array(
      fc.record({
        durationBlocks: fc.integer({ min: 1, max: 4 }),
        minPerWeek: fc.integer({ min: 1, max: 5 }),
        dailyLimit: fc.nat(2),
      }),
      { minLength: 2, maxLength: 5 },
    ),
  });
  const property = fc.property(fc.noBias(week), (each) => {
    expect(outcomeOf(each)).toEqual({ isWhole: canFit(each), isSpread: canFit(each, 1) });
  });
  fc.assert(property, { seed: 1, numRuns: 300, endOnFailure: true });
});

test("what was done by a spin counts toward the minimum", () => {
  const data = dataWith({
    activities: [
      activity("Run", { required: true, minPerWeek: 3 }),
      activity("Read", { required: true, minPerWeek: 2 }),
    ],
    completions: [completion("run", NOW), completion("run", NOW + DAY)],
    ruleSets: [rules({ availability: windows([3, 4, 5], "18:00", "18:30") })],
  });
  expect(generateDraft(data, MONDAY, at(NOW + 2 * DAY)).blocks.map(({ activityId }) => activityId)).toEqual([
    "run",
    "read",
    "read",
  ]);
});
