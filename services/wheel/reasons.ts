import type { OffReason, Standing } from "./odds";

export const OFF_REASONS: Record<OffReason, string> = {
  archived: "Archived",
  limitReached: "Daily limit reached",
  doneToday: "Done today",
  sittingOut: "Sitting out until midnight",
  tooLong: "Longer than the time you have",
};

export const isDoneForToday = ({ off }: Standing) => off === "limitReached" || off === "doneToday";

/** Why activities are off the wheel, such as ["3 are done for today", "1 is sitting out"]. */
export function offSummary(standings: readonly Standing[]): string[] {
  const because = (reason: OffReason) => standings.filter(({ off }) => off === reason).length;
  const counts: [number, string][] = [
    [standings.filter(isDoneForToday).length, "done for today"],
    [because("sittingOut"), "sitting out"],
    [because("tooLong"), "too long"],
    [because("archived"), "archived"],
  ];
  return counts.flatMap(([count, state]) => (count ? `${count} ${count === 1 ? "is" : "are"} ${state}` : []));
}
