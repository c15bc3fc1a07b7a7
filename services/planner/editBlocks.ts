import type { Change, Data } from "@/services/records/data";
import { minutesOfBlock, type PlanBlock, type WeekPlan } from "@/services/records/plan";
import { addDays } from "@/services/time/days";
import { editById } from "@/services/utils/lists";
import { pickWeighted } from "@/services/utils/random";
import { previewOf } from "./accept";
import { conflictAt } from "./conflicts";
import { plannableActivities, type PlannerData, scheduleAround, unplacedIn } from "./plannable";
import type { PlannableActivity } from "./schedule";
import { acceptedBlocks, findBlock } from "./weeks";

const weekOf = (data: PlannerData, plan: WeekPlan, margin = 0) =>
  plan.status === "draft"
    ? previewOf(data, plan)
    : acceptedBlocks(data, addDays(plan.weekStartDate, -margin), 7 + 2 * margin);

/** Replaces a block, and keeps its plan's missing counts true. */
function withBlock(data: Data, plan: WeekPlan, block: PlanBlock): Data {
  const edited = { ...data, blocks: editById(data.blocks, block.id, () => block) };
  const blocks = weekOf(edited, plan).map((timedBlock) => timedBlock.block);
  const unplacedRequired = unplacedIn(edited, plan.ruleSetSnapshot, blocks);
  if (JSON.stringify(unplacedRequired) === JSON.stringify(plan.unplacedRequired)) return edited;
  return { ...edited, plans: editById(data.plans, plan.id, () => ({ ...plan, unplacedRequired })) };
}

/** Sets the status alone. services/done keeps completions in step with it. */
export function markBlock(data: Data, blockId: string, status: PlanBlock["status"]): Data {
  const found = findBlock(data, blockId);
  return found ? withBlock(data, found.plan, { ...found.block, status }) : data;
}

/** The other activities that could take a block's slot, or why there is none. */
export function swapChoices(
  data: PlannerData,
  { block, plan }: { block: PlanBlock; plan: WeekPlan },
): { choices: PlannableActivity[]; error?: string } {
  const rules = plan.ruleSetSnapshot;
  const schedule = scheduleAround(
    data,
    plan,
    weekOf(data, plan, 1).filter((timedBlock) => timedBlock.block.id !== block.id),
  );
  const start = Date.parse(block.start);
  // After travel the block may lie outside the windows; its own length is still free.
  const slot = schedule.slots.find((each) => each.start === start);
  const room = Math.max(minutesOfBlock(block, plan) / rules.blockMinutes, slot ? schedule.roomAt(slot) : 0);

  const others = plannableActivities(data, rules).filter(({ activityId }) => activityId !== block.activityId);
  const spot = { day: schedule.dayAt(start), room };
  const conflicts = others.map((activity) => conflictAt(schedule, activity, spot));
  const choices = others.filter((_, index) => !conflicts[index]);
  if (others.length === 0) return { choices, error: "this plan's pools have no other activity" };
  if (conflicts.every((conflict) => conflict === "tooLong"))
    return { choices, error: "every other activity is too long for this slot" };
  if (choices.length === 0)
    return { choices, error: "every other activity that fits has reached its limit that day" };
  return { choices };
}

export const swapBlock: Change<string> = (data, blockId, { random }) => {
  const found = findBlock(data, blockId);
  if (!found || found.block.status === "done") return data;
  const activity = pickWeighted(swapChoices(data, found).choices, ({ weight }) => weight, random);
  if (!activity) return data;
  const { activityId, length } = activity;
  return withBlock(data, found.plan, {
    ...found.block,
    activityId,
    blocks: length,
    blockMinutes: undefined,
    status: "planned",
  });
};
