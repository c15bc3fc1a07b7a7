import type { Activity } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { throwIfInvalid } from "@/services/records/names";
import { isSameValue } from "@/services/utils/equal";
import { updateActivities } from "./editActivities";
import type { KindFields } from "./kinds";
import { checkTags, hasTag, joinTags, spelledAsIn } from "./tags";

/** What `pick` gives for every one of them; nothing where they differ. */
export function sharedBy<T>(activities: readonly Activity[], pick: (activity: Activity) => T): T | undefined {
  const [first, ...others] = activities.map(pick);
  return others.every((other) => isSameValue(other, first)) ? first : undefined;
}

/** The fields that say how often, each one named, so that as edits they clear any other kind. */
export const howOften = ({ once, dueDay, everyDays, weekdays }: KindFields): KindFields => ({
  once,
  dueDay,
  everyDays,
  weekdays,
});

export interface TagEdit {
  add: readonly string[];
  remove: readonly string[];
}

const tagsAfter = ({ tags }: Activity, { add, remove }: TagEdit) =>
  joinTags(
    tags.filter((tag) => !hasTag(remove, tag)),
    add,
  );

/** Why the edit cannot be made to all of them, if it cannot. */
export function retagError(activities: readonly Activity[], edit: TagEdit): string | undefined {
  for (const activity of activities) {
    const { error } = checkTags(tagsAfter(activity, edit));
    if (error) return `for “${activity.name}”, ${error}`;
  }
  return undefined;
}

/** Adds and removes tags, and leaves each activity's other tags alone. */
export const retagActivities: Change<TagEdit & { ids: readonly string[] }> = (
  data,
  { ids, add, remove },
  context,
) => {
  const edit = { add: spelledAsIn(data.activities, add), remove };
  const chosen = data.activities.filter(({ id }) => ids.includes(id));
  throwIfInvalid(retagError(chosen, edit));
  return updateActivities(data, { ids, edits: (activity) => ({ tags: tagsAfter(activity, edit) }) }, context);
};
