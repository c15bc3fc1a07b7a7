import { activityMinutes } from "@/services/activities/length";
import { completedOn, countByActivity } from "@/services/history/completions";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { Day } from "@/services/time/days";
import { sittingOutOn } from "./sitOut";

/** Why an activity of the pool is not on the wheel. */
export type OffReason = "archived" | "limitReached" | "doneToday" | "sittingOut" | "tooLong";

export interface ActivityOdds {
  activity: Activity;
  off?: OffReason;
  /** From 0 to 1; 0 when it is off the wheel. */
  chance: number;
}

export type WheelData = Pick<Data, "activities" | "completions" | "ruleSets" | "settings" | "device">;

/** Makes the test for why an activity is off the wheel today. Limits hold across pools, so it serves them all. */
function eligibilityOn(data: WheelData, today: Day): (activity: Activity) => OffReason | undefined {
  const doneToday = countByActivity(completedOn(data.completions, today));
  const { minutesAvailable = Infinity } = data.device;
  const resting = new Set(sittingOutOn(data.device, today));
  const blockMinutes = currentBlockMinutes(data);

  return (activity) => {
    const done = doneToday.get(activity.id) ?? 0;
    if (activity.archived) return "archived";
    if (activity.dailyLimit > 0 && done >= activity.dailyLimit) return "limitReached";
    if (data.settings.excludeDoneToday && done > 0) return "doneToday";
    if (resting.has(activity.id)) return "sittingOut";
    return activityMinutes(activity, blockMinutes) > minutesAvailable ? "tooLong" : undefined;
  };
}

/** Every activity of each pool, with its chance or the reason it has none. A pool with no activities is absent. */
export function oddsByPool(data: WheelData, today: Day): Map<string, ActivityOdds[]> {
  const offReasonOf = eligibilityOn(data, today);
  const pools = new Map<string, ActivityOdds[]>();
  for (const activity of data.activities) {
    const off = offReasonOf(activity);
    const weight = data.settings.wheelWeighting === "weighted" ? activity.weight : 1;
    for (const poolId of activity.poolIds) {
      if (!pools.has(poolId)) pools.set(poolId, []);
      pools.get(poolId)?.push({ activity, off, chance: off ? 0 : weight });
    }
  }
  return new Map([...pools].map(([poolId, odds]) => [poolId, rescaled(odds)]));
}

/** The same odds with chances that add up to 1. */
export function rescaled(odds: readonly ActivityOdds[]): ActivityOdds[] {
  const total = odds.reduce((sum, { chance }) => sum + chance, 0) || 1;
  return odds.map((entry) => ({ ...entry, chance: entry.chance / total }));
}

/** The odds of the others, once this activity is gone. */
export const oddsWithout = (odds: readonly ActivityOdds[], activityId: string): ActivityOdds[] =>
  rescaled(odds.filter(({ activity }) => activity.id !== activityId));

export const onWheel = (odds: readonly ActivityOdds[] = []): ActivityOdds[] => odds.filter(({ off }) => !off);

/** Two make a wheel. */
export const makesAWheel = (activityCount: number): boolean => activityCount >= 2;
