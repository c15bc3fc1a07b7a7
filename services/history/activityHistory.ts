import type { Activity } from "@/services/records/activity";
import type { Completion } from "@/services/records/history";
import { type Day, dayNumber, firstDayOfWeek } from "@/services/time/days";
import { groupBy } from "@/services/utils/lists";
import { minutesOf } from "./completions";
import { targetOf } from "./targets";

/** The week under way adds to the run once it is met, and does not break it before. */
function weeksInARow(own: readonly Completion[], minimum: number, thisWeek: Day): number {
  const first = dayNumber(thisWeek);
  const byWeeksAgo = groupBy(own, ({ day }) => Math.ceil((first - dayNumber(day)) / 7));
  const isMet = (weeksAgo: number) => (byWeeksAgo.get(weeksAgo)?.length ?? 0) >= minimum;
  let past = 0;
  while (isMet(past + 1)) past++;
  return past + Number(isMet(0));
}

export function activityHistory(
  completions: readonly Completion[],
  activity: Activity,
  today: Day,
  weekStart: number,
) {
  const own = completions.filter(({ activityId }) => activityId === activity.id);
  const byDay = groupBy(own, ({ day }) => day);
  const minimum = targetOf(activity);
  return {
    byDay,
    count: own.length,
    minutes: minutesOf(own),
    lastDone: [...byDay.keys()].sort().at(-1),
    minimum,
    weeksInARow: minimum > 0 ? weeksInARow(own, minimum, firstDayOfWeek(today, weekStart)) : undefined,
  };
}
