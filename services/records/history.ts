import { z } from "zod/mini";
import { id, instant, maybe, oneOf, record } from "./fields";

const MINUTES_RULE = "minutes must be a whole number, 0 or more";

export const completionSchema = record({
  id: id(),
  activityId: id("activity"),
  completedAt: instant("completion time"),
  minutes: z.int(MINUTES_RULE).check(z.gte(0, MINUTES_RULE)),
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
