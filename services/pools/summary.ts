import { minutesOf } from "@/services/history/completions";
import type { Completion } from "@/services/records/history";
import { type ActivityOdds, onWheel } from "@/services/wheel/odds";

export type PoolSummary = ReturnType<typeof summarizePool>;

/** A pool at a glance, from its odds and the completions of this week. */
export function summarizePool(odds: readonly ActivityOdds[], thisWeek: readonly Completion[]) {
  const memberIds = new Set(odds.map(({ activity }) => activity.id));
  const done = thisWeek.filter(({ activityId }) => memberIds.has(activityId));
  return {
    odds,
    colors: odds.flatMap(({ activity }) => (activity.archived ? [] : activity.color)),
    canSpin: onWheel(odds).length,
    doneCount: done.length,
    doneMinutes: minutesOf(done),
  };
}
