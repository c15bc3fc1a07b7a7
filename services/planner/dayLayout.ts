import type { RuleSet } from "@/services/records/ruleSet";
import { DAY_MINUTES, minutesOfTime, wallMinutes } from "@/services/time/clockTime";
import { type Day, dayOf, intervalOf, MINUTE_MS, overlap, weekdayOf } from "@/services/time/days";
import { busyBands, type Meeting } from "./busyBands";
import { type ClockSpan, clockSpanOf, heightWith, hourScale, type HourScale, stackBlocks } from "./hourScale";
import type { TimedBlock } from "./weeks";

/** What a day with nothing in it shows. */
const DAYTIME = { from: 9 * 60, to: 17 * 60 };
/** A longer gap is offered in parts, and the rest of a longer meeting may fold. */
const LONGEST_STRETCH = 120;

/** The instant at which the local clock shows these minutes after midnight. */
export const instantAt = (day: Day, minutes: number): number =>
  new Date(intervalOf(day).from).setHours(0, minutes);

/** A block's worth of time that is in sight, where a block can be dropped or added. */
export interface Step extends ClockSpan {
  instant: number;
  top: number;
}

function stepsOf(day: Day, scale: HourScale, blockMinutes: number): Step[] {
  const steps: Step[] = [];
  for (let from = 0; from < DAY_MINUTES; from += blockMinutes) {
    if (!scale.hours.some((hour) => hour.from <= from && from < hour.to)) continue;
    const instant = instantAt(day, from);
    // The clocks may skip it.
    if (wallMinutes(instant) === from)
      steps.push({ from, to: from + blockMinutes, instant, top: scale.topOf(from) });
  }
  return steps;
}

/** Joins free steps into gaps. A window's start begins a new one. */
function gapsOf(free: readonly Step[], windows: readonly ClockSpan[]): Step[] {
  const gaps: Step[] = [];
  for (const step of free) {
    const last = gaps.at(-1);
    const startsWindow = windows.some(({ from }) => from === step.from);
    if (last?.to === step.from && !startsWindow && step.to - last.from <= LONGEST_STRETCH) last.to = step.to;
    else gaps.push({ ...step });
  }
  return gaps;
}

interface Surroundings {
  /** Those of the week's plan. Without a plan, no block can be added. */
  rules?: RuleSet;
  busy: readonly Meeting[];
  now: number;
  /** The folds that the user has opened. */
  unfolded: readonly ClockSpan[];
}

/** Lays a day out, with `shortest` points for the shortest block. Hours with no block, window or meeting fold away. */
export function layOutDay<T extends TimedBlock>(
  day: Day,
  weekBlocks: readonly T[],
  shortest: number,
  { rules, busy, now, unfolded }: Surroundings,
) {
  const timedBlocks = weekBlocks.filter(({ from }) => dayOf(from) === day);
  const spans = timedBlocks.map(clockSpanOf);
  const bands = busyBands(day, busy);
  const windows = (rules?.availability ?? [])
    .filter(({ weekday }) => weekday === weekdayOf(day))
    .map(({ start, end }) => ({ from: minutesOfTime(start), to: minutesOfTime(end) }));
  const used = [
    ...spans,
    ...windows,
    ...bands.map(({ from, to }) => ({ from, to: Math.min(to, from + LONGEST_STRETCH) })),
  ];
  const fewestMinutes = Math.min(rules?.blockMinutes ?? 30, ...spans.map(({ from, to }) => to - from));
  const scale = hourScale([...(used.length > 0 ? used : [DAYTIME]), ...unfolded], {
    perMinute: shortest / fewestMinutes,
    foldHeight: shortest,
    wholeDay: true,
  });

  const cells = stackBlocks(scale, timedBlocks);
  const steps = rules ? stepsOf(day, scale, rules.blockMinutes) : [];
  const taken = [...spans, ...bands];
  const isOver = ({ instant, from, to }: Step) => instant + (to - from) * MINUTE_MS <= now;
  const free = steps.filter((step) => !isOver(step) && !taken.some((span) => overlap(span, step)));
  return {
    scale,
    cells,
    steps,
    bands: bands.map((band) => ({ ...band, ...scale.frameOf(band) })),
    gaps: gapsOf(free, windows).map((gap) => ({ ...gap, ...scale.frameOf(gap) })),
    nowTop: dayOf(now) === day ? scale.topOf(wallMinutes(now)) : undefined,
    height: heightWith(scale, cells),
  };
}
