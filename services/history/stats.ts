import { paint } from "@/constants/colors";
import { DELETED_ACTIVITY } from "@/services/activities/appearance";
import { NO_CATEGORY } from "@/services/activities/categories";
import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays, type Day, daysBetween, firstDayOf, firstDayOfWeek, nextStart } from "@/services/time/days";
import { byId, groupBy } from "@/services/utils/lists";
import { barsOf } from "./bars";
import { completedOn, minutesOf } from "./completions";

export type Period = "week" | "month" | "all";
type StatsData = Pick<Data, "completions" | "activities" | "categories">;

const TOP_COUNT = 5;
const UNCATEGORIZED = { name: NO_CATEGORY, color: paint.sand };

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

// History is stored nearly in order, so it is reversed first and the sort has little to do.
const newestFirst = (completions: readonly Completion[]) =>
  [...completions]
    .reverse()
    .sort((a, b) => descending(a.day, b.day) || descending(a.completedAt, b.completedAt));

function ofPeriod(all: readonly Completion[], period: Period, today: Day, weekStart: number) {
  if (period === "all") {
    const completions = newestFirst(all);
    const days = [completions[0], completions.at(-1)].map((each) => each?.day ?? today);
    const [first = today, , last = today] = [...days, today].sort();
    return { completions, first, end: addDays(last, 1) };
  }
  const first = period === "week" ? firstDayOfWeek(today, weekStart) : firstDayOf(today, period);
  const end = nextStart(first, period);
  return {
    completions: newestFirst(completedOn(all, first, daysBetween(first, end))),
    first,
    end,
  };
}

export type Stats = ReturnType<typeof statsOf>;

export function statsOf(data: StatsData, period: Period, today: Day, weekStart: number) {
  const { completions, first, end } = ofPeriod(data.completions, period, today, weekStart);
  const [activities, categories] = [byId(data.activities), byId(data.categories)];

  const byActivity = [...groupBy(completions, ({ activityId }) => activities.get(activityId))].map(
    ([activity, done]) => ({
      appearance: activity ?? DELETED_ACTIVITY,
      category: activity ? (categories.get(activity.categoryId ?? "") ?? UNCATEGORIZED) : DELETED_ACTIVITY,
      count: done.length,
      minutes: minutesOf(done),
    }),
  );
  const byCategory = [...groupBy(byActivity, ({ category }) => category)]
    .map(([{ name, color }, members]) => ({ name, color, minutes: minutesOf(members) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);

  return {
    completions,
    minutes: minutesOf(byCategory),
    byCategory,
    top: byActivity.sort((a, b) => b.count - a.count || b.minutes - a.minutes).slice(0, TOP_COUNT),
    ...barsOf(completions, first, end, weekStart),
  };
}
