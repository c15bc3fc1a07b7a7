import { useData } from "@/hooks/useData";
import { useOddsByPool } from "@/hooks/useOddsByPool";
import { useThisWeek } from "@/hooks/useWeekStart";
import { completedOn } from "@/services/history/completions";
import { summarizePool } from "@/services/pools/summary";

/** Returns `summaryOf`, which tells how a pool stands today and this week. */
export function usePoolSummaries() {
  const { completions } = useData("completions");
  const byPool = useOddsByPool();
  const week = useThisWeek();
  const thisWeek = completedOn(completions, week, 7);
  return (poolId: string) => summarizePool(byPool.get(poolId) ?? [], thisWeek);
}
