import type { Completion } from "@/services/records/history";
import type { PlanBlock } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { type Day, dayOf, daysOfWeek, MINUTE_MS } from "@/services/time/days";
import { type Slot, slotsOf } from "./timeline";

/** An activity as the planner sees it. */
export interface PlannableActivity {
  activityId: string;
  /** In this plan's blocks. */
  length: number;
  weight: number;
  minimum: number;
  /** Infinity for none. */
  dailyLimit: number;
}

export interface Placement {
  activity: PlannableActivity;
  slot: Slot;
}

/** Time that is spoken for. */
export interface TakenTime {
  activityId: string;
  from: number;
  to: number;
  block: PlanBlock;
}

export type Schedule = ReturnType<typeof createSchedule>;

/** A week being filled: what is still free within its windows, breaks and cap, and what each day holds. */
export function createSchedule(rules: RuleSet, firstDay: Day, notBefore: number) {
  const slots = slotsOf(rules, firstDay);
  const days = daysOfWeek(firstDay);
  const blockMs = rules.blockMinutes * MINUTE_MS;
  const breakMs = rules.breakBlocks * blockMs;
  /** For each slot, how many things keep it from being used. */
  const claims = Int16Array.from(slots, ({ start }) => Number(start < notBefore));
  const capLeft = days.map(() => rules.dailyCapBlocks || Infinity);
  const counts = days.map(() => new Map<string, number>());

  const countOn = (day: number, activityId: string) => counts[day]?.get(activityId) ?? 0;

  const count = (day: number, activityId: string, sign: 1 | -1) =>
    void counts[day]?.set(activityId, countOn(day, activityId) + sign);

  /** Claims the slots from `first` up to `end` that lie in a stretch of time or in the breaks around it. */
  function claim(from: number, to: number, sign: 1 | -1, first = 0, end = slots.length) {
    for (let at = first; at < end; at++) {
      const slot = slots[at];
      if (slot && slot.start < to + breakMs && slot.start + blockMs > from - breakMs) claims[at]! += sign;
    }
  }

  function move({ activity: { activityId, length }, slot: { at, start, day } }: Placement, sign: 1 | -1) {
    claim(start, start + length * blockMs, sign, at - rules.breakBlocks, at + length + rules.breakBlocks);
    count(day, activityId, sign);
    capLeft[day]! -= sign * length;
  }

  /** How many blocks are free from this slot on, within its window and the day's cap. */
  function roomAt({ at, runEnd, day }: Slot): number {
    let end = at;
    while (end < runEnd && claims[end] === 0) end++;
    return Math.min(end - at, capLeft[day]!);
  }

  /** Where each free stretch begins, in order. */
  const openings = () =>
    slots.filter(({ at }) => claims[at] === 0 && (claims[at - 1] !== 0 || slots[at - 1]?.runEnd === at));

  return {
    slots,
    countOn,
    roomAt,

    openings,
    dayAt: (instant: number) => days.indexOf(dayOf(instant)),
    capLeftOn: (day: number) => capLeft[day]!,
    breakBlocks: rules.breakBlocks,
    place: (placement: Placement) => move(placement, 1),
    remove: (placement: Placement) => move(placement, -1),
    /** Works around a block, which need not lie on the slots. A done one is counted by its completion instead. */
    reserve({ activityId, from, to, block }: TakenTime) {
      const day = days.indexOf(dayOf(from));
      claim(from, to, 1);
      if (day >= 0) capLeft[day]! -= (to - from) / blockMs;
      if (block.status !== "done") count(day, activityId, 1);
    },
    countDone: ({ activityId, day }: Completion) => count(days.indexOf(day), activityId, 1),
  };
}
