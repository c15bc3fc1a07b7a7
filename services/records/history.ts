import { z } from "zod/mini";
import { id, instant, integer, maybe, oneOf, record } from "./fields";

export const completionSchema = record({
  id: id(),
  activityId: id("activity"),
  completedAt: instant("completion time"),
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

export type Completion = z.infer<typeof completionSchema>;
export type SpinEvent = z.infer<typeof spinEventSchema>;
