// These hand back the same list when nothing changed, so it is neither saved nor drawn again.

export interface Identified {
  id: string;
}

export function editEach<T>(list: readonly T[], edit: (item: T) => T): readonly T[] {
  const edited = list.map(edit);
  return edited.some((item, index) => item !== list[index]) ? edited : list;
}

export const editById = <T extends Identified>(list: readonly T[], id: string, edit: (item: T) => T) =>
  editEach(list, (item) => (item.id === id ? edit(item) : item));

export function without<T>(list: readonly T[], unwanted: (item: T) => boolean): readonly T[] {
  const kept = list.filter((item) => !unwanted(item));
  return kept.length === list.length ? list : kept;
}

export const byId = <T extends Identified>(list: readonly T[]): Map<string, T> =>
  new Map(list.map((item) => [item.id, item]));

/** The records whose ids `others` lacks. */
export function notIn<T extends Identified>(list: readonly T[], others: readonly Identified[]): T[] {
  const known = byId(others);
  return list.filter(({ id }) => !known.has(id));
}

export const appended = <T>(list: readonly T[], more: readonly T[]): readonly T[] =>
  more.length > 0 ? [...list, ...more] : list;

/** Adds `value` to a list of ids or tags, or takes it out. */
export const toggled = <T>(values: readonly T[], value: T): T[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

export function groupBy<T, K>(list: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of list) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** A binary search in a list where, once `holds` is true, it stays true. The length if it never is. */
export function firstIndexWhere<T>(list: readonly T[], holds: (item: T) => boolean): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(list[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}
