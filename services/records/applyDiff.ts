import { byId, type Identified } from "@/services/utils/lists";
import { type Data, LIST_KEYS } from "./data";
import { enforceInvariants } from "./invariants";

type Fields = Record<string, unknown>;

const isTextList = (value: unknown): value is string[] =>
  Array.isArray(value) && value.every((item) => typeof item === "string");

function applyMemberDiff(from: string[], to: string[], onto: string[]): string[] {
  const kept = onto.filter((item) => to.includes(item) || !from.includes(item));
  return [...kept, ...to.filter((item) => !from.includes(item) && !onto.includes(item))];
}

// These are only valid together, so each group moves as a whole.
const FIELD_GROUPS = [
  ["blockMinutes", "availability"],
  ["required", "minPerWeek", "maxPerWeek"],
];

function applyFieldDiff<T extends object>(from: T, to: T, onto: T): T {
  if (from === to) return onto;
  if (from === onto) return to;
  const [before, after, result] = [from, to, { ...onto }] as [Fields, Fields, Fields];
  for (const key of Object.keys({ ...before, ...after })) {
    const [was, wanted, current] = [before[key], after[key], result[key]];
    if (was === wanted) continue;
    const isMembership = key === "poolIds" && isTextList(was) && isTextList(wanted) && isTextList(current);
    result[key] = isMembership ? applyMemberDiff(was, wanted, current) : wanted;
    for (const partner of FIELD_GROUPS.find((group) => group.includes(key)) ?? [])
      if (partner in after || partner in result) result[partner] = after[partner];
  }
  return result as T;
}

function applyListDiff(from: readonly Identified[], to: readonly Identified[], onto: readonly Identified[]) {
  if (from === to) return onto;
  if (from === onto) return to;
  const [before, after, current] = [byId(from), byId(to), byId(onto)];
  const result = onto.flatMap((record) => {
    const [was, wanted] = [before.get(record.id), after.get(record.id)];
    if (!was) return [record];
    return wanted ? [applyFieldDiff(was, wanted, record)] : [];
  });
  to.forEach((record, index) => {
    if (!before.has(record.id) && !current.has(record.id)) result.splice(index, 0, record);
  });
  return result;
}

/**
 * Makes the difference between `from` and `to` on `onto`, field by field, and leaves the rest alone.
 * Undo carries a change backwards; a browser tab carries its unsaved changes onto another tab's.
 */
export function applyDiff(from: Data, to: Data, onto: Data): Data {
  const lists = LIST_KEYS.map((key) => [key, applyListDiff(from[key], to[key], onto[key])]);
  return enforceInvariants({
    ...Object.fromEntries(lists),
    settings: applyFieldDiff(from.settings, to.settings, onto.settings),
    device: applyFieldDiff(from.device, to.device, onto.device),
  });
}

/** Takes a change back, and leaves later edits alone. */
export const undoChange = (current: Data, { before, after }: { before: Data; after: Data }): Data =>
  applyDiff(after, before, current);
