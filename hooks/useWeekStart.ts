import { currentRules } from "@/services/records/data";
import { type Day, firstDayOfWeek } from "@/services/time/days";
import { useSelected } from "./useData";
import { useConventions, useToday } from "./useToday";

/** The weekday that weeks start on everywhere: the rules' choice, else the device's. */
export function useWeekStart(): number {
  const { firstWeekday } = useConventions();
  return useSelected((data) => currentRules(data)?.weekStart) ?? firstWeekday;
}

/** The first day of the week that today is in. */
export const useThisWeek = (): Day => firstDayOfWeek(useToday(), useWeekStart());
