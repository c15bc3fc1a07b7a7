import type { ActivityOdds, OffReason } from "./odds";

export const OFF_REASONS: Record<OffReason, string> = {
  archived: "Archived",
  limitReached: "Daily limit reached",
  doneToday: "Done today",
  sittingOut: "Sitting out until midnight",
  tooLong: "Longer than the time you have",
};

export const isDoneForToday = ({ off }: ActivityOdds) => off === "limitReached" || off === "doneToday";

/** Why activities are off the wheel, such as ["3 are done for today", "1 is sitting out"]. */
export function offSummary(odds: readonly ActivityOdds[]): string[] {
  const because = (reason: OffReason) => odds.filter(({ off }) => off === reason).length;
  const counts: [number, string][] = [
    [odds.filter(isDoneForToday).length, "done for today"],
    [because("sittingOut"), "sitting out"],
    [because("tooLong"), "too long"],
    [because("archived"), "archived"],
  ];
  return counts.flatMap(([count, state]) => (count ? `${count} ${count === 1 ? "is" : "are"} ${state}` : []));
}
