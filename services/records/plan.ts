import { z } from "zod/mini";
import { day, id, instant, list, maybe, oneOf, record, whole } from "./fields";
import { blockMinutes, ruleSetSchema } from "./ruleSet";

export const planSchema = record({
  id: id(),
  weekStartDate: day("week start date"),
  ruleSetSnapshot: ruleSetSchema,
  status: oneOf("status", ["draft", "accepted", "archived"]),
  seed: z.int("seed must be a whole number"),
  unplacedRequired: list(
    "unplaced activities",
    record({ activityId: id("activity"), missing: whole("missing count", 0, 14) }),
  ),
  createdAt: instant("creation time"),
});

export const blockSchema = record({
  id: id(),
  planId: id("plan"),
  activityId: id("activity"),
  start: instant("start"),
  blocks: whole("length in blocks", 1, 96),
  status: oneOf("status", ["planned", "done", "skipped"]),
  calendarEventId: maybe(z.string("calendar event id must be text")),
  /** Set on a done block that moved to a plan with another block size. */
  blockMinutes: maybe(blockMinutes),
});

export type WeekPlan = z.infer<typeof planSchema>;
export type PlanBlock = z.infer<typeof blockSchema>;

export const minutesOfBlock = (block: PlanBlock, plan: WeekPlan): number =>
  block.blocks * (block.blockMinutes ?? plan.ruleSetSnapshot.blockMinutes);
