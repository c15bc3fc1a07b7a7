import { joinTags } from "@/services/activities/tags";
import { type Activity, activityLimits } from "@/services/records/activity";
import { nameKey } from "@/services/text/matching";
import { appended, byId, editEach, groupBy, notIn } from "@/services/utils/lists";

const newerOf = (ours: Activity, theirs: Activity) => (theirs.updatedAt > ours.updatedAt ? theirs : ours);

/** Our activities that were also typed on the other side, each with that twin. A doubtful pair is left apart. */
function twinsOf(ours: readonly Activity[], theirs: readonly Activity[]): Map<Activity, Activity> {
  const byName = (activities: Activity[]) => groupBy(activities, ({ name }) => nameKey(name));
  const candidates = byName(notIn(theirs, ours));
  const twins = new Map<Activity, Activity>();
  for (const [key, [our, ...ourOthers]] of byName(notIn(ours, theirs))) {
    const [their, ...theirOthers] = candidates.get(key) ?? [];
    if (!our || !their || ourOthers.length + theirOthers.length > 0) continue;
    const sharesPool = our.poolIds.some((id) => their.poolIds.includes(id));
    if (sharesPool || our.poolIds.length === 0 || their.poolIds.length === 0) twins.set(our, their);
  }
  return twins;
}

/** The newer one's fields, with the pools and tags of both. */
function joinTwins(ours: Activity, theirs: Activity): Activity {
  return {
    ...newerOf(ours, theirs),
    id: ours.id,
    poolIds: [...new Set([...ours.poolIds, ...theirs.poolIds])],
    tags: joinTags(ours.tags, theirs.tags).slice(0, activityLimits.tags),
    createdAt: theirs.createdAt < ours.createdAt ? theirs.createdAt : ours.createdAt,
  };
}

/** Matches by id, where the newer wins, and then by name. `theirs` must name pools by our ids. */
export function mergeActivities(ours: readonly Activity[], theirs: readonly Activity[]) {
  const theirById = byId(theirs);
  const twins = twinsOf(ours, theirs);
  const joinedIds = new Map([...twins].map(([our, their]) => [their.id, our.id]));
  const matched = editEach(ours, (our) => {
    const twin = twins.get(our);
    return twin ? joinTwins(our, twin) : newerOf(our, theirById.get(our.id) ?? our);
  });
  return {
    activities: appended(
      matched,
      notIn(theirs, ours).filter(({ id }) => !joinedIds.has(id)),
    ),
    joinedIds,
    joined: [...twins.keys()],
    updated: matched.filter((activity, at) => activity !== ours[at] && theirById.has(activity.id)),
  };
}
