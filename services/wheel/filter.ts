import { activityMinutes } from "@/services/activities/length";
import { distinctTags, hasTag, isSameTag } from "@/services/activities/tags";
import { countingDay } from "@/services/history/countingDay";
import type { Activity } from "@/services/records/activity";
import { type Change, changeDevice, type Data } from "@/services/records/data";
import type { DeviceState, WheelFilter } from "@/services/records/device";
import type { BlockMinutes } from "@/services/records/ruleSet";
import type { Day } from "@/services/time/days";

const ANYTHING: WheelFilter = { tags: [] };

/** A filter lasts for the day on which it was set. */
export const filterOn = ({ wheelFilter }: DeviceState, day: Day): WheelFilter =>
  wheelFilter?.day === day ? wheelFilter : ANYTHING;

function editFilter(data: Data, now: number, edit: (filter: WheelFilter) => Partial<WheelFilter>): Data {
  const day = countingDay(now, data.settings);
  const filter = filterOn(data.device, day);
  return changeDevice(data, { wheelFilter: { ...filter, ...edit(filter), day } });
}

/** Leaves out what takes longer, until the day ends. Without minutes, any length will do. */
export const setFilterMinutes: Change<number | undefined> = (data, minutes, { now }) =>
  editFilter(data, now, () => ({ minutes }));

export const toggleFilterTag: Change<string> = (data, tag, { now }) =>
  editFilter(data, now, ({ tags }) => {
    const others = tags.filter((other) => !isSameTag(other, tag));
    return { tags: others.length < tags.length ? others : [...tags, tag] };
  });

export const clearFilter = (data: Data): Data => changeDevice(data, { wheelFilter: undefined });

export const sharesATag = (tags: readonly string[], others: readonly string[]): boolean =>
  tags.some((tag) => hasTag(others, tag));

/** The tags that a pool of these activities can be filtered by, each once and in order. */
export const tagsOf = (activities: readonly Activity[]): string[] =>
  distinctTags(activities.filter(({ archived }) => !archived));

/** The length of the shortest of these activities, if even that takes more than `minutes`. */
export function shortestBeyond(
  minutes: number,
  activities: readonly Activity[],
  blockMinutes: BlockMinutes,
): number | undefined {
  const lengths = activities.flatMap((activity) =>
    activity.archived ? [] : activityMinutes(activity, blockMinutes),
  );
  const shortest = Math.min(...lengths);
  return lengths.length > 0 && shortest > minutes ? shortest : undefined;
}

/** A tag leaves the filter with its last use, so that using it again does not bring the filter back. */
export function dropUnusedFilterTags(data: Data): Data {
  const { wheelFilter } = data.device;
  if (!wheelFilter?.tags.length) return data;
  const { tags } = filterInPool(wheelFilter, data.activities);
  return tags.length === wheelFilter.tags.length
    ? data
    : changeDevice(data, { wheelFilter: { ...wheelFilter, tags } });
}

/** The filter as it holds in a pool of these activities: a tag that the pool lacks asks nothing of it. */
export function filterInPool(filter: WheelFilter, activities: readonly Activity[]): WheelFilter {
  if (filter.tags.length === 0) return filter;
  return { ...filter, tags: tagsOf(activities).filter((tag) => hasTag(filter.tags, tag)) };
}

/** "Up to 20 min · home or garden"; nothing where it lets everything through. */
export const filterText = ({ minutes, tags }: WheelFilter): string | undefined =>
  [minutes && `Up to ${minutes} min`, tags.join(" or ")].filter(Boolean).join(" · ") || undefined;
