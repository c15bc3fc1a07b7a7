import type { Data } from "@/services/records/data";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { amongDays, type Day } from "@/services/time/days";
import { byId, editById, editEach, without } from "@/services/utils/lists";
import { refreshDraft } from "./generate";
import type { PlanChange } from "./plannable";
import { previewOf } from "./preview";
import { unplacedIn } from "./scheduleAround";
import {
  acceptedBlocks,
  acceptedOver,
  draftOf,
  movedTo,
  plansOver,
  type TimedBlock,
  timedBlocksOf,
} from "./weeks";

const likenessOf = ({ activityId, from, to }: TimedBlock) => [activityId, from, to].join();

/** The preview's blocks in the new plan. One that came out as it was in the old keeps its id, and so its event. */
function blocksToAccept(data: Data, draft: WeekPlan, preview: readonly TimedBlock[]): PlanBlock[] {
  const earlier = new Map(
    acceptedBlocks(data, draft.weekStartDate).map((each) => [likenessOf(each), each.block]),
  );
  return preview.map((each) => {
    const same = each.plan === draft && earlier.get(likenessOf(each));
    return { ...movedTo(draft, each), ...(same && { id: same.id, calendarEventId: same.calendarEventId }) };
  });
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

/** The draft takes over its seven days, with the blocks that it keeps. */
export const acceptDraft: PlanChange<void> = (stored, _, context) => {
  const { now, newId } = context;
  const data = refreshDraft(stored, undefined, context);
  const draft = draftOf(data);
  if (!draft) return data;
  const week = draft.weekStartDate;
  const preview = previewOf(data, draft, now);
  const unplacedRequired = unplacedIn(data, draft, preview, now);
  const { releasedBlockIds, ...plan } = draft;
  const blocks = blocksToAccept(data, draft, preview);
  const cleared = acceptedOver(data.plans, week).reduce(
    (current, plan) => giveUpWeek(current, plan, week, newId),
    pruneReplacedPlans(data, week),
  );
  return promote(cleared, { ...plan, unplacedRequired }, blocks);
};
