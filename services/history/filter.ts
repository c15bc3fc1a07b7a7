import { searchActivities } from "@/services/activities/listing";
import type { Activity } from "@/services/records/activity";
import type { Completion } from "@/services/records/history";

export interface HistoryFilter {
  /** Part of a name or a tag. */
  query?: string;
  poolId?: string;
  categoryId?: string;
  source?: string;
}

export const SOURCE_NAMES: Record<Completion["source"], string> = {
  spin: "Spin",
  plan: "Plan",
  manual: "Manual",
};

export function filterHistory(
  completions: readonly Completion[],
  activities: readonly Activity[],
  filter: HistoryFilter,
) {
  const { query = "", poolId, categoryId, source } = filter;
  const bySource = source ? completions.filter((completion) => completion.source === source) : completions;
  if (!query.trim() && !poolId && !categoryId) return bySource;
  const matching = searchActivities(activities, query).filter(
    (activity) =>
      (!poolId || activity.poolIds.includes(poolId)) && (!categoryId || activity.categoryId === categoryId),
  );
  const ids = new Set(matching.map(({ id }) => id));
  return bySource.filter((completion) => ids.has(completion.activityId));
}
