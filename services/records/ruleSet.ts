import { z } from "zod/mini";
import { minutesOfTime } from "@/services/time/clockTime";
import { isSameValue } from "@/services/utils/equal";
import { anyText, id, ids, list, maybe, oneOf, record, whole } from "./fields";

export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

/** The seven weekdays, starting with `first`, as choices. */
export const weekdaysFrom = (first: number) =>
  WEEKDAY_NAMES.map((name, value) => ({ value, name, label: name.slice(0, 3) })).sort(
    (a, b) => ((a.value - first + 7) % 7) - ((b.value - first + 7) % 7),
  );

const time = (label: string) =>
  anyText(label).check(z.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, `${label} must be a time, like 09:30`));

const windowSchema = record({
  weekday: whole("weekday", 0, 6),
  start: time("a window's start"),
  end: time("a window's end"),
  /** It takes only these pools, and they are planned only in windows that name them. */
  poolIds: maybe(ids("a window's pools")),
});

export type TimeWindow = z.infer<typeof windowSchema>;

/** The pools that a window takes: those it names, or else the chosen ones that no window names. */
export function poolsOfWindow({ poolIds, availability }: RuleSet, window: TimeWindow): string[] {
  if (window.poolIds?.length) return window.poolIds;
  return poolIds.filter((poolId) => !availability.some((other) => other.poolIds?.includes(poolId)));
}

/** What is wrong with one of `windows`, if anything. */
export function windowError(window: TimeWindow, windows: readonly TimeWindow[], blockMinutes: number) {
  const { weekday, start, end } = window;
  const which = `the ${WEEKDAY_NAMES[weekday]} window ${start}–${end}`;
  if (end === start) return `${which} must end after it starts`;
  if (end < start) return `${which} ends before it starts; to run past midnight, split it in two at 24:00`;
  if (minutesOfTime(start) % blockMinutes || minutesOfTime(end) % blockMinutes) {
    return `${which} must start and end on a ${blockMinutes}-minute step`;
  }
  const clash = windows.find(
    (other) => other !== window && other.weekday === weekday && other.start < end && start < other.end,
  );
  return clash && `${which} overlaps ${clash.start}–${clash.end}`;
}

export const blockMinutes = oneOf("block size", [15, 30]);

// A week holds 672 quarter hours, so no valid rule set has more windows.
const MOST_WINDOWS = 672;

export const ruleSetSchema = record({
  id: id(),
  blockMinutes,
  weekStart: whole("week start", 0, 6),
  poolIds: ids("pools"),
  availability: list("availability", windowSchema).check(
    z.maxLength(MOST_WINDOWS, { error: `there can be at most ${MOST_WINDOWS} windows`, abort: true }),
  ),
  dailyCapBlocks: whole("daily cap", 0, 999),
  breakBlocks: whole("break in blocks", 0, 2),
}).check(
  z.superRefine((rules, context) => {
    rules.availability.forEach((window, index) => {
      const message = windowError(window, rules.availability, rules.blockMinutes);
      if (message) context.addIssue({ code: "custom", message, path: ["availability", index] });
    });
  }),
);

export type RuleSet = z.infer<typeof ruleSetSchema>;
export type BlockMinutes = RuleSet["blockMinutes"];

/** Maps, or drops, every pool that a rule set names. A window that is left with none takes any pool again. */
export function mapRulePools(rules: RuleSet, map: (poolId: string) => string | undefined): RuleSet {
  const mapAll = (poolIds: readonly string[]) => [...new Set(poolIds.flatMap((poolId) => map(poolId) ?? []))];
  const availability = rules.availability.map((window) => {
    const poolIds = mapAll(window.poolIds ?? []);
    return window.poolIds?.length ? { ...window, poolIds: poolIds.length > 0 ? poolIds : undefined } : window;
  });
  const mapped = { ...rules, poolIds: mapAll(rules.poolIds), availability };
  return isSameValue(mapped, rules) ? rules : mapped;
}
