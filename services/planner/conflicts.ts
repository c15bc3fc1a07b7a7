import type { PlannableActivity, Schedule } from "./schedule";
import type { Slot } from "./timeline";

/** Where a block could start. */
export interface Spot {
  /** From 0, the first day of the week. */
  day: number;
  /** How many blocks are free from there on. */
  room: number;
}

export type Conflict = "tooLong" | "dailyLimit";

/** Why an activity cannot go at a spot; nothing if it can. Generate, Swap and Accept all ask here. */
export function conflictAt(
  schedule: Schedule,
  activity: Pick<PlannableActivity, "activityId" | "length" | "dailyLimit">,
  { day, room }: Spot,
): Conflict | undefined {
  if (activity.length > room) return "tooLong";
  if (schedule.countOn(day, activity.activityId) >= activity.dailyLimit) return "dailyLimit";
  return undefined;
}

/** The starts of the free stretches that can take an activity. */
export const openingsFor = (schedule: Schedule, activity: PlannableActivity): Slot[] =>
  schedule
    .openings()
    .filter((slot) => !conflictAt(schedule, activity, { day: slot.day, room: schedule.roomAt(slot) }));
