import { type Change, currentRules, type Data } from "@/services/records/data";
import { isPlannableWeek, type PlanBlock, type WeekPlan } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { addDays, type Day, dayOf, firstDayOfWeek, toInstant } from "@/services/time/days";
import { without } from "@/services/utils/lists";
import { pickWeighted, seededRandom } from "@/services/utils/random";
import { conflictAt, openingsFor } from "./conflicts";
import {
  activitiesOfRules,
  type PlanFrame,
  plannableActivities,
  type PlannableActivity,
  type PlannerData,
} from "./plannable";
import { placeRequired } from "./required";
import type { Placement, Schedule } from "./schedule";
import { scheduleAround, shortfallOn, unplacedIn } from "./scheduleAround";
import { acceptedOver, draftOf, keptBlocks, timedBlocksOf } from "./weeks";

/** What is missing for a plan, if anything. */
export function generationError(
  data: Pick<Data, "activities" | "ruleSets">,
  rules: RuleSet,
): string | undefined {
  if (rules.poolIds.length === 0) return "there is no pool to plan from; choose at least one";
  if (activitiesOfRules(data.activities, rules).length === 0)
    return "the chosen pools have no activities to plan; add some first";
  if (rules.availability.length === 0) return "there is no window to plan in; add when you are free";
  return undefined;
}

function withRequired(data: PlannerData, frame: PlanFrame, now: number, notBefore = now) {
  const schedule = scheduleAround(data, frame, keptBlocks(data, frame.weekStartDate), now, notBefore);
  const activities = plannableActivities(data, frame, now);
  return { schedule, activities, required: placeRequired(schedule, shortfallOn(schedule, activities)) };
}

function fill(schedule: Schedule, activities: readonly PlannableActivity[], seed: number): Placement[] {
  const random = seededRandom(seed);
  return schedule.slots.flatMap((slot) => {
    const spot = { day: slot.day, room: schedule.roomAt(slot) };
    if (spot.room < 1) return [];
    const fitting = activities.filter((activity) => !conflictAt(schedule, activity, spot));
    const activity = pickWeighted(fitting, ({ weight }) => weight, random);
    if (!activity) return [];
    schedule.place({ activity, slot });
    return { activity, slot };
  });
}

/** The blocks that a plan's seed gives. With the same data, they are the same on any device and any day. */
export function blocksFromSeed(
  data: PlannerData,
  plan: PlanFrame & Pick<WeekPlan, "seed" | "createdAt">,
): Pick<PlanBlock, "activityId" | "start" | "blocks">[] {
  const { schedule, activities, required } = withRequired(data, plan, Date.parse(plan.createdAt));
  return [...required, ...fill(schedule, activities, plan.seed)]
    .sort((a, b) => a.slot.at - b.slot.at)
    .map(({ activity, slot }) => ({
      activityId: activity.activityId,
      start: toInstant(slot.start),
      blocks: activity.length,
    }));
}

/** Why a first plan should be for next week, if it should. */
export function whyNotThisWeek(data: PlannerData, thisWeek: PlanFrame, now: number): string | undefined {
  const rest = withRequired(data, thisWeek, now);
  if (
    rest.required.length === 0 &&
    rest.activities.every((activity) => openingsFor(rest.schedule, activity).length === 0)
  ) {
    return "The rest of this week has no free slot, so this is next week.";
  }
  const daysUsed = ({ required }: typeof rest) =>
    new Set(required.map(({ activity, slot }) => activity.activityId + slot.day)).size;
  return daysUsed(rest) < daysUsed(withRequired(data, thisWeek, now, -Infinity))
    ? "The rest of this week has too few days for your required activities, so this is next week."
    : undefined;
}

export function discardDraft(data: Data): Data {
  const draft = draftOf(data);
  if (!draft) return data;
  return {
    ...data,
    plans: without(data.plans, (plan) => plan === draft),
    blocks: without(data.blocks, ({ planId }) => planId === draft.id),
  };
}

/** Makes the one draft, by the current rules and a new seed. The accepted plan is untouched. */
export const generateDraft: Change<Day> = (current, weekStartDate, { now, random, newId }) => {
  const rules = currentRules(current);
  if (!rules || !isPlannableWeek(weekStartDate)) return current;
  const data = discardDraft(current);
  const seeded = {
    id: newId(),
    weekStartDate,
    ruleSetSnapshot: rules,
    seed: Math.floor(random() * 2 ** 31),
    createdAt: toInstant(now),
  };
  const blocks = blocksFromSeed(data, seeded).map((block): PlanBlock => ({
    id: newId(),
    planId: seeded.id,
    ...block,
    status: "planned",
  }));

  const draft: WeekPlan = { ...seeded, status: "draft", unplacedRequired: [] };
  const weekBlocks = [...keptBlocks(data, weekStartDate), ...timedBlocksOf([draft], blocks)];
  const plan = { ...draft, unplacedRequired: unplacedIn(data, draft, weekBlocks, now) };
  return { ...data, plans: [...data.plans, plan], blocks: [...data.blocks, ...blocks] };
};

/** Plans the week that is `weeksAhead`; or next week in place of this one, where a first plan is better made there. */
export const generateFirstDraft: Change<number> = (data, weeksAhead, context) => {
  const rules = currentRules(data);
  if (!rules) return data;
  const { now } = context;
  const weekStartDate = firstDayOfWeek(dayOf(now), rules.weekStart);
  const isFirst = acceptedOver(data.plans, weekStartDate).length === 0;
  const ahead =
    weeksAhead || (isFirst && whyNotThisWeek(data, { weekStartDate, ruleSetSnapshot: rules }, now) ? 1 : 0);
  return generateDraft(data, addDays(weekStartDate, 7 * ahead), context);
};
