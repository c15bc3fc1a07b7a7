import { withoutFutureBlocks } from "@/services/activities/editActivities";
import { isCrossedOff } from "@/services/activities/kinds";
import type { Backup } from "@/services/backup/format";
import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { editById, notIn } from "@/services/utils/lists";
import type { IdMap } from "./translateIds";

/** The completions that crossed a one-off off on one side, and that the other has not seen. */
export function finishedAlone(side: Backup, other: Backup, joinedIds: IdMap): Completion[] {
  const crossedOff = new Set(side.activities.filter(isCrossedOff).map(({ id }) => joinedIds.get(id) ?? id));
  return notIn(
    side.completions.filter(({ activityId }) => crossedOff.has(activityId)),
    other.completions,
  );
}

/** Such a completion crosses its one-off off, whichever side's record of it is newer. */
export const crossOffFinished = (data: Data, completions: readonly Completion[]): Data =>
  completions.reduce((current, { activityId, completedAt }) => {
    const activities = editById(current.activities, activityId, (activity) =>
      activity.once && !activity.archived ? { ...activity, archived: true } : activity,
    );
    const isOff = activities.some((activity) => activity.id === activityId && isCrossedOff(activity));
    return isOff
      ? withoutFutureBlocks({ ...current, activities }, [activityId], Date.parse(completedAt))
      : current;
  }, data);
