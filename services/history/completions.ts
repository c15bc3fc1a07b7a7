import { activityMinutes } from "@/services/activities/length";
import { type Change, currentBlockMinutes, type Data, dropTimer } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { amongDays, type Day, dayOf, toInstant } from "@/services/time/days";
import { editById, without } from "@/services/utils/lists";

type Done = Pick<Completion, "activityId" | "source" | "planBlockId"> & {
  /** The activity's default duration if absent. */
  minutes?: number;
  /** When it was done, if that is not now. */
  at?: number;
};

/** An activity that is done now has no more use for its timer, which would count it a second time. */
export const recordCompletion: Change<Done> = (
  data,
  { activityId, minutes, at, ...origin },
  { now, newId },
) => {
  const activity = data.activities.find(({ id }) => id === activityId) ?? { durationBlocks: 1 };
  const completion = {
    id: newId(),
    activityId,
    completedAt: toInstant(at ?? now),
    day: dayOf(at ?? now),
    minutes: minutes ?? activityMinutes(activity, currentBlockMinutes(data)),
    ...origin,
  };
  const recorded = { ...data, completions: [...data.completions, completion] };
  const endsTimer = at === undefined && data.device.timer?.activityId === activityId;
  return endsTimer ? dropTimer(recorded) : recorded;
};

/** The plan block that the completion came from, if any, is planned again. */
export function deleteCompletion(data: Data, completionId: string): Data {
  const blockId = data.completions.find(({ id }) => id === completionId)?.planBlockId;
  return {
    ...data,
    completions: without(data.completions, ({ id }) => id === completionId),
    blocks: blockId
      ? editById(data.blocks, blockId, (block) => ({ ...block, status: "planned" }))
      : data.blocks,
  };
}

/** Those that count for one of `count` days from `firstDay`. */
export function completedOn(completions: readonly Completion[], firstDay: Day, count = 1): Completion[] {
  const isAmong = amongDays(firstDay, count);
  return completions.filter(({ day }) => isAmong(day));
}

export function countByActivity(records: readonly { activityId: string }[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { activityId } of records) counts.set(activityId, (counts.get(activityId) ?? 0) + 1);
  return counts;
}

export const minutesOf = (records: readonly { minutes: number }[]): number =>
  records.reduce((sum, { minutes }) => sum + minutes, 0);
