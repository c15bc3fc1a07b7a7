// How often an activity may come up. The wheel and the planner both ask here.
import type { Activity, ActivityFields } from "@/services/records/activity";
import type { Completion } from "@/services/records/history";
import { type Day, dayNumber, weekdayOfNumber } from "@/services/time/days";

export type KindFields = Pick<ActivityFields, "once" | "dueDay" | "everyDays" | "weekdays" | "maxPerWeek">;

export type KindConflict = "weekday" | "resting" | "weeklyMax";

/** What an activity has had, or has planned. */
export interface Occurrences {
  /** As day numbers. */
  days: readonly number[];
  /** How many lie in the week that is asked about. */
  inWeek: number;
}

/** Why its kind keeps an activity off a day, given as a day number. */
export function kindConflict(
  { weekdays, everyDays, maxPerWeek }: KindFields,
  day: number,
  had: Occurrences,
): KindConflict | undefined {
  if (maxPerWeek && had.inWeek >= maxPerWeek) return "weeklyMax";
  if (everyDays && had.days.some((other) => Math.abs(day - other) < everyDays)) return "resting";
  if (weekdays && !weekdays.includes(weekdayOfNumber(day))) return "weekday";
  return undefined;
}

/** For each activity that rests, the day number of its last completion. */
export function lastDoneDays(
  activities: readonly Activity[],
  completions: readonly Completion[],
): Map<string, number> {
  const latest = new Map<string, Day>(
    activities.flatMap(({ id, everyDays }) => (everyDays ? [[id, ""]] : [])),
  );
  for (const { activityId, day } of latest.size > 0 ? completions : []) {
    if (day > (latest.get(activityId) ?? day)) latest.set(activityId, day);
  }
  return new Map([...latest].flatMap(([id, day]) => (day ? [[id, dayNumber(day)]] : [])));
}

export const isCrossedOff = ({ once, archived }: ActivityFields): boolean => !!once && archived;

/** A one-off's due day. On any other activity it means nothing. */
export const dueDayOf = ({ once, dueDay }: KindFields): Day | undefined => (once ? dueDay : undefined);

export type Kind = "anyTime" | "once" | "everyDays" | "weekdays";

export const kindOf = ({ once, everyDays, weekdays }: KindFields): Kind =>
  once ? "once" : everyDays ? "everyDays" : weekdays ? "weekdays" : "anyTime";

/** The edits that make an activity of this kind, and of no other. */
export const fieldsOfKind = (kind: Kind, todaysWeekday: number): KindFields => ({
  once: kind === "once" || undefined,
  dueDay: undefined,
  everyDays: kind === "everyDays" ? 3 : undefined,
  weekdays: kind === "weekdays" ? [todaysWeekday] : undefined,
});
