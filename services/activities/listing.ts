import type { Activity, Category } from "@/services/records/activity";
import { searchKey } from "@/services/text/matching";
import { groupBy } from "@/services/utils/lists";
import { NO_CATEGORY } from "./categories";
import { hasTag } from "./tags";

export interface ActivityFilter {
  query: string;
  /** Null asks for those in no pool. */
  poolId?: string | null;
  tag?: string;
  archived: boolean;
}

/** By name and tag, ignoring case and accents. */
export function searchActivities(activities: readonly Activity[], query: string): readonly Activity[] {
  const key = searchKey(query);
  if (!key) return activities;
  return activities.filter(({ name, tags }) =>
    [name, ...tags.map((tag) => `#${tag}`)].some((text) => searchKey(text).includes(key)),
  );
}

/** Archived activities show only when they are asked for, by the filter or by a search. */
export function filterActivities(
  activities: readonly Activity[],
  { query, poolId, tag, archived }: ActivityFilter,
) {
  const isSearch = searchKey(query) !== "";
  return searchActivities(activities, query).filter(
    (activity) =>
      (activity.archived ? archived || isSearch : !archived) &&
      (tag === undefined || hasTag(activity.tags, tag)) &&
      (poolId === undefined || (poolId ? activity.poolIds.includes(poolId) : activity.poolIds.length === 0)),
  );
}

export interface GroupHeading {
  id: string;
  name: string;
  color?: string;
  count: number;
}

/** A heading for each category, then its activities, newest first. */
export function groupedByCategory(activities: readonly Activity[], categories: readonly Category[]) {
  const groups = groupBy(activities, ({ categoryId }) => categoryId ?? "");
  return [...categories, { id: "", name: NO_CATEGORY }].flatMap((category): (GroupHeading | Activity)[] => {
    const members = groups.get(category.id);
    return members
      ? [{ ...category, id: `heading ${category.id}`, count: members.length }, ...members.reverse()]
      : [];
  });
}
