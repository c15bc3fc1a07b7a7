// Reads the rows of a spreadsheet or a Markdown table.
import { addTypedTags } from "@/services/activities/tags";
import { withoutMarkup } from "@/services/text/markdown";
import { singleSpaced } from "@/services/text/matching";
import { type Entry, readDay, type ReadingContext, readLength } from "./typedLine";

const NAME_TITLE =
  /^(?:(?:task|chore|to[- ]?do|item|job|habit|errand)s?|activity|activities|name|title|what|content)(?: name| title)?:?$/i;
const LENGTH_TITLE = /\b(?:min(?:ute)?s?|hours?|hrs?|length|duration|time|estimate)\b/i;
const TAGS_TITLE = /\b(?:tag|label|context)s?\b/i;
const DUE_TITLE = /\b(?:due|deadline)\b/i;
const DONE_TITLE = /^(?:done|completed?|finished|status|[✓✔✅]?)\??$/i;

const DONE = /^(?:true|yes|x|done|completed?|finished|\[x\]|[☑☒✓✔✅]\uFE0F?)$/i;
const NOT_A_NAME = /^(?:false|no|\[ ?\]|[\d\s.,:/%#$€£☐⬜-]*)$/i;

export const cellsOf = (line: string): string[] =>
  (/^\|.*\|$/.test(line.trim()) ? line.trim().slice(1, -1).split("|") : line.split("\t")).map(singleSpaced);

const filled = (cells: readonly string[]) => cells.filter(Boolean).length;

/** The row of column titles, if there is one. It is the first with several cells, or the top of a lone column. */
export function findHeader(rows: readonly string[][]): { at: number; titles: string[] } | undefined {
  const at = Math.max(
    0,
    rows.findIndex((cells) => filled(cells) > 1),
  );
  const titles = (rows[at] ?? []).map(withoutMarkup);
  return (rows.length > 1 || titles.length > 1) && titles.some((title) => NAME_TITLE.test(title))
    ? { at, titles }
    : undefined;
}

type Details = Omit<Entry, "name">;

/** A cell of a length column as it would be said. Under "Time", "7:30" may be the time of day. */
function spokenLength(cell: string, title: string): string {
  if (/^[\d.,]+$/.test(cell))
    return /\bh(?:(?:ou)?rs?)?\b/i.test(title) ? `${cell} h` : `${cell.replace(/[.,]00?$/, "")} min`;
  return /^time$/i.test(title) ? cell : cell.replace(/^(\d\d?):(\d\d)(?::00)?$/, "$1h$2");
}

/** What a cell should hold, by its column's title or else by its look; without a value if it cannot be read. */
function readCell(cell: string, title: string | undefined, context: ReadingContext): Details {
  if (title === undefined ? /^[#@]\D/.test(cell) : TAGS_TITLE.test(title)) {
    return { tags: addTypedTags([], cell.replace(/;|(?:^| )[#@]/g, ",")).tags };
  }
  if (title === undefined ? /^due /i.test(cell) : DUE_TITLE.test(title)) {
    return { dueDay: readDay(cell.replace(/^due /i, ""), context) };
  }
  if (title && LENGTH_TITLE.test(title)) return { length: readLength(spokenLength(cell, title), context) };
  const length = title ? undefined : readLength(cell, context);
  return length ? { length } : {};
}

/** Without titles, the name is the first cell that holds words. */
export function readRow(
  cells: readonly string[],
  titles: readonly string[] | undefined,
  context: ReadingContext,
) {
  const nameAt = titles
    ? titles.findIndex((title) => NAME_TITLE.test(title))
    : Math.max(
        0,
        cells.findIndex((cell) => !NOT_A_NAME.test(cell) && !DONE.test(cell) && !readLength(cell, context)),
      );
  const details: Details = {};
  const unread: string[] = [];
  let isTicked = false;
  cells.forEach((cell, at) => {
    if (at === nameAt || !cell) return;
    const read = readCell(cell, titles?.[at], context);
    if (Object.values(read).every(Boolean)) Object.assign(details, read);
    else unread.push(cell);
    isTicked ||= DONE.test(cell) && DONE_TITLE.test(titles?.[at] ?? "");
  });
  return { text: cells[nameAt] ?? "", details, unread, isTicked };
}
