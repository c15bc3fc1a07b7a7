import { lastDoneDays } from "@/services/activities/kinds";
import { completedOn } from "@/services/history/completions";
import type { WeekPlan } from "@/services/records/plan";
import { amongDays, dayNumber, intervalOf } from "@/services/time/days";
import {
  type Conditions,
  type PlanFrame,
  plannableActivities,
  type PlannableActivity,
  type PlannerData,
} from "./plannable";
import { createSchedule, type Schedule } from "./schedule";
import { blocksBeside, blocksToCome, isToCome, type TimedBlock } from "./weeks";

function countCompletions(schedule: Schedule, { activities, completions }: PlannerData, frame: PlanFrame) {
  // A one-off that is in use again starts afresh.
  const oneOffs = new Set(activities.flatMap(({ id, once }) => (once ? id : [])));
  for (const { activityId, day } of completedOn(completions, frame.weekStartDate, 7)) {
    if (!oneOffs.has(activityId)) schedule.count(activityId, dayNumber(day) - schedule.firstDayNumber);
  }
  for (const [activityId, lastDone] of lastDoneDays(activities, completions)) {
    if (lastDone < schedule.firstDayNumber) schedule.count(activityId, lastDone - schedule.firstDayNumber);
  }
}

/**
 * A week's schedule with `weekBlocks` on it. What counts toward an activity's minimum, limits and rest is its
 * completions and its blocks still to come, in any week. A block that was missed or skipped counts for nothing.
 */
export function scheduleAround(
  data: PlannerData,
  frame: PlanFrame,
  weekBlocks: readonly TimedBlock[],
  { now, busy = [] }: Conditions,
  notBefore = -Infinity,
): Schedule {
  const schedule = createSchedule(frame.ruleSetSnapshot, frame.weekStartDate);
  const isInWeek = amongDays(frame.weekStartDate, 7);
  schedule.close({ from: -Infinity, to: notBefore }, "past");
  for (const day of data.settings.daysOff?.filter(isInWeek) ?? []) schedule.close(intervalOf(day), "dayOff");
  for (const interval of busy) schedule.close(interval, "busy");

  const elsewhere = blocksToCome(data, now).filter(({ homeDay }) => !isInWeek(homeDay));
  [...weekBlocks, ...blocksBeside(data, frame.weekStartDate)].forEach(schedule.reserve);
  for (const { activityId, from } of [...weekBlocks.filter((each) => isToCome(each, now)), ...elsewhere])
    schedule.count(activityId, schedule.dayAt(from));
  countCompletions(schedule, data, frame);
  return schedule;
}

/** How far each required activity falls short of its minimum. */
export const shortfallOn = (schedule: Schedule, activities: readonly PlannableActivity[]) =>
  activities
    .map((activity) => {
      const { days, inWeek } = schedule.occurrencesOf(activity.activityId);
      return { activity, count: activity.minimum - (activity.kind.once ? days.length : inWeek) };
    })
    .filter(({ count }) => count > 0);

/** The same for a week with these blocks, as a plan stores it. */
export const unplacedIn = (
  data: PlannerData,
  frame: PlanFrame,
  weekBlocks: readonly TimedBlock[],
  now: number,
): WeekPlan["unplacedRequired"] =>
  shortfallOn(scheduleAround(data, frame, weekBlocks, { now }), plannableActivities(data, frame, now)).map(
    ({ activity, count }) => ({ activityId: activity.activityId, missing: count }),
  );
