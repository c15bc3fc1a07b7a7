import fc from "fast-check";
import { deleteActivity, updateActivities } from "@/services/activities/editActivities";
import { saveActivity } from "@/services/activities/saveActivity";
import { setBlockStatus } from "@/services/done/editCompletions";
import { finishActivity } from "@/services/done/finishActivity";
import { acceptDraft } from "@/services/planner/accept";
import { generateDraft } from "@/services/planner/generate";
import { saveRules } from "@/services/planner/rules";
import { swapBlock, swapChoices } from "@/services/planner/swap";
import { acceptedBlocks } from "@/services/planner/weeks";
import { addNamesToPool } from "@/services/pools/addNames";
import { activityFieldsSchema } from "@/services/records/activity";
import { changeSettings, emptyData } from "@/services/records/data";
import { saveTemplate } from "@/services/templates/templates";
import { fiveBlockWeek, planned } from "@/testing/plans";
import {
  activity,
  at,
  completion,
  dataWith,
  DAY,
  MINUTE,
  MONDAY,
  NOW,
  plain,
  pool,
  rules,
  windows,
} from "@/testing/records";
import { mergeWith } from "../merge";
import { mergeSummary } from "../summary";

const mark = (data, index, status, context = at()) =>
  setBlockStatus(data, { id: data.blocks[index]?.id, status }, context);
const rename = (data, id, name, when) => updateActivities(data, { ids: [id], edits: { name } }, at(when));
const inBlocksOf = (data, blockMinutes, when) =>
  saveRules(data, { rules: { ...rules(), ...data.ruleSets[0], blockMinutes }, keepMinutes: true }, at(when));
const withTemplate = (data, activityIds) => saveTemplate(data, { name: "Routine", activityIds }, at());
const namesIn = (records) => records.map(({ name }) => name);

test("an activity typed on each side becomes one, with both histories", () => {
  const side = (id, more) =>
    dataWith({ activities: [activity("Yoga", { id, ...more })], completions: [completion(id, NOW)] });
  const [ours, theirs] = [side("ours"), side("theirs", { name: "yoga", tags: ["calm"] })];
  expect(mergeWith(ours, theirs)).toMatchObject({
    activities: [{ id: "ours", name: "Yoga", tags: ["calm"] }],
    completions: [{ activityId: "ours" }, { activityId: "ours" }],
  });
  expect(mergeSummary(ours, theirs)).toEqual([
    "It adds 1 completion.",
    "It joins with yours: the activity Yoga.",
  ]);
});

test.each([
  ["in a pool of the same name", [["their-evening"]], 1],
  ["in no pool", [[]], 1],
  ["in another pool", [["study"]], 2],
  ["twice", [["their-evening"], ["their-evening"]], 3],
])("a namesake that the file has %s", (_, memberships, count) => {
  const theirs = dataWith({
    pools: [{ ...pool("EVENING"), id: "their-evening" }, pool("Study")],
    activities: memberships.map((poolIds, index) => activity("Read", { id: `theirs-${index}`, poolIds })),
  });
  expect(mergeWith(dataWith({ activities: [activity("Read")] }), theirs).activities).toHaveLength(count);
});

test.each([
  [["run"], ["Routine"]],
  [["read"], ["Routine", "Routine (2)"]],
])("beside our template of Run, one of %j leaves %j", (ids, names) => {
  expect(
    namesIn(mergeWith(withTemplate(dataWith(), ["run"]), withTemplate(dataWith(), ids)).templates),
  ).toEqual(names);
});

test.each(["planned", "done"])(
  "a block swapped and %s here, and done there: their completion ticks nothing",
  (status) => {
    const week = fiveBlockWeek();
    const ours = mark(swapBlock(week, { blockId: week.blocks[0].id }, at()), 0, status);
    const { blocks, completions } = mergeWith(ours, mark(week, 0, "done"));
    expect(blocks).toEqual(ours.blocks);
    expect(completions).toHaveLength(ours.completions.length + 1);
    expect([completions.at(-1).activityId, completions.at(-1).planBlockId]).toEqual([
      week.blocks[0].activityId,
      undefined,
    ]);
  },
);

