import { markBlock } from "@/services/planner/editBlocks";
import type { Change, Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { throwIfInvalid } from "@/services/records/names";
import type { PlanBlock } from "@/services/records/plan";
import { dayOf } from "@/services/time/days";
import { editById, editEach, without } from "@/services/utils/lists";
import { nearestOpenBlock, reopenBlockOf, tickBlockOf } from "./blockLinks";
import { finishActivity, futureDayError } from "./finishActivity";

/** The block that it ticked, if any, is open again. */
export function deleteCompletion(data: Data, completionId: string): Data {
  const completion = data.completions.find(({ id }) => id === completionId);
  if (!completion) return data;
  return reopenBlockOf(
    { ...data, completions: without(data.completions, (each) => each === completion) },
    completion,
  );
}

/** On a new day it lets go of its block, and ticks that day's as any Done would. */
export const editCompletion: Change<Pick<Completion, "id" | "day" | "minutes">> = (
  data,
  { id, day, minutes },
  { now },
) => {
  const old = data.completions.find((completion) => completion.id === id);
  if (!old) return data;
  const storing = (current: Data, completion: Completion): Data => ({
    ...current,
    completions: editById(current.completions, id, () => completion),
  });
  if (day === old.day) return storing(data, { ...old, minutes });

  throwIfInvalid(futureDayError(day, dayOf(now)));
  const reopened = reopenBlockOf(data, old);
  const planBlockId = nearestOpenBlock(reopened, { ...old, day })?.block.id;
  // It was not made on another block, so un-ticking that one must not delete it.
  const source =
    old.source === "plan" && planBlockId && planBlockId !== old.planBlockId ? "manual" : old.source;
  const moved = { ...old, day, minutes, source, planBlockId };
  return tickBlockOf(storing(reopened, moved), moved);
};

/** Un-ticking deletes a completion that was made on the block, and only unlinks any other. */
export const setBlockStatus: Change<Pick<PlanBlock, "id" | "status">> = (data, { id, status }, context) => {
  const block = data.blocks.find((each) => each.id === id);
  if (!block || block.status === status) return data;
  if (status === "done") {
    const hasCompletion = data.completions.some(({ planBlockId }) => planBlockId === id);
    return hasCompletion
      ? markBlock(data, id, status)
      : finishActivity(data, { activityId: block.activityId, blockId: id }, context);
  }
  const completions = editEach(
    without(data.completions, ({ planBlockId, source }) => planBlockId === id && source === "plan"),
    (completion) => (completion.planBlockId === id ? { ...completion, planBlockId: undefined } : completion),
  );
  return markBlock({ ...data, completions }, id, status);
};
