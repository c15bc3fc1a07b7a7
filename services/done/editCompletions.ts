import { updateActivities } from "@/services/activities/editActivities";
import { countingDay } from "@/services/history/countingDay";
import { markBlock } from "@/services/planner/editBlocks";
import type { Change, Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { throwIfInvalid } from "@/services/records/names";
import type { PlanBlock } from "@/services/records/plan";
import { editById, without } from "@/services/utils/lists";
import { blockToTick, isOneOff, reopenBlock } from "./blockLinks";
import { finishActivity, futureDayError } from "./finishActivity";

/** The block that it ticked is open again, and a one-off that it crossed off is back. */
export const deleteCompletion: Change<string> = (data, completionId, context) => {
  const completion = data.completions.find(({ id }) => id === completionId);
  if (!completion) return data;
  const { activityId, completedAt } = completion;
  const remaining = { ...data, completions: without(data.completions, (each) => each === completion) };
  const crossedItOff =
    isOneOff(data, activityId) &&
    !remaining.completions.some(
      (other) => other.activityId === activityId && other.completedAt > completedAt,
    );
  const restored = crossedItOff
    ? updateActivities(remaining, { ids: [activityId], edits: { archived: false } }, context)
    : remaining;
  return reopenBlock(restored, completion.planBlockId, context);
};

/** On a new day it lets go of its block, and ticks that day's as any Done would. */
export const editCompletion: Change<Pick<Completion, "id" | "day" | "minutes">> = (
  data,
  { id, day, minutes },
  context,
) => {
  const old = data.completions.find((completion) => completion.id === id);
  if (!old) return data;
  const storing = (current: Data, completion: Completion): Data => ({
    ...current,
    completions: editById(current.completions, id, () => completion),
  });
  if (day === old.day) return storing(data, { ...old, minutes });

  throwIfInvalid(futureDayError(day, countingDay(context.now, data.settings)));
  // A one-off keeps its block, on whatever day.
  if (isOneOff(data, old.activityId)) return storing(data, { ...old, day, minutes });
  const reopened = reopenBlock(data, old.planBlockId, context);
  const planBlockId = blockToTick(reopened, { ...old, day }, context.now)?.block.id;
  // It was not made on another block, so un-ticking that one must not delete it.
  const source =
    old.source === "plan" && planBlockId && planBlockId !== old.planBlockId ? "manual" : old.source;
  const moved = storing(reopened, { ...old, day, minutes, source, planBlockId });
  return planBlockId ? markBlock(moved, planBlockId, "done", context) : moved;
};

/** Un-ticking deletes a completion that was made on the block, and only unlinks any other. */
const release: Change<Completion> = (data, { planBlockId, ...completion }, context) =>
  completion.source === "plan"
    ? deleteCompletion(data, completion.id, context)
    : { ...data, completions: editById(data.completions, completion.id, () => completion) };

export const setBlockStatus: Change<Pick<PlanBlock, "id" | "status">> = (data, { id, status }, context) => {
  const block = data.blocks.find((each) => each.id === id);
  if (!block || block.status === status) return data;
  const linked = data.completions.find(({ planBlockId }) => planBlockId === id);
  if (status === "done" && !linked)
    return finishActivity(data, { activityId: block.activityId, blockId: id }, context);
  if (status === "done") return markBlock(data, id, status, context);

  const released = linked ? release(data, linked, context) : data;
  return status === "planned" ? reopenBlock(released, id, context) : markBlock(released, id, status, context);
};
