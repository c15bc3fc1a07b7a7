import { type KindConflict, kindConflict } from "@/services/activities/kinds";
import type { PlannableActivity } from "./plannable";
import type { Schedule } from "./schedule";
import type { Slot } from "./timeline";

/** Where a block could start. */
export interface Spot {
  /** From 0, the first day of the week. */
  day: number;
  /** How many blocks are free from there on. */
  room: number;
}

export type Conflict = "tooLong" | "dailyLimit" | "once" | "pastDue" | KindConflict;

/** Why an activity cannot go at a spot; nothing if it can. Generate, Swap and Accept all ask here. */
export function conflictAt(
  schedule: Schedule,
  activity: PlannableActivity,
  { day, room }: Spot,
): Conflict | undefined {
  if (activity.length > room) return "tooLong";
  if (schedule.countOn(day, activity.activityId) >= activity.dailyLimit) return "dailyLimit";
  const had = schedule.occurrencesOf(activity.activityId);
  if (activity.kind.once && had.days.length > 0) return "once";
  if (day > activity.due && !activity.isOverdue) return "pastDue";
  return kindConflict(activity.kind, schedule.firstDayNumber + day, had);
}

/** The starts of the free stretches that can take an activity. */
export const openingsFor = (schedule: Schedule, activity: PlannableActivity): Slot[] =>
  schedule
    .openings()
    .filter((slot) => !conflictAt(schedule, activity, { day: slot.day, room: schedule.roomAt(slot) }));
