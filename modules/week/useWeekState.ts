import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useMinute } from "@/hooks/useMinute";
import { usePerform } from "@/hooks/usePerform";
import { useThisWeek, useWeekStart } from "@/hooks/useWeekStart";
import { acceptDraft } from "@/services/planner/accept";
import {
  discardDraft,
  generateDraft,
  generateFirstDraft,
  generationError,
} from "@/services/planner/generate";
import { draftOf } from "@/services/planner/weeks";
import { describeWeek, openingWeek } from "@/services/planner/weekView";
import { type Change, currentRules } from "@/services/records/data";
import { capitalized } from "@/services/text/wording";
import { addDays, type Day, daysBetween, firstDayOfWeek } from "@/services/time/days";

export function useWeekState() {
  const { analytics, notices } = useApp();
  const data = useData("activities", "ruleSets", "plans", "blocks", "completions", "settings");
  const perform = usePerform();
  const now = useMinute();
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
    const error = generationError(data, rules);
    if (error) return notices.show({ text: capitalized(error), isError: true });
    perform(change, input);
    analytics.track("plan_generated");
  }

  const described = describeWeek(data, week, thisWeek, now, preview);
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
