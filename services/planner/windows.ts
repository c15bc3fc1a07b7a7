import { type BlockMinutes, type RuleSet, type TimeWindow, windowError } from "@/services/records/ruleSet";
import { capitalized } from "@/services/text/wording";
import { DAY_MINUTES, minutesOfTime, readClockText, timeOfMinutes } from "@/services/time/clockTime";
import { groupBy } from "@/services/utils/lists";

type Times = Pick<TimeWindow, "start" | "end">;
export type WindowEdge = keyof Times;

/** A later end that lies before the start is more likely a slip than a night's plan. */
const LATEST_OVERNIGHT_END = "06:00";

const poolsKey = ({ poolIds = [] }: TimeWindow) => JSON.stringify([...poolIds].sort());

const byStart = (a: Times, b: Times) => minutesOfTime(a.start) - minutesOfTime(b.start);

/** The windows that differ only in their day, together and earliest first. */
export const groupWindows = (windows: readonly TimeWindow[]): Map<string, TimeWindow[]> =>
  groupBy([...windows].sort(byStart), (window) => window.start + window.end + poolsKey(window));

function snappedOutward<T extends Times>(times: T, blockMinutes: BlockMinutes): T {
  const snap = (time: string, round: (blocks: number) => number) =>
    timeOfMinutes(round(minutesOfTime(time) / blockMinutes) * blockMinutes);
  return { ...times, start: snap(times.start, Math.floor), end: snap(times.end, Math.ceil) };
}

/**
 * Snaps windows outward to a block size, and merges those of the same pools that then overlap. A block that
 * different pools reach into goes to the earlier window, unless only the later one would vanish without it.
 */
export function resnapped(windows: readonly TimeWindow[], blockMinutes: BlockMinutes): TimeWindow[] {
  const sorted = [...windows]
    .sort((a, b) => a.weekday - b.weekday || byStart(a, b))
    .map((window) => snappedOutward(window, blockMinutes));
  const kept: TimeWindow[] = [];
  for (const window of sorted) {
    const last = kept.at(-1);
    if (last?.weekday !== window.weekday || last.end <= window.start) {
      kept.push(window);
    } else if (poolsKey(last) === poolsKey(window)) {
      last.end = window.end;
    } else if (last.end < window.end) {
      kept.push({ ...window, start: last.end });
    } else if (last.start < window.start) {
      last.end = window.start;
      kept.push(window);
    }
  }
  return kept;
}

/** The windows that a new block size leaves nothing of, because their one block goes to other pools. */
export function lostWindows(windows: readonly TimeWindow[], blockMinutes: BlockMinutes): TimeWindow[] {
  const kept = resnapped(windows, blockMinutes);
  const carriesOn = (old: TimeWindow, now: TimeWindow) =>
    now.weekday === old.weekday &&
    now.start < old.end &&
    old.start < now.end &&
    poolsKey(now) === poolsKey(old);
  return windows.filter((old) => !kept.some((now) => carriesOn(old, now)));
}

/** Midnight is the start of a day in the first field, and its end in the second. */
const atEdge = (minutes: number, edge: WindowEdge) => (edge === "end" ? minutes || DAY_MINUTES : minutes);

/** The block boundary before or after a typed time, round the clock. */
export function steppedTime(text: string, edge: WindowEdge, by: -1 | 1, blockMinutes: BlockMinutes): number {
  const round = by > 0 ? Math.floor : Math.ceil;
  const minutes = (round((readClockText(text) ?? 0) / blockMinutes) + by) * blockMinutes;
  return atEdge((minutes + DAY_MINUTES) % DAY_MINUTES, edge);
}

const NOON = 720;

/** "9" to "5" is a working day, and not twenty hours. "05:00" and "5 am" say otherwise. */
const endsInAfternoon = (from: number, to: number, endText: string) =>
  to < from && from <= NOON && to <= minutesOfTime(LATEST_OVERNIGHT_END) && !/^\s*0|a/i.test(endText);

/** One part, or two for a window that runs into the small hours. */
function splitAtMidnight({ start, end }: Times): (Times & { daysLater: number })[] {
  if (start <= end || end > LATEST_OVERNIGHT_END) return [{ start, end, daysLater: 0 }];
  return [
    { start, end: "24:00", daysLater: 0 },
    { start: "00:00", end, daysLater: 1 },
  ].filter((part) => part.start < part.end);
}

export interface TypedWindow {
  weekdays: readonly number[];
  startText: string;
  endText: string;
  poolIds?: string[];
}

const WORKDAYS = [1, 2, 3, 4, 5];
const EVENING = { start: "18:00", end: "20:00" };
const USUAL_HOURS = [EVENING, { start: "07:00", end: "08:00" }, { start: "12:00", end: "13:00" }];

/** What a new window's sheet opens with: workdays, at the first usual hours that no window is in the way of. */
export function startingWindow(rules: RuleSet) {
  const isFree = ({ start, end }: Times) =>
    !withTypedWindow(rules, { weekdays: WORKDAYS, startText: start, endText: end }).error;
  return { weekdays: WORKDAYS, ...(USUAL_HOURS.find(isFree) ?? EVENING) };
}

/** What typed times became. */
export interface FittedTimes {
  parts: Times[];
  readAsAfternoon: boolean;
  /** The block size, if they were widened to it. */
  widenedTo?: BlockMinutes;
}

/**
 * The rules' windows with the typed one in place of `replacing`, or why that will not do. A time that cannot be
 * read gives neither: its own field says so.
 */
export function withTypedWindow(
  { availability: present, blockMinutes }: RuleSet,
  { weekdays, startText, endText, poolIds = [] }: TypedWindow,
  replacing: readonly TimeWindow[] = [],
): { availability?: TimeWindow[]; fitted?: FittedTimes; error?: string } {
  const [from, typedEnd] = [readClockText(startText), readClockText(endText)];
  if (from === undefined || typedEnd === undefined) return {};
  const readAsAfternoon = endsInAfternoon(from, typedEnd, endText);
  const to = readAsAfternoon ? typedEnd + NOON : typedEnd;
  if (weekdays.length === 0) return { error: "choose at least one day" };
  const parts = splitAtMidnight({ start: timeOfMinutes(from), end: timeOfMinutes(atEdge(to, "end")) }).map(
    (part) => (part.start < part.end ? snappedOutward(part, blockMinutes) : part),
  );
  const added = parts.flatMap(({ daysLater, ...times }) =>
    weekdays.map((weekday) => ({
      weekday: (weekday + daysLater) % 7,
      ...times,
      ...(poolIds.length > 0 && { poolIds }),
    })),
  );
  const availability = [...present.filter((window) => !replacing.includes(window)), ...added];
  const error = added.map((window) => windowError(window, availability, blockMinutes)).find(Boolean);
  const widenedTo = from % blockMinutes || to % blockMinutes ? blockMinutes : undefined;
  return error ? { error } : { availability, fitted: { parts, readAsAfternoon, widenedTo } };
}

/** Says what typed times became; nothing where they stayed as typed. */
export function fittedText(
  { parts, readAsAfternoon, widenedTo }: FittedTimes,
  clockText: (minutes: number) => string,
): string | undefined {
  const changes = [
    readAsAfternoon && "read as the afternoon",
    widenedTo && `widened to fit ${widenedTo}-minute blocks`,
    parts.length > 1 && "split at midnight",
  ].filter(Boolean);
  if (changes.length === 0) return undefined;
  const times = parts.map(({ start, end }) => [start, end].map(minutesOfTime).map(clockText).join(" to "));
  return capitalized(`${changes.join(" and ")}, it became ${times.join(", then ")}.`);
}
