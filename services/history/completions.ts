import type { Completion } from "@/services/records/history";
import { amongDays, type Day } from "@/services/time/days";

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
