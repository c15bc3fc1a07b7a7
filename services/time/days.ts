import moment from "moment";

/** A local calendar day, "YYYY-MM-DD". Days sort as text. */
export type Day = string;

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const DAY_FORMAT = "YYYY-MM-DD";

export const twoDigits = (value: number): string => String(value).padStart(2, "0");

export const toInstant = (ms: number): string => new Date(ms).toISOString();

const dayText = (year: number, month: number, date: number): Day =>
  `${String(year).padStart(4, "0")}-${twoDigits(month + 1)}-${twoDigits(date)}`;

/** Uses Date's getters: this runs once per record, where moment is too slow on Hermes. */
export function dayOf(instant: number | string): Day {
  const date = new Date(instant);
  return dayText(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Days are numbered from 1970 in UTC, so that neighbours differ by one whatever the clocks do between them. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export function addDays(day: Day, count: number): Day {
  const date = new Date((dayNumber(day) + count) * DAY_MS);
  return dayText(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

// Day 0 was a Thursday.
export const weekdayOfNumber = (day: number): number => (((day + 4) % 7) + 7) % 7;

export const daysOfWeek = (firstDay: Day): Day[] =>
  Array.from({ length: 7 }, (_, index) => addDays(firstDay, index));

/** Makes the test for being one of `count` days from `firstDay`. */
export function amongDays(firstDay: Day, count: number): (day: Day) => boolean {
  const end = addDays(firstDay, count);
  return (day) => day >= firstDay && day < end;
}

/** The same time on the clock, seven days on. */
export const weekLater = (instant: number): number => moment(instant).add(7, "days").valueOf();

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => weekdayOfNumber(dayNumber(day));

export const firstDayOfWeek = (day: Day, weekStart: number): Day =>
  addDays(day, -((weekdayOf(day) - weekStart + 7) % 7));

/** From a number, since moment is slow to read text. */
const momentOf = (day: Day) => moment.utc(Date.parse(day));

type Unit = "day" | "week" | "month" | "year";

export const firstDayOf = (day: Day, unit: Exclude<Unit, "week">): Day =>
  momentOf(day).startOf(unit).format(DAY_FORMAT);

/** Where the next day, week, month or year starts, given where this one does. */
export const nextStart = (start: Day, unit: Unit, steps = 1): Day =>
  momentOf(start).add(steps, unit).format(DAY_FORMAT);

/** The whole weeks that a month lies in, given its first day. */
export function weeksOfMonth(month: Day, weekStart: number): Day[][] {
  const first = firstDayOfWeek(month, weekStart);
  const length = Math.ceil(daysBetween(first, nextStart(month, "month")) / 7);
  return Array.from({ length }, (_, week) => daysOfWeek(addDays(first, 7 * week)));
}

/** Formats a day with one of moment's patterns, such as "ddd D MMM". */
export const formatDay = (day: Day, pattern: string): string => momentOf(day).format(pattern);

/** When a day comes: "today", "tomorrow", "on Monday" within a week, and otherwise "on 3 Feb". */
export function whenText(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (ahead === 0) return "today";
  if (ahead === 1) return "tomorrow";
  return `on ${formatDay(day, ahead > 1 && ahead < 7 ? "dddd" : "D MMM")}`;
}

/** "4 – 10 Jan", or "28 Dec – 3 Jan". */
export function weekText(firstDay: Day): string {
  const lastDay = addDays(firstDay, 6);
  const isOneMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return `${formatDay(firstDay, isOneMonth ? "D" : "D MMM")} – ${formatDay(lastDay, "D MMM")}`;
}

/** Milliseconds from `from` up to, but without, `to`. */
export interface Interval {
  from: number;
  to: number;
}

export const overlap = (a: Interval, b: Interval): boolean => a.from < b.to && b.from < a.to;

function startOf(day: Day): number {
  const date = new Date(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

/** `count` local days, starting with `day`. */
export const intervalOf = (day: Day, count = 1): Interval => ({
  from: startOf(day),
  to: startOf(addDays(day, count)),
});
