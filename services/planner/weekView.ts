import { withAppearance } from "@/services/activities/appearance";
import { isPlannableWeek, type WeekPlan } from "@/services/records/plan";
import { addDays, type Day, firstDayOfWeek } from "@/services/time/days";
import { previewOf } from "./accept";
import { whyNotThisWeek } from "./generate";
import type { PlannerData } from "./plannable";
import { unplacedIn } from "./scheduleAround";
import { acceptedBlocks, acceptedOver } from "./weeks";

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
export function describeWeek(data: PlannerData, week: Day, thisWeek: Day, now: number, preview?: WeekPlan) {
  const newestFirst = acceptedOver(data.plans, week).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  const plan = preview ?? newestFirst[0];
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
        ? whyNotThisWeek(data, { ...preview, weekStartDate: thisWeek }, Date.parse(preview.createdAt))
        : undefined,
  };
}
