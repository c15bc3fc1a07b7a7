import type { Completion } from "@/services/records/history";
import {
  type Day,
  daysBetween,
  firstDayOf,
  firstDayOfWeek,
  formatDay,
  nextStart,
} from "@/services/time/days";
import { firstIndexWhere } from "@/services/utils/lists";

/** The finest grouping whose bars stay readable over a period of up to `longest` days. */
const YEARS = { unit: "year", longest: Infinity, short: "YYYY", long: "YYYY" } as const;
const GROUPINGS = [
  { unit: "day", longest: 7, short: "ddd", long: "dddd D MMMM" },
  { unit: "day", longest: 31, short: "D", long: "D MMMM" },
  { unit: "week", longest: 182, short: "D MMM", long: "[week of] D MMMM" },
  { unit: "month", longest: 730, short: "MMM", long: "MMMM YYYY" },
] as const;

/** How many of `newestFirst` count for a day or a later one. */
const countSince = (newestFirst: readonly Completion[], day: Day) =>
  firstIndexWhere(newestFirst, (completion) => completion.day < day);

/** Completions per day, or per week, month or year over a long period. `end` is the day after the last. */
export function barsOf(newestFirst: readonly Completion[], first: Day, end: Day, weekStart: number) {
  const { unit, short, long } = GROUPINGS.find(({ longest }) => daysBetween(first, end) <= longest) ?? YEARS;
  const bars: { label: string; name: string; count: number }[] = [];
  let day = unit === "week" ? firstDayOfWeek(first, weekStart) : firstDayOf(first, unit);
  let left = countSince(newestFirst, day);
  while (day < end) {
    const next = nextStart(day, unit);
    const later = countSince(newestFirst, next);
    bars.push({ label: formatDay(day, short), name: formatDay(day, long), count: left - later });
    [day, left] = [next, later];
  }
  return { unit, bars };
}
