import { dueDayOf, type KindFields } from "@/services/activities/kinds";
import { blockedMinutes } from "@/services/activities/length";
import { type Activity, weeklyMinimum } from "@/services/records/activity";
import { type Change, type ChangeContext, currentBlockMinutes, type Data } from "@/services/records/data";
import type { WeekPlan } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { dayNumber, dayOf, type Interval } from "@/services/time/days";

export type PlannerData = Pick<
  Data,
  "activities" | "ruleSets" | "plans" | "blocks" | "completions" | "settings"
>;
export type PlanFrame = Pick<WeekPlan, "weekStartDate" | "ruleSetSnapshot">;

/** What a plan depends on beyond the data. */
export interface Conditions {
  now: number;
  /** The calendar's busy times, if the user keeps clear of them. They are never stored. */
  busy?: readonly Interval[];
}

export type PlanChange<Input> = (data: Data, input: Input, context: ChangeContext & Conditions) => Data;

/** The change, made around these busy times. */
export const around =
  <Input>(busy: readonly Interval[], change: PlanChange<Input>): Change<Input> =>
  (data, input, context) =>
    change(data, input, { ...context, busy });

/** An activity as the planner sees it in one week. */
export interface PlannableActivity {
  activityId: string;
  /** In this plan's blocks. */
  length: number;
  weight: number;
  poolIds: readonly string[];
  minimum: number;
  /** Infinity for none. */
  dailyLimit: number;
  kind: KindFields;
  /** A one-off's due day, from 0 for the week's first; Infinity for none. */
  due: number;
  isOverdue: boolean;
}

export function asPlannable(
  activity: Activity,
  data: Pick<Data, "ruleSets">,
  frame: PlanFrame,
  now: number,
): PlannableActivity {
  const dueDay = dueDayOf(activity);
  const due = dueDay ? dayNumber(dueDay) - dayNumber(frame.weekStartDate) : Infinity;
  const isOverdue = !!dueDay && dueDay < dayOf(now);
  const isRequiredOnce = isOverdue || (due >= 0 && (due < 7 || activity.required));
  return {
    activityId: activity.id,
    length: Math.ceil(
      blockedMinutes(activity, currentBlockMinutes(data)) / frame.ruleSetSnapshot.blockMinutes,
    ),
    weight: activity.weight,
    poolIds: activity.poolIds,
    minimum: activity.once ? Number(isRequiredOnce) : weeklyMinimum(activity),
    dailyLimit: activity.dailyLimit || Infinity,
    kind: activity,
    due,
    isOverdue,
  };
}

/** The activities that these rules may plan. */
export const activitiesOfRules = (activities: readonly Activity[], rules: RuleSet): Activity[] =>
  activities.filter(({ archived, poolIds }) => !archived && poolIds.some((id) => rules.poolIds.includes(id)));

export const plannableActivities = (data: PlannerData, frame: PlanFrame, now: number): PlannableActivity[] =>
  activitiesOfRules(data.activities, frame.ruleSetSnapshot).map((activity) =>
    asPlannable(activity, data, frame, now),
  );
