// Move, Choose and Add: the user puts an activity at a time.
import type { Activity } from "@/services/records/activity";
import { throwIfInvalid } from "@/services/records/names";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { dayOf, MINUTE_MS, overlap, toInstant } from "@/services/time/days";
import { CONFLICT_TEXTS, conflictAt, openingsFor } from "./conflicts";
import { type BlockInView, blockInView, setBlock } from "./editBlocks";
import { asPlannable, type Conditions, type PlanChange, type PlannerData } from "./plannable";
import { weekOf } from "./preview";
import { scheduleAround } from "./scheduleAround";
import { acceptedOver, blocksBeside, draftOf, movedTo, newestOf } from "./weeks";

/** A time, and the block that moves there or gets another activity. Without a block, one is added. */
export interface Place extends Partial<BlockInView> {
  from: number;
}

export interface Verdict {
  /** Why it cannot be done. It follows the activity's name. */
  refusal?: string;
  /** A rule of the user's own that it breaks, which is allowed. It follows the name too. */
  brokenRule?: string;
}

function surroundingsOf(
  data: PlannerData,
  plan: WeekPlan,
  target: Partial<BlockInView>,
  conditions: Conditions,
  notBefore?: number,
) {
  const old = blockInView(data, target);
  const others = weekOf(data, plan, conditions.now).filter(({ block }) => block.id !== target.blockId);
  const blockMs = plan.ruleSetSnapshot.blockMinutes * MINUTE_MS;
  return {
    old,
    others,
    blockMs,
    schedule: scheduleAround(data, plan, others, conditions, notBefore),
    /** A block that only moves keeps its length. */
    plannableOf(activity: Activity) {
      const plannable = asPlannable(activity, data, plan, conditions.now);
      return old?.activityId === activity.id
        ? { ...plannable, length: (old.to - old.from) / blockMs }
        : plannable;
    },
  };
}

const planAt = (data: PlannerData, { inPreview, from }: Place) =>
  inPreview ? draftOf(data) : newestOf(acceptedOver(data.plans, dayOf(from), 1));

/** Makes the test of any activity at a place. */
export function verdictsAt(
  data: PlannerData,
  place: Place,
  conditions: Conditions,
): (activity: Activity) => Verdict {
  const plan = planAt(data, place);
  if (!plan) return () => ({ refusal: "would be on a day that has no plan" });
  const { old, others, blockMs, schedule, plannableOf } = surroundingsOf(data, plan, place, conditions);
  const neighbours = [...others, ...blocksBeside(data, plan.weekStartDate)];
  const spot = schedule.spotAt(place.from);

  return (activity) => {
    const plannable = plannableOf(activity);
    const time = { from: place.from, to: place.from + plannable.length * blockMs };
    if (neighbours.some((other) => overlap(time, other))) return { refusal: "would overlap another block" };
    // Only a move, where the user sees the meeting, may go onto one.
    if (conditions.busy?.some((busy) => overlap(time, busy)))
      return old?.activityId === activity.id
        ? { brokenRule: CONFLICT_TEXTS.busy }
        : { refusal: "would overlap your calendar" };
    const conflict = time.to <= conditions.now ? "past" : conflictAt(schedule, plannable, spot);
    return { brokenRule: conflict && CONFLICT_TEXTS[conflict] };
  };
}

/** The other activities in use, each with its verdict at a place. Those that fit come first, and the refused last. */
export function choicesAt(data: PlannerData, place: Place, conditions: Conditions): Map<Activity, Verdict> {
  const verdictOf = verdictsAt(data, place, conditions);
  const presentId = blockInView(data, place)?.activityId;
  const rank = ({ refusal, brokenRule }: Verdict) => (refusal ? 2 : brokenRule ? 1 : 0);
  return new Map(
    data.activities
      .filter(({ id, archived }) => !archived && id !== presentId)
      .map((activity) => [activity, verdictOf(activity)] as const)
      .sort(([, a], [, b]) => rank(a) - rank(b)),
  );
}

/** What the user places is pinned. */
export const placeBlock: PlanChange<Place & { activityId: string }> = (data, place, context) => {
  const [plan, activity] = [planAt(data, place), data.activities.find(({ id }) => id === place.activityId)];
  if (!plan || !activity) return data;
  const { refusal } = verdictsAt(data, place, context)(activity);
  throwIfInvalid(refusal && `${activity.name} ${refusal}`);
  const old = blockInView(data, place);
  if (old?.block.status === "done") return data;

  const length = { blocks: asPlannable(activity, data, plan, context.now).length, blockMinutes: undefined };
  const block: PlanBlock = {
    ...(old ? movedTo(plan, old) : { id: context.newId(), planId: plan.id, ...length }),
    ...(old?.activityId !== activity.id && length),
    activityId: activity.id,
    start: toInstant(place.from),
    status: "planned",
    pinned: true,
  };
  return setBlock(data, plan, block.id, block, context);
};

/** The first time from now at which a block would break no rule, in the preview, or this week's plan or the next. */
export function nextFreeSlot(
  data: PlannerData,
  target: BlockInView,
  conditions: Conditions,
): number | undefined {
  const old = blockInView(data, target);
  const activity = data.activities.find(({ id, archived }) => id === old?.activityId && !archived);
  if (!old || !activity) return undefined;
  const firstDay = dayOf(Math.max(conditions.now, old.from));
  const plans = target.inPreview ? [old.plan] : acceptedOver(data.plans, firstDay, 8);
  const starts = plans.flatMap((plan) => {
    const { schedule, plannableOf } = surroundingsOf(data, plan, target, conditions, conditions.now);
    return openingsFor(schedule, plannableOf(activity)).map(({ start }) => start);
  });
  const others = starts.filter((start) => start !== old.from).sort((a, b) => a - b);
  return others.find((start) => start > old.from) ?? others[0];
}
