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
  for (const slot of schedule.openings()) days[slot.day]?.rooms.push(schedule.freeFrom(slot));
  return days;
}

/** The same for two schedules that can still take the same blocks. */
export const freeTimeKey = (schedule: Schedule): string =>
  schedule
    .openings()
    .map((slot) => [slot.day, schedule.freeFrom(slot), schedule.capLeftOn(slot.day), slot.poolIds].join())
    .sort()
    .join(" ");

/** How many activities of this length or longer a day can take. The last of a stretch needs no break. */
function mostActivities({ rooms, capLeft }: FreeDay, length: number, gap: number): number {
  const inRooms = sum(rooms.map((room) => Math.floor((room + gap) / (length + gap))));
  return Math.min(inRooms, Math.floor(capLeft / length));
}

/** How many slots a day has for such activities, each with its break. */
function mostSlots({ rooms, capLeft }: FreeDay, length: number, gap: number): number {
  const inRooms = sum(rooms.map((room) => (room >= length ? room + gap : 0)));
  return Math.min(inRooms, capLeft + gap * Math.floor(Math.min(capLeft, inRooms) / length));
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

/** For each day, a quicker bound on the same, by the daily limit alone. */
function mostByDay(
  schedule: Schedule,
  { activityId, length, dailyLimit }: PlannableActivity,
  days: readonly FreeDay[],
): number[] {
  const allowedOn = (day: number) => Math.max(0, dailyLimit - schedule.countOn(day, activityId));
  return days.map((free, day) =>
    Math.min(allowedOn(day), mostActivities(free, length, schedule.breakBlocks)),
  );
}

export type Order = (requirements: readonly Requirement[], schedule: Schedule) => Requirement[];

export const longestFirst = (requirements: readonly Requirement[]) =>
  [...requirements].sort((a, b) => b.activity.length - a.activity.length);

/** Those with the fewest places to spare come first. */
export const tightestFirst: Order = (requirements, schedule) => {
  const days = freeDaysOf(schedule);
  const spare = new Map(
    requirements.map((each) => [each, sum(mostByDay(schedule, each.activity, days)) - each.count]),
  );
  return longestFirst(requirements).sort((a, b) => spare.get(a)! - spare.get(b)!);
};

/** False if `requirements` plainly cannot all fit. */
export function mayFit(schedule: Schedule, requirements: readonly Requirement[]): boolean {
  const days = freeDaysOf(schedule);
  const gap = schedule.breakBlocks;
  // What the requirements so far need, and the most of it that each day could be given.
  const needed = { activities: 0, slots: 0 };
  const offered = days.map((free) => ({ free, activities: 0, slots: 0 }));

  return longestFirst(requirements).every(({ activity, count }) => {
    const { length } = activity;
    const add = (total: typeof needed, more: number) =>
      Object.assign(total, {
        activities: total.activities + more,
        slots: total.slots + more * (length + gap),
      });
    const byDay = mostByDay(schedule, activity, days);
    add(needed, count);
    offered.forEach((total, day) => add(total, Math.min(count, byDay[day]!)));
    return (
      count <= sum(byDay) &&
      needed.activities <=
        sum(offered.map(({ free, activities }) => Math.min(activities, mostActivities(free, length, gap)))) &&
      needed.slots <= sum(offered.map(({ free, slots }) => Math.min(slots, mostSlots(free, length, gap))))
    );
  });
}
