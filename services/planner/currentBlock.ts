import type { Activity } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { DAY_MINUTES } from "@/services/time/clockTime";
import { dayOf, MINUTE_MS } from "@/services/time/days";
import { blocksToCome, type PlanData, type TimedBlock } from "./weeks";

export interface CurrentOrNextBlock extends TimedBlock {
  activity: Activity;
  /** Until it begins; 0 once it has. */
  freeMinutes: number;
}

/** The open block that is on now, or else the next one today. None while a timer says what the user is doing. */
export function currentOrNextBlock(
  data: PlanData & Pick<Data, "activities" | "device">,
  minute: number,
): CurrentOrNextBlock | undefined {
  if (data.device.timer) return undefined;
  for (const timedBlock of blocksToCome(data, minute)) {
    if (dayOf(timedBlock.from) > dayOf(minute)) break;
    const activity = data.activities.find(({ id }) => id === timedBlock.activityId);
    const wait = Math.ceil((timedBlock.from - minute) / MINUTE_MS);
    // The day on which the clocks go back is longer than the wheel's filter can be.
    if (activity) return { ...timedBlock, activity, freeMinutes: Math.min(DAY_MINUTES, Math.max(0, wait)) };
  }
  return undefined;
}
