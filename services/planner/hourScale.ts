// The time axis of the week's grid and of a day's timeline.
import { DAY_MINUTES, wallMinutes } from "@/services/time/clockTime";
import { type Interval, MINUTE_MS } from "@/services/time/days";

/** From and to, in minutes after midnight on the local clock. */
export type ClockSpan = Interval;

export interface Frame {
  top: number;
  height: number;
}

export function clockSpanOf({ from, to }: Interval): ClockSpan {
  const start = wallMinutes(from);
  return { from: start, to: start + (to - from) / MINUTE_MS };
}

interface Sizes {
  perMinute: number;
  foldHeight: number;
  /** The hours before the first span and after the last are folds too. */
  wholeDay?: boolean;
}

/** Gives room to each hour that a span touches, and folds the rest. */
export function hourScale(spans: readonly ClockSpan[], { perMinute, foldHeight, wholeDay }: Sizes) {
  const starts = new Set<number>();
  for (const { from, to } of spans) {
    for (let start = from - (from % 60); start < to; start += 60) starts.add(start);
  }

  const rows: (ClockSpan & Frame & { isFold: boolean })[] = [];
  let bottom = 0;
  function addRow(from: number, to: number, isFold: boolean) {
    if (from >= to) return;
    const height = isFold ? foldHeight : 60 * perMinute;
    rows.push({ from, to, top: bottom, height, isFold });
    bottom += height;
  }
  for (const start of [...starts].sort((a, b) => a - b)) {
    addRow(rows.at(-1)?.to ?? (wholeDay ? 0 : start), start, true);
    addRow(start, start + 60, false);
  }
  if (wholeDay) addRow(rows.at(-1)?.to ?? 0, DAY_MINUTES, true);

  /** A time beyond the scale is at its nearer end. */
  function topOf(minutes: number): number {
    const row = rows.find(({ to }) => minutes < to);
    return row ? row.top + (row.height * Math.max(0, minutes - row.from)) / (row.to - row.from) : bottom;
  }

  return {
    hours: rows.filter(({ isFold }) => !isFold),
    folds: rows.filter(({ isFold }) => isFold),
    height: bottom,
    topOf,
    frameOf: ({ from, to }: ClockSpan): Frame => ({ top: topOf(from), height: topOf(to) - topOf(from) }),
  };
}

export type HourScale = ReturnType<typeof hourScale>;

/** Places one day's blocks. In an hour that the clocks repeat, a later block goes below the earlier one. */
export function stackBlocks<T extends Interval>(scale: HourScale, timedBlocks: readonly T[]) {
  let bottom = 0;
  return timedBlocks.map((timedBlock) => {
    const frame = scale.frameOf(clockSpanOf(timedBlock));
    const top = Math.max(bottom, frame.top);
    bottom = top + frame.height;
    return { timedBlock, top, height: frame.height };
  });
}

export const heightWith = (scale: HourScale, frames: readonly Frame[]): number =>
  Math.max(scale.height, ...frames.map(({ top, height }) => top + height));
