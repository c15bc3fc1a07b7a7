import type { Change, Data } from "@/services/records/data";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { amongDays, type Day } from "@/services/time/days";
import { byId, editById, editEach, without } from "@/services/utils/lists";
import { conflictAt } from "./conflicts";
import { plannableActivities, type PlannerData } from "./plannable";
import { scheduleAround, unplacedIn } from "./scheduleAround";
import { acceptedOver, draftOf, keptBlocks, plansOver, type TimedBlock, timedBlocksOf } from "./weeks";

/** What the week would hold if the draft were accepted now. Its blocks that have passed, or break a rule by now, are left out. */
export function previewOf(data: PlannerData, draft: WeekPlan, now: number): TimedBlock[] {
  const kept = keptBlocks(data, draft.weekStartDate);
  const schedule = scheduleAround(data, draft, kept, now);
  const activities = new Map(plannableActivities(data, draft, now).map((each) => [each.activityId, each]));
  const slots = new Map(schedule.slots.map((slot) => [slot.start, slot]));

  const standing = timedBlocksOf([draft], data.blocks).filter(({ activityId, from, to, block }) => {
    const [plannable, slot] = [activities.get(activityId), slots.get(from)];
    if (!plannable || !slot || to <= now) return false;
    const activity = { ...plannable, length: block.blocks };
    if (conflictAt(schedule, activity, { day: slot.day, room: schedule.roomAt(slot) })) return false;
    schedule.place({ activity, slot });
    return true;
  });
  return [...kept, ...standing].sort((a, b) => a.from - b.from);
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
 * Takes a week away from an accepted plan, by archiving the plan. After a change of week start it may have blocks
 * on other days too; then it stays, and only the week's blocks go to an archived copy.
 */
function giveUpWeek(data: Data, plan: WeekPlan, firstDay: Day, newId: () => string): Data {
  const isInWeek = amongDays(firstDay, 7);
  const own = timedBlocksOf([plan], data.blocks);
  const leaving = new Set(own.flatMap(({ block, homeDay }) => (isInWeek(homeDay) ? block : [])));
  const archived: WeekPlan = { ...plan, status: "archived" };
  if (leaving.size === own.length) return { ...data, plans: editById(data.plans, plan.id, () => archived) };

  const copy = { ...archived, id: newId() };
  const blocks = editEach(data.blocks, (block) =>
    leaving.has(block) ? { ...block, planId: copy.id } : block,
  );
  return { ...data, plans: [...data.plans, copy], blocks };
}

/**
 * Drops the week's blocks from the plans that were replaced before now, or regenerating would pile them up for
 * ever. A block with an event or a completion stays, and so does each plan, whose id proves an event to be ours.
 */
function pruneReplacedPlans(data: Data, firstDay: Day): Data {
  const replaced = plansOver(data.plans, firstDay, 7).filter(({ status }) => status === "archived");
  if (replaced.length === 0) return data;
  const isInWeek = amongDays(firstDay, 7);
  const unused = new Set<string | undefined>(
    timedBlocksOf(replaced, data.blocks).flatMap(({ block, homeDay }) =>
      isInWeek(homeDay) && !block.calendarEventId ? block.id : [],
    ),
  );
  for (const { id } of data.calendarExports) unused.delete(id);
  for (const { planBlockId } of data.completions) unused.delete(planBlockId);
  return { ...data, blocks: without(data.blocks, ({ id }) => unused.has(id)) };
}

/** Makes the draft the accepted plan, with exactly these blocks, whichever plan held them. */
function promote(data: Data, draft: WeekPlan, blocks: readonly PlanBlock[]): Data {
  const taken = byId(blocks);
  return {
    ...data,
    plans: editById(data.plans, draft.id, (): WeekPlan => ({
      ...draft,
      status: "accepted",
    })),
    blocks: [...data.blocks.filter(({ id, planId }) => planId !== draft.id && !taken.has(id)), ...blocks],
  };
}

/** The draft takes over its seven days, with their done blocks. */
export const acceptDraft: Change<void> = (data, _, { now, newId }) => {
  const draft = draftOf(data);
  if (!draft) return data;
  const week = draft.weekStartDate;
  const preview = previewOf(data, draft, now);
  const unplacedRequired = unplacedIn(data, draft, preview, now);
  const blocks = preview.map((timedBlock) => movedTo(draft, timedBlock));
  const cleared = acceptedOver(data.plans, week).reduce(
    (current, plan) => giveUpWeek(current, plan, week, newId),
    pruneReplacedPlans(data, week),
  );
  return promote(cleared, { ...draft, unplacedRequired }, blocks);
};
