import { useClockText } from "@/hooks/useToday";
import { type TimeWindow, weekdaysFrom } from "@/services/records/ruleSet";
import { minutesOfTime } from "@/services/time/clockTime";

/** Words the times and the days of windows that differ only in their day. */
export function useWindowText(weekStart: number) {
  const clockText = useClockText();
  return (windows: readonly TimeWindow[]) => {
    const { start, end } = windows[0]!;
    const weekdays = weekdaysFrom(weekStart).flatMap(({ value, label }) =>
      windows.some(({ weekday }) => weekday === value) ? label : [],
    );
    return {
      times: `${clockText(minutesOfTime(start))} – ${clockText(minutesOfTime(end))}`,
      days: weekdays.length === 7 ? "Every day" : weekdays.join(", "),
    };
  };
}
