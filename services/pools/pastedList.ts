import { isBlank } from "@/services/text/characters";
import { isAllBold, isMarkdownHeading, startsStruckOut, withoutMarkup } from "@/services/text/markdown";
import { singleSpaced } from "@/services/text/matching";
import { markerReader } from "./listMarkers";
import { cellsOf, findHeader, readRow } from "./pastedTable";
import { type Entry, type ReadingContext, readLine } from "./typedLine";

const MOST_LINES = 500;
/** Far past any name, so reading on would only take time. */
const MOST_READ_OF_A_LINE = 20_000;

const DIVIDER = /^[-–—_*=~|:\s]+$|^```\w*$/;

// A spreadsheet puts a cell in quotes when it holds a line break or a quote.
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|""){1,400})"(?=\t|$)/gm;
const unquoted = (cell: string, before: string, inside: string) =>
  /""|[\r\n]/.test(inside) ? before + inside.replaceAll('""', '"').replace(/\s+/g, " ") : cell;

export interface PastedLine {
  /** Its words, without a bullet, number or checkbox. */
  typed: string;
  entry: Entry;
  /** Why it is not taken for an activity. */
  skipped?: "heading" | "column titles" | "no name" | "total" | "ticked" | "crossed out";
  /** Cells that should have held a length, tags or a day. */
  unread?: string[];
}

export const hasSeveralLines = (text: string): boolean => /[\r\n\u2028\u2029]/.test(text.trim());

function readLines(sources: readonly string[], context: ReadingContext): PastedLine[] {
  const indented = sources.map((source) =>
    source.replace(/^\s*[\r\n\u2028\u2029]/, "").slice(0, MOST_READ_OF_A_LINE),
  );
  const rows = indented.map(cellsOf);
  const lines = indented.map((line) => line.trim());
  const items = lines.map(markerReader(lines));
  const header = findHeader(rows);
  const read = (text: string, skipped?: PastedLine["skipped"]): PastedLine => ({
    typed: singleSpaced(text),
    entry: readLine(text, context),
    skipped,
  });

  function isHeading(text: string, at: number): boolean {
    const startsParagraph = at === 0 || /\n[^\S\n]*\n/.test(sources[at] ?? "");
    const next = items[at + 1];
    if (next && /[:：][*_]*$/.test(text) && /[:：]$/.test(withoutMarkup(text))) return true;
    if (items[at]?.isMarked) return false;
    return (
      isMarkdownHeading(text, startsParagraph ? lines[at + 1] : "") || (!!next?.isMarked && isAllBold(text))
    );
  }

  return items.flatMap(({ text, isTicked }, at) => {
    if (isBlank(text) || DIVIDER.test(text)) return [];
    const cells = header ? (rows[at] ?? []) : cellsOf(text);
    if (header && at <= header.at) return read(cells.join(" "), at < header.at ? "heading" : "column titles");
    if (cells.length === 1 && isHeading(text, at)) return read(text.replace(/^#+\s|[:：]$/g, ""), "heading");

    const row = cells.length > 1 ? readRow(cells, header?.titles, context) : undefined;
    if (row && isBlank(row.text)) return read(cells.join(" "), "no name");
    if (row && /^(?:(?:sub|grand )?totals?|sum):?$/i.test(row.text)) return read(row.text, "total");
    const words = row?.text ?? text;
    const line = read(
      words,
      startsStruckOut(words) ? "crossed out" : isTicked || row?.isTicked ? "ticked" : undefined,
    );
    return { ...line, entry: { ...line.entry, ...row?.details }, unread: row?.unread };
  });
}

/** The lines of text copied from a notes app or a spreadsheet, or why it is refused. */
export function readPastedList(
  text: string,
  context: ReadingContext,
): { lines: PastedLine[]; error?: string } {
  // Each line comes with the blank space before it, which may hold empty cells or part two paragraphs.
  const sources =
    text
      .replaceAll("\u200B", "")
      .replace(QUOTED_CELL, unquoted)
      .match(/\s*\S.*/gy) ?? [];
  if (sources.length > MOST_LINES) {
    return { lines: [], error: `that is ${sources.length} lines; paste at most ${MOST_LINES} at a time` };
  }
  const lines = readLines(sources, context);
  // A tick on every line is a bullet.
  if (lines.some(({ skipped }) => !skipped)) return { lines };
  return { lines: lines.map((line) => (line.skipped === "ticked" ? { ...line, skipped: undefined } : line)) };
}
