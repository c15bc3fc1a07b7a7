import type { Occurrences } from "@/services/activities/kinds";
import type { RuleSet } from "@/services/records/ruleSet";
import { type Day, dayNumber, dayOf, type Interval, MINUTE_MS } from "@/services/time/days";
import { firstIndexWhere } from "@/services/utils/lists";
import type { PlannableActivity } from "./plannable";
import { type Slot, slotsOf } from "./timeline";

export interface Placement {
  activity: PlannableActivity;
  slot: Slot;
}

type Closure = "past" | "dayOff" | "busy";
export type RoomEnd = Closure | "window" | "break" | "dailyCap";

/** Where a block could start. */
export interface Spot {
  day: number;
  /** How many blocks are free from there on, and what comes after them. */
  room: number;
  endsAt: RoomEnd;
  poolIds: readonly string[];
}

const NEVER: Occurrences = { days: [], inWeek: 0 };

export type Schedule = ReturnType<typeof createSchedule>;

/**
 * A week being filled: what is still free within its windows, breaks and cap, and which days each activity has.
 * Days are counted from 0, the week's first, and may lie outside it.
 */
export function createSchedule(rules: RuleSet, firstDay: Day) {
  const slots = slotsOf(rules, firstDay);
  const firstDayNumber = dayNumber(firstDay);
  const blockMs = rules.blockMinutes * MINUTE_MS;
  const breakMs = rules.breakBlocks * blockMs;
  /** For each slot, how many things keep it from being used. */
  const claims = new Int16Array(slots.length);
  const closures = new Map<number, Closure>();
  const byStart = new Map(slots.map((slot) => [slot.start, slot]));
  const blocksUsed = new Map<number, number>();
  const occurrences = new Map<string, Occurrences>();

  const dayAt = (instant: number) => dayNumber(dayOf(instant)) - firstDayNumber;
  const occurrencesOf = (activityId: string) => occurrences.get(activityId) ?? NEVER;
  const capLeftOn = (day: number) => (rules.dailyCapBlocks || Infinity) - (blocksUsed.get(day) ?? 0);
  const spend = (day: number, blocks: number) => blocksUsed.set(day, (blocksUsed.get(day) ?? 0) + blocks);

  function count(activityId: string, day: number, sign: 1 | -1 = 1) {
    const had = occurrencesOf(activityId);
    const days = [...had.days];
    if (sign > 0) days.push(firstDayNumber + day);
    else days.splice(days.lastIndexOf(firstDayNumber + day), 1);
    occurrences.set(activityId, { days, inWeek: had.inWeek + (day >= 0 && day < 7 ? sign : 0) });
  }

  /** Claims the slots from `first` up to `end` that lie in an interval or in the breaks around it. */
  function claim({ from, to }: Interval, sign: 1 | -1, first = 0, end = slots.length) {
    for (let at = first; at < end; at++) {
      const slot = slots[at];
      if (slot && slot.start < to + breakMs && slot.start + blockMs > from - breakMs) claims[at]! += sign;
    }
  }

  function move({ activity: { activityId, length }, slot: { at, start, day } }: Placement, sign: 1 | -1) {
    claim(
      { from: start, to: start + length * blockMs },
      sign,
      at - rules.breakBlocks,
      at + length + rules.breakBlocks,
    );
    count(activityId, day, sign);
    spend(day, sign * length);
  }

  /** How many blocks are free from this slot on, within its window. */
  function freeFrom({ at, runEnd }: Slot): number {
    let end = at;
    while (end < runEnd && claims[end] === 0) end++;
    return end - at;
  }

  function spotOf(slot: Slot): Spot {
    const { at, day, runEnd, poolIds } = slot;
    const [free, capLeft] = [freeFrom(slot), capLeftOn(day)];
    if (capLeft < free) return { day, poolIds, room: capLeft, endsAt: "dailyCap" };
    return {
      day,
      poolIds,
      room: free,
      endsAt: at + free === runEnd ? "window" : (closures.get(at + free) ?? "break"),
    };
  }

  function spotAt(instant: number): Spot {
    const slot = byStart.get(instant);
    return slot ? spotOf(slot) : { day: dayAt(instant), poolIds: rules.poolIds, room: 0, endsAt: "window" };
  }

  /** Rules out every slot that an interval touches. It needs no break. */
  function close({ from, to }: Interval, reason: Closure) {
    for (
      let at = firstIndexWhere(slots, ({ start }) => start + blockMs > from);
      (slots[at]?.start ?? to) < to;
      at++
    ) {
      claims[at]!++;
      closures.set(at, reason);
    }
  }

  return {
    slots,
    firstDayNumber,
    breakBlocks: rules.breakBlocks,
    dayAt,
    capLeftOn,
    freeFrom,
    spotOf,
    spotAt,
    slotAt: (instant: number) => byStart.get(instant),
    close,
    /** Where each free stretch begins, in order. */
    openings: () =>
      slots.filter(({ at }) => claims[at] === 0 && (claims[at - 1] !== 0 || slots[at - 1]?.runEnd === at)),
    occurrencesOf,
    countOn: (day: number, activityId: string) =>
      occurrencesOf(activityId).days.filter((other) => other === firstDayNumber + day).length,
    /** Counts a completion or a block toward an activity's limits. */
    count,
    place: (placement: Placement) => move(placement, 1),
    remove: (placement: Placement) => move(placement, -1),
    /** Works around a block, which need not lie on the slots. */
    reserve(taken: Interval) {
      claim(taken, 1);
      spend(dayAt(taken.from), (taken.to - taken.from) / blockMs);
    },
  };
}
