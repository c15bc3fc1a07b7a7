import { countingDay } from "@/services/history/countingDay";
import type { Day } from "@/services/time/days";
import { useSelected } from "./useData";
import { useLocalTime } from "./useToday";

/** Today, for completions, limits and streaks. The week's grid keeps calendar days, from `useToday`. */
export function useCountingDay(): Day {
  const dayEndsAt = useSelected(({ settings }) => settings.dayEndsAt);
  return countingDay(useLocalTime().readAt, { dayEndsAt });
}
