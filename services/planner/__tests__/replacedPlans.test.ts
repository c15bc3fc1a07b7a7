import { applyDiff } from "@/services/records/applyDiff";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { completion, MONDAY, NOW } from "@/testing/records";

const NEXT_MONDAY = "2027-01-11";
const blockCounts = ({ plans, blocks }) =>
  plans.map(({ id }) => blocks.filter(({ planId }) => planId === id).length);

test("Accept keeps the blocks of the plan just replaced, and only the record of earlier ones", () => {
  const before = planned(planned(fiveBlockWeek()));
  const after = planned(before);
  expect(blockCounts(after)).toEqual([0, 0, 5, 5]);
  expect(applyDiff(after, before, after)).toEqual(before);
});

test("an earlier plan keeps a block with an event, with an export under way, or with a completion", () => {
  const data = planned(fiveBlockWeek());
  const [linked, exporting, done, ...others] = data.blocks;
  const { blocks } = planned({
    ...data,
    blocks: [{ ...linked, calendarEventId: "7" }, exporting, done, ...others],
    calendarExports: [{ id: exporting.id, planId: exporting.planId, day: MONDAY }],
    completions: [completion(done.activityId, NOW, { planBlockId: done.id })],
  });
  expect(blocks.filter(({ planId }) => planId === linked.planId)).toMatchObject([linked, exporting, done]);
});

test("replaced blocks on other days stay, also where two weeks overlap", () => {
  const data = planned(fiveBlockWeek());
  expect(blockCounts(planned(planned(data, NEXT_MONDAY), NEXT_MONDAY))).toEqual([5, 5, 5, 5]);
  expect(blockCounts(planned(data, "2027-01-07"))[0]).toBe(3);
});
