import { type ActivityFields, activityLimits } from "@/services/records/activity";
import type { BlockMinutes } from "@/services/records/ruleSet";

export type LengthFields = Pick<ActivityFields, "durationBlocks" | "minutes">;

/** The time that a plan gives an activity. */
export const blockedMinutes = ({ durationBlocks }: LengthFields, blockMinutes: BlockMinutes): number =>
  durationBlocks * blockMinutes;

/** How long an activity takes: its own minutes, where they are less than its blocks hold. */
export const activityMinutes = (activity: LengthFields, blockMinutes: BlockMinutes): number =>
  Math.min(activity.minutes ?? Infinity, blockedMinutes(activity, blockMinutes));

export const longestMinutes = (blockMinutes: BlockMinutes): number =>
  activityLimits.durationBlocks.max * blockMinutes;

/** The fields for a length: the blocks that hold it, and its minutes if they do not fill them. */
export function lengthFields(minutes: number, blockMinutes: BlockMinutes): LengthFields {
  const durationBlocks = Math.ceil(Math.min(minutes, longestMinutes(blockMinutes)) / blockMinutes);
  return { durationBlocks, minutes: minutes < durationBlocks * blockMinutes ? minutes : undefined };
}
