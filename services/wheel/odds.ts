import { isCrossedOff, type KindConflict } from "@/services/activities/kinds";
import { activityMinutes } from "@/services/activities/length";
import { completedOn, countByActivity } from "@/services/history/completions";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { WheelFilter } from "@/services/records/device";
import { addDays, type Day } from "@/services/time/days";
import { filterInPool, filterOn, sharesATag } from "./filter";
import { kindAbsences } from "./kindAbsence";
import { sittingOutOn } from "./sitOut";

/** Why an activity of the pool is not on the wheel. */
export type OffReason =
  | "archived"
  | "crossedOff"
  | KindConflict
  | "limitReached"
  | "doneToday"
  | "sittingOut"
  | "tooLong"
  | "lacksTag";

export interface ActivityOdds {
  activity: Activity;
  off?: OffReason;
  /** The day on which it returns by itself. Absent for what is archived, or only filtered out. */
  backOn?: Day;
  /** Whether or not that took it off the wheel. */
  wasDoneToday: boolean;
  /** Counted only where some activity has a weekly maximum. */
  doneThisWeek: number;
  /** From 0 to 1; 0 when it is off the wheel. */
  chance: number;
}

export type WheelData = Pick<Data, "activities" | "completions" | "ruleSets" | "settings" | "device">;

type Absence = Pick<ActivityOdds, "off" | "backOn">;

/** Makes the test for why an activity is off every wheel today, given how often it was `done` today. */
function absenceOn(
  data: WheelData,
  today: Day,
  kinds: ReturnType<typeof kindAbsences>,
): (activity: Activity, done: number) => Absence {
  const { minutes = Infinity } = filterOn(data.device, today);
  const sittingOut = new Set(sittingOutOn(data.device, today));
  const blockMinutes = currentBlockMinutes(data);

  return (activity, done) => {
    if (activity.archived) return { off: isCrossedOff(activity) ? "crossedOff" : "archived" };
    const byKind = kinds.absenceOf(activity);
    if (byKind.off) return byKind;
    const untilTomorrow = (off: OffReason) => ({
      off,
      backOn: kinds.absenceOf(activity, 1).backOn ?? addDays(today, 1),
    });
    if (activity.dailyLimit > 0 && done >= activity.dailyLimit) return untilTomorrow("limitReached");
    if (data.settings.excludeDoneToday && done > 0) return untilTomorrow("doneToday");
    if (sittingOut.has(activity.id)) return untilTomorrow("sittingOut");
    return activityMinutes(activity, blockMinutes) > minutes ? { off: "tooLong" } : {};
  };
}

export const activitiesOf = (odds: readonly ActivityOdds[]): Activity[] =>
  odds.map(({ activity }) => activity);

/** Tags are the one reason that depends on the pool. */
function withChosenTags(odds: readonly ActivityOdds[], filter: WheelFilter): readonly ActivityOdds[] {
  const { tags } = filterInPool(filter, activitiesOf(odds));
  if (tags.length === 0) return odds;
  return odds.map((entry) =>
    entry.off || sharesATag(entry.activity.tags, tags) ? entry : { ...entry, off: "lacksTag", chance: 0 },
  );
}

/** Every activity of each pool, with its chance or the reason it has none. A pool with no activities is absent. */
export function oddsByPool(
  data: WheelData,
  today: Day,
  weekStart: () => number,
): Map<string, ActivityOdds[]> {
  const doneToday = countByActivity(completedOn(data.completions, today));
  const kinds = kindAbsences(data, today, weekStart);
  const absenceOf = absenceOn(data, today, kinds);
  const filter = filterOn(data.device, today);
  const pools = new Map<string, ActivityOdds[]>();
  for (const activity of data.activities) {
    const done = doneToday.get(activity.id) ?? 0;
    const { off, backOn } = absenceOf(activity, done);
    const doneThisWeek = kinds.doneThisWeek.get(activity.id) ?? 0;
    const weight = data.settings.wheelWeighting === "weighted" ? activity.weight : 1;
    for (const poolId of activity.poolIds) {
      if (!pools.has(poolId)) pools.set(poolId, []);
      pools
        .get(poolId)
        ?.push({ activity, off, backOn, wasDoneToday: done > 0, doneThisWeek, chance: off ? 0 : weight });
    }
  }
  return new Map([...pools].map(([poolId, odds]) => [poolId, rescaled(withChosenTags(odds, filter))]));
}

/** The same odds with chances that add up to 1. */
function rescaled(odds: readonly ActivityOdds[]): ActivityOdds[] {
  const total = odds.reduce((sum, { chance }) => sum + chance, 0) || 1;
  return odds.map((entry) => ({ ...entry, chance: entry.chance / total }));
}

/** The odds of the others, once this activity is gone. */
export const oddsWithout = (odds: readonly ActivityOdds[], activityId: string): ActivityOdds[] =>
  rescaled(odds.filter(({ activity }) => activity.id !== activityId));

export const onWheel = (odds: readonly ActivityOdds[] = []): ActivityOdds[] => odds.filter(({ off }) => !off);

/** Two make a wheel. */
export const makesAWheel = (activityCount: number): boolean => activityCount >= 2;
