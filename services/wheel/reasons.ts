import { kindTexts } from "@/services/activities/kindText";
import { activityMinutes } from "@/services/activities/length";
import type { BlockMinutes } from "@/services/records/ruleSet";
import { shorten } from "@/services/text/characters";
import { minutesText } from "@/services/text/wording";
import { type Day, whenText } from "@/services/time/days";
import type { ActivityOdds, OffReason } from "./odds";

/** The other reasons go without saying, beside an activity's kind or under its heading. */
const OFF_REASONS: Partial<Record<OffReason, string>> = {
  limitReached: "Daily limit reached",
  doneToday: "Done today",
  sittingOut: "Sitting out for today",
  tooLong: "Longer than the time you have",
  lacksTag: "Has none of the chosen tags",
};

/** Such as "1 of 2 this week · 30 min", or "Every 3 days · back on Friday". */
export function oddsDetail(
  { activity, off, backOn, doneThisWeek }: ActivityOdds,
  today: Day,
  blockMinutes: BlockMinutes,
): string {
  const absence = off && (OFF_REASONS[off] ?? (backOn && `back ${whenText(backOn, today)}`));
  const count = activity.maxPerWeek ? [`${doneThisWeek} of ${activity.maxPerWeek} this week`] : [];
  return [
    ...kindTexts(activity),
    ...count,
    absence ?? minutesText(activityMinutes(activity, blockMinutes)),
  ].join(" · ");
}

const isDoneForToday = ({ off }: ActivityOdds) => off === "limitReached" || off === "doneToday";

const isFilteredOut = ({ off }: ActivityOdds) => off === "tooLong" || off === "lacksTag";

/** Something in the pool was done today, and nothing is left. What the filter only hides is still left. */
export const isAllDone = (odds: readonly ActivityOdds[]): boolean =>
  odds.some(({ wasDoneToday }) => wasDoneToday) && odds.every((entry) => entry.off && !isFilteredOut(entry));

const MOST_NAMES = 3;
const LONGEST_NAME = 24;
const MOST_DAYS = 3;

/** "Run is", "Run and Read are", "Run, Read and 4 more are". */
function subjectOf(odds: readonly ActivityOdds[]): string {
  const names = odds.slice(0, MOST_NAMES).map(({ activity }) => shorten(activity.name, LONGEST_NAME));
  const first = names.slice(0, -1);
  const last = odds.length > MOST_NAMES ? `${odds.length - first.length} more` : names.at(-1);
  return first.length > 0 ? `${first.join(", ")} and ${last} are` : `${last} is`;
}

/** What returns soonest, such as ["Run and Read are back tomorrow.", "Laundry is back on Friday."]. */
export function comingBack(odds: readonly ActivityOdds[], today: Day): string[] {
  const days = [...new Set(odds.flatMap(({ backOn }) => backOn ?? []))].sort();
  return days
    .slice(0, MOST_DAYS)
    .map((day) => `${subjectOf(odds.filter(({ backOn }) => backOn === day))} back ${whenText(day, today)}.`);
}

/** Why activities are off the wheel, such as ["3 are done for today", "1 is sitting out"]. */
export function offSummary(odds: readonly ActivityOdds[]): string[] {
  const because = (reason: OffReason) => odds.filter(({ off }) => off === reason).length;
  const counts: [number, string][] = [
    [odds.filter(isDoneForToday).length, "done for today"],
    [because("resting") + because("weeklyMax") + because("weekday"), "resting"],
    [because("sittingOut"), "sitting out"],
    [because("tooLong"), "too long"],
    [because("lacksTag"), "without the tag"],
    [because("archived"), "archived"],
    [because("crossedOff"), "crossed off"],
  ];
  return counts.flatMap(([count, state]) => (count ? `${count} ${count === 1 ? "is" : "are"} ${state}` : []));
}
