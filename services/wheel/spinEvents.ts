import type { Change, Data } from "@/services/records/data";
import type { SpinEvent } from "@/services/records/history";
import { toInstant } from "@/services/time/days";
import { editById } from "@/services/utils/lists";

/** A spin counts as dismissed until the user acts on it, so one that the app is killed in is still recorded truly. */
export const recordSpin: Change<Pick<SpinEvent, "id" | "poolId" | "activityId">> = (data, spin, { now }) => ({
  ...data,
  spinEvents: [...data.spinEvents, { ...spin, at: toInstant(now), outcome: "dismissed" }],
});

/** Without an id, there was no spin, and nothing changes. */
export function settleSpin(
  data: Data,
  { id, outcome }: { id?: string; outcome: SpinEvent["outcome"] },
): Data {
  if (!id) return data;
  return { ...data, spinEvents: editById(data.spinEvents, id, (event) => ({ ...event, outcome })) };
}