test.each([
  ["planned", "done", "done", 1],
  ["done", "planned", "done", 1],
  ["done", "done", "done", 1],
  ["skipped", "done", "done", 1],
  ["planned", "skipped", "skipped", 0],
])("a block %s here and %s there is %s", (here, there, status, count) => {
  const week = fiveBlockWeek();
  const { blocks, completions } = mergeWith(mark(week, 0, here), mark(week, 0, there));
  expect([blocks[0].status, completions.length]).toEqual([status, count]);
});

test("a rename there wins over a later unchanged save, or a new block size, here", () => {
  const theirs = rename(dataWith(), "run", "Jog", NOW);
  const saved = saveActivity(
    dataWith(),
    { id: "run", fields: activityFieldsSchema.parse(activity("Run")) },
    at(NOW + DAY),
  );
  expect(mergeWith(saved, theirs).activities[2].name).toBe("Jog");
  expect(mergeWith(inBlocksOf(dataWith(), 15, NOW + DAY), theirs).activities[2]).toMatchObject({
    name: "Jog",
    durationBlocks: 2,
  });
  expect(mergeWith(rename(dataWith(), "run", "Sprint", NOW + DAY), theirs).activities[2].name).toBe("Sprint");
});

test("of two plans for a week ours stays, their completions count, and the summary says so", () => {
  const [ours, theirs] = [fiveBlockWeek(), mark(fiveBlockWeek(), 0, "done")];
  expect(mergeWith(ours, theirs)).toMatchObject({
    plans: [ours.plans[0], { status: "archived" }],
    completions: theirs.completions,
  });
  expect(mergeSummary(ours, theirs)).toContain(
    "Your plan for 4 – 10 Jan stays. The file's is set aside, and its completions count.",
  );
});

test("a preview that was accepted there is accepted here", () => {
  const ours = generateDraft(dataWith({ ruleSets: [rules()] }), MONDAY, at());
  const theirs = mark(acceptDraft(ours, undefined, at()), 0, "done");
  expect(mergeWith(ours, theirs)).toMatchObject({ plans: [{ status: "accepted" }], blocks: theirs.blocks });
});

test.each(["planned", "done"])(
  "a block %s there does not return under a longer swap that took its time",
  (status) => {
    const activities = ["Read", "Run"].map((name) => activity(name, { required: true }));
    const week = planned(
      dataWith({
        activities: [...activities, activity("Film", { durationBlocks: 2 })],
        ruleSets: [rules({ availability: windows([2], "09:00", "10:00") })],
      }),
    );
    const ours = swapBlock(deleteActivity(week, "run", at()), { blockId: week.blocks[0].id }, at());
    const theirs = mark(week, 1, status);
    const { blocks, completions } = mergeWith(ours, theirs);
    expect(blocks).toMatchObject([{ activityId: "film", blocks: 2 }]);
    expect(completions).toHaveLength(theirs.completions.length);
    expect(mergeSummary(ours, theirs)).toContain("It leaves out 1 block that your plans have no place for.");
  },
);

test("pools and categories of one name become one, and Swap works in the file's plans", () => {
  const body = { id: "body", name: "Body", color: "#62B3A6" };
  const ours = dataWith({ pools: [{ ...pool("EVENING"), id: "ours" }], categories: [body], activities: [] });
  const theirs = fiveBlockWeek({
    pools: [pool("Study"), pool("Evening", 1)],
    categories: [{ ...body, id: "theirs" }],
    activities: [activity("Run", { categoryId: "theirs" }), activity("Read")],
  });
  const merged = mergeWith(ours, theirs);
  expect([namesIn(merged.pools), merged.categories, merged.activities[0].categoryId]).toEqual([
    ["EVENING", "Study"],
    [body],
    "body",
  ]);
  expect(swapChoices(merged, { block: merged.blocks[0], plan: merged.plans[0] }, at()).choices).toHaveLength(
    1,
  );
});

test("lengths keep their minutes in the block size that stays, and the summary names one that is cut", () => {
  const halves = dataWith({ activities: [activity("Hike", { durationBlocks: 12 }), activity("Cook")] });
  const quarters = dataWith({ activities: [activity("Tea")], ruleSets: [rules({ blockMinutes: 15 })] });
  const lengths = ({ activities }) => activities.map(({ durationBlocks }) => durationBlocks);
  expect([lengths(mergeWith(quarters, halves)), lengths(mergeWith(halves, quarters))]).toEqual([
    [1, 16, 2],
    [16, 2, 1],
  ]);
  for (const sides of [
    [quarters, halves],
    [halves, quarters],
  ])
    expect(mergeSummary(...sides)).toContain("Hike is cut from 6 h to 4 h.");
});

