import { withAppearance } from "@/services/activities/appearance";
import { isPlannableWeek, type WeekPlan } from "@/services/records/plan";
import { addDays, type Day, firstDayOfWeek, type Interval } from "@/services/time/days";
import { whyNotThisWeek } from "./generate";
import type { PlannerData } from "./plannable";
import { previewOf } from "./preview";
import { unplacedIn } from "./scheduleAround";
import { acceptedBlocks, acceptedOver, newestOf } from "./weeks";

/** This week if it has a plan, else the next week that has one, else this week. */
export function openingWeek(plans: readonly WeekPlan[], thisWeek: Day, weekStart: number): Day {
  const lastWeek = addDays(thisWeek, -7);
  const starts = plans.flatMap((plan) =>
    plan.status === "accepted" && plan.weekStartDate > lastWeek ? plan.weekStartDate : [],
  );
  const [next = thisWeek] = starts.filter(isPlannableWeek).sort();
  return next > thisWeek ? firstDayOfWeek(next, weekStart) : thisWeek;
}

/** What a week holds: its accepted blocks, or those of `preview`. */
export function describeWeek(
  data: PlannerData,
  week: Day,
  thisWeek: Day,
  now: number,
  preview?: WeekPlan,
  busy?: readonly Interval[],
) {
  const plan = preview ?? newestOf(acceptedOver(data.plans, week));
  const timedBlocks = preview ? previewOf(data, preview, now) : acceptedBlocks(data, week);
  const isFirstForNextWeek =
    week === addDays(thisWeek, 7) && acceptedOver(data.plans, thisWeek, 14).length === 0;
  return {
    // After a change of week start, a plan may reach into a week and hold nothing there.
    hasPlan: plan?.weekStartDate === week || timedBlocks.length > 0,
    replacesPlan: !!preview && acceptedBlocks(data, week).length > 0,
    canAccept: timedBlocks.some((timedBlock) => timedBlock.plan === preview),
    timedBlocks: withAppearance(timedBlocks, data.activities),
    // A week that is over, or that a plan only reaches into, is not held to today's minimums.
    missing: withAppearance(
      plan?.weekStartDate === week && week >= thisWeek ? unplacedIn(data, plan, timedBlocks, now) : [],
      data.activities,
    ),
    whyNextWeek:
      preview && isFirstForNextWeek
        ? whyNotThisWeek(
            data,
            { ...preview, weekStartDate: thisWeek },
            { now: Date.parse(preview.createdAt), busy },
          )
        : undefined,
  };
}
