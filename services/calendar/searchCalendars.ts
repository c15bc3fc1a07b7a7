import { causeOf } from "@/services/text/wording";
import { addDays, intervalOf } from "@/services/time/days";
import type { DayRange } from "./desiredEvents";
import type { CalendarEvent, CalendarInfo, DeviceCalendar } from "./deviceCalendar";
import { throwIfNoAnswer } from "./timeLimit";

export interface UnreadCalendar extends CalendarInfo {
  cause: string;
}

export const searchable = (calendars: readonly CalendarInfo[]) => calendars.filter(({ visible }) => visible);

/** The events of these days and `margin` days either side. A calendar that fails does not stop the others. */
export async function searchCalendars(
  calendar: DeviceCalendar,
  among: readonly CalendarInfo[],
  { firstDay, days }: DayRange,
  margin = 0,
) {
  const { from, to } = intervalOf(addDays(firstDay, -margin), days + 2 * margin);
  const found: CalendarEvent[][] = [];
  const unread: UnreadCalendar[] = [];
  for (const each of searchable(among)) {
    try {
      found.push(await calendar.search(each.id, from, to));
    } catch (error) {
      throwIfNoAnswer(error);
      unread.push({ ...each, cause: causeOf(error) });
    }
  }
  return { events: found.flat(), unread };
}
