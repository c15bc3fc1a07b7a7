import {
  activityFrom,
  membersOf,
  restoreActivities,
  startingFields,
  updateActivities,
} from "@/services/activities/editActivities";
import { lengthFields } from "@/services/activities/length";
import { addTypedTags } from "@/services/activities/tags";
import type { Activity, ActivityFields } from "@/services/records/activity";
import { type Change, currentBlockMinutes } from "@/services/records/data";
import { nameError } from "@/services/records/names";
import type { BlockMinutes } from "@/services/records/ruleSet";
import { nameKey } from "@/services/text/matching";
import { changeMembership } from "./editPools";
import { asTyped, type Entry } from "./typedLine";

/** Among namesakes, one in use wins over an archived one. */
function byName(activities: readonly Activity[]) {
  const ranked = [...activities].sort((a, b) => Number(b.archived) - Number(a.archived));
  return new Map(ranked.map((activity) => [nameKey(activity.name), activity]));
}

/** Tells the entries whose names are new from the activities that exist already. A repeated name counts once. */
export function matchNames<T extends { name: string }>(
  activities: readonly Activity[],
  entries: readonly T[],
) {
  const known = byName(activities);
  const seen = new Set<string>();
  const fresh: T[] = [];
  const existing: Activity[] = [];
  for (const entry of entries) {
    const key = nameKey(entry.name);
    if (seen.has(key)) continue;
    seen.add(key);
    const namesake = known.get(key);
    if (namesake) existing.push(namesake);
    else fresh.push(entry);
  }
  return { fresh, existing };
}

export interface NamesToAdd {
  poolId: string;
  names: readonly (string | Entry)[];
  /** A namesake outside this pool stays there, and the name makes a new activity. */
  separate?: boolean;
}

interface Match {
  entry: Entry;
  activity: Activity;
}

/** What adding these names to a pool would do. */
export function previewAddedNames(activities: readonly Activity[], { poolId, names, separate }: NamesToAdd) {
  const [members, others] = [byName(membersOf(activities, poolId)), byName(separate ? [] : activities)];
  const [fresh, tooLong, repeated]: [Entry[], Entry[], Entry[]] = [[], [], []];
  const [joining, present]: [Match[], Match[]] = [[], []];
  const seen = new Set<string>();
  for (const name of names) {
    const entry = typeof name === "string" ? asTyped(name) : name;
    const key = nameKey(entry.name);
    const member = members.get(key);
    const activity = member ?? others.get(key);
    if (seen.has(key)) repeated.push(entry);
    else if (activity) (member && !member.archived ? present : joining).push({ entry, activity });
    else (nameError(entry.name) ? tooLong : fresh).push(entry);
    seen.add(key);
  }
  return { fresh, tooLong, repeated, joining, present };
}

/** The fields that an entry sets on an activity with these tags. */
const fieldsSaid = (entry: Entry, tags: string[], blockMinutes: BlockMinutes): Partial<ActivityFields> => ({
  ...(entry.length && lengthFields(entry.length, blockMinutes)),
  ...((entry.once || entry.dueDay) && { once: true, everyDays: undefined, weekdays: undefined }),
  ...(entry.dueDay && { dueDay: entry.dueDay }),
  ...(entry.tags && { tags: addTypedTags(tags, entry.tags.join(",")).tags ?? tags }),
});

/** A new name becomes an activity. An existing one joins the pool, leaves the archive, and takes what was said. */
export const addNamesToPool: Change<NamesToAdd> = (data, namesToAdd, context) => {
  const { poolId } = namesToAdd;
  const { fresh, joining } = previewAddedNames(data.activities, namesToAdd);
  if (fresh.length + joining.length === 0) return data;

  const blockMinutes = currentBlockMinutes(data);
  const said = new Map(
    joining.map(({ entry, activity }) => [activity.id, fieldsSaid(entry, activity.tags, blockMinutes)]),
  );
  const ids = [...said.keys()];
  const restored = restoreActivities(data, ids, context);
  const edited = updateActivities(restored, { ids, edits: ({ id }) => said.get(id) ?? {} }, context);
  const joined = changeMembership(edited, { ids, join: poolId }, context);
  const wheel = membersOf(joined.activities, poolId);
  const added = fresh.map((entry) => {
    const fields = {
      ...startingFields(entry.name, [poolId], wheel, data.activities),
      ...fieldsSaid(entry, [], blockMinutes),
    };
    const activity = activityFrom(fields, context);
    wheel.push(activity);
    return activity;
  });
  return { ...joined, activities: [...joined.activities, ...added] };
};
