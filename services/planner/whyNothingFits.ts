import type { WeekPlan } from "@/services/records/plan";
import { dayOf, MINUTE_MS, overlap } from "@/services/time/days";
import { openingsFor } from "./conflicts";
import { generationError } from "./generate";
import { type Conditions, plannableActivities, type PlannerData } from "./plannable";
import { fixedBlocks } from "./preview";
import { scheduleAround } from "./scheduleAround";

/** Why a draft has no block of its own. */
export function whyNothingFits(data: PlannerData, draft: WeekPlan, conditions: Conditions): string {
  const { now, busy } = conditions;
  const rules = draft.ruleSetSnapshot;
  const error = generationError(data, rules);
  if (error) return error;

  const schedule = scheduleAround(data, draft, fixedBlocks(data, draft, now), conditions, now);
  const toCome = schedule.slots.filter(({ start }) => start >= now);
  if (toCome.length === 0) return "this week's windows have all passed";
  const slots = toCome.filter(({ start }) => !data.settings.daysOff?.includes(dayOf(start)));
  if (slots.length === 0) return "the windows that are left are all on days off";
  const isBusy = (from: number) =>
    busy?.some((meeting) => overlap(meeting, { from, to: from + rules.blockMinutes * MINUTE_MS }));
  if (slots.every(({ start }) => isBusy(start))) return "your calendar is busy in every window that is left";
  if (slots.every((slot) => schedule.spotOf(slot).room < 1)) return "the blocks that stay leave no free slot";
  return plannableActivities(data, draft, now).some((activity) => openingsFor(schedule, activity).length > 0)
    ? "there is free time again; regenerate to fill it"
    : "every activity is too long for the free time, is at its limit, or is not for that time";
}
