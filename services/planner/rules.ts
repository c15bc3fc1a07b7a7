import { updateActivities } from "@/services/activities/editActivities";
import { type ActivityFields, activityLimits } from "@/services/records/activity";
import { type Change, currentBlockMinutes, currentRules } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import type { BlockMinutes, RuleSet, TimeWindow } from "@/services/records/ruleSet";
import { minutesOfTime, timeOfMinutes } from "@/services/time/clockTime";

export interface Resize {
  from: BlockMinutes;
  to: BlockMinutes;
}

/** The blocks that hold the same minutes at another block size, rounded up. */
export const resized = (blocks: number, { from, to }: Resize): number => Math.ceil((blocks * from) / to);

export const resizedDuration = ({ durationBlocks }: ActivityFields, resize: Resize): number =>
  Math.min(activityLimits.durationBlocks.max, resized(durationBlocks, resize));

export function snappedOutward(window: TimeWindow, blockMinutes: BlockMinutes): TimeWindow {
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

/** Makes these the current rules. With `keepMinutes`, a new block size leaves activities as long as they were. */
export const saveRules: Change<{ rules: RuleSet; keepMinutes: boolean }> = (
  data,
  { rules, keepMinutes },
  context,
) => {
  const resize = { from: currentBlockMinutes(data), to: rules.blockMinutes };
  const ids = data.activities
    .filter((activity) => keepMinutes && resizedDuration(activity, resize) !== activity.durationBlocks)
    .map(({ id }) => id);
  const edits = (activity: ActivityFields) => ({ durationBlocks: resizedDuration(activity, resize) });
  const current = { ...rules, id: currentRules(data)?.id ?? context.newId() };
  return enforceInvariants({
    ...updateActivities(data, { ids, edits }, context),
    ruleSets: [current, ...data.ruleSets.slice(1)],
  });
};
