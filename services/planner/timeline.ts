import { poolsOfWindow, type RuleSet } from "@/services/records/ruleSet";
import { minutesOfTime, wallMinutes } from "@/services/time/clockTime";
import { type Day, daysOfWeek, MINUTE_MS, weekdayOf } from "@/services/time/days";

/** One block of available time. */
export interface Slot {
  /** Its place in the timeline. */
  at: number;
  start: number;
  /** From 0, the first day of the week. */
  day: number;
  /** The place after the last slot that follows it without a gap in the same window. */
  runEnd: number;
  poolIds: readonly string[];
}

/** Slices the week's windows into slots, in order. A time that the clocks skip has none; one they repeat has one. */
export function slotsOf(rules: RuleSet, firstDay: Day): Slot[] {
  const { availability, blockMinutes } = rules;
  const slots: Slot[] = [];
  const windows = [...availability].sort((a, b) => minutesOfTime(a.start) - minutesOfTime(b.start));

  function addRun(starts: number[], day: number, poolIds: string[]) {
    const runEnd = slots.length + starts.length;
    for (const start of starts) slots.push({ at: slots.length, start, day, runEnd, poolIds });
  }

  daysOfWeek(firstDay).forEach((date, day) => {
    const [year = 0, month = 0, dayOfMonth] = date.split("-").map(Number);
    const weekday = weekdayOf(date);
    for (const window of windows.filter((each) => each.weekday === weekday)) {
      const poolIds = poolsOfWindow(rules, window);
      const run: number[] = [];
      for (
        let minutes = minutesOfTime(window.start);
        minutes < minutesOfTime(window.end);
        minutes += blockMinutes
      ) {
        const start = new Date(year, month - 1, dayOfMonth, 0, minutes).getTime();
        if (wallMinutes(start) !== minutes) continue;
        if (run.at(-1) !== start - blockMinutes * MINUTE_MS) addRun(run.splice(0), day, poolIds);
        run.push(start);
      }
      addRun(run, day, poolIds);
    }
  });
  return slots;
}