test("only an empty app takes the file's settings", () => {
  const theirs = changeSettings(dataWith(), { soundOn: false, calendarId: "7" });
  expect(mergeWith(emptyData("UTC"), theirs).settings).toMatchObject({
    soundOn: false,
    calendarId: undefined,
  });
  expect(mergeWith(dataWith(), theirs).settings.soundOn).toBe(true);
});

test("after a week on two devices, merging twice equals once, and either way no completion is lost or doubled", () => {
  const idIn = (list, n) => list[n % list.length]?.id ?? "gone";
  const openBlock = (data, n) => data.blocks.indexOf(acceptedBlocks(data, MONDAY)[n % 6]?.block);
  const uses = [
    (data, n, context) =>
      addNamesToPool(data, { poolId: "evening", names: [["Yoga", "Run", "Tea"][n % 3]] }, context),
    (data, n, context) =>
      updateActivities(
        data,
        {
          ids: [idIn(data.activities, n)],
          edits: { name: n % 2 ? "Yoga" : `A${n}`, durationBlocks: 1 + (n % 3) },
        },
        context,
      ),
    (data, n, context) => deleteActivity(data, idIn(data.activities, n), context),
    (data, n, context) =>
      finishActivity(data, { activityId: idIn(data.activities, n), source: "manual" }, context),
    (data, n, context) => mark(data, openBlock(data, n), "done", context),
    (data, n, context) => mark(data, openBlock(data, n), n % 2 ? "skipped" : "planned", context),
    (data, n, context) => swapBlock(data, { blockId: data.blocks[openBlock(data, n)]?.id }, context),
    (data, n, context) =>
      n < 5 ? planned(data, MONDAY, context) : inBlocksOf(data, n % 2 ? 15 : 30, context.now),
    (data, n) => (data.templates.length ? data : withTemplate(data, [idIn(data.activities, n % 2)])),
  ];
  const steps = fc.array(fc.tuple(fc.nat(uses.length - 1), fc.nat(20)), { maxLength: 25, size: "max" });
  const used = (start, list, from) =>
    list.reduce((data, [use, n], index) => uses[use](data, n, at(from + index * MINUTE, n)), start);
  const isSameDone = (a, b) => a.id === b.id || (!!a.planBlockId && a.planBlockId === b.planBlockId);

  const property = fc.property(steps, steps, steps, (before, here, there) => {
    const shared = used(planned(dataWith({ ruleSets: [rules()] })), before.slice(0, 5), NOW);
    const sides = [used(shared, here, NOW + 10 * MINUTE), used(shared, there, NOW + 10.5 * MINUTE)];
    for (const [ours, theirs] of [sides, [...sides].reverse()]) {
      const merged = mergeWith(ours, plain(theirs));
      expect(plain(mergeWith(merged, plain(theirs)))).toEqual(plain(merged));

      const ids = merged.completions.map(({ id }) => id);
      expect(ids).toEqual([...new Set([...ours.completions.map(({ id }) => id), ...ids])]);
      for (const done of theirs.completions) {
        const twin = ours.completions.find((each) => isSameDone(each, done));
        const bothKnow = (each) =>
          sides.every(({ activities }) => activities.some(({ id }) => id === each.activityId));
        if (!twin || (twin.activityId !== done.activityId && bothKnow(done))) expect(ids).toContain(done.id);
        if (twin?.activityId === done.activityId && !ours.completions.some(({ id }) => id === done.id))
          expect(ids).not.toContain(done.id);
      }
      for (const { id, status, activityId } of merged.blocks)
        expect(
          merged.completions.filter(({ planBlockId }) => planBlockId === id).map((each) => each.activityId),
        ).toEqual(status === "done" ? [activityId] : []);
      acceptedBlocks(merged, MONDAY).forEach(({ from }, index, week) =>
        expect(from).toBeGreaterThanOrEqual(week[index - 1]?.to ?? 0),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 120 });
});
