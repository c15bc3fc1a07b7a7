import type { Change, ChangeContext, Data } from "@/services/records/data";
import type { PlanBlock, WeekPlan } from "@/services/records/plan";
import { isSameValue } from "@/services/utils/equal";
import { editById, without } from "@/services/utils/lists";
import type { PlannerData } from "./plannable";
import { previewOf, weekOf } from "./preview";
import { unplacedIn } from "./scheduleAround";
import { draftOf, findBlock, movedTo, type TimedBlock } from "./weeks";

/** A block as the user sees it. A preview also shows blocks that it keeps of the accepted plan. */
export interface BlockInView {
  blockId: string;
  inPreview?: boolean;
}

/** The block, as one of the plan that an edit should go to. */
export function blockInView(
  data: PlannerData,
  { blockId, inPreview }: Partial<BlockInView>,
): TimedBlock | undefined {
  const [found, draft] = [findBlock(data, blockId), inPreview && draftOf(data)];
  return found && draft ? { ...found, plan: draft, block: movedTo(draft, found) } : found;
}

function withShortfall(data: Data, plan: WeekPlan, now: number): Data {
  const current = { ...plan, unplacedRequired: unplacedIn(data, plan, weekOf(data, plan, now), now) };
  return {
    ...data,
    plans: editById(data.plans, plan.id, (stored) => (isSameValue(stored, current) ? stored : current)),
  };
}

/** The draft comes to hold just what its preview shows. A block of the accepted plan is let go, and is not touched. */
function editDraft(
  data: Data,
  draft: WeekPlan,
  blockId: string,
  block: PlanBlock | undefined,
  { now, newId }: ChangeContext,
): Data {
  const shown = previewOf(data, draft, now);
  const isKept = shown.some((each) => each.block.id === blockId && each.plan !== draft);
  const others = shown.flatMap((each) =>
    each.plan === draft && each.block.id !== blockId ? each.block : [],
  );
  const edited = block ? [isKept ? { ...block, id: newId(), calendarEventId: undefined } : block] : [];
  const blocks = [...without(data.blocks, ({ planId }) => planId === draft.id), ...others, ...edited];
  const releasedBlockIds = isKept ? [...(draft.releasedBlockIds ?? []), blockId] : draft.releasedBlockIds;
  return withShortfall({ ...data, blocks }, { ...draft, releasedBlockIds }, now);
}

/** Adds, replaces or, without `block`, removes a plan's block, and keeps the plan's missing counts true. */
export function setBlock(
  data: Data,
  plan: WeekPlan,
  blockId: string,
  block: PlanBlock | undefined,
  context: ChangeContext,
): Data {
  if (plan.status === "draft") return editDraft(data, plan, blockId, block, context);
  const edited = block
    ? editById(data.blocks, blockId, () => block)
    : without(data.blocks, ({ id }) => id === blockId);
  return withShortfall(
    { ...data, blocks: block && edited === data.blocks ? [...edited, block] : edited },
    plan,
    context.now,
  );
}

/** Sets the status alone. services/done keeps completions in step with it. */
export function markBlock(
  data: Data,
  blockId: string,
  status: PlanBlock["status"],
  context: ChangeContext,
): Data {
  const found = findBlock(data, blockId);
  return found ? setBlock(data, found.plan, blockId, { ...found.block, status }, context) : data;
}

/** A done block stays, as its completion names it. */
export const removeBlock: Change<BlockInView> = (data, target, context) => {
  const found = blockInView(data, target);
  return found && found.block.status !== "done"
    ? setBlock(data, found.plan, target.blockId, undefined, context)
    : data;
};

export const togglePin: Change<BlockInView> = (data, target, context) => {
  const found = blockInView(data, target);
  if (!found || found.block.status === "done") return data;
  return setBlock(
    data,
    found.plan,
    target.blockId,
    { ...found.block, pinned: !found.block.pinned || undefined },
    context,
  );
};
