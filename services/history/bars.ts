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

const MOST_LABELS = 7;

export interface Bar {
  name: string;
  count: number;
  /** Only as many bars have one as fit. The first of each year has that too. */
  label?: string;
  year?: string;
}

/** How many of `newestFirst` count for a day or a later one. */
const countSince = (newestFirst: readonly Completion[], day: Day) =>
  firstIndexWhere(newestFirst, (completion) => completion.day < day);

/** Months are labelled by quarters, so that every January is. */
function labelled(starts: readonly Day[], unit: string): readonly Day[] {
  if (starts.length <= MOST_LABELS) return starts;
  const every = Math.ceil(starts.length / (MOST_LABELS - 2));
  return starts.filter((day, index) =>
    unit === "month" ? Number(day.slice(5, 7)) % 3 === 1 : index % every === 0,
  );
}

/** Round counts to rule the chart at, at most three. The last is no less than `most`. */
function scaleTo(most: number): number[] {
  const power = 10 ** Math.max(0, Math.floor(Math.log10(most / 3)));
  const step = power * ([1, 2, 5].find((multiple) => 3 * multiple * power >= most) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(most / step)) }, (_, index) => step * (index + 1));
}

/** Completions per day, or per week, month or year over a long period. `end` is the day after the last. */
export function barsOf(newestFirst: readonly Completion[], first: Day, end: Day, weekStart: number) {
  const { unit, short, long } = GROUPINGS.find(({ longest }) => daysBetween(first, end) <= longest) ?? YEARS;
  const starts: Day[] = [];
  for (
    let day = unit === "week" ? firstDayOfWeek(first, weekStart) : firstDayOf(first, unit);
    day < end;
    day = nextStart(day, unit)
  )
    starts.push(day);

  const withLabel = labelled(starts, unit);
  const opensYear = (day: Day) =>
    (unit === "week" || unit === "month") &&
    day === withLabel.find((other) => other.startsWith(day.slice(0, 4)));
  const bars = starts.map((day, index): Bar => ({
    name: formatDay(day, long),
    count: countSince(newestFirst, day) - countSince(newestFirst, starts[index + 1] ?? end),
    label: withLabel.includes(day) ? formatDay(day, short) : undefined,
    year: opensYear(day) ? day.slice(0, 4) : undefined,
  }));
  return { unit, bars, scale: scaleTo(Math.max(...bars.map(({ count }) => count))) };
}
