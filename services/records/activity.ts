import { z } from "zod/mini";
import { color, flag, id, ids, instant, integer, list, maybe, name, record, text, whole } from "./fields";

export const activityLimits = {
  tags: 10,
  tagLength: 30,
  durationBlocks: { min: 1, max: 16 },
  weight: { min: 1, max: 5 },
  minPerWeek: { min: 0, max: 14 },
  dailyLimit: { min: 0, max: 10 },
} as const;

const ranged = (label: string, { min, max }: { min: number; max: number }) => whole(label, min, max);

/** What the user says about an activity: the editor's fields. */
export const activityFieldsSchema = record({
  name,
  icon: text("icon", 40),
  color,
  categoryId: maybe(id("category")),
  tags: list("tags", text("a tag", activityLimits.tagLength)).check(
    z.maxLength(activityLimits.tags, `there can be at most ${activityLimits.tags} tags`),
  ),
  poolIds: ids("pools"),
  durationBlocks: ranged("duration in blocks", activityLimits.durationBlocks),
  weight: ranged("weight", activityLimits.weight),
  required: flag("required"),
  minPerWeek: ranged("minimum per week", activityLimits.minPerWeek),
  dailyLimit: ranged("daily limit", activityLimits.dailyLimit),
  archived: flag("archived"),
});

export const activitySchema = record({
  id: id(),
  ...activityFieldsSchema.shape,
  createdAt: instant("creation time"),
  updatedAt: instant("update time"),
});

export const categorySchema = record({ id: id(), name, color });

export const poolSchema = record({ id: id(), name, sortIndex: integer("sort index") });

export type ActivityFields = z.infer<typeof activityFieldsSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type Category = z.infer<typeof categorySchema>;
export type Pool = z.infer<typeof poolSchema>;

/** Required means at least once a week. */
export const weeklyMinimum = (activity: ActivityFields): number =>
  activity.required ? Math.max(1, activity.minPerWeek) : 0;
