import { useData } from "@/hooks/useData";
import { useOddsByPool } from "@/hooks/useOddsByPool";
import { useThisWeek } from "@/hooks/useWeekStart";
import { completedWithin } from "@/services/history/completions";
import { summarizePool } from "@/services/pools/summary";
import { spanOf } from "@/services/time/days";

/** Returns `summaryOf`, which tells how a pool stands today and this week. */
export function usePoolSummaries() {
  const { completions } = useData("completions");
  const byPool = useOddsByPool();
  const week = useThisWeek();
  const thisWeek = completedWithin(completions, spanOf(week, 7));
  return (poolId: string) => summarizePool(byPool.get(poolId) ?? [], thisWeek);
}
