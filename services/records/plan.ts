import { z } from "zod/mini";
import { anyText, day, flag, id, ids, instant, integer, list, maybe, oneOf, record, whole } from "./fields";
import { blockMinutes, ruleSetSchema } from "./ruleSet";

export const planSchema = record({
  id: id(),
  weekStartDate: day("week start date"),
  ruleSetSnapshot: ruleSetSchema,
  status: oneOf("status", ["draft", "accepted", "archived"]),
  seed: integer("seed"),
  unplacedRequired: list(
    "unplaced activities",
    record({ activityId: id("activity"), missing: whole("missing count", 0, 14) }),
  ),
  createdAt: instant("creation time"),
  /** On a draft: blocks of the accepted plan that it would keep, had the user not changed them in the preview. */
  releasedBlockIds: maybe(ids("released blocks")),
});

export const blockSchema = record({
  id: id(),
  planId: id("plan"),
  activityId: id("activity"),
  start: instant("start"),
  blocks: whole("length in blocks", 1, 96),
  status: oneOf("status", ["planned", "done", "skipped"]),
  calendarEventId: maybe(anyText("calendar event id")),
  /** Set on a block that moved to a plan with another block size. */
  blockMinutes: maybe(blockMinutes),
  /** The user placed or pinned it, so Regenerate works around it. */
  pinned: maybe(flag("pinned")),
});

export type WeekPlan = z.infer<typeof planSchema>;
export type PlanBlock = z.infer<typeof blockSchema>;

/** A file may hold a plan for any date, but blocks made for a far one would fail their check. */
export const isPlannableWeek = (firstDay: string): boolean => firstDay >= "1900" && firstDay < "2900";
