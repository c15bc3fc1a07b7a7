import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useOddsByPool } from "@/hooks/useOddsByPool";
import { useWeekStart } from "@/hooks/useWeekStart";
import { completedOn } from "@/services/history/completions";
import { summarizePool } from "@/services/pools/summary";
import { firstDayOfWeek } from "@/services/time/days";

/** Returns `summaryOf`, which tells how a pool stands today and this week. */
export function usePoolSummaries() {
  const { completions } = useData("completions");
  const byPool = useOddsByPool();
  const week = firstDayOfWeek(useCountingDay(), useWeekStart());
  const thisWeek = completedOn(completions, week, 7);
  return (poolId: string) => summarizePool(byPool.get(poolId) ?? [], thisWeek);
}
