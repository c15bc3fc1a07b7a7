import fc from "fast-check";
import { changeSettings } from "@/services/records/data";
import { addDays } from "@/services/time/days";
import cases from "@/testing/files/planner-cases.json";
import {
  activity,
  at,
  completion,
  dataWith,
  DAY,
  MONDAY,
  NOW,
  plain,
  rules,
  windows,
} from "@/testing/records";
import { blocksFromSeed, generateDraft } from "../generate";
import { brokenRules } from "./checker";

const BEFORE = NOW - 7 * DAY;
const layoutOf = ({ blocks }) => blocks.map(({ start, activityId }) => `${start.slice(5, 16)} ${activityId}`);
const draft = (ruleEdits, activities, week = MONDAY) =>
  generateDraft(dataWith({ ruleSets: [rules(ruleEdits)], activities }), week, at(BEFORE));

test.each(cases.map((each, index) => [index, each]))(
  "solver case %i comes out whole exactly if it fits",
  (_, { required, everythingFits, ...ruleEdits }) => {
    const activities = required.map((each) => activity(each.name, { ...each, required: true }));
    const {
      plans: [plan],
      blocks,
    } = draft(ruleEdits, activities);
    expect(plan.unplacedRequired.length === 0).toBe(everythingFits);
    expect(brokenRules({ plan, blocks, activities, timeZone: "UTC", now: BEFORE })).toEqual([]);
  },
);

