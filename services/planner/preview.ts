import type { WeekPlan } from "@/services/records/plan";
import { overlap } from "@/services/time/days";
import { conflictAt } from "./conflicts";
import { plannableActivities, type PlannerData } from "./plannable";
import { scheduleAround } from "./scheduleAround";
import { acceptedBlocks, type TimedBlock, timedBlocksOf } from "./weeks";

/**
 * What a draft works around: the accepted week's past, done and pinned blocks, which stay in their own plan until
 * Accept, and the draft's own pinned ones.
 */
export function fixedBlocks(data: PlannerData, draft: WeekPlan, now: number): TimedBlock[] {
  const kept = acceptedBlocks(data, draft.weekStartDate).filter(
    ({ block, from }) =>
      block.status === "done" ||
      ((from < now || block.pinned) && !draft.releasedBlockIds?.includes(block.id)),
  );
  const inUse = new Set(data.activities.flatMap(({ id, archived }) => (archived ? [] : id)));
  const pinned = timedBlocksOf([draft], data.blocks).filter(
    (each) => each.block.pinned && inUse.has(each.activityId) && !kept.some((other) => overlap(each, other)),
  );
  return [...kept, ...pinned];
}

/** What the week would hold if the draft were accepted now. Its blocks that have passed, or break a rule by now, are left out. */
export function previewOf(data: PlannerData, draft: WeekPlan, now: number): TimedBlock[] {
  const fixed = fixedBlocks(data, draft, now);
  const schedule = scheduleAround(data, draft, fixed, { now });
  const activities = new Map(plannableActivities(data, draft, now).map((each) => [each.activityId, each]));

  const standing = timedBlocksOf([draft], data.blocks).flatMap(({ activityId, from, to, block }) => {
    const [activity, slot] = [activities.get(activityId), schedule.slotAt(from)];
    if (
      block.pinned ||
      !activity ||
      !slot ||
      to <= now ||
      conflictAt(schedule, activity, schedule.spotOf(slot))
    )
      return [];
    schedule.place({ activity, slot });
    return activity.length === block.blocks ? block : { ...block, blocks: activity.length };
  });
  return [...fixed, ...timedBlocksOf([draft], standing)].sort((a, b) => a.from - b.from);
}

/** The blocks that are shown with a plan: a draft's preview, or its week's accepted ones. */
export const weekOf = (data: PlannerData, plan: WeekPlan, now: number): TimedBlock[] =>
  plan.status === "draft" ? previewOf(data, plan, now) : acceptedBlocks(data, plan.weekStartDate);
