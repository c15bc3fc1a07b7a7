import { minutesOf } from "@/services/history/completions";
import type { Completion } from "@/services/records/history";
import { onWheel, type Standing } from "@/services/wheel/odds";

export type PoolSummary = ReturnType<typeof summarizePool>;

/** A pool at a glance, from its standings and the completions of this week. */
export function summarizePool(standings: readonly Standing[], thisWeek: readonly Completion[]) {
  const memberIds = new Set(standings.map(({ activity }) => activity.id));
  const done = thisWeek.filter(({ activityId }) => memberIds.has(activityId));
  return {
    standings,
    colors: standings.flatMap(({ activity }) => (activity.archived ? [] : activity.color)),
    canSpin: onWheel(standings).length,
    doneCount: done.length,
    doneMinutes: minutesOf(done),
  };
}
