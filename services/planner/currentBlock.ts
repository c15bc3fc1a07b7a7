import type { Activity } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { DAY_MINUTES } from "@/services/time/clockTime";
import { dayOf, type Interval, MINUTE_MS } from "@/services/time/days";
import { blocksToCome, type PlanData, type TimedBlock } from "./weeks";

export interface CurrentOrNextBlock extends TimedBlock {
  activity: Activity;
  hasBegun: boolean;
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
    if (activity) return { ...timedBlock, activity, hasBegun: timedBlock.from <= minute };
  }
  return undefined;
}

/** The minutes of a wait before its first meeting or, if it begins in one, when that run of meetings ends. */
export function freeTimeIn(
  wait: Interval,
  busy: readonly Interval[],
): { minutes: number } | { busyUntil: number } {
  let { from, to } = wait;
  for (const meeting of [...busy].sort((a, b) => a.from - b.from)) {
    if (meeting.from <= from) from = Math.max(from, meeting.to);
    else to = Math.min(to, meeting.from);
  }
  if (from > wait.from) return { busyUntil: from };
  // The day on which the clocks go back is longer than the wheel's filter can be.
  return { minutes: Math.min(DAY_MINUTES, Math.ceil((to - from) / MINUTE_MS)) };
}
