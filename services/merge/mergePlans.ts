import { acceptedOver, draftOf, timedBlocksOf } from "@/services/planner/weeks";
import type { Data } from "@/services/records/data";
import type { Completion } from "@/services/records/history";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { overlap } from "@/services/time/days";
import { appended, byId, editEach, groupBy, notIn } from "@/services/utils/lists";

type Progress = Pick<Data, "plans" | "blocks" | "completions">;

/** The file's new plans. Ours keep their weeks and the one preview. */
function incomingPlans(ours: Progress, theirs: Progress) {
  const hasDraft = !!draftOf(ours);
  const fresh = notIn(theirs.plans, ours.plans).filter(({ status }) => status !== "draft" || !hasDraft);
  const outranked = fresh.filter(
    (plan) => plan.status === "accepted" && acceptedOver(ours.plans, plan.weekStartDate).length > 0,
  );
  const plans = fresh.map((plan): WeekPlan =>
    outranked.includes(plan) ? { ...plan, status: "archived" } : plan,
  );
  return { plans, outranked };
}

/** A plan of ours takes from the file only blocks that were done or skipped, and only where their time is free. */
function restoredBlocks(ours: Progress, unknown: readonly PlanBlock[]): PlanBlock[] {
  const candidates = timedBlocksOf(
    ours.plans,
    unknown.filter(({ status }) => status !== "planned"),
  );
  const plans = [...new Set(candidates.map(({ plan }) => plan))];
  const taken = groupBy(timedBlocksOf(plans, ours.blocks), ({ plan }) => plan);
  return candidates.flatMap((each) =>
    taken.get(each.plan)?.some((other) => overlap(each, other)) ? [] : each.block,
  );
}

/**
 * The file's new completions. One for a block that was ticked here too is the same Done, and is left out. One whose
 * block now holds another activity, or is not taken, still counts but ticks nothing.
 */
function incomingCompletions(ours: Progress, theirs: Progress, blocks: readonly PlanBlock[]) {
  const [known, offered] = [byId(blocks), byId(theirs.blocks)];
  const tickedHere = new Map(
    ours.completions.map(({ planBlockId, activityId }) => [planBlockId, activityId]),
  );
  const fresh = notIn(theirs.completions, ours.completions);
  const completions = fresh.flatMap((completion): Completion | [] => {
    const { planBlockId, ...unlinked } = completion;
    if (!planBlockId) return completion;
    if (tickedHere.get(planBlockId) === completion.activityId) return [];
    const keepsLink = known.has(planBlockId)
      ? known.get(planBlockId)?.activityId === completion.activityId
      : !offered.has(planBlockId);
    return keepsLink ? completion : unlinked;
  });
  return { completions, tickedTwice: fresh.length - completions.length };
}

const linksOf = (completions: readonly Completion[]) =>
  new Set(completions.map(({ planBlockId }) => planBlockId));

/** Our plans and blocks stand. The file adds its other plans, and what was done or skipped there. */
export function mergePlans(ours: Progress, theirs: Progress) {
  const { plans, outranked } = incomingPlans(ours, theirs);
  const newPlanIds = byId(plans);
  const unknown = notIn(theirs.blocks, ours.blocks);
  const added = [...unknown.filter(({ planId }) => newPlanIds.has(planId)), ...restoredBlocks(ours, unknown)];
  const allBlocks = appended(ours.blocks, added);
  const { completions, tickedTwice } = incomingCompletions(ours, theirs, allBlocks);

  const [newlyTicked, tickedHere, tickedThere] = [
    linksOf(completions),
    linksOf(ours.completions),
    linksOf(theirs.completions),
  ];
  const theirBlocks = byId(theirs.blocks);
  function statusOf({ id, activityId, status }: PlanBlock): PlanBlock["status"] {
    if (newlyTicked.has(id)) return "done";
    // Its completion is here already, and ticks another block or none.
    if (status === "done" && tickedThere.has(id) && !tickedHere.has(id)) return "planned";
    const there = theirBlocks.get(id);
    return status === "planned" && there?.status === "skipped" && there.activityId === activityId
      ? "skipped"
      : status;
  }

  const merged: Progress = {
    plans: appended(ours.plans, plans),
    blocks: editEach(allBlocks, (block) =>
      statusOf(block) === block.status ? block : { ...block, status: statusOf(block) },
    ),
    completions: appended(ours.completions, completions),
  };
  return { merged, outranked, tickedTwice, blocksLeftOut: unknown.length - added.length };
}
