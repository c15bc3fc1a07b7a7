/** A run of records. Its JSON is under one key, or under several if a single record is huge. */
export interface Page {
  keys: string[];
  records: readonly unknown[];
  size: number;
}

// In UTF-16 code units. A Done touches at most four pages, and must write less than 256 KB.
const FULL = 40_000;
const WORTH_KEEPING = FULL / 4;
// Android cannot read back a value over 2 MB, and a code unit takes up to 3 bytes.
const LONGEST_VALUE = 500_000;

/** Cuts text into values that Android can read back, never inside a surrogate pair. */
export function cutIntoValues(text: string): string[] {
  if (text.length <= LONGEST_VALUE) return [text];
  const end = LONGEST_VALUE - (text.codePointAt(LONGEST_VALUE - 1)! > 0xffff ? 1 : 0);
  return [text.slice(0, end), ...cutIntoValues(text.slice(end))];
}

/**
 * Lays `records` out in pages. An old page that holds the very same records is kept; `write` is called for the
 * rest. A short run of changed records takes in the next page, so that edits never leave crumbs behind.
 */
export function paginate(
  records: readonly unknown[],
  oldPages: readonly Page[],
  write: (json: string) => string[],
): Page[] {
  const startingWith = new Map(oldPages.map((page) => [page.records[0], page]));
  const pages: Page[] = [];
  let changed: string[] = [];
  let changedSize = 0;

  function writeChanged(end: number) {
    const evenSize = changedSize / Math.ceil(changedSize / FULL);
    const offset = end - changed.length;
    let first = 0;
    let size = 0;
    changed.forEach((json, index) => {
      size += json.length;
      if (size < evenSize && index < changed.length - 1) return;
      const keys = write(`[${changed.slice(first, index + 1).join(",")}]`);
      pages.push({ keys, size, records: records.slice(offset + first, offset + index + 1) });
      [first, size] = [index + 1, 0];
    });
    [changed, changedSize] = [[], 0];
  }

  function canKeep(page: Page, at: number) {
    const wouldGrow = page === oldPages.at(-1) && at + page.records.length < records.length;
    const afterCrumb = changedSize > 0 && changedSize < WORTH_KEEPING;
    if (afterCrumb || (wouldGrow && page.size < FULL)) return false;
    return page.records.every((record, index) => record === records[at + index]);
  }

  for (let at = 0; at < records.length;) {
    const page = startingWith.get(records[at]);
    if (page && canKeep(page, at)) {
      writeChanged(at);
      pages.push(page);
      at += page.records.length;
    } else {
      const json = JSON.stringify(records[at++]);
      changed.push(json);
      changedSize += json.length;
    }
  }
  writeChanged(records.length);
  return pages;
}
