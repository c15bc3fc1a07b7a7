import type { Change, Data } from "@/services/records/data";
import { minutesOfBlock, type PlanBlock, type WeekPlan } from "@/services/records/plan";
import { isSameValue } from "@/services/utils/equal";
import { editById } from "@/services/utils/lists";
import { pickWeighted } from "@/services/utils/random";
import { previewOf } from "./accept";
import { conflictAt } from "./conflicts";
import { plannableActivities, type PlannableActivity, type PlannerData } from "./plannable";
import { scheduleAround, unplacedIn } from "./scheduleAround";
import { acceptedBlocks, findBlock } from "./weeks";

const weekOf = (data: PlannerData, plan: WeekPlan, now: number) =>
  plan.status === "draft" ? previewOf(data, plan, now) : acceptedBlocks(data, plan.weekStartDate);

/** Replaces a block, and keeps its plan's missing counts true. */
function withBlock(data: Data, plan: WeekPlan, block: PlanBlock, now: number): Data {
  const edited = { ...data, blocks: editById(data.blocks, block.id, () => block) };
  const unplacedRequired = unplacedIn(edited, plan, weekOf(edited, plan, now), now);
  if (isSameValue(unplacedRequired, plan.unplacedRequired)) return edited;
  return { ...edited, plans: editById(data.plans, plan.id, () => ({ ...plan, unplacedRequired })) };
}

/** Sets the status alone. services/done keeps completions in step with it. */
export function markBlock(data: Data, blockId: string, status: PlanBlock["status"], now: number): Data {
  const found = findBlock(data, blockId);
  return found ? withBlock(data, found.plan, { ...found.block, status }, now) : data;
}

/** The other activities that could take a block's slot, or why there is none. */
export function swapChoices(
  data: PlannerData,
  { block, plan }: { block: PlanBlock; plan: WeekPlan },
  now: number,
): { choices: PlannableActivity[]; error?: string } {
  const rules = plan.ruleSetSnapshot;
  const schedule = scheduleAround(
    data,
    plan,
    weekOf(data, plan, now).filter((timedBlock) => timedBlock.block.id !== block.id),
    now,
  );
  const start = Date.parse(block.start);
  // After travel the block may lie outside the windows; its own length is still free.
  const slot = schedule.slots.find((each) => each.start === start);
  const room = Math.max(minutesOfBlock(block, plan) / rules.blockMinutes, slot ? schedule.roomAt(slot) : 0);

  const others = plannableActivities(data, plan, now).filter(
    ({ activityId }) => activityId !== block.activityId,
  );
  const spot = { day: schedule.dayAt(start), room };
  const conflicts = others.map((activity) => conflictAt(schedule, activity, spot));
  const choices = others.filter((_, index) => !conflicts[index]);
  if (others.length === 0) return { choices, error: "this plan's pools have no other activity" };
  if (conflicts.every((conflict) => conflict === "tooLong"))
    return { choices, error: "every other activity is too long for this slot" };
  if (choices.length === 0)
    return { choices, error: "every other activity that fits is at its limit, or is not for that day" };
  return { choices };
}

export const swapBlock: Change<string> = (data, blockId, { random, now }) => {
  const found = findBlock(data, blockId);
  if (!found || found.block.status === "done") return data;
  const activity = pickWeighted(swapChoices(data, found, now).choices, ({ weight }) => weight, random);
  if (!activity) return data;
  const { activityId, length } = activity;
  return withBlock(
    data,
    found.plan,
    {
      ...found.block,
      activityId,
      blocks: length,
      blockMinutes: undefined,
      status: "planned",
    },
    now,
  );
};
