import { activityMinutes } from "@/services/activities/length";
import { isLeftOver, minutesSpent, seemsForgotten } from "@/services/focus/timer";
import { countingDay } from "@/services/history/countingDay";
import { findBlock, minutesOfBlock, type TimedBlock } from "@/services/planner/weeks";
import { type Change, currentBlockMinutes, type Data, dropTimer } from "@/services/records/data";
import type { FocusTimer } from "@/services/records/device";
import type { Completion } from "@/services/records/history";
import { throwIfInvalid } from "@/services/records/names";
import { type Day, MINUTE_MS, toInstant } from "@/services/time/days";
import { settleSpin } from "@/services/wheel/spinEvents";
import { afterDone, blockToTick, isOneOff } from "./blockLinks";

/** An activity, and the spin's card or the block on which it was chosen, if any. */
export interface Origin {
  activityId: string;
  spinId?: string;
  blockId?: string;
}

export interface Done extends Origin {
  /** As the user gave them. Otherwise they are the timer's, the block's or the activity's. */
  minutes?: number;
  /** For one that is logged afterwards. */
  day?: Day;
  /** The user is breaking off, and only wants the time recorded. */
  isUnfinished?: boolean;
}

/** Time on a one-off that is broken off counts, but neither crosses it off nor ticks its block. */
export const staysToDo = (data: Data, { activityId, isUnfinished }: Done): boolean =>
  !!isUnfinished && isOneOff(data, activityId);

export const sourceOf = ({ spinId, blockId }: Origin): Completion["source"] | undefined =>
  blockId ? "plan" : spinId ? "spin" : undefined;

export const futureDayError = (day: Day, today: Day) =>
  day > today ? "that day has not come yet" : undefined;

/** The day that was asked for, or that of a block which is ticked late. */
function earlierDay(data: Data, { day }: Done, now: number, block?: TimedBlock): Day | undefined {
  const named = day ?? (block && countingDay(block.from, data.settings));
  return named && named < countingDay(now, data.settings) ? named : undefined;
}

/** The activity's timer, unless this Done is for another occasion: one logged afterwards, or one of another day. */
function timerEndedBy(data: Data, done: Done, now: number): FocusTimer | undefined {
  const { timer } = data.device;
  if (timer?.activityId !== done.activityId || done.day) return undefined;
  if (done.blockId && done.blockId === timer.blockId) return timer;
  const pastDay = earlierDay(data, done, now, findBlock(data, done.blockId));
  if (pastDay) return pastDay === timer.day ? timer : undefined;
  // A spin's card still asks about a timer that is running.
  const isNewOccasion = done.blockId || (done.spinId && !timer.runningSince);
  return isNewOccasion && isLeftOver(timer, now, countingDay(now, data.settings)) ? undefined : timer;
}

/** Set if the user must be asked for the minutes first, since the timer seems to have been left running. */
export function doubtAbout(
  data: Data,
  done: Done,
  now: number,
): { ran: number; planned: number } | undefined {
  const timer = done.minutes === undefined && timerEndedBy(data, done, now);
  return timer && seemsForgotten(timer, now)
    ? { ran: minutesSpent(timer, now), planned: timer.targetMinutes }
    : undefined;
}

/** How long an activity is meant to take, on its own or in a block. */
export function plannedMinutes(data: Data, { activityId, blockId }: Origin): number {
  const found = findBlock(data, blockId);
  const activity = data.activities.find(({ id }) => id === activityId);
  if (found) return Math.min(minutesOfBlock(found.block, found.plan), activity?.minutes ?? Infinity);
  return activityMinutes(activity ?? { durationBlocks: 1 }, currentBlockMinutes(data));
}

type Timing = Pick<Completion, "completedAt" | "day" | "minutes">;

function timed(timer: FocusTimer, done: Done, now: number): Timing {
  const ran = minutesSpent(timer, now);
  const { minutes = ran } = done;
  // If it was left running, the activity ended that many minutes after its start.
  const end = minutes < ran ? Math.min(now, Date.parse(timer.startedAt) + minutes * MINUTE_MS) : now;
  return { completedAt: toInstant(end), day: timer.day, minutes };
}

function untimed(data: Data, done: Done, now: number, block?: TimedBlock): Timing {
  const day = earlierDay(data, done, now, block);
  return {
    completedAt: toInstant(day && block ? block.from : now),
    day: day ?? countingDay(now, data.settings),
    minutes: done.minutes ?? plannedMinutes(data, done),
  };
}

/** The block that a timer was started from, unless it has been swapped, ticked or replaced since. */
function blockOfTimer(data: Data, { blockId, activityId }: FocusTimer): TimedBlock | undefined {
  const found = findBlock(data, blockId);
  const isOpen =
    found?.activityId === activityId && found.block.status === "planned" && found.plan.status === "accepted";
  return isOpen ? found : undefined;
}

/** The one rule for Done, wherever it is tapped: one completion, which ends the timer and ticks a block. */
export const finishActivity: Change<Done> = (data, done, context) => {
  const { now, newId } = context;
  throwIfInvalid(done.day && futureDayError(done.day, countingDay(now, data.settings)));
  const tapped = findBlock(data, done.blockId);
  const spin = done.spinId ? data.spinEvents.findLast(({ id }) => id === done.spinId) : undefined;
  if (tapped?.block.status === "done" || spin?.outcome === "done") return data;

  const timer = timerEndedBy(data, done, now);
  const recorded: Completion = {
    id: newId(),
    activityId: done.activityId,
    ...(timer ? timed(timer, done, now) : untimed(data, done, now, tapped)),
    source: sourceOf(done) ?? timer?.source ?? "manual",
  };
  const settled = settleSpin(timer ? dropTimer(data) : data, { id: done.spinId, outcome: "done" });
  if (staysToDo(data, done)) return { ...settled, completions: [...data.completions, recorded] };

  const ticked = tapped ?? (timer && blockOfTimer(data, timer)) ?? blockToTick(data, recorded, now);
  const completion = ticked ? { ...recorded, planBlockId: ticked.block.id } : recorded;
  return afterDone({ ...settled, completions: [...data.completions, completion] }, completion, context);
};
