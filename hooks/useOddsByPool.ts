import { oddsByPool } from "@/services/wheel/odds";
import { useData } from "./useData";
import { useToday } from "./useToday";
import { useLazyWeekStart } from "./useWeekStart";

/** Each pool's activities with their chances today. */
export function useOddsByPool() {
  const data = useData("activities", "completions", "ruleSets", "settings", "device");
  const today = useToday();
  const weekStart = useLazyWeekStart();
  return oddsByPool(data, today, weekStart);
}
