import { applyDiff } from "@/services/records/applyDiff";
import { fiveBlockWeek, plannedAnew } from "@/testing/plans";
import { completion, MONDAY, NOW } from "@/testing/records";

const NEXT_MONDAY = "2027-01-11";
const blockCounts = ({ plans, blocks }) =>
  plans.map(({ id }) => blocks.filter(({ planId }) => planId === id).length);

test("Accept keeps the blocks of the plan just replaced, and only the record of earlier ones", () => {
  const before = plannedAnew(plannedAnew(fiveBlockWeek()));
  const after = plannedAnew(before);
  expect(blockCounts(after)).toEqual([0, 0, 5, 5]);
  expect(applyDiff(after, before, after)).toEqual(before);
});

test("an earlier plan keeps a block with an event, with an export under way, or with a completion", () => {
  const data = plannedAnew(fiveBlockWeek());
  const [linked, exporting, done, ...others] = data.blocks;
  const { blocks } = plannedAnew({
    ...data,
    blocks: [{ ...linked, calendarEventId: "7" }, exporting, done, ...others],
    calendarExports: [{ id: exporting.id, planId: exporting.planId, day: MONDAY }],
    completions: [completion(done.activityId, NOW, { planBlockId: done.id })],
  });
  expect(blocks.filter(({ planId }) => planId === linked.planId)).toMatchObject([linked, exporting, done]);
});

test("replaced blocks on other days stay, also where two weeks overlap", () => {
  const data = plannedAnew(fiveBlockWeek());
  expect(blockCounts(plannedAnew(plannedAnew(data, NEXT_MONDAY), NEXT_MONDAY))).toEqual([5, 5, 5, 5]);
  expect(blockCounts(plannedAnew(data, "2027-01-07"))[0]).toBe(3);
});
