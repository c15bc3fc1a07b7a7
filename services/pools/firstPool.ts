import { type EditedActivity, saveActivity } from "@/services/activities/saveActivity";
import type { Change } from "@/services/records/data";
import { createPool } from "./editPools";

export const FIRST_POOL_NAME = "My wheel";

export const ensurePool: Change<void> = (data, _, { newId }) =>
  data.pools.length > 0 ? data : createPool(data, { id: newId(), name: FIRST_POOL_NAME });

/** With no pool yet, a new activity gets one, so that it has a wheel. */
export const saveActivityInPool: Change<EditedActivity> = (data, edited, context) => {
  const isNew = !data.activities.some(({ id }) => id === edited.id);
  if (!isNew || data.pools.length > 0) return saveActivity(data, edited, context);
  const withPool = ensurePool(data, undefined, context);
  const poolIds = withPool.pools.map(({ id }) => id);
  return saveActivity(withPool, { fields: { ...edited.fields, poolIds } }, context);
};
