import { weekdaysFrom } from "@/services/records/ruleSet";
import { type Day, daysBetween, formatDay } from "@/services/time/days";
import { dueDayOf, type KindFields } from "./kinds";

/** "Tuesdays only", or "Mon, Wed only". */
function weekdaysText(weekdays: readonly number[]): string {
  const chosen = weekdaysFrom(1).filter(({ value }) => weekdays.includes(value));
  return `${chosen.length === 1 ? `${chosen[0]?.name}s` : chosen.map(({ label }) => label).join(", ")} only`;
}

/** How often an activity comes up, in a phrase or two; none for any time. */
export const kindTexts = ({ once, everyDays, weekdays }: KindFields): string[] =>
  [
    once && "Once",
    everyDays && `Every ${everyDays} days`,
    weekdays && weekdays.length < 7 && weekdaysText(weekdays),
  ].flatMap((text) => text || []);

/** "overdue", "due tomorrow", "due Friday" or "due 1 Mar". */
export function dueText(activity: KindFields, today: Day): string | undefined {
  const dueDay = dueDayOf(activity);
  if (!dueDay) return undefined;
  const ahead = daysBetween(today, dueDay);
  return ahead < 0
    ? "overdue"
    : `due ${["today", "tomorrow"][ahead] ?? formatDay(dueDay, ahead < 7 ? "dddd" : "D MMM")}`;
}
