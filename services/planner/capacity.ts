// Upper bounds on what a week's free time can still hold, so that the search gives up early.
import { openingsFor } from "./conflicts";
import type { PlannableActivity } from "./plannable";
import type { Schedule } from "./schedule";

export interface Requirement {
  activity: PlannableActivity;
  count: number;
}

interface FreeDay {
  /** The length of each free stretch, in blocks. */
  rooms: number[];
  capLeft: number;
}

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function freeDaysOf(schedule: Schedule): FreeDay[] {
  const days = Array.from({ length: 7 }, (_, day): FreeDay => ({
    rooms: [],
    capLeft: Math.max(0, schedule.capLeftOn(day)),
  }));
  for (const slot of schedule.openings()) days[slot.day]?.rooms.push(schedule.roomAt(slot));
  return days;
}

/** How many activities of this length or longer a day can take. The last of a stretch needs no break. */
function mostActivities({ rooms, capLeft }: FreeDay, length: number, gap: number): number {
  const inRooms = sum(rooms.map((room) => Math.floor((room + gap) / (length + gap))));
  return Math.min(inRooms, Math.floor(capLeft / length));
}

/** How many slots a day has for such activities, each with its break. */
function mostSlots({ rooms, capLeft }: FreeDay, length: number, gap: number): number {
  const inRooms = sum(rooms.map((room) => (room >= length ? room + gap : 0)));
  return Math.min(inRooms, capLeft * (1 + gap / length));
}

/** How often an activity could still be placed if it had the week to itself. Earliest first places the most. */
export function mostAlone(schedule: Schedule, { activity, count }: Requirement): number {
  const [slot] = count > 0 ? openingsFor(schedule, activity) : [];
  if (!slot) return 0;
  schedule.place({ activity, slot });
  const more = mostAlone(schedule, { activity, count: count - 1 });
  schedule.remove({ activity, slot });
  return 1 + more;
}

/** A quicker bound on the same, by the daily limit alone. */
function mostWithinLimit(
  schedule: Schedule,
  { activityId, length, dailyLimit }: PlannableActivity,
  days: readonly FreeDay[],
): number {
  const allowedOn = (day: number) => Math.max(0, dailyLimit - schedule.countOn(day, activityId));
  return sum(
    days.map((free, day) => Math.min(allowedOn(day), mostActivities(free, length, schedule.breakBlocks))),
  );
}

/** False if `requirements`, longest first, plainly cannot all fit. */
export function mayFit(schedule: Schedule, requirements: readonly Requirement[]): boolean {
  const days = freeDaysOf(schedule);
  const gap = schedule.breakBlocks;
  let [activities, slots] = [0, 0];
  return requirements.every(({ activity, count }) => {
    activities += count;
    slots += count * (activity.length + gap);
    return (
      count <= mostWithinLimit(schedule, activity, days) &&
      activities <= sum(days.map((day) => mostActivities(day, activity.length, gap))) &&
      slots <= sum(days.map((day) => mostSlots(day, activity.length, gap)))
    );
  });
}
