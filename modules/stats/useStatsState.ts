import { useState } from "react";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useWeekStart } from "@/hooks/useWeekStart";
import { filterHistory, type HistoryFilter, SOURCE_NAMES } from "@/services/history/filter";
import { type Period, statsOf } from "@/services/history/stats";
import { inOrder } from "@/services/pools/order";

export interface FilterKind {
  key: keyof HistoryFilter;
  label: string;
  options: readonly { id: string; name: string }[];
  chosen?: { id: string; name: string };
}

const SOURCES = Object.entries(SOURCE_NAMES).map(([id, name]) => ({ id, name }));

export function useStatsState() {
  const data = useData("completions", "activities", "categories", "pools");
  const today = useCountingDay();
  const weekStart = useWeekStart();
  const [period, setPeriod] = useState<Period>("week");
  const [asked, setAsked] = useState<HistoryFilter>({});

  const kinds: FilterKind[] = [
    { key: "activityId", label: "Activity", options: data.activities },
    { key: "poolId", label: "Pool", options: inOrder(data.pools) },
    { key: "categoryId", label: "Category", options: data.categories },
    { key: "source", label: "Source", options: SOURCES },
  ];
  // A choice that has been deleted since no longer filters.
  const filters = kinds.map((kind) => ({
    ...kind,
    chosen: kind.options.find(({ id }) => id === asked[kind.key]),
  }));
  const filter = Object.fromEntries(filters.map(({ key, chosen }) => [key, chosen?.id]));
  const stats = statsOf(data, period, today, weekStart);

  return {
    isEmpty: data.completions.length === 0,
    period,
    setPeriod,
    stats,
    history: filterHistory(stats.completions, data.activities, filter),
    filters,
    choose: (key: keyof HistoryFilter, id?: string) => setAsked({ ...asked, [key]: id }),
  };
}
