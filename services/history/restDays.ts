import type { Settings } from "@/services/records/settings";
import { dayNumber, weekdayOfNumber } from "@/services/time/days";

export type RestSettings = Pick<Settings, "restWeekdays" | "daysOff">;

/** Makes the test, on a day number, for a day that neither counts toward a streak nor breaks it. */
export function restDayTest({ restWeekdays = [], daysOff = [] }: RestSettings): (day: number) => boolean {
  const off = new Set(daysOff.map(dayNumber));
  return (day) => off.has(day) || restWeekdays.includes(weekdayOfNumber(day));
}
