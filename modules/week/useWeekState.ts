import { useEffect, useEffectEvent, useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useBusyAttempt } from "@/hooks/useBusyAttempt";
import { useData, useVisible } from "@/hooks/useData";
import { useMinute } from "@/hooks/useMinute";
import { usePerform } from "@/hooks/usePerform";
import { useThisWeek, useWeekStart } from "@/hooks/useWeekStart";
import { acceptDraft } from "@/services/planner/accept";
import {
  discardDraft,
  generateDraft,
  generateFirstDraft,
  generationError,
  hasStaleDraft,
  refreshDraft,
} from "@/services/planner/generate";
import { around, type PlanChange } from "@/services/planner/plannable";
import { repeatablePins, repeatPins } from "@/services/planner/repeatPins";
import { draftOf } from "@/services/planner/weeks";
import { describeWeek, openingWeek } from "@/services/planner/weekView";
import { currentRules } from "@/services/records/data";
import { addDays, type Day, daysBetween, firstDayOfWeek } from "@/services/time/days";
import { useWeekCalendar } from "./useWeekCalendar";

/** A hook of its own, so that React Compiler keeps the result, and the grid is not drawn again for nothing. */
function useDescribedWeek(...[data, week, thisWeek, now, preview, busy]: Parameters<typeof describeWeek>) {
  "use memo";
  return describeWeek(data, week, thisWeek, now, preview, busy);
}

export function useWeekState() {
  const { analytics, notices } = useApp();
  const { attempt } = useBusyAttempt();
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

  const { busy, allDay, calendarError, readBusy } = useWeekCalendar(week);
  const described = useDescribedWeek(data, week, thisWeek, now, preview, busy);

  // A first plan may pass on to the next week, and a new week start may shift a draft either way.
  const readAround = () => readBusy(addDays(week, -7), 21);

  const obstacle = generationError(data, rules);
  const [wasRefused, setRefused] = useState(false);
  if (wasRefused && !obstacle) setRefused(false);

  function generateBy<Input>(change: PlanChange<Input>, input: Input) {
    if (obstacle) return setRefused(true);
    void attempt("The week could not be planned", async () => {
      perform(around(await readAround(), change), input);
      analytics.track("plan_generated");
    });
  }

  const accept = () =>
    void attempt("The plan could not be accepted", async () => {
      const change = around(await readAround(), acceptDraft);
      browseTo(week);
      perform(change, undefined, described.replacesPlan ? "Plan replaced" : undefined);
      analytics.track("plan_accepted");
    });

  const showsStaleDraft = useVisible() && !!preview && hasStaleDraft(data);
  const refresh = useEffectEvent(() =>
    notices.attempt("The preview could not be made again", async () =>
      perform(around(await readAround(), refreshDraft), undefined),
    ),
  );
  useEffect(() => {
    if (showsStaleDraft) void refresh();
  }, [showsStaleDraft]);

  return {
    ...described,
    data,
    now,
    week,
    thisWeek,
    weeksAhead,
    busy,
    allDay,
    calendarError,
    readBusy,
    daysOff: data.settings.daysOff ?? [],
    generationError: wasRefused ? obstacle : undefined,
    hasRules: rules !== undefined,
    isPreview: preview !== undefined,
    hasWaitingDraft: !preview && !!draft && draft.weekStartDate >= thisWeek,
    pinsToRepeat: preview ? repeatablePins(data, preview, now).length : 0,
    step: (weeks: number) => browseTo(addDays(week, 7 * weeks)),
    openDraft: () => setBrowsed(undefined),
    generate: (target: Day) => generateBy(generateDraft, target),
    generateFirst: () => generateBy(generateFirstDraft, weeksAhead),
    repeatPins: () =>
      void attempt("The blocks could not be repeated", async () =>
        perform(around(await readAround(), repeatPins), undefined, "Repeated last week's pinned blocks"),
      ),
    accept,
    discard: () => void perform(discardDraft, undefined, "Preview discarded"),
  };
}

export type WeekState = ReturnType<typeof useWeekState>;
