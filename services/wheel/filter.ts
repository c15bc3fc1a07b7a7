import type { Activity } from "@/services/records/activity";
import { type Change, changeDevice, type Data } from "@/services/records/data";
import type { DeviceState, WheelFilter } from "@/services/records/device";
import { nameKey } from "@/services/text/matching";
import { type Day, dayOf } from "@/services/time/days";

const ANYTHING: WheelFilter = { tags: [] };

/** A filter lasts for the day on which it was set. */
export const filterOn = ({ wheelFilter }: DeviceState, day: Day): WheelFilter =>
  wheelFilter?.day === day ? wheelFilter : ANYTHING;

function editFilter(data: Data, now: number, edit: (filter: WheelFilter) => Partial<WheelFilter>): Data {
  const day = dayOf(now);
  const filter = filterOn(data.device, day);
  return changeDevice(data, { wheelFilter: { ...filter, ...edit(filter), day } });
}

/** Leaves out what takes longer, until the day ends. Without minutes, any length will do. */
export const setFilterMinutes: Change<number | undefined> = (data, minutes, { now }) =>
  editFilter(data, now, () => ({ minutes }));

export const toggleFilterTag: Change<string> = (data, tag, { now }) =>
  editFilter(data, now, ({ tags }) => {
    const others = tags.filter((other) => nameKey(other) !== nameKey(tag));
    return { tags: others.length < tags.length ? others : [...tags, tag] };
  });

export const clearFilter = (data: Data): Data => changeDevice(data, { wheelFilter: undefined });

export const sharesATag = (tags: readonly string[], others: readonly string[]): boolean =>
  tags.some((tag) => others.some((other) => nameKey(other) === nameKey(tag)));

/** The tags that a pool of these activities can be filtered by, each once and in order. */
export function tagsOf(activities: readonly Activity[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of new Set(activities.flatMap(({ archived, tags }) => (archived ? [] : tags)))) {
    if (!byKey.has(nameKey(tag))) byKey.set(nameKey(tag), tag);
  }
  return [...byKey.values()].sort((a, b) => a.localeCompare(b));
}

/** The filter as it holds in a pool of these activities: a tag that the pool lacks asks nothing of it. */
export function filterInPool(filter: WheelFilter, activities: readonly Activity[]): WheelFilter {
  if (filter.tags.length === 0) return filter;
  return { ...filter, tags: tagsOf(activities).filter((tag) => sharesATag([tag], filter.tags)) };
}

/** "Up to 20 min · home or garden"; nothing where it lets everything through. */
export const filterText = ({ minutes, tags }: WheelFilter): string | undefined =>
  [minutes && `Up to ${minutes} min`, tags.join(" or ")].filter(Boolean).join(" · ") || undefined;
