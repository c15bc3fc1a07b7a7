import { swapBlock } from "@/services/planner/swap";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { at, DAY, NOW, pool } from "@/testing/records";
import { deletePool } from "../editPools";

const data = planned(fiveBlockWeek({ pools: [pool("Evening"), pool("Study", 1)] }), "2027-01-11");
const move = { poolId: "evening", moveToPoolId: "study" };

test("the pool that takes a deleted one's activities takes its place in the rules, and Swap works", () => {
  const after = deletePool(data, move, at());
  expect(after.ruleSets[0].poolIds).toEqual(["study"]);
  const [block] = after.blocks;
  const swapped = swapBlock(after, { blockId: block.id }, at()).blocks.find(({ id }) => id === block.id);
  expect(swapped.activityId).not.toBe(block.activityId);
});

test.each([
  [6, ["study", "study"]],
  [7, ["evening", "study"]],
])("only a week that is over keeps the old pool: %i days on", (days, expected) => {
  const { plans } = deletePool(data, move, at(NOW + days * DAY));
  expect(plans.flatMap(({ ruleSetSnapshot }) => ruleSetSnapshot.poolIds)).toEqual(expected);
});

test("rules that did not use the deleted pool are left alone", () => {
  const after = deletePool(data, { poolId: "study", moveToPoolId: "evening" }, at());
  expect(after.ruleSets).toBe(data.ruleSets);
  expect(after.plans).toBe(data.plans);
});
