import { paint } from "@/constants/colors";
import { currentStreak, hasDoneOn } from "@/services/history/streaks";
import { useCountingDay } from "./useCountingDay";
import { useData } from "./useData";
import { useTheme } from "./useTheme";

/** The current streak and its look: plain until today's first Done lights it. */
export function useStreak() {
  const { colors } = useTheme();
  const { completions, settings } = useData("completions", "settings");
  const today = useCountingDay();
  const lit = hasDoneOn(completions, today);
  const look = lit
    ? { fill: paint.gold, ink: paint.ink, hint: "Today counts" }
    : { fill: colors.card, ink: colors.text, hint: "Nothing done yet today" };
  return { days: currentStreak(completions, today, settings), lit, ...look };
}
