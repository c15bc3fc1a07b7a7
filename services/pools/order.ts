import type { Pool } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { editEach } from "@/services/utils/lists";

export const inOrder = (pools: readonly Pool[]): Pool[] =>
  [...pools].sort((a, b) => a.sortIndex - b.sortIndex);

/** The sort index that puts a pool after all of these. */
export const nextSortIndex = (pools: readonly Pool[]): number =>
  Math.max(-1, ...pools.map(({ sortIndex }) => sortIndex)) + 1;

/** The pool on the wheel: the one last chosen on this device, else the first. */
export const chosenPool = ({ pools, device }: Pick<Data, "pools" | "device">): Pool | undefined =>
  pools.find(({ id }) => id === device.poolId) ?? inOrder(pools)[0];

/** The ids in order, once one pool has moved to the place `to`. */
export function orderAfterMove(pools: readonly Pool[], poolId: string, to: number): string[] {
  const ids = inOrder(pools).flatMap(({ id }) => (id === poolId ? [] : id));
  ids.splice(Math.max(0, to), 0, poolId);
  return ids;
}

export function movePool(data: Data, { poolId, to }: { poolId: string; to: number }): Data {
  const ids = orderAfterMove(data.pools, poolId, to);
  const pools = editEach(data.pools, (pool) => {
    const sortIndex = ids.indexOf(pool.id);
    return sortIndex === pool.sortIndex ? pool : { ...pool, sortIndex };
  });
  return pools === data.pools ? data : { ...data, pools };
}
