import { z } from "zod/mini";
import {
  color,
  flag,
  id,
  ids,
  instant,
  integer,
  list,
  maybe,
  name,
  nearDay,
  record,
  text,
  weekdayList,
  whole,
} from "./fields";

export const activityLimits = {
  tags: 10,
  tagLength: 30,
  durationBlocks: { min: 1, max: 16 },
  weight: { min: 1, max: 5 },
  minPerWeek: { min: 0, max: 14 },
  dailyLimit: { min: 0, max: 10 },
  minutes: { min: 1, max: 480 },
  everyDays: { min: 2, max: 365 },
  maxPerWeek: { min: 1, max: 14 },
} as const;

const ranged = (label: string, { min, max }: { min: number; max: number }) => whole(label, min, max);

export const NO_WEEKDAY_ERROR = "choose at least one weekday";

const fieldsSchema = record({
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
  /** Its true length, where that is less than its blocks hold. */
  minutes: maybe(ranged("minutes", activityLimits.minutes)),
  /** A one-off: its Done archives it. */
  once: maybe(flag("once")),
  dueDay: maybe(nearDay("due day")),
  /** It rests after a Done, and is back this many days later. */
  everyDays: maybe(ranged("days between", activityLimits.everyDays)),
  weekdays: maybe(weekdayList("weekdays").check(z.minLength(1, NO_WEEKDAY_ERROR))),
  maxPerWeek: maybe(ranged("maximum per week", activityLimits.maxPerWeek)),
});

/** The schema of an activity's fields, and of `more` beside them. */
export const withActivityFields = <T extends z.core.$ZodLooseShape>(more: T) =>
  record({ ...more, ...fieldsSchema.shape }).check(
    z.refine((value) => {
      const activity = value as ActivityFields;
      return (activity.maxPerWeek ?? Infinity) >= weeklyMinimum(activity);
    }, "maximum per week must not be below the minimum"),
  );

/** What the user says about an activity: the editor's fields. */
export const activityFieldsSchema = withActivityFields({});

export const activitySchema = withActivityFields({
  id: id(),
  createdAt: instant("creation time"),
  updatedAt: instant("update time"),
});

export const categorySchema = record({ id: id(), name, color });

export const poolSchema = record({ id: id(), name, sortIndex: integer("sort index") });

export type ActivityFields = z.infer<typeof fieldsSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type Category = z.infer<typeof categorySchema>;
export type Pool = z.infer<typeof poolSchema>;

/** Required means at least once a week. */
export const weeklyMinimum = (activity: ActivityFields): number =>
  activity.required ? Math.max(1, activity.minPerWeek) : 0;
