import { startTimer } from "@/services/focus/timer";
import { recordCompletion } from "@/services/history/completions";
import type { Change } from "@/services/records/data";
import { settleSpin } from "./spinEvents";

/** What the wheel picked; or, with no spin, the last activity left on it. */
export interface Picked {
  activityId: string;
  spinId?: string;
}

export const finishPick: Change<Picked> = (data, { activityId, spinId }, context) =>
  recordCompletion(
    settleSpin(data, { id: spinId, outcome: "done" }),
    { activityId, source: spinId ? "spin" : "manual" },
    context,
  );

export const startPick: Change<Picked> = (data, { activityId, spinId }, context) =>
  startTimer(
    settleSpin(data, { id: spinId, outcome: "started" }),
    { activityId, source: spinId ? "spin" : "manual" },
    context,
  );
