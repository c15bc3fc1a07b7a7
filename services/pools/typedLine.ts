// Reads one line as it would be said: "Post the parcel 10 min due Fri #errands".
import { casual, GB } from "chrono-node/en";
import { longestMinutes } from "@/services/activities/length";
import { addTypedTags } from "@/services/activities/tags";
import { activityFieldsSchema } from "@/services/records/activity";
import type { BlockMinutes } from "@/services/records/ruleSet";
import { isBlank } from "@/services/text/characters";
import { withoutMarkup } from "@/services/text/markdown";
import { singleSpaced } from "@/services/text/matching";
import { minutesText } from "@/services/text/wording";
import { type Day, dayOf, formatDay } from "@/services/time/days";

/** A name, and what else was said about it. */
export interface Entry {
  name: string;
  tags?: string[];
  /** In minutes. */
  length?: number;
  /** A due day makes a one-off too. */
  once?: boolean;
  dueDay?: Day;
}

export interface ReadingContext {
  today: Day;
  blockMinutes: BlockMinutes;
}

const LONGEST_LINE = 1000;
const LONGEST_DAY = 40;

const TAG = /(?:^| )[#@](\p{L}[\p{L}\p{M}\p{N}_/-]*)[,.;]?(?= |$)/gu;
// A bare "m" is as often metres.
const LENGTH =
  /(\d+(?:[.,]\d+)?|half an|an|one) ?(?:hours?|hrs?|h)(?: ?(?:and )?([0-5]?\d) ?(?:minutes?|mins?|m)?)?|(\d+) ?(?:minutes?|mins?)/;
const ONLY_LENGTH = new RegExp(`^(?:${LENGTH.source})$`, "i");
const LENGTH_AT_END = new RegExp(
  `^(.+?)(?:[ ([~–—]+|(?<!\\d)[,:])(?:(?:for|takes|about) )*(${LENGTH.source})\\.?[)\\]]?$`,
  "i",
);
/** What follows these is a time of day, a rhythm or the end of a range. */
const BEFORE_NO_LENGTH =
  /(?: (?:in|at|by|every|each|after|before|within|under|until|than|to|or|of|half) | \d+ ?[-–])$/i;
const DUE_AT_END = /^(.+)[ ([]due(?:: ?| )(?:(?:on|by) )?(.+?)[.!)\]]*$/i;
/** After these verbs, "by" means a visit and not a deadline. */
const BY_AT_END = /^(.+)(?<!\b(?:call|come|drop|go|pass|pop|stop|swing))[ ([]by (.+?)[.!)\]]*$/i;
const LOOSE_END = /[ ,;:([·|–—-]+$/;

/** The minutes that all of `text` stands for, if an activity can be that long. */
export function readLength(text: string, { blockMinutes }: ReadingContext): number | undefined {
  const [, hours = "0", afterHours, alone] = ONLY_LENGTH.exec(text) ?? [];
  const count = /^\d/.test(hours) ? Number(hours.replace(",", ".")) : /^half/i.test(hours) ? 0.5 : 1;
  const minutes = Math.round(count * 60) + Number(afterHours ?? alone ?? 0);
  return minutes >= 1 && minutes <= longestMinutes(blockMinutes) ? minutes : undefined;
}

/** The day that all of `text` stands for. "3/4" is two days, by country, so it is neither. */
export function readDay(text: string, { today }: ReadingContext): Day | undefined {
  if (text.length > LONGEST_DAY) return undefined;
  const morning = new Date(`${today}T06:00`);
  const [day, ...others] = (/\d[/.-]\d/.test(text) ? [casual, GB] : [casual]).map((parser) => {
    const [found] = parser.parse(text, morning, { forwardDate: true });
    if (found?.text !== text || found.end) return undefined;
    return found.start.isCertain("day") || found.start.isCertain("weekday")
      ? dayOf(+found.date())
      : undefined;
  });
  return others.every((other) => other === day)
    ? activityFieldsSchema.shape.dueDay.safeParse(day).data
    : undefined;
}

type Step = (entry: Entry, context: ReadingContext) => Entry | undefined;

const takeTags: Step = ({ name }) => {
  const { tags } = addTypedTags([], Array.from(name.matchAll(TAG), ([, tag]) => tag).join(","));
  return tags?.length ? { name: name.replace(TAG, "").trim(), tags } : undefined;
};

const takeLength: Step = ({ name, length: known }, context) => {
  const [, rest, said] = LENGTH_AT_END.exec(name) ?? [];
  if (known || !rest || !said) return undefined;
  const length = readLength(said, context);
  const lead = name.slice(0, name.lastIndexOf(said));
  return length && !BEFORE_NO_LENGTH.test(lead) ? { name: rest, length } : undefined;
};

const takeDueDay: Step = ({ name }, context) => {
  const [, rest, said] = DUE_AT_END.exec(name) ?? BY_AT_END.exec(name) ?? [];
  const dueDay = said && readDay(said, context);
  return rest && dueDay ? { name: rest, dueDay } : undefined;
};

export const asTyped = (line: string): Entry => ({ name: singleSpaced(line) });

/** Whatever is not understood stays in the name. */
export function readLine(line: string, context: ReadingContext): Entry {
  const plain = singleSpaced(withoutMarkup(line));
  if (plain.length > LONGEST_LINE || isBlank(plain)) return asTyped(line);
  let entry: Entry = { name: plain };
  // The length may come before the due day or after it.
  for (const step of [takeTags, takeLength, takeDueDay, takeLength]) {
    const taken = step(entry, context);
    const name = taken?.name.replace(LOOSE_END, "") ?? "";
    if (!isBlank(name)) entry = { ...entry, ...taken, name };
  }
  const lostBracket = /\([^)]*$/.test(entry.name) && !/\([^)]*$/.test(plain);
  return lostBracket ? { ...entry, name: `${entry.name})` } : entry;
}

export interface Understood {
  kind: "length" | "once" | "tag";
  text: string;
}

/** What an entry says besides its name, in short phrases. */
export function understoodIn({ length, once, dueDay, tags = [] }: Entry, today: Day): Understood[] {
  const shares = (characters: number) => dueDay?.startsWith(today.slice(0, characters));
  const by = dueDay && formatDay(dueDay, shares(7) ? "ddd D" : shares(4) ? "ddd D MMM" : "D MMM YYYY");
  const phrases: Understood[] = [];
  if (length) phrases.push({ kind: "length", text: minutesText(length) });
  if (once || by) phrases.push({ kind: "once", text: by ? `Once, by ${by}` : "Once" });
  return phrases.concat(tags.map((tag) => ({ kind: "tag", text: `#${tag}` })));
}
