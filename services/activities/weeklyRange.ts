import { type ActivityFields, weeklyMinimum } from "@/services/records/activity";

/** The edits for a new minimum. Switching Required off keeps the number, and the maximum gives way to it. */
export function withMinimum(
  activity: ActivityFields,
  edits: Partial<Pick<ActivityFields, "required" | "minPerWeek">>,
): Partial<ActivityFields> {
  const minimum = weeklyMinimum({ ...activity, ...edits });
  return {
    ...edits,
    minPerWeek: minimum || activity.minPerWeek,
    maxPerWeek: activity.maxPerWeek && Math.max(activity.maxPerWeek, minimum),
  };
}

/** The edits for a step of the maximum. Below the minimum comes none, and above none the minimum. */
export function withMaximum(activity: ActivityFields, count: number): Partial<ActivityFields> {
  const least = Math.max(1, weeklyMinimum(activity));
  return { maxPerWeek: count >= least ? count : activity.maxPerWeek ? undefined : least };
}
