import { pickWeighted } from "@/services/utils/random";
import { conflictAt } from "./conflicts";
import { type BlockInView, blockInView, setBlock } from "./editBlocks";
import {
  type Conditions,
  type PlanChange,
  plannableActivities,
  type PlannableActivity,
  type PlannerData,
} from "./plannable";
import { weekOf } from "./preview";
import { scheduleAround } from "./scheduleAround";
import { minutesOfBlock, type TimedBlock } from "./weeks";

/** The other activities that could take a block's slot, or why there is none. */
export function swapChoices(
  data: PlannerData,
  { block, plan }: Pick<TimedBlock, "block" | "plan">,
  conditions: Conditions,
): { choices: PlannableActivity[]; error?: string } {
  const around = weekOf(data, plan, conditions.now).filter((each) => each.block.id !== block.id);
  const schedule = scheduleAround(data, plan, around, conditions);
  const free = schedule.spotAt(Date.parse(block.start));
  // A block may lie outside the rules, after travel or a move. Its own time is free all the same, unless a meeting has come.
  const ownLength =
    free.endsAt === "busy" ? 0 : minutesOfBlock(block, plan) / plan.ruleSetSnapshot.blockMinutes;
  const spot = { ...free, room: Math.max(free.room, ownLength) };

  const others = plannableActivities(data, plan, conditions.now).filter(
    ({ activityId }) => activityId !== block.activityId,
  );
  const conflicts = others.map((activity) => conflictAt(schedule, activity, spot));
  const choices = others.filter((_, index) => !conflicts[index]);
  if (choices.length > 0) return { choices };
  if (others.length === 0) return { choices, error: "this plan's pools have no other activity" };
  if (spot.room <= 0) return { choices, error: "your calendar has taken this time; move the block instead" };
  if (conflicts.every((conflict) => conflict === spot.endsAt))
    return { choices, error: "every other activity is too long for this slot" };
  return { choices, error: "every other activity that fits is at its limit, or is not for that time" };
}

export const swapBlock: PlanChange<BlockInView> = (data, target, context) => {
  const found = blockInView(data, target);
  if (!found || found.block.status === "done") return data;
  const activity = pickWeighted(
    swapChoices(data, found, context).choices,
    ({ weight }) => weight,
    context.random,
  );
  if (!activity) return data;
  const { activityId, length } = activity;
  return setBlock(
    data,
    found.plan,
    target.blockId,
    { ...found.block, activityId, blocks: length, blockMinutes: undefined, status: "planned" },
    context,
  );
};
