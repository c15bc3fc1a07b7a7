import { paint } from "@/constants/colors";
import { DELETED_ACTIVITY } from "@/services/activities/appearance";
import { NO_CATEGORY } from "@/services/activities/categories";
import type { Activity, Category } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import { addDays, type Day, daysBetween, firstDayOf, firstDayOfWeek, nextStart } from "@/services/time/days";
import { withDistinctColors } from "@/services/utils/color";
import { byId, groupBy } from "@/services/utils/lists";
import { barsOf } from "./bars";
import { completedOn, minutesOf } from "./completions";

export type Period = "week" | "month" | "all";
type StatsData = Pick<Data, "completions" | "activities" | "categories">;

const TOP_COUNT = 5;
const MOST_SLICES = 7;
const UNCATEGORIZED = { name: NO_CATEGORY, color: paint.sand };

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

// History is stored nearly in order, so it is reversed first and the sort has little to do.
const newestFirst = (completions: readonly Completion[]) =>
  [...completions]
    .reverse()
    .sort((a, b) => descending(a.day, b.day) || descending(a.completedAt, b.completedAt));

function ofAllTime(all: readonly Completion[], today: Day) {
  const completions = newestFirst(all);
  const [first = today, , last = today] = [
    completions[0]?.day ?? today,
    completions.at(-1)?.day ?? today,
    today,
  ].sort();
  return { completions, first, end: addDays(last, 1), countBefore: undefined };
}

function ofPeriod(all: readonly Completion[], period: "week" | "month", first: Day) {
  const [before, end] = [nextStart(first, period, -1), nextStart(first, period)];
  const both = completedOn(all, before, daysBetween(before, end));
  const completions = newestFirst(both.filter(({ day }) => day >= first));
  return { completions, first, end, countBefore: both.length - completions.length };
}

/** Time by category; or by activity, where no category would divide it. */
function timeSplit(
  byActivity: readonly { activity?: Activity; minutes: number }[],
  categories: readonly Category[],
) {
  const known = byId(categories);
  const by = byActivity.some(({ activity }) => activity?.categoryId) ? "category" : "activity";
  const partOf = (activity: Activity) =>
    by === "activity" ? activity : (known.get(activity.categoryId ?? "") ?? UNCATEGORIZED);
  const parts = [...groupBy(byActivity, ({ activity }) => (activity ? partOf(activity) : DELETED_ACTIVITY))]
    .map(([{ name, color }, members]) => ({ name, color, minutes: minutesOf(members) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  const small = by === "activity" && parts.length > MOST_SLICES ? parts.splice(MOST_SLICES - 1) : [];
  if (small.length > 0)
    parts.push({ name: `${small.length} others`, color: paint.sand, minutes: minutesOf(small) });
  return { by, parts: withDistinctColors(parts) };
}

export type Stats = ReturnType<typeof statsOf>;

/** The figures of all time, or of the week or month that is `periodsBack` before today's. */
export function statsOf(data: StatsData, period: Period, today: Day, weekStart: number, periodsBack = 0) {
  const present = period === "week" ? firstDayOfWeek(today, weekStart) : firstDayOf(today, "month");
  const { end, ...shown } =
    period === "all"
      ? ofAllTime(data.completions, today)
      : ofPeriod(data.completions, period, nextStart(present, period, -periodsBack));
  const activities = byId(data.activities);
  const byActivity = [...groupBy(shown.completions, ({ activityId }) => activities.get(activityId))].map(
    ([activity, done]) => ({ activity, count: done.length, minutes: minutesOf(done) }),
  );
  return {
    ...shown,
    minutes: minutesOf(byActivity),
    time: timeSplit(byActivity, data.categories),
    top: byActivity
      .flatMap(({ activity, ...figures }) => (activity ? { activity, ...figures } : []))
      .sort((a, b) => b.count - a.count || b.minutes - a.minutes)
      .slice(0, TOP_COUNT),
    ...barsOf(shown.completions, shown.first, end, weekStart),
  };
}