test.each([
  ["UTC", "2027-01-04"],
  ["America/New_York", "2027-03-08"],
  ["America/New_York", "2027-11-01"],
  ["Europe/Berlin", "2027-03-22"],
  ["America/Santiago", "2027-08-30"],
  ["Australia/Lord_Howe", "2027-03-29"],
  ["Asia/Kathmandu", "2027-06-07"],
])("random plans keep every rule in %s, week of %s", (timeZone, week) => {
  setTimeZone(timeZone);
  const timeAt = (half) => `${String(Math.floor(half / 2)).padStart(2, "0")}:${half % 2 ? "30" : "00"}`;
  const dayCuts = fc.tuple(fc.uniqueArray(fc.nat(48), { maxLength: 6 }), fc.nat(3));
  const availability = fc.array(dayCuts, { minLength: 7, maxLength: 7 }).map((days) =>
    days.flatMap(([cuts, gap], weekday) =>
      cuts
        .sort((a, b) => a - b)
        .slice(1)
        .flatMap((end, index) =>
          index === gap
            ? []
            : {
                weekday,
                start: timeAt(cuts[index]),
                end: timeAt(end),
                poolIds: [["work"], ["work", "evening"]][end % 7],
              },
        ),
    ),
  );
  const ruleEdits = fc.record({
    poolIds: fc.constant(["evening", "work", "home"]),
    availability,
    blockMinutes: fc.constantFrom(15, 30),
    dailyCapBlocks: fc.constantFrom(0, 0, 3, 12),
    breakBlocks: fc.nat(2),
  });
  const nearDay = fc.integer({ min: -9, max: 9 }).map((ahead) => addDays(week, ahead));
  const meeting = fc.tuple(fc.nat(10_080), fc.integer({ min: 1, max: 300 })).map(([start, length]) => ({
    from: Date.parse(week) + start * 60_000,
    to: Date.parse(week) + (start + length) * 60_000,
  }));
  const kind = fc.oneof(
    fc.constant({}),
    fc.record({ once: fc.constant(true), dueDay: fc.option(nearDay, { nil: undefined }) }),
    fc.record(
      {
        everyDays: fc.integer({ min: 2, max: 9 }),
        weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
        maxPerWeek: fc.integer({ min: 1, max: 6 }),
      },
      { requiredKeys: [] },
    ),
  );
  const fields = fc.record({
    kind,
    doneDaysAgo: fc.array(fc.nat(8), { maxLength: 3 }),
    durationBlocks: fc.integer({ min: 1, max: 8 }),
    required: fc.boolean(),
    minPerWeek: fc.nat(14),
    dailyLimit: fc.nat(3),
    archived: fc.constantFrom(false, false, false, true),
    poolIds: fc.constantFrom(["evening"], ["evening", "other"], ["other"], ["work"], ["home"]),
  });
  const property = fc.property(
    ruleEdits,
    fc.array(fields, { minLength: 1 }),
    fc.integer({ min: -7000, max: 9000 }),
    fc.array(meeting, { maxLength: 20 }),
    fc.array(nearDay, { maxLength: 2 }),
    (edits, list, minutes, busy, daysOff) => {
      const activities = list.map(({ kind, ...each }, index) => activity(`A${index}`, { ...each, ...kind }));
      const now = Date.parse(week) + minutes * 60_000;
      const completions = activities.flatMap(({ id, doneDaysAgo }) =>
        doneDaysAgo.map((ago) => completion(id, now - ago * DAY)),
      );
      const data = changeSettings(dataWith({ ruleSets: [rules(edits)], activities, completions }), {
        daysOff,
      });
      const { plans, blocks } = generateDraft(data, week, { ...at(now, minutes), busy });
      expect(blocks).toMatchObject(blocksFromSeed(data, plans[0], busy));
      expect(
        brokenRules({ plan: plans[0], blocks, activities, completions, busy, daysOff, timeZone, now }),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: week.length + timeZone.length, numRuns: 40 });
});

test("required activities take separate days, earliest first, and share one only when the days run out", () => {
  const activities = [
    activity("Run", { required: true, minPerWeek: 3 }),
    activity("Read", { required: true, minPerWeek: 1 }),
  ];
  expect(layoutOf(draft({ availability: windows([1, 2], "09:00", "10:00") }, activities))).toEqual([
    "01-04T09:00 run",
    "01-04T09:30 read",
    "01-05T09:00 run",
    "01-05T09:30 run",
  ]);
});

test("one activity that can never fit does not keep the others from fitting", () => {
  const activities = [
    [1, "Short"],
    [2, "Long"],
    [16, "Endless"],
  ].map(([durationBlocks, name]) => activity(name, { required: true, durationBlocks }));
  const { plans } = draft(
    { availability: [...windows([1], "09:00", "10:00"), ...windows([2], "09:00", "09:30")] },
    activities,
  );
  expect(plans[0].unplacedRequired).toEqual([{ activityId: "endless", missing: 1 }]);
});

test("a new draft replaces the last, with a new seed", () => {
  const data = dataWith({ ruleSets: [rules()] });
  const first = generateDraft(data, MONDAY, at(NOW, 1));
  const second = generateDraft(first, MONDAY, at(NOW, 2));

  expect(layoutOf(second)).not.toEqual(layoutOf(first));
  expect([second.plans.length, second.blocks.length]).toEqual([1, 20]);
});

test("a plan's stored seed gives its blocks again, and another seed does not", () => {
  const data = plain(generateDraft(dataWith({ ruleSets: [rules()] }), MONDAY, at(NOW + DAY)));
  const [plan] = data.plans;
  const layoutFrom = (seed) => layoutOf({ blocks: blocksFromSeed(data, { ...plan, seed }) });
  expect(layoutFrom(plan.seed)).toEqual(layoutOf(data));
  expect(layoutFrom(plan.seed + 1)).not.toEqual(layoutOf(data));
});

test("windows are wall-clock times, and a time that does not exist is skipped", () => {
  setTimeZone("America/New_York");
  const availability = [...windows([0], "02:00", "03:00"), ...windows([0], "09:00", "09:30")];
  expect(layoutOf(draft({ availability }, [activity("Run")], "2027-03-08"))).toEqual(["03-14T13:00 run"]);
});

test("a break holds across touching windows and across midnight", () => {
  const availability = [...windows([1], "23:30", "24:00"), ...windows([2], "00:00", "01:00")];
  expect(layoutOf(draft({ availability, breakBlocks: 1 }, [activity("Run")]))).toEqual([
    "01-04T23:30 run",
    "01-05T00:30 run",
  ]);
});

test("what was done by a spin today counts toward today's limit", () => {
  const data = dataWith({
    activities: [activity("Run", { dailyLimit: 1 })],
    completions: [completion("run", NOW)],
    ruleSets: [rules()],
  });
  expect(layoutOf(generateDraft(data, MONDAY, at()))[0]).toBe("01-05T09:00 run");
});
