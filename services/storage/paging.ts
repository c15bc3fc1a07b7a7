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

/** Neighbouring records that must be written, each with its JSON. */
interface Run {
  records: unknown[];
  texts: string[];
  size: number;
}

const emptyRun = (): Run => ({ records: [], texts: [], size: 0 });

function extend(run: Run, record: unknown, text: string) {
  run.records.push(record);
  run.texts.push(text);
  run.size += text.length;
}

/** Splits a run into as few pages as hold it, of about equal size. */
function splitEvenly(run: Run): Run[] {
  const evenSize = run.size / Math.ceil(run.size / FULL);
  const parts: Run[] = [];
  run.texts.forEach((text, index) => {
    if ((parts.at(-1)?.size ?? evenSize) >= evenSize) parts.push(emptyRun());
    extend(parts.at(-1)!, run.records[index], text);
  });
  return parts;
}

/** Makes the search for the old page that holds the very same records from a place on. */
function unchangedPages(records: readonly unknown[], oldPages: readonly Page[]) {
  const startingWith = new Map(oldPages.map((page) => [page.records[0], page]));
  return (at: number): Page | undefined => {
    const page = startingWith.get(records[at]);
    if (!page?.records.every((record, index) => record === records[at + index])) return undefined;
    const takesInNewRecords =
      page === oldPages.at(-1) && page.size < FULL && at + page.records.length < records.length;
    return takesInNewRecords ? undefined : page;
  };
}

/** Lays `records` out in pages. An unchanged page is kept; `write` is called for the rest. */
export function paginate(
  records: readonly unknown[],
  oldPages: readonly Page[],
  write: (json: string) => string[],
): Page[] {
  const unchangedAt = unchangedPages(records, oldPages);
  const written = (run: Run): Page[] =>
    splitEvenly(run).map(({ texts, ...page }) => ({ ...page, keys: write(`[${texts.join(",")}]`) }));

  const pages: Page[] = [];
  let run = emptyRun();
  for (let at = 0; at < records.length;) {
    // A short run takes in the next page, so that edits never leave tiny pages behind.
    const isShort = run.size > 0 && run.size < WORTH_KEEPING;
    const kept = isShort ? undefined : unchangedAt(at);
    if (kept) {
      pages.push(...written(run), kept);
      run = emptyRun();
    } else {
      extend(run, records[at], JSON.stringify(records[at]));
    }
    at += kept?.records.length ?? 1;
  }
  return [...pages, ...written(run)];
}
