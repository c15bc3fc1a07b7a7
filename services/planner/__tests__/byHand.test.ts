import fc from "fast-check";
import { updateActivities } from "@/services/activities/editActivities";
import { setBlockStatus } from "@/services/done/editCompletions";
import { mergeWith } from "@/services/merge/merge";
import { deletePool } from "@/services/pools/editPools";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, at, dataWith, DAY, MINUTE, MONDAY, NOW, pool, rules, windows } from "@/testing/records";
import { acceptDraft } from "../accept";
import { putDayBack, takeDayOff } from "../daysOff";
import { removeBlock, togglePin } from "../editBlocks";
import { discardDraft, generateDraft, generateFirstDraft } from "../generate";
import { nextFreeSlot, placeBlock, verdictsAt } from "../placeBlock";
import { previewOf } from "../preview";
import { repeatablePins, repeatPins } from "../repeatPins";
import { saveRules } from "../rules";
import { swapBlock, swapChoices } from "../swap";
import { acceptedBlocks, draftOf } from "../weeks";

const instant = (text) => Date.parse(`2027-01-${text}:00Z`);
const lines = (data, week = MONDAY) =>
  acceptedBlocks(data, week).map(
    ({ block }) => `${block.start.slice(8, 16)} ${block.activityId}${block.pinned ? " pinned" : ""}`,
  );
const runWeek = (more) => fiveBlockWeek({ activities: [activity("Run", more)] });
const accept = (data, context = at()) => acceptDraft(data, undefined, context);

test("Regenerate keeps the past and what is pinned, and a block that comes out the same keeps its id", () => {
  const week = runWeek();
  const old = placeBlock(
    week,
    { blockId: week.blocks[4].id, activityId: "run", from: instant("09T10:00") },
    at(),
  );
  const drafted = generateDraft(old, MONDAY, at(NOW + 2 * DAY));
  expect(drafted.blocks.slice(0, 5)).toEqual(old.blocks);
  const ids = acceptedBlocks(accept(drafted, at(NOW + 2 * DAY)), MONDAY).map(({ block }) => block.id);
  expect(ids.map((id) => old.blocks.findIndex((block) => block.id === id))).toEqual([0, 1, 2, 3, -1, 4]);
});

test("a missed block counts toward no maximum", () => {
  expect(lines(planned(runWeek({ maxPerWeek: 1 }), MONDAY, at(NOW + DAY)))).toEqual([
    "04T18:00 run",
    "05T18:00 run",
  ]);
});

test.each([
  ["05T18:00", { refusal: "would overlap another block" }],
  ["05T20:00", { brokenRule: "runs outside your windows" }],
  ["06T18:00", { brokenRule: "is not for that weekday" }],
  ["07T18:00", { brokenRule: "overlaps your calendar" }],
  ["08T18:00", {}],
  ["12T18:00", { refusal: "would be on a day that has no plan" }],
])("moving Monday's block to %s: %j", (time, verdict) => {
  const data = runWeek({ weekdays: [1, 2, 4, 5], maxPerWeek: 2 });
  const busy = [{ from: instant("07T18:29"), to: instant("07T19:00") }];
  expect(
    verdictsAt(
      data,
      { blockId: data.blocks[0].id, from: instant(time) },
      { now: NOW, busy },
    )(data.activities[0]),
  ).toEqual(verdict);
});

test("Swap and Choose stop short of a meeting, and the next free slot is clear of it", () => {
  const base = planned(dataWith({ activities: [activity("Run", { maxPerWeek: 1 })], ruleSets: [rules()] }));
  const film = activity("Film", { durationBlocks: 2 });
  const data = { ...base, activities: [...base.activities, film] };
  const [first] = acceptedBlocks(data, MONDAY);
  const target = { blockId: first.block.id, from: first.from };
  const conditions = { now: NOW, busy: [{ from: instant("04T09:59"), to: instant("04T10:01") }] };
  expect([at(), conditions].map((each) => swapChoices(data, first, each).choices.length)).toEqual([1, 0]);
  expect(verdictsAt(data, target, conditions)(film).refusal).toBe("would overlap your calendar");
  expect(nextFreeSlot(data, target, { ...conditions, now: instant("04T09:30") })).toBe(instant("04T10:30"));
});

test("Accept obeys an archive, a lower limit and new rules that came after Generate", () => {
  const drafted = generateDraft(dataWith({ ruleSets: [rules()] }), MONDAY, at());
  const pinned = placeBlock(
    drafted,
    { inPreview: true, activityId: "read", from: instant("09T10:00") },
    at(),
  );
  const edited = updateActivities(
    updateActivities(pinned, { ids: ["read", "guitar"], edits: { archived: true } }, at()),
    { ids: ["run"], edits: { dailyLimit: 1 } },
    at(),
  );
  const days = lines(accept(edited)).map((line) => line.replace(/T\S+/, ""));
  expect(days.length).toBeGreaterThan(2);
  expect(days).toEqual([...new Set(days)].filter((line) => line.endsWith("run")));
  const sundays = saveRules(edited, { rules: rules({ availability: windows([0], "12:00", "13:00") }) }, at());
  expect(lines(accept(sundays))).toEqual(["10T12:00 run"]);
});

