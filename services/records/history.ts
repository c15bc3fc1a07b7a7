import { z } from "zod/mini";
import type { Day } from "@/services/time/days";
import { id, instant, integer, maybe, nearDay, oneOf, record } from "./fields";

export const completionSchema = record({
  id: id(),
  activityId: id("activity"),
  completedAt: instant("completion time"),
  /** The day that it counts for, fixed when it is recorded. Older data gets it from `upgrade`. */
  day: maybe(nearDay("day")),
  minutes: integer("minutes").check(
    z.gte(0, "minutes must be 0 or more"),
    z.lte(Number.MAX_SAFE_INTEGER, "minutes is too large to add up"),
  ),
  source: oneOf("source", ["spin", "plan", "manual"]),
  planBlockId: maybe(id("plan block")),
});

export const spinEventSchema = record({
  id: id(),
  poolId: id("pool"),
  activityId: id("activity"),
  at: instant("time"),
  outcome: oneOf("outcome", ["done", "started", "respun", "dismissed"]),
});

export type Completion = z.infer<typeof completionSchema> & { day: Day };
export type SpinEvent = z.infer<typeof spinEventSchema>;
