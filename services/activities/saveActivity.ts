import { ensurePool } from "@/services/pools/editPools";
import type { ActivityFields } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { activityFrom, updateActivities } from "./editActivities";

/** Saves the editor's fields. With no pool yet, a new activity gets one, so that it has a wheel. */
export const saveActivity: Change<{ id?: string; fields: ActivityFields }> = (
  data,
  { id, fields },
  context,
) => {
  if (id && data.activities.some((activity) => activity.id === id)) {
    const edits = { categoryId: undefined, ...fields };
    return enforceInvariants(updateActivities(data, { ids: [id], edits }, context));
  }
  const withPool = ensurePool(data, undefined, context);
  const poolIds = withPool === data ? fields.poolIds : withPool.pools.map((pool) => pool.id);
  const activity = activityFrom({ ...fields, poolIds }, context);
  return enforceInvariants({ ...withPool, activities: [...data.activities, activity] });
};
