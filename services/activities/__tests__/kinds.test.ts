import fc from "fast-check";
import { deleteCompletion } from "@/services/done/editCompletions";
import { finishActivity } from "@/services/done/finishActivity";
import { mergeWith } from "@/services/merge/merge";
import { saveRules } from "@/services/planner/rules";
import { swapChoices } from "@/services/planner/swap";
import { acceptedBlocks } from "@/services/planner/weeks";
import { addNamesToPool } from "@/services/pools/addNames";
import { activitySchema } from "@/services/records/activity";
import { loadTemplate, saveTemplate } from "@/services/templates/templates";
import { addDays, dayOf, daysBetween, firstDayOfWeek } from "@/services/time/days";
import { oddsByPool } from "@/services/wheel/odds";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, at, dataWith, DAY, MINUTE, MONDAY, NOW, plain, rules } from "@/testing/records";
import { updateActivities } from "../editActivities";

const tax = (more) => activity("Tax", { once: true, dueDay: "2027-01-08", weekdays: [4], ...more });
const withTax = (more) => fiveBlockWeek({ activities: [tax(more), activity("Run")] });
const finishTax = (data) => finishActivity(data, { activityId: "tax" }, at());
const daysOf = (data, id) =>
  acceptedBlocks(data, MONDAY, 21).flatMap((each) => (each.activityId === id ? each.homeDay.slice(8) : []));

test("a one-off's Done ticks its block on another day and archives it; taking it back restores both", () => {
  const data = withTax();
  const done = finishTax(data);
  expect([done.activities[0].archived, done.blocks[3].status, done.completions[0].day]).toEqual([
    true,
    "done",
    MONDAY,
  ]);
  const back = deleteCompletion(done, done.completions[0].id, at());
  expect(back).toMatchObject({
    blocks: data.blocks,
    activities: [{ archived: false, dueDay: "2027-01-08" }, {}],
  });
});

test("a one-off has one block to come across all weeks, and is planned first once that is missed", () => {
  const data = planned(withTax({ dueDay: undefined, required: true }), "2027-01-11");
  expect(daysOf(data, "tax")).toEqual(["07"]);
  expect(swapChoices(data, acceptedBlocks(data, "2027-01-14", 1)[0], at()).choices).toEqual([]);
  expect(daysOf(planned(withTax({ weekdays: undefined }), "2027-01-11", at(NOW + 6 * DAY)), "tax")).toEqual([
    "04",
    "11",
  ]);
});

test("a rest holds from one week into the next", () => {
  const data = planned(fiveBlockWeek({ activities: [activity("Mop", { everyDays: 4 })] }), "2027-01-11");
  expect(daysOf(data, "mop")).toEqual(["04", "08", "12"]);
});

test("typing or loading a crossed-off name brings it back without its due day, which a template leaves out", () => {
  const done = finishTax(saveTemplate(withTax(), { name: "Spring", activityIds: ["tax"] }, at()));
  const [template] = done.templates;
  expect([template.activities[0].once, template.activities[0].dueDay]).toEqual([true, undefined]);
  for (const again of [
    addNamesToPool(done, { poolId: "evening", names: ["tax"] }, at()),
    loadTemplate(done, { template, poolId: "evening" }, at()),
  ])
    expect(again.activities).toMatchObject([{ archived: false, once: true, dueDay: undefined }, {}]);
});

test("in a merge, a new completion crosses a one-off off, whichever record is newer", () => {
  const shared = withTax();
  const sides = [
    finishTax(shared),
    updateActivities(shared, { ids: ["tax"], edits: { weight: 5 } }, at(NOW + DAY)),
  ];
  for (const [ours, theirs] of [sides, [...sides].reverse()]) {
    const merged = mergeWith(ours, theirs);
    expect(merged.activities[0]).toMatchObject({ archived: true, weight: 5 });
    expect(plain(mergeWith(merged, theirs))).toEqual(plain(merged));
  }
});

test("45 minutes take two blocks in a plan, count as 45, and take three quarter hours", () => {
  const data = planned(
    dataWith({ activities: [activity("Run", { minutes: 45, durationBlocks: 2 })], ruleSets: [rules()] }),
  );
  const [{ id: blockId, blocks }] = data.blocks;
  expect([blocks, finishActivity(data, { activityId: "run", blockId }, at()).completions[0].minutes]).toEqual(
    [2, 45],
  );
  expect(
    saveRules(data, { rules: rules({ blockMinutes: 15 }), keepMinutes: true }, at()).activities[0]
      .durationBlocks,
  ).toBe(3);
});

test.each([
  [{ required: true, minPerWeek: 3, maxPerWeek: 2 }, "maximum per week must not be below the minimum"],
  [{ everyDays: 1 }, "days between must be 2 to 365"],
  [{ weekdays: [] }, "choose at least one weekday"],
])("%j is refused", (fields, message) => {
  expect(activitySchema.safeParse(activity("Run", fields)).error.issues[0].message).toBe(message);
});

test("the wheel offers an activity exactly when its kind allows, across midnights, clock changes and week starts", () => {
  setTimeZone("America/Santiago");
  const kind = fc.record(
    {
      once: fc.constantFrom(true, false, false),
      everyDays: fc.integer({ min: 2, max: 9 }),
      weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
      maxPerWeek: fc.integer({ min: 1, max: 3 }),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(
    kind,
    fc.nat(6),
    fc.array(fc.nat(2000), { minLength: 30, maxLength: 40 }),
    (fields, weekStart, waits) => {
      let [data, now, promised] = [
        dataWith({ activities: [activity("Run", fields)] }),
        Date.parse("2027-08-28"),
        undefined,
      ];
      for (const minutes of waits) {
        const today = dayOf((now += minutes * MINUTE));
        const done = data.completions.map(({ day }) => day);
        const isAllowed =
          !(fields.once && done.length > 0) &&
          !done.some((day) => daysBetween(day, today) < fields.everyDays) &&
          (fields.weekdays?.includes(new Date(now).getDay()) ?? true) &&
          !(done.filter((day) => day >= firstDayOfWeek(today, weekStart)).length >= fields.maxPerWeek);
        const on = (day) => oddsByPool(data, day, () => weekStart).get("evening")[0];
        expect(!on(today).off).toBe(isAllowed);
        promised = on(today).backOn;
        if (promised) expect([on(promised).off, !!on(addDays(promised, -1)).off]).toEqual([undefined, true]);
        if (isAllowed) data = finishActivity(data, { activityId: "run" }, at(now));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test.each([
  ["its next block", [], ["04", "05"]],
  ["the blocks that the user placed", [3, 4], ["04", "07", "08"]],
])("a planned activity that becomes a one-off keeps its past and %s", (_, pins, days) => {
  const week = fiveBlockWeek({ activities: [activity("Tax")] });
  const blocks = week.blocks.map((block, index) => ({ ...block, pinned: pins.includes(index) }));
  const edited = updateActivities(
    { ...week, blocks },
    { ids: ["tax"], edits: { once: true } },
    at(NOW + DAY),
  );
  expect(daysOf(edited, "tax")).toEqual(days);
});
