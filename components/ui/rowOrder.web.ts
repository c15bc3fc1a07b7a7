const indexes = new WeakMap<Element, number>();

/**
 * Moves a list's row to its place in the markup, which the Tab key and screen readers follow.
 * FlashList leaves its reused rows in any order (Shopify/flash-list#1955).
 */
export function putInOrder(row: HTMLElement | null, index: number) {
  if (!row?.parentElement) return;
  indexes.set(row, index);
  const rows = [...row.parentElement.children].filter((each) => indexes.has(each));
  const isEarlier = (other: Element) => indexes.get(other)! < index;
  const isLater = (other: Element) => indexes.get(other)! > index;
  const at = rows.indexOf(row);
  if (!rows.slice(0, at).some(isLater) && !rows.slice(at).some(isEarlier)) return;

  // A move takes the focus away.
  const focused = row.querySelector<HTMLElement>(":focus");
  row.parentElement.insertBefore(row, rows.find(isLater) ?? null);
  focused?.focus({ preventScroll: true });
}
