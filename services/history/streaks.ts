import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays, type Day, dayNumber } from "@/services/time/days";

/** After a flight west, a completion's day can lie ahead. No two time zones are more days apart than this. */
const MOST_DAYS_AHEAD = 2;

/** A run of days that each have a completion. `last` is a day number. */
interface Streak {
  length: number;
  last: number;
}

/** The runs from `since` on, oldest first. */
function streaksOf(completions: readonly Completion[], today: Day, since: Day = ""): Streak[] {
  const until = addDays(today, MOST_DAYS_AHEAD);
  const days = new Set<Day>();
  for (const { day } of completions) if (day >= since && day <= until) days.add(day);

  const streaks: Streak[] = [];
  for (const day of [...days].sort().map(dayNumber)) {
    const latest = streaks.at(-1);
    if (latest?.last === day - 1) Object.assign(latest, { length: latest.length + 1, last: day });
    else streaks.push({ length: 1, last: day });
  }
  return streaks;
}

const longest = (streaks: readonly Streak[]) => Math.max(0, ...streaks.map(({ length }) => length));

const isAlive = ({ last }: Streak, today: Day) => last >= dayNumber(today) - 1;

/** Runs back from today, or from yesterday if today has no completion yet. It reads only as far back as it must. */
export function currentStreak(completions: readonly Completion[], today: Day, reach = 64): number {
  const recent = streaksOf(completions, today, addDays(today, -reach));
  const length = longest(recent.filter((streak) => isAlive(streak, today)));
  return length < reach ? length : currentStreak(completions, today, reach * 4);
}

export const bestStreak = (completions: readonly Completion[], today: Day): number =>
  longest(streaksOf(completions, today));

/** The longest run that has ended: the one to beat. */
export const bestBrokenStreak = (completions: readonly Completion[], today: Day): number =>
  longest(streaksOf(completions, today).filter((streak) => !isAlive(streak, today)));

/** Whether today counts toward the streak yet. */
export const hasDoneOn = (completions: readonly Completion[], today: Day): boolean =>
  completions.some(({ day }) => day === today);

export interface NewBest {
  days: number;
  beaten: number;
}

/** Set if a Done took the streak past an earlier, broken best, and this streak has had no celebration yet. */
export function newBestStreak(before: Data, after: Data, today: Day): NewBest | undefined {
  const days = currentStreak(after.completions, today);
  // Most Dones add no day, and need no look at the whole history.
  if (days === currentStreak(before.completions, today)) return undefined;
  const beaten = bestBrokenStreak(after.completions, today);
  if (beaten === 0 || days <= beaten || bestStreak(before.completions, today) > beaten) return undefined;

  const { celebratedOn } = after.device;
  const first = streaksOf(after.completions, today).find(({ length }) => length === days)!.last - days + 1;
  const wasCelebrated =
    celebratedOn && dayNumber(celebratedOn) >= first && celebratedOn <= addDays(today, MOST_DAYS_AHEAD);
  return wasCelebrated ? undefined : { days, beaten };
}
