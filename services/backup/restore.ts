import { resizedDuration } from "@/services/planner/rules";
import { acceptedOver } from "@/services/planner/weeks";
import { inOrder, nextSortIndex } from "@/services/pools/order";
import { currentBlockMinutes, type Data, emptyData } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import type { PlanBlock } from "@/services/records/plan";
import { byId, editEach, type Identified } from "@/services/utils/lists";
import type { Backup } from "./format";

/** The calendar and the time zone belong to this device, and no file switches analytics back on. */
export function replaceWith(data: Data, { settings = data.settings, ...lists }: Backup): Data {
  const { calendarId, timezone, analyticsOn } = data.settings;
  return enforceInvariants({
    ...data,
    ...lists,
    settings: { ...settings, calendarId, timezone, analyticsOn: analyticsOn && settings.analyticsOn },
  });
}

/** The local records, then those of the file whose ids are new. */
function joined<T extends Identified>(
  local: readonly T[],
  incoming: readonly T[],
  adapt = (record: T, _index: number) => record,
) {
  const known = byId(local);
  const added = incoming.filter(({ id }) => !known.has(id));
  return added.length > 0 ? [...local, ...added.map(adapt)] : local;
}

/** A block has one completion at most, and is done if either side has one for it. */
function joinedProgress(data: Data, backup: Backup): Pick<Data, "blocks" | "completions"> {
  const doneHere = new Set(data.completions.map(({ planBlockId }) => planBlockId));
  const incoming = backup.completions.filter(({ planBlockId }) => !planBlockId || !doneHere.has(planBlockId));
  const doneThere = new Set(incoming.map(({ planBlockId }) => planBlockId));
  const blocks = editEach(data.blocks, (block): PlanBlock =>
    doneThere.has(block.id) ? { ...block, status: "done" } : block,
  );
  return { blocks: joined(blocks, backup.blocks), completions: joined(data.completions, incoming) };
}

/** Goes by id: the newer activity wins, otherwise the local record. */
export function mergeWith(data: Data, backup: Backup): Data {
  const ruleSets = joined(data.ruleSets, backup.ruleSets);
  // Lengths are counted in blocks, so the side whose block size gives way is converted to keep its minutes.
  function inMergedBlocks(side: Pick<Data, "activities" | "ruleSets">) {
    const resize = { from: currentBlockMinutes(side), to: currentBlockMinutes({ ruleSets }) };
    if (resize.from === resize.to) return side.activities;
    return side.activities.map((activity) => ({
      ...activity,
      durationBlocks: resizedDuration(activity, resize),
    }));
  }

  const incoming = inMergedBlocks(backup);
  const theirs = byId(incoming);
  const newest = editEach(inMergedBlocks(data), (local) => {
    const other = theirs.get(local.id);
    return other && other.updatedAt > local.updatedAt ? other : local;
  });
  const afterLocalPools = nextSortIndex(data.pools);

  return enforceInvariants({
    ...data,
    ruleSets,
    activities: joined(newest, incoming),
    categories: joined(data.categories, backup.categories),
    pools:
      data.pools.length === 0
        ? backup.pools
        : joined(data.pools, inOrder(backup.pools), (pool, index) => ({
            ...pool,
            sortIndex: afterLocalPools + index,
          })),
    templates: joined(data.templates, backup.templates),
    plans: joined(data.plans, backup.plans, (plan) =>
      plan.status === "accepted" && acceptedOver(data.plans, plan.weekStartDate).length > 0
        ? { ...plan, status: "archived" }
        : plan,
    ),
    ...joinedProgress(data, backup),
    spinEvents: joined(data.spinEvents, backup.spinEvents),
  });
}

/** Leaves nothing but an analytics opt-out. */
export function eraseAll({ settings: { timezone, analyticsOn } }: Data): Data {
  const blank = emptyData(timezone);
  return { ...blank, settings: { ...blank.settings, analyticsOn } };
}
