import { wallMinutes } from "@/services/time/clockTime";
import { type Day, dayOf, daysOfWeek, overlap } from "@/services/time/days";
import { busyBands, type Meeting } from "./busyBands";
import { clockSpanOf, heightWith, hourScale, stackBlocks } from "./hourScale";
import type { TimedBlock } from "./weeks";

const SHORTEST_HOUR = 64;
const FOLD = 28;

/**
 * Lays a week out by the local clock, with `shortest` points for the shortest block. Hours with no block in them
 * fold away. A block that travel has shifted out of the week gets a column for its day.
 */
export function layOutWeek<T extends TimedBlock>(
  firstDay: Day,
  timedBlocks: readonly T[],
  shortest: number,
  { busy = [], now }: { busy?: readonly Meeting[]; now?: number } = {},
) {
  const spans = timedBlocks.map(clockSpanOf);
  const perMinute = Math.max(SHORTEST_HOUR / 60, ...spans.map(({ from, to }) => shortest / (to - from)));
  const scale = hourScale(spans, { perMinute, foldHeight: FOLD });

  const blockDays = timedBlocks.map(({ from }) => dayOf(from));
  const days = [...new Set([...daysOfWeek(firstDay), ...blockDays])].sort();
  const cells = days.flatMap((day, column) => {
    const ofDay = timedBlocks.filter((_, at) => blockDays[at] === day);
    return stackBlocks(scale, ofDay).map((cell) => ({ ...cell, column }));
  });
  const bands = days.flatMap((day, column) =>
    busyBands(day, busy)
      .filter((band) => scale.hours.some((hour) => overlap(hour, band)))
      .map((band) => ({ ...scale.frameOf(band), column })),
  );
  const nowTop = now !== undefined && days.includes(dayOf(now)) ? scale.topOf(wallMinutes(now)) : undefined;
  return { days, scale, cells, bands, nowTop, height: heightWith(scale, cells) };
}

/** Two short lines for each name: its first word, and the rest from where it differs from the other names. */
export function gridLabels(names: readonly string[]): Map<string, string[]> {
  const split = [...new Set(names)].map((name) => ({ name, words: name.split(/\s+/) }));
  return new Map(
    split.map(({ name, words }) => {
      const differsAt = split.map((other) => words.findIndex((word, at) => word !== other.words[at]));
      const rest = words.slice(Math.max(1, ...differsAt)).join(" ");
      return [name, rest ? [words[0]!, rest] : [name]];
    }),
  );
}
