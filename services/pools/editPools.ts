import { membersOf, updateActivities } from "@/services/activities/editActivities";
import type { Activity, Pool } from "@/services/records/activity";
import type { Change, Data } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { throwIfInvalid, uniqueNameError } from "@/services/records/names";
import { dayOf } from "@/services/time/days";
import { editById, without } from "@/services/utils/lists";
import { nextSortIndex } from "./order";
import { replacePoolInRules } from "./rulePools";

type Named = Pick<Pool, "id" | "name">;

/** Adds a pool after the others. The caller makes the id, so that it can go on to use the pool. */
export function createPool(data: Data, { id, name }: Named): Data {
  throwIfInvalid(uniqueNameError("pool", data.pools, name));
  const sortIndex = nextSortIndex(data.pools);
  return { ...data, pools: [...data.pools, { id, name: name.trim(), sortIndex }] };
}

export function renamePool(data: Data, { id, name }: Named): Data {
  throwIfInvalid(uniqueNameError("pool", data.pools, name, id));
  if (data.pools.some((pool) => pool.id === id && pool.name === name.trim())) return data;
  return { ...data, pools: editById(data.pools, id, (pool) => ({ ...pool, name: name.trim() })) };
}

/** Activities leave one pool, join one, or both. */
export const changeMembership: Change<{ ids: readonly string[]; leave?: string; join?: string }> = (
  data,
  { ids, leave, join },
  context,
) => {
  const edits = ({ poolIds }: Activity) => {
    const kept = poolIds.filter((id) => id !== leave);
    return { poolIds: join && !kept.includes(join) ? [...kept, join] : kept };
  };
  return enforceInvariants(updateActivities(data, { ids, edits }, context));
};

/** The activities that are in this pool and no other. */
export const onlyIn = (activities: readonly Activity[], poolId: string): Activity[] =>
  membersOf(activities, poolId).filter(({ poolIds }) => poolIds.length === 1);

/** The pool's activities stay. Those in no other pool join `moveToPoolId`, which takes its place in the rules. */
export const deletePool: Change<{ poolId: string; moveToPoolId?: string }> = (
  data,
  { poolId, moveToPoolId },
  context,
) => {
  const ids = moveToPoolId ? onlyIn(data.activities, poolId).map(({ id }) => id) : [];
  const remaining = { ...data, pools: without(data.pools, ({ id }) => id === poolId) };
  const handedOver = moveToPoolId
    ? replacePoolInRules(remaining, { from: poolId, to: moveToPoolId }, dayOf(context.now))
    : remaining;
  return changeMembership(handedOver, { ids, join: moveToPoolId }, context);
};
