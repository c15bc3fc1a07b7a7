import keywordsByIcon from "@/constants/activityIcons.json";
import { paint, swatches } from "@/constants/colors";
import type { Activity } from "@/services/records/activity";
import { searchKey } from "@/services/text/matching";
import { byId, groupBy } from "@/services/utils/lists";

const DEFAULT_ICON = "⭐";
const ICONS = Object.entries(keywordsByIcon);
const ICON_OF_KEYWORD = new Map(ICONS.flatMap(([icon, words]) => words.map((word) => [word, icon])));
const LONGEST_PHRASE = 3;

// With an object, these verbs no longer mean what their icon shows: "Run the dishwasher", but "Run in the park".
const VERB_WITH_OBJECT =
  /^\W*(?:book|run|water|train|board|break|save|show|test|brush|list|(?:push|pull|draw)(?= (?:the|my|our) )) (?!\d|(?:in|at|to|for|with|on|and|or|around|before|after|outside)\b)[a-z]/;

/** Stands in for an activity that history still names. */
export const DELETED_ACTIVITY = { name: "Deleted activity", icon: "🗑️", color: paint.steel as string };

export type Appearance = typeof DELETED_ACTIVITY;

export const appearanceOf = (activities: readonly Activity[], activityId: string): Appearance =>
  activities.find(({ id }) => id === activityId) ?? DELETED_ACTIVITY;

/** Gives each record the name, icon and colour of the activity that it refers to. */
export function withAppearance<T extends { activityId: string }>(
  records: readonly T[],
  activities: readonly Activity[],
) {
  const known = byId(activities);
  return records.map((record): T & { appearance: Appearance } => ({
    ...record,
    appearance: known.get(record.activityId) ?? DELETED_ACTIVITY,
  }));
}

/** An English word and what it may be a form of: "running" of "run", "baking" of "bake". */
function formsOf(word: string): string[] {
  const stem = word.replace(/ing$/, "");
  const verbs = stem === word ? [] : [stem, `${stem}e`, stem.replace(/(.)\1$/, "$1")];
  return [word, word.replace(/s$/, ""), ...verbs];
}

/** The icon of the longest keyword in a name; of the first, among equals. */
export function iconFor(name: string): string {
  const key = searchKey(name);
  const words = key.match(/[a-z]+/g) ?? [];
  const firstKeyword = VERB_WITH_OBJECT.test(key) ? 1 : 0;
  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let at = length === 1 ? firstKeyword : 0; at + length <= words.length; at++) {
      for (const form of formsOf(words.slice(at, at + length).join(" "))) {
        const icon = ICON_OF_KEYWORD.get(form);
        if (icon) return icon;
      }
    }
  }
  return DEFAULT_ICON;
}

export function searchIcons(query: string): { icon: string; name: string }[] {
  const key = searchKey(query);
  return ICONS.filter(([icon, words]) => [icon, ...words].some((word) => word.includes(key))).map(
    ([icon, [name = icon]]) => ({ icon, name }),
  );
}

type Colored = readonly { color: string }[];

const byColor = (records: Colored) => groupBy(records, ({ color }) => color.toUpperCase());

/**
 * The least used colour that differs from the first and the last, between which a wheel puts a new segment. Of equals,
 * it is the least used of `all`, which share a week's plan.
 */
export function freshColor(neighbours: Colored, all: Colored = []): string {
  const beside = [neighbours[0], neighbours.at(-1)].map((each) => each?.color.toUpperCase());
  const [near, far] = [byColor(neighbours), byColor(all)];
  const [rarest] = swatches
    .filter(({ color }) => !beside.includes(color))
    .map(({ color }) => ({ color, near: near.get(color)?.length ?? 0, far: far.get(color)?.length ?? 0 }))
    .sort((a, b) => a.near - b.near || a.far - b.far);
  return (rarest ?? swatches[0]).color;
}
