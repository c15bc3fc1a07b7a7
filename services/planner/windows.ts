import { type BlockMinutes, type RuleSet, type TimeWindow, windowError } from "@/services/records/ruleSet";
import { DAY_MINUTES, minutesOfTime, readClockText, timeOfMinutes } from "@/services/time/clockTime";

function snappedOutward(window: TimeWindow, blockMinutes: BlockMinutes): TimeWindow {
  const snap = (time: string, round: (blocks: number) => number) =>
    timeOfMinutes(round(minutesOfTime(time) / blockMinutes) * blockMinutes);
  return { ...window, start: snap(window.start, Math.floor), end: snap(window.end, Math.ceil) };
}

/** Snaps windows outward to a block size, and merges those that then overlap. */
export function resnapped(windows: readonly TimeWindow[], blockMinutes: BlockMinutes): TimeWindow[] {
  const sorted = windows
    .map((window) => snappedOutward(window, blockMinutes))
    .sort((a, b) => a.weekday - b.weekday || minutesOfTime(a.start) - minutesOfTime(b.start));
  const merged: TimeWindow[] = [];
  for (const window of sorted) {
    const last = merged.at(-1);
    if (last?.weekday !== window.weekday || last.end <= window.start) merged.push(window);
    else if (window.end > last.end) last.end = window.end;
  }
  return merged;
}

export interface TypedWindow {
  weekdays: readonly number[];
  startText: string;
  endText: string;
}

/**
 * The rules' windows with the typed one in place of `replacing`, or why that will not do. A time that cannot be
 * read gives neither: its own field says so.
 */
export function withTypedWindow(
  rules: RuleSet,
  { weekdays, startText, endText }: TypedWindow,
  replacing: readonly TimeWindow[] = [],
): { availability?: TimeWindow[]; error?: string } {
  const [from, to] = [readClockText(startText), readClockText(endText)];
  if (from === undefined || to === undefined) return {};
  if (weekdays.length === 0) return { error: "choose at least one day" };
  // Midnight is the start of a day in the first field, and its end in the second.
  const typed = weekdays.map((weekday) => ({
    weekday,
    start: timeOfMinutes(from),
    end: timeOfMinutes(to || DAY_MINUTES),
  }));
  const added = typed.map((window) =>
    window.start < window.end ? snappedOutward(window, rules.blockMinutes) : window,
  );
  const availability = [...rules.availability.filter((window) => !replacing.includes(window)), ...added];
  const error = added.map((window) => windowError(window, availability, rules.blockMinutes)).find(Boolean);
  return error ? { error } : { availability };
}
