import type { ActivityFields } from "@/services/records/activity";
import type { BlockMinutes } from "@/services/records/ruleSet";

/** How long an activity takes. */
export const activityMinutes = (
  { durationBlocks }: Pick<ActivityFields, "durationBlocks">,
  blockMinutes: BlockMinutes,
): number => durationBlocks * blockMinutes;
