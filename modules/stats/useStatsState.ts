import { useState } from "react";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useWeekStart } from "@/hooks/useWeekStart";
import { filterHistory, type HistoryFilter, SOURCE_NAMES } from "@/services/history/filter";
import { type Period, statsOf } from "@/services/history/stats";
import { inOrder } from "@/services/pools/order";
import { firstDayOfWeek } from "@/services/time/days";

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
  const [{ period, periodsBack }, setShown] = useState({ period: "week" as Period, periodsBack: 0 });
  const [query, setQuery] = useState("");
  const [asked, setAsked] = useState<HistoryFilter>({});

  const kinds: FilterKind[] = [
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
  const stats = statsOf(data, period, today, weekStart, periodsBack);

  return {
    isEmpty: data.completions.length === 0,
    period,
    periodsBack,
    setPeriod: (chosen: Period) => setShown({ period: chosen, periodsBack: 0 }),
    stepBack: (steps: number) => setShown({ period, periodsBack: periodsBack + steps }),
    stats,
    /** The week whose targets are shown. */
    week: period === "week" ? stats.first : firstDayOfWeek(today, weekStart),
    query,
    setQuery,
    history: filterHistory(stats.completions, data.activities, { ...filter, query }),
    filters,
    choose: (key: keyof HistoryFilter, id?: string) => setAsked({ ...asked, [key]: id }),
  };
}

export type StatsState = ReturnType<typeof useStatsState>;
