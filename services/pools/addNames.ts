import {
  activityFrom,
  membersOf,
  restoreActivities,
  startingFields,
} from "@/services/activities/editActivities";
import type { Activity } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { nameError } from "@/services/records/names";
import { nameKey, singleSpaced } from "@/services/text/matching";
import { changeMembership } from "./editPools";

/** Tells the entries whose names are new from the activities that exist already. A repeated name counts once. */
export function matchNames<T extends { name: string }>(
  activities: readonly Activity[],
  entries: readonly T[],
) {
  // Among namesakes, one in use wins over an archived one.
  const ranked = [...activities].sort((a, b) => Number(b.archived) - Number(a.archived));
  const byName = new Map(ranked.map((activity) => [nameKey(activity.name), activity]));
  const seen = new Set<string>();
  const fresh: T[] = [];
  const existing: Activity[] = [];
  for (const entry of entries) {
    const key = nameKey(entry.name);
    if (seen.has(key)) continue;
    seen.add(key);
    const namesake = byName.get(key);
    if (namesake) existing.push(namesake);
    else fresh.push(entry);
  }
  return { fresh, existing };
}

export interface NamesToAdd {
  poolId: string;
  names: readonly string[];
}

/** What adding these names to a pool would do. */
export function previewAddedNames(activities: readonly Activity[], { poolId, names }: NamesToAdd) {
  const { fresh, existing } = matchNames(
    activities,
    names.map((name) => ({ name: singleSpaced(name) })),
  );
  const isThere = (activity: Activity) => activity.poolIds.includes(poolId) && !activity.archived;
  return {
    fresh: fresh.filter(({ name }) => !nameError(name)),
    tooLong: fresh.filter(({ name }) => nameError(name)),
    joining: existing.filter((activity) => !isThere(activity)),
    present: existing.filter(isThere),
  };
}

/** A new name becomes an activity. An existing one joins the pool, and comes out of the archive. */
export const addNamesToPool: Change<NamesToAdd> = (data, namesToAdd, context) => {
  const { poolId } = namesToAdd;
  const { fresh, joining } = previewAddedNames(data.activities, namesToAdd);
  if (fresh.length + joining.length === 0) return data;

  const ids = joining.map(({ id }) => id);
  const restored = restoreActivities(data, ids, context);
  const joined = changeMembership(restored, { ids, join: poolId }, context);
  const wheel = membersOf(joined.activities, poolId);
  const added = fresh.map(({ name }) => {
    const activity = activityFrom(startingFields(name, [poolId], wheel), context);
    wheel.push(activity);
    return activity;
  });
  return { ...joined, activities: [...joined.activities, ...added] };
};
