import { isBlank } from "@/services/text/characters";
import { singleSpaced } from "@/services/text/matching";

const MOST_LINES = 500;

// A dash or a number is only a marker where it cannot be part of the name, as in "-5 kg" or "1.5 km".
const BULLET = /[•◦▪▫■□●○‣⁃∙·☐☑☒✓✔✅⬜◆◇❖➢➤➔→►▶▸\uF0A7\uF0B7\uF0D8]\uFE0F?|o\t|[-–—](?!\d)|[*+>](?=\s|$)/;
const CHECKBOX = /\[[ xX✓]?\]/;
const NUMBER = /\(?\d{1,3}(?:\.\d{1,2})*(?:\)|[.、](?!\d)|\t)|\(?(?:[a-z]|[ivx]{2,4})[.)]\s/;
const DIVIDER = /^[-–—_*=~\s]+$/;
const MARKERS = new RegExp(`^(?:(?:${BULLET.source}|${CHECKBOX.source}|${NUMBER.source})\\s*){1,4}`);

// A spreadsheet puts a cell in quotes when it holds a line break or a quote.
const QUOTED_CELL = /^"((?:[^"]|""){1,400})"$/gm;
const unquoted = (cell: string, inside: string) =>
  /""|[\r\n]/.test(inside) ? inside.replaceAll('""', '"').replace(/\s+/g, " ") : cell;

/** The names in text copied from a notes app or a spreadsheet column, or why it is refused. */
export function readPastedList(text: string): { names: string[]; error?: string } {
  const lines = text.replaceAll("\u200B", "").replace(QUOTED_CELL, unquoted).match(/\S.*/g) ?? [];
  if (lines.length > MOST_LINES) {
    return { names: [], error: `that is ${lines.length} lines; paste at most ${MOST_LINES} at a time` };
  }
  const names = lines.map((line) => singleSpaced(line.replace(MARKERS, "")));
  return { names: names.filter((name) => !isBlank(name) && !DIVIDER.test(name)) };
}
