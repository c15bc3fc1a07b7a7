import { currentRules } from "@/services/records/data";
import { type Day, firstDayOfWeek } from "@/services/time/days";
import { useSelected } from "./useData";
import { useLocalTime, useToday } from "./useToday";

/** The weekday that weeks start on everywhere: the rules' choice, else the device's, which is slow to read. */
export function useLazyWeekStart(): () => number {
  const { conventions } = useLocalTime();
  const chosen = useSelected((data) => currentRules(data)?.weekStart);
  return () => chosen ?? conventions().firstWeekday;
}

export const useWeekStart = (): number => useLazyWeekStart()();

/** The first day of the week that today is in. */
export const useThisWeek = (): Day => firstDayOfWeek(useToday(), useWeekStart());
