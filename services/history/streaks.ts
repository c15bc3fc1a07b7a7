import type { Completion } from "@/services/records/history";
import { addDays, type Day, spanOf } from "@/services/time/days";
import { completedWithin } from "./completions";

const DAY_MS = 86_400_000;

// Days are numbered from 1970, so that neighbours differ by one whatever the clocks do between them.
const numberOfDay = (day: Day) => Date.parse(day) / DAY_MS;

function localDayNumber({ completedAt }: Completion): number {
  const date = new Date(completedAt);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function runEndingOn(days: Set<number>, last: number): number {
  let length = 0;
  while (days.has(last - length)) length++;
  return length;
}

/** Runs back from today, or from yesterday if today has no completion yet. It reads only as far back as it must. */
export function currentStreak(completions: readonly Completion[], today: Day, reach = 64): number {
  const recent = completedWithin(completions, spanOf(addDays(today, -reach), reach + 1));
  const days = new Set(recent.map(localDayNumber));
  const streak = runEndingOn(days, numberOfDay(today)) || runEndingOn(days, numberOfDay(today) - 1);
  return streak < reach ? streak : currentStreak(completions, today, reach * 4);
}

/** The longest run so far. Days that have not come yet do not count. */
export function bestStreak(completions: readonly Completion[], today: Day): number {
  const { to } = spanOf(today);
  const days = new Set(completions.filter(({ completedAt }) => completedAt < to).map(localDayNumber));
  let best = 0;
  for (const day of days) if (!days.has(day + 1)) best = Math.max(best, runEndingOn(days, day));
  return best;
}
