import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays, type Day, dayNumber } from "@/services/time/days";
import { restDayTest, type RestSettings } from "./restDays";

/** After a flight west, a completion's day can lie ahead. No two time zones are more days apart than this. */
const MOST_DAYS_AHEAD = 2;

/** A run of days with a completion, with nothing but rest days between them. `first` and `last` are day numbers. */
interface Streak {
  length: number;
  first: number;
  last: number;
}

/** Makes the test for whether only rest days lie between two day numbers. */
function bridgeTest(rest: RestSettings) {
  const isRest = restDayTest(rest);
  return (earlier: number, later: number): boolean => {
    let day = earlier + 1;
    while (day < later && isRest(day)) day++;
    return day >= later;
  };
}

/** The runs from `since` on, oldest first. One is alive if today can still carry it on. */
function streaksOf(completions: readonly Completion[], today: Day, rest: RestSettings, since: Day = "") {
  const until = addDays(today, MOST_DAYS_AHEAD);
  const isBridged = bridgeTest(rest);
  const days = new Set<Day>();
  for (const { day } of completions) if (day >= since && day <= until) days.add(day);

  const streaks: Streak[] = [];
  for (const day of [...days].sort().map(dayNumber)) {
    const latest = streaks.at(-1);
    if (latest && isBridged(latest.last, day))
      Object.assign(latest, { length: latest.length + 1, last: day });
    else streaks.push({ length: 1, first: day, last: day });
  }
  return streaks.map((streak) => ({ ...streak, isAlive: isBridged(streak.last, dayNumber(today)) }));
}

const longest = (streaks: readonly Streak[]) => Math.max(0, ...streaks.map(({ length }) => length));

/** Runs back from today, or from yesterday if today has no completion yet. It reads only as far back as it must. */
export function currentStreak(
  completions: readonly Completion[],
  today: Day,
  rest: RestSettings = {},
  reach = 64,
): number {
  const since = addDays(today, -reach);
  const alive = streaksOf(completions, today, rest, since).filter(({ isAlive }) => isAlive);
  const mayGoOn = bridgeTest(rest)(dayNumber(since) - 1, alive[0]?.first ?? dayNumber(today));
  return mayGoOn && completions.some(({ day }) => day < since)
    ? currentStreak(completions, today, rest, reach * 4)
    : longest(alive);
}

export const bestStreak = (completions: readonly Completion[], today: Day, rest: RestSettings = {}): number =>
  longest(streaksOf(completions, today, rest));

/** The longest run that has ended: the one to beat. */
const bestBrokenStreak = (completions: readonly Completion[], today: Day, rest: RestSettings): number =>
  longest(streaksOf(completions, today, rest).filter(({ isAlive }) => !isAlive));

export interface NewBest {
  days: number;
  beaten: number;
}

/** Set if a Done took the streak past an earlier, broken best, and this streak has had no celebration yet. */
export function newBestStreak(before: Data, after: Data, today: Day): NewBest | undefined {
  const days = currentStreak(after.completions, today, after.settings);
  // Most Dones add no day, and need no look at the whole history.
  if (days === currentStreak(before.completions, today, before.settings)) return undefined;
  const beaten = bestBrokenStreak(after.completions, today, after.settings);
  if (beaten === 0 || days <= beaten || bestStreak(before.completions, today, before.settings) > beaten)
    return undefined;

  const { celebratedOn } = after.device;
  const first =
    streaksOf(after.completions, today, after.settings).find(({ length }) => length === days)!.last -
    days +
    1;
  const wasCelebrated =
    celebratedOn && dayNumber(celebratedOn) >= first && celebratedOn <= addDays(today, MOST_DAYS_AHEAD);
  return wasCelebrated ? undefined : { days, beaten };
}

/** Whether today counts toward the streak yet. */
export const hasDoneOn = (completions: readonly Completion[], today: Day): boolean =>
  completions.some(({ day }) => day === today);
