import { currentRules, type Data } from "@/services/records/data";
import { isPlannableWeek, type PlanBlock, type WeekPlan } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { addDays, type Day, dayOf, firstDayOfWeek, type Interval, toInstant } from "@/services/time/days";
import { isSameValue } from "@/services/utils/equal";
import { without } from "@/services/utils/lists";
import { pickWeighted, seededRandom } from "@/services/utils/random";
import { conflictAt, openingsFor } from "./conflicts";
import {
  activitiesOfRules,
  type Conditions,
  type PlanChange,
  plannableActivities,
  type PlannableActivity,
  type PlannerData,
} from "./plannable";
import { fixedBlocks } from "./preview";
import { placeRequired } from "./required";
import type { Placement, Schedule } from "./schedule";
import { scheduleAround, shortfallOn, unplacedIn } from "./scheduleAround";
import { acceptedOver, draftOf, movedTo, timedBlocksOf } from "./weeks";

/** What is missing for a plan, if anything. */
export function generationError(
  { activities }: Pick<Data, "activities">,
  rules?: RuleSet,
): string | undefined {
  if (!rules) return "set up the rules first";
  if (rules.poolIds.length === 0) return "there is no pool to plan from; choose at least one";
  if (activitiesOfRules(activities, rules).length === 0)
    return "the chosen pools have no activities to plan; add some first";
  if (rules.availability.length === 0) return "there is no window to plan in; add when you are free";
  return undefined;
}

function withRequired(data: PlannerData, plan: WeekPlan, conditions: Conditions, notBefore = conditions.now) {
  const schedule = scheduleAround(data, plan, fixedBlocks(data, plan, conditions.now), conditions, notBefore);
  const activities = plannableActivities(data, plan, conditions.now);
  return { schedule, activities, required: placeRequired(schedule, shortfallOn(schedule, activities)) };
}

function fill(schedule: Schedule, activities: readonly PlannableActivity[], seed: number): Placement[] {
  const random = seededRandom(seed);
  return schedule.slots.flatMap((slot) => {
    const spot = schedule.spotOf(slot);
    if (spot.room < 1) return [];
    const fitting = activities.filter((activity) => !conflictAt(schedule, activity, spot));
    const activity = pickWeighted(fitting, ({ weight }) => weight, random);
    if (!activity) return [];
    schedule.place({ activity, slot });
    return { activity, slot };
  });
}

/** The blocks that a plan's seed gives. With the same data and busy times, they are the same on any device. */
export function blocksFromSeed(
  data: PlannerData,
  plan: WeekPlan,
  busy?: readonly Interval[],
): Pick<PlanBlock, "activityId" | "start" | "blocks">[] {
  const { schedule, activities, required } = withRequired(data, plan, {
    now: Date.parse(plan.createdAt),
    busy,
  });
  return [...required, ...fill(schedule, activities, plan.seed)]
    .sort((a, b) => a.slot.at - b.slot.at)
    .map(({ activity, slot }) => ({
      activityId: activity.activityId,
      start: toInstant(slot.start),
      blocks: activity.length,
    }));
}

/** Why a first plan should be for next week, if it should. */
export function whyNotThisWeek(
  data: PlannerData,
  thisWeek: WeekPlan,
  conditions: Conditions,
): string | undefined {
  const rest = withRequired(data, thisWeek, conditions);
  if (
    rest.required.length === 0 &&
    rest.activities.every((activity) => openingsFor(rest.schedule, activity).length === 0)
  ) {
    return "The rest of this week has no free slot, so this is next week.";
  }
  const daysUsed = ({ required }: typeof rest) =>
    new Set(required.map(({ activity, slot }) => activity.activityId + slot.day)).size;
  return daysUsed(rest) < daysUsed(withRequired(data, thisWeek, conditions, -Infinity))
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

/** An empty draft in place of the last. For the same week, it takes over what the user placed or let go there. */
const startDraft: PlanChange<Pick<WeekPlan, "weekStartDate" | "ruleSetSnapshot" | "seed">> = (
  current,
  frame,
  { now, newId },
) => {
  const earlier = current.plans.filter(
    ({ status, weekStartDate }) => status === "draft" && weekStartDate === frame.weekStartDate,
  );
  const draft: WeekPlan = {
    id: newId(),
    ...frame,
    status: "draft",
    unplacedRequired: [],
    createdAt: toInstant(now),
    releasedBlockIds: earlier[0]?.releasedBlockIds,
  };
  const pinned = timedBlocksOf(earlier, current.blocks).flatMap((each) =>
    each.block.pinned ? movedTo(draft, each) : [],
  );
  const data = discardDraft(current);
  return { ...data, plans: [...data.plans, draft], blocks: [...data.blocks, ...pinned] };
};

/** Makes the one draft, by the current rules. The accepted plan is untouched. */
export const draftFromSeed: PlanChange<Pick<WeekPlan, "weekStartDate" | "seed">> = (
  current,
  { weekStartDate, seed },
  context,
) => {
  const rules = currentRules(current);
  if (!rules || !isPlannableWeek(weekStartDate)) return current;
  const data = startDraft(current, { weekStartDate, seed, ruleSetSnapshot: rules }, context);
  const draft = data.plans.at(-1)!;

  const blocks = blocksFromSeed(data, draft, context.busy).map((block): PlanBlock => ({
    id: context.newId(),
    planId: draft.id,
    ...block,
    status: "planned",
  }));
  const weekBlocks = [...fixedBlocks(data, draft, context.now), ...timedBlocksOf([draft], blocks)];
  const plan = { ...draft, unplacedRequired: unplacedIn(data, draft, weekBlocks, context.now) };
  return { ...data, plans: [...data.plans.slice(0, -1), plan], blocks: [...data.blocks, ...blocks] };
};

export const generateDraft: PlanChange<Day> = (data, weekStartDate, context) =>
  draftFromSeed(data, { weekStartDate, seed: Math.floor(context.random() * 2 ** 31) }, context);

/** Plans the week that is `weeksAhead`; or, with no plan in either, next week if a first plan is better made there. */
export const generateFirstDraft: PlanChange<number> = (data, weeksAhead, context) => {
  const rules = currentRules(data);
  if (!rules) return data;
  const thisWeek = firstDayOfWeek(dayOf(context.now), rules.weekStart);
  const drafted = generateDraft(data, addDays(thisWeek, 7 * weeksAhead), context);
  const draft = draftOf(drafted);
  const isFirst = weeksAhead === 0 && acceptedOver(data.plans, thisWeek, 14).length === 0;
  return draft && isFirst && whyNotThisWeek(drafted, draft, context)
    ? draftFromSeed(data, { weekStartDate: addDays(thisWeek, 7), seed: draft.seed }, context)
    : drafted;
};

/** The rules have changed since the draft was made, as a template's do. */
export function hasStaleDraft(data: PlannerData): boolean {
  const [draft, rules] = [draftOf(data), currentRules(data)];
  return !!draft && !!rules && !isSameValue(draft.ruleSetSnapshot, rules);
}

/** Makes such a draft again, by the present rules. */
export const refreshDraft: PlanChange<void> = (data, _, context) => {
  const [draft, rules] = [draftOf(data), currentRules(data)];
  if (!draft || !rules || !hasStaleDraft(data)) return data;
  const dayInWeek = [addDays(draft.weekStartDate, 3), dayOf(context.now)].sort()[1]!;
  return draftFromSeed(
    data,
    { weekStartDate: firstDayOfWeek(dayInWeek, rules.weekStart), seed: draft.seed },
    context,
  );
};
