import { blockedMinutes } from "@/services/activities/length";
import { completedOn, countByActivity } from "@/services/history/completions";
import { weeklyMinimum } from "@/services/records/activity";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { WeekPlan } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { createSchedule, type PlannableActivity, type Schedule, type TakenTime } from "./schedule";

export type PlannerData = Pick<Data, "activities" | "ruleSets" | "plans" | "blocks" | "completions">;
export type PlanFrame = Pick<WeekPlan, "weekStartDate" | "ruleSetSnapshot">;

/** The activities that these rules may plan. One in several of the pools comes once. */
export function plannableActivities(
  data: Pick<Data, "activities" | "ruleSets">,
  rules: RuleSet,
): PlannableActivity[] {
  const blockMinutes = currentBlockMinutes(data);
  return data.activities
    .filter(({ archived, poolIds }) => !archived && poolIds.some((id) => rules.poolIds.includes(id)))
    .map((activity) => ({
      activityId: activity.id,
      length: Math.ceil(blockedMinutes(activity, blockMinutes) / rules.blockMinutes),
      weight: activity.weight,
      minimum: weeklyMinimum(activity),
      dailyLimit: activity.dailyLimit || Infinity,
    }));
}

/** How far each required activity falls short, given the blocks that count. */
export function shortfallOf(
  activities: readonly PlannableActivity[],
  blocks: readonly { activityId: string }[],
) {
  const counts = countByActivity(blocks);
  return activities
    .map((activity) => ({ activity, count: activity.minimum - (counts.get(activity.activityId) ?? 0) }))
    .filter(({ count }) => count > 0);
}

/** The same, as a plan stores it. A skipped block does not count. */
export function unplacedIn(
  data: Pick<Data, "activities" | "ruleSets">,
  rules: RuleSet,
  blocks: readonly { activityId: string; status: string }[],
): WeekPlan["unplacedRequired"] {
  const counting = blocks.filter(({ status }) => status !== "skipped");
  return shortfallOf(plannableActivities(data, rules), counting).map(({ activity, count }) => ({
    activityId: activity.activityId,
    missing: count,
  }));
}

/** A schedule with `taken` on it. Every completion counts toward the limits of its own day. */
export function scheduleAround(
  data: PlannerData,
  frame: PlanFrame,
  taken: readonly TakenTime[],
  notBefore = -Infinity,
): Schedule {
  const schedule = createSchedule(frame.ruleSetSnapshot, frame.weekStartDate, notBefore);
  taken.forEach(schedule.reserve);
  completedOn(data.completions, frame.weekStartDate, 7).forEach(schedule.countDone);
  return schedule;
}
