import { oddsByPool } from "@/services/wheel/odds";
import { useCountingDay } from "./useCountingDay";
import { useData } from "./useData";
import { useLazyWeekStart } from "./useWeekStart";

/** Each pool's activities with their chances today. */
export function useOddsByPool() {
  const data = useData("activities", "completions", "ruleSets", "settings", "device");
  const today = useCountingDay();
  const weekStart = useLazyWeekStart();
  return oddsByPool(data, today, weekStart);
}
