import { withAppearance } from "@/services/activities/appearance";
import { dueText } from "@/services/activities/kindText";
import { isPlannableWeek, type WeekPlan } from "@/services/records/plan";
import { addDays, type Day, dayOf, firstDayOfWeek, overlap } from "@/services/time/days";
import type { Meeting } from "./busyBands";
import { whyNotThisWeek } from "./generate";
import type { PlannerData } from "./plannable";
import { previewOf } from "./preview";
import { unplacedIn } from "./scheduleAround";
import { acceptedBlocks, acceptedOver, isToCome, newestOf, type TimedBlock } from "./weeks";
import { whyNothingFits } from "./whyNothingFits";

/** This week if it has a plan, else the next week that has one, else this week. */
export function openingWeek(plans: readonly WeekPlan[], thisWeek: Day, weekStart: number): Day {
  const lastWeek = addDays(thisWeek, -7);
  const starts = plans.flatMap((plan) =>
    plan.status === "accepted" && plan.weekStartDate > lastWeek ? plan.weekStartDate : [],
  );
  const [next = thisWeek] = starts.filter(isPlannableWeek).sort();
  return next > thisWeek ? firstDayOfWeek(next, weekStart) : thisWeek;
}

function withStanding(timedBlock: TimedBlock, now: number, busy: readonly Meeting[], preview?: WeekPlan) {
  const { block, plan, from, to } = timedBlock;
  return {
    ...timedBlock,
    isMissed: block.status === "planned" && to <= now,
    clash: isToCome(timedBlock, now) ? busy.find((meeting) => overlap(meeting, timedBlock)) : undefined,
    // A preview shows the accepted plan's past, and has no say in it.
    canEdit: block.status !== "done" && !(preview && plan !== preview && from < now),
  };
}

function shortfallText(
  data: PlannerData,
  { activityId, missing }: WeekPlan["unplacedRequired"][number],
  today: Day,
) {
  const activity = data.activities.find(({ id }) => id === activityId)!;
  if (!activity.once) return `${activity.name}: ${missing} missing`;
  const due = dueText(activity, today);
  return `${activity.name}: ${due ? `${due}, and ` : ""}not planned`;
}

/** What a week holds: its accepted blocks, or those of `preview`. */
export function describeWeek(
  data: PlannerData,
  week: Day,
  thisWeek: Day,
  now: number,
  preview?: WeekPlan,
  busy: readonly Meeting[] = [],
) {
  const plan = preview ?? newestOf(acceptedOver(data.plans, week));
  const timedBlocks = preview ? previewOf(data, preview, now) : acceptedBlocks(data, week);
  const isFirstForNextWeek =
    week === addDays(thisWeek, 7) && acceptedOver(data.plans, thisWeek, 14).length === 0;
  // After a change of week start, a plan may reach into a week and hold nothing there.
  const hasPlan = plan?.weekStartDate === week || timedBlocks.length > 0;
  const canAccept = timedBlocks.some((timedBlock) => timedBlock.plan === preview);
  return {
    hasPlan,
    planRules: hasPlan ? plan?.ruleSetSnapshot : undefined,
    replacesPlan: !!preview && acceptedBlocks(data, week).length > 0,
    canAccept,
    whyEmpty: preview && !canAccept ? whyNothingFits(data, preview, { now, busy }) : undefined,
    timedBlocks: withAppearance(
      timedBlocks.map((each) => withStanding(each, now, busy, preview)),
      data.activities,
    ),
    // A week that is over, or that a plan only reaches into, is not held to today's minimums.
    shortfalls:
      plan?.weekStartDate === week && week >= thisWeek
        ? unplacedIn(data, plan, timedBlocks, now).map((each) => shortfallText(data, each, dayOf(now)))
        : [],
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

export type ShownBlock = ReturnType<typeof describeWeek>["timedBlocks"][number];
