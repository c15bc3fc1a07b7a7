import { type Activity, weeklyMinimum } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { type Day, dayNumber, daysOfWeek } from "@/services/time/days";
import { groupBy } from "@/services/utils/lists";
import { completedOn } from "./completions";
import { restDayTest } from "./restDays";

/** A one-off has no weekly target, even if it is required. */
export const targetOf = (activity: Activity): number => (activity.once ? 0 : weeklyMinimum(activity));

export type Target = ReturnType<typeof targetsOf>[number];

/** Each required activity's week, by its completions from every source. */
export function targetsOf(
  { activities, completions, settings }: Pick<Data, "activities" | "completions" | "settings">,
  week: Day,
) {
  const byActivity = groupBy(completedOn(completions, week, 7), ({ activityId }) => activityId);
  const isRest = restDayTest(settings);
  const days = daysOfWeek(week);
  return activities
    .filter((activity) => !activity.archived && targetOf(activity) > 0)
    .map((activity) => {
      const done = byActivity.get(activity.id) ?? [];
      return {
        activity,
        count: done.length,
        minimum: targetOf(activity),
        days: days.map((day) => ({
          day,
          isDone: done.some((each) => each.day === day),
          isRest: isRest(dayNumber(day)),
        })),
      };
    });
}
