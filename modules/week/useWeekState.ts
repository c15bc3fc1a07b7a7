import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useToday } from "@/hooks/useToday";
import { useThisWeek, useWeekStart } from "@/hooks/useWeekStart";
import { withAppearance } from "@/services/activities/appearance";
import { acceptDraft, previewOf } from "@/services/planner/accept";
import {
  discardDraft,
  generateDraft,
  generateFirstDraft,
  generationError,
  whyNotThisWeek,
} from "@/services/planner/generate";
import { type PlannerData, unplacedIn } from "@/services/planner/plannable";
import { acceptedBlocks, acceptedOver, draftOf } from "@/services/planner/weeks";
import { type Change, currentRules } from "@/services/records/data";
import type { WeekPlan } from "@/services/records/plan";
import { capitalized } from "@/services/text/wording";
import { addDays, type Day, daysBetween, firstDayOfWeek } from "@/services/time/days";

/** This week if it has a plan, else the next week that has one, else this week. */
function openingWeek(plans: readonly WeekPlan[], thisWeek: Day, weekStart: number): Day {
  const lastWeek = addDays(thisWeek, -7);
  const starts = plans.flatMap((plan) =>
    plan.status === "accepted" && plan.weekStartDate > lastWeek ? plan.weekStartDate : [],
  );
  const [next = thisWeek] = starts.sort();
  return next > thisWeek ? firstDayOfWeek(next, weekStart) : thisWeek;
}

function describeWeek(data: PlannerData, week: Day, thisWeek: Day, today: Day, preview?: WeekPlan) {
  const newestFirst = acceptedOver(data.plans, week).sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  const plan = preview ?? newestFirst[0];
  const timedBlocks = preview ? previewOf(data, preview, today) : acceptedBlocks(data, week);
  const blocks = timedBlocks.map(({ block }) => block);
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
      plan?.weekStartDate === week && week >= thisWeek ? unplacedIn(data, plan.ruleSetSnapshot, blocks) : [],
      data.activities,
    ),
    whyNextWeek:
      preview && isFirstForNextWeek
        ? whyNotThisWeek(data, { ...preview, weekStartDate: thisWeek }, Date.parse(preview.createdAt))
        : undefined,
  };
}

export function useWeekState() {
  const { analytics, notices } = useApp();
  const data = useData("activities", "ruleSets", "plans", "blocks", "completions");
  const perform = usePerform();
  const today = useToday();
  const thisWeek = useThisWeek();
  const weekStart = useWeekStart();
  // Where the user has browsed to. A new draft or a new week takes the screen, whatever that was.
  const [asked, setBrowsed] = useState<{ day: Day; duringWeek: Day; besideDraftId?: string }>();
  const browsed = asked?.duringWeek === thisWeek ? asked : undefined;

  const draft = draftOf(data);
  const preview =
    draft && draft.id !== browsed?.besideDraftId && draft.weekStartDate >= thisWeek ? draft : undefined;
  const week =
    preview?.weekStartDate ??
    (browsed ? firstDayOfWeek(browsed.day, weekStart) : openingWeek(data.plans, thisWeek, weekStart));
  const browseTo = (day: Day) => setBrowsed({ day, duringWeek: thisWeek, besideDraftId: draft?.id });
  const weeksAhead = Math.round(daysBetween(thisWeek, week) / 7);
  const rules = currentRules(data);

  function generateBy<Input>(change: Change<Input>, input: Input) {
    const error = rules ? generationError(data, rules) : "set up the rules first";
    if (error) return notices.show({ text: capitalized(error), isError: true });
    perform(change, input);
    analytics.track("plan_generated");
  }

  const described = describeWeek(data, week, thisWeek, today, preview);
  return {
    ...described,
    week,
    thisWeek,
    weeksAhead,
    hasRules: rules !== undefined,
    isPreview: preview !== undefined,
    hasWaitingDraft: !preview && !!draft && draft.weekStartDate >= thisWeek,
    step: (weeks: number) => browseTo(addDays(week, 7 * weeks)),
    openDraft: () => setBrowsed(undefined),
    generate: (target: Day) => generateBy(generateDraft, target),
    generateFirst: () => generateBy(generateFirstDraft, weeksAhead),
    accept() {
      browseTo(week);
      perform(acceptDraft, undefined, described.replacesPlan ? "Plan replaced" : undefined);
      analytics.track("plan_accepted");
    },
    discard: () => void perform(discardDraft, undefined),
  };
}

export type WeekState = ReturnType<typeof useWeekState>;
export type ShownBlock = WeekState["timedBlocks"][number];
