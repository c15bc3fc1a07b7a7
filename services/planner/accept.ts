import type { Change, Data } from "@/services/records/data";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { dayOf, MINUTE_MS } from "@/services/time/days";
import { byId, editEach } from "@/services/utils/lists";
import { conflictAt } from "./conflicts";
import { type PlannerData, unplacedIn } from "./plannable";
import { createSchedule } from "./schedule";
import { acceptedBlocks, acceptedOver, draftOf, fixedBlocks, type TimedBlock, timedBlocksOf } from "./weeks";

/**
 * What the week would hold if the draft were accepted `today`: days that have passed since Generate are left out,
 * and blocks done since then push out those they clash with.
 */
export function previewOf(data: PlannerData, draft: WeekPlan, today = draft.weekStartDate): TimedBlock[] {
  const rules = draft.ruleSetSnapshot;
  const { done } = fixedBlocks(data, draft.weekStartDate);
  const activities = byId(data.activities);
  const breakMs = rules.breakBlocks * rules.blockMinutes * MINUTE_MS;
  const schedule = createSchedule(rules, draft.weekStartDate, -Infinity);
  done.forEach(schedule.reserve);
  const daysWithDone = new Set(done.map(({ from }) => schedule.dayAt(from)));

  const kept = timedBlocksOf([draft], data.blocks).filter((timedBlock) => {
    const { activityId, from, to, block } = timedBlock;
    if (timedBlock.homeDay < today) return false;
    const day = schedule.dayAt(from);
    const touchesDone = done.some((other) => from < other.to + breakMs && other.from < to + breakMs);
    const spot = { day, room: touchesDone ? 0 : schedule.capLeftOn(day) };
    const dailyLimit = activities.get(activityId)?.dailyLimit || Infinity;
    const isAffected = touchesDone || daysWithDone.has(day);
    if (isAffected && conflictAt(schedule, { activityId, length: block.blocks, dailyLimit }, spot))
      return false;
    schedule.reserve(timedBlock);
    return true;
  });
  return [...done, ...kept].sort((a, b) => a.from - b.from);
}

/** A block that moves keeps its true length, whatever the block size of its new plan. */
function movedTo(plan: WeekPlan, timedBlock: TimedBlock): PlanBlock {
  const { blockMinutes = timedBlock.plan.ruleSetSnapshot.blockMinutes, ...block } = timedBlock.block;
  return {
    ...block,
    planId: plan.id,
    ...(blockMinutes !== plan.ruleSetSnapshot.blockMinutes && { blockMinutes }),
  };
}

/**
 * The draft takes over its seven days, with their done blocks. An older plan is archived; if it has blocks on
 * other days, after a change of week start, it stays, and only its part of these days goes to an archived copy.
 */
export const acceptDraft: Change<void> = (data, _, { now, newId }): Data => {
  const draft = draftOf(data);
  if (!draft) return data;
  const accepted = previewOf(data, draft, dayOf(now)).map((timedBlock) => movedTo(draft, timedBlock));
  const acceptedIds = byId(accepted);
  const replacedIds = byId(acceptedBlocks(data, draft.weekStartDate).map(({ block }) => block));

  const older = acceptedOver(data.plans, draft.weekStartDate);
  const staying = new Set(
    timedBlocksOf(older, data.blocks).flatMap(({ block, plan }) => (replacedIds.has(block.id) ? [] : plan)),
  );
  const copies = new Map(
    [...staying].map((plan): [string, WeekPlan] => [plan.id, { ...plan, id: newId(), status: "archived" }]),
  );

  const plans = editEach(data.plans, (plan): WeekPlan => {
    if (plan === draft)
      return {
        ...plan,
        status: "accepted",
        unplacedRequired: unplacedIn(data, plan.ruleSetSnapshot, accepted),
      };
    return older.includes(plan) && !staying.has(plan) ? { ...plan, status: "archived" } : plan;
  });
  const others = data.blocks
    .filter((block) => block.planId !== draft.id && !acceptedIds.has(block.id))
    .map((block) => {
      const copy = replacedIds.has(block.id) && copies.get(block.planId);
      return copy ? { ...block, planId: copy.id } : block;
    });
  return { ...data, plans: [...plans, ...copies.values()], blocks: [...others, ...accepted] };
};
