import { type KindConflict, kindConflict, lastDoneDays } from "@/services/activities/kinds";
import { completedOn, countByActivity } from "@/services/history/completions";
import type { Activity } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { addDays, type Day, dayNumber, firstDayOfWeek } from "@/services/time/days";

/** The longest rest, and a week to reach a weekday. */
const LONGEST_WAIT = 375;

interface KindAbsence {
  off?: KindConflict;
  /** The first day that its kind allows, if that is not the day asked about. */
  backOn?: Day;
}

/** Asks activities' kinds about today or tomorrow. The week's start can be slow to read, so it is asked for only if needed. */
export function kindAbsences(
  { activities, completions }: Pick<Data, "activities" | "completions">,
  today: Day,
  weekStart: () => number,
) {
  const week = activities.some(({ maxPerWeek }) => maxPerWeek)
    ? firstDayOfWeek(today, weekStart())
    : undefined;
  const doneThisWeek = countByActivity(week ? completedOn(completions, week, 7) : []);
  const lastDone = lastDoneDays(activities, completions);
  const [todayNumber, nextWeek] = [dayNumber(today), dayNumber(week ?? today) + 7];

  function absenceOf(activity: Activity, daysAhead = 0): KindAbsence {
    const days = [lastDone.get(activity.id) ?? -Infinity];
    const conflictIn = (ahead: number) =>
      kindConflict(activity, todayNumber + ahead, {
        days,
        inWeek: todayNumber + ahead < nextWeek ? (doneThisWeek.get(activity.id) ?? 0) : 0,
      });
    let back = daysAhead;
    while (conflictIn(back) && back < LONGEST_WAIT) back++;
    return back === daysAhead ? {} : { off: conflictIn(daysAhead), backOn: addDays(today, back) };
  }

  return { absenceOf, doneThisWeek };
}
