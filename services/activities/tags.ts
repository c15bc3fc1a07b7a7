import { type Activity, activityFieldsSchema } from "@/services/records/activity";
import { nameKey, searchKey } from "@/services/text/matching";

/** A tag is the same tag in any case. */
export const isSameTag = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

export const hasTag = (tags: readonly string[], tag: string): boolean =>
  tags.some((other) => isSameTag(other, tag));

/** The tags of these activities in order, each once and as it was first spelled. */
export function distinctTags(activities: readonly Activity[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of new Set(activities.flatMap(({ tags }) => tags))) {
    if (!byKey.has(nameKey(tag))) byKey.set(nameKey(tag), tag);
  }
  return [...byKey.values()].sort((a, b) => a.localeCompare(b));
}

/** Spells each tag as these activities do, if they have it. */
export function spelledAsIn(activities: readonly Activity[], tags: readonly string[]): string[] {
  const known = distinctTags(activities);
  return [...new Set(tags.map((tag) => known.find((other) => isSameTag(other, tag)) ?? tag))];
}

export const joinTags = (existing: readonly string[], more: readonly string[]): string[] =>
  more.reduce((all, tag) => (hasTag(all, tag) ? all : [...all, tag]), [...existing]);

/** The tags, if one activity may have them; or why not. */
export function checkTags(all: readonly string[]): { tags?: string[]; error?: string } {
  const { data: tags, error } = activityFieldsSchema.shape.tags.safeParse(all);
  return { tags, error: error?.issues[0]?.message };
}

const splitTyped = (typed: string) =>
  typed.split(/,|\s(?=#)/).map((part) => part.replace(/^\s*#+/, "").trim());

/** Adds tags typed as "a, b" or "#a #b" to those there are; or says why not. */
export const addTypedTags = (existing: readonly string[], typed: string) =>
  checkTags(joinTags(existing, splitTyped(typed).filter(nameKey)));

const MOST_SUGGESTED = 8;

/** Tags in use that are not chosen yet, and that hold the one being typed. */
export function suggestedTags(activities: readonly Activity[], chosen: readonly string[], typed: string) {
  const begun = searchKey(splitTyped(typed).at(-1) ?? "");
  return distinctTags(activities)
    .filter((tag) => searchKey(tag).includes(begun) && !hasTag(chosen, tag))
    .slice(0, MOST_SUGGESTED);
}

/** What stays typed when a suggestion takes the place of the last tag. */
export const withoutLastTag = (typed: string): string => [...splitTyped(typed).slice(0, -1), ""].join(", ");
