import { type KindConflict, kindConflict } from "@/services/activities/kinds";
import type { PlannableActivity } from "./plannable";
import type { RoomEnd, Schedule, Spot } from "./schedule";
import type { Slot } from "./timeline";

export type Conflict = RoomEnd | "otherPool" | "dailyLimit" | "once" | "pastDue" | KindConflict;

/** Why an activity cannot go at a spot; nothing if it can. Generate, Swap, Accept and every edit by hand ask here. */
export function conflictAt(
  schedule: Schedule,
  activity: PlannableActivity,
  { day, room, endsAt, poolIds }: Spot,
): Conflict | undefined {
  if (activity.length > room) return endsAt;
  if (!activity.poolIds.some((id) => poolIds.includes(id))) return "otherPool";
  if (activity.dailyLimit < Infinity && schedule.countOn(day, activity.activityId) >= activity.dailyLimit)
    return "dailyLimit";
  const had = schedule.occurrencesOf(activity.activityId);
  if (activity.kind.once && had.days.length > 0) return "once";
  if (day > activity.due && !activity.isOverdue) return "pastDue";
  return kindConflict(activity.kind, schedule.firstDayNumber + day, had);
}

/** Each follows an activity's name. */
export const CONFLICT_TEXTS: Record<Conflict, string> = {
  window: "runs outside your windows",
  past: "is in the past",
  dayOff: "is on a day off",
  busy: "overlaps your calendar",
  break: "leaves no break",
  dailyCap: "passes the daily cap",
  otherPool: "is outside its pool's hours",
  dailyLimit: "passes its daily limit",
  once: "is a one-off that has a block already",
  pastDue: "is after its due day",
  weekday: "is not for that weekday",
  resting: "should be resting that day",
  weeklyMax: "passes its weekly maximum",
};

/** The starts of the free stretches that can take an activity. */
export const openingsFor = (schedule: Schedule, activity: PlannableActivity): Slot[] =>
  schedule.openings().filter((slot) => !conflictAt(schedule, activity, schedule.spotOf(slot)));