test("a preview repeats last week's pinned blocks at their time on the clock, once", () => {
  const data = generateDraft(
    placeBlock(runWeek(), { activityId: "run", from: instant("09T10:00") }, at()),
    "2027-01-11",
    at(),
  );
  const repeated = repeatPins(data, undefined, at());
  expect(repeatablePins(repeated, draftOf(repeated), NOW)).toEqual([]);
  expect(lines(accept(generateDraft(repeated, "2027-01-11", at())), "2027-01-11").slice(4)).toEqual([
    "15T18:00 run",
    "16T10:00 run pinned",
  ]);
});

test("a day off loses its open blocks and gets no new ones, until it is put back; a merge joins both sides'", () => {
  const off = takeDayOff(runWeek(), "2027-01-05", at());
  expect(
    [off, planned(off), planned(putDayBack(off, "2027-01-05", at()))].map((data) => lines(data).length),
  ).toEqual([4, 4, 5]);
  expect(mergeWith(off, takeDayOff(dataWith(), MONDAY, at())).settings.daysOff).toEqual([
    MONDAY,
    "2027-01-05",
  ]);
});

test.each([
  ["study", ["study"]],
  ["evening", undefined],
])("a deleted pool's hours, when its activities move to %s, name %j", (moveToPoolId, poolIds) => {
  const availability = [{ weekday: 1, start: "09:00", end: "17:00", poolIds: ["work"] }];
  const data = dataWith({
    pools: ["Evening", "Work", "Study"].map(pool),
    activities: [activity("Report", { poolIds: ["work"] })],
    ruleSets: [rules({ poolIds: ["evening", "work"], availability })],
  });
  expect(
    deletePool(data, { poolId: "work", moveToPoolId }, at()).ruleSets[0].availability[0].poolIds,
  ).toEqual(poolIds);
});

test("a first plan moves on to next week only if that has no plan", () => {
  const data = dataWith({ ruleSets: [rules()] });
  const weekOn = (each) => draftOf(generateFirstDraft(each, 0, at(NOW + 5 * DAY))).weekStartDate;
  expect([weekOn(data), weekOn(planned(data, "2027-01-11"))]).toEqual(["2027-01-11", MONDAY]);
});

test("after any edits no blocks overlap, a preview leaves the accepted plan alone, and Accept keeps what it showed", () => {
  const edits = [
    (data, target) => removeBlock(data, target, at()),
    (data, target) => togglePin(data, target, at()),
    (data, target, n) => swapBlock(data, target, at(NOW, n)),
    ...[true, true, false].map((isMove) => (data, target, n) => {
      const place = {
        ...target,
        blockId: isMove ? target.blockId : undefined,
        activityId: data.activities[n % 2].id,
        from: NOW + (n % 3) * DAY + (n % 8) * 30 * MINUTE,
      };
      return verdictsAt(data, place, at())(data.activities[n % 2]).refusal
        ? data
        : placeBlock(data, place, at());
    }),
    (data, target, n) => generateDraft(data, MONDAY, at(NOW, n)),
  ];
  const property = fc.property(
    fc.array(fc.tuple(fc.nat(edits.length - 1), fc.nat(60)), { minLength: 10, maxLength: 25 }),
    (steps) => {
      let data = planned(
        dataWith({
          activities: [activity("Run"), activity("Film", { durationBlocks: 2 })],
          ruleSets: [rules({ availability: windows([1, 2, 3], "09:00", "11:00") })],
        }),
      );
      data = setBlockStatus(data, { id: data.blocks[0].id, status: "done" }, at());
      const shown = () =>
        draftOf(data) ? previewOf(data, draftOf(data), NOW) : acceptedBlocks(data, MONDAY);
      for (const [edit, n] of steps) {
        const [before, inPreview] = [data, !!draftOf(data)];
        data = edits[edit](data, { inPreview, blockId: shown()[n % shown().length].block.id }, n);
        if (inPreview) expect(discardDraft(data)).toEqual(discardDraft(before));
        expect(shown().filter(({ from }, index, all) => from < all[index - 1]?.to)).toEqual([]);
      }
      const times = (blocks) =>
        blocks.map(({ from, to, activityId, block }) => [from, to, activityId, block.pinned, block.status]);
      const accepted = accept(data);
      expect(times(acceptedBlocks(accepted, MONDAY))).toEqual(times(shown()));
      expect(new Set(accepted.blocks.map(({ id }) => id)).size).toBe(accepted.blocks.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
