import type { CalendarInfo } from "./deviceCalendar";

export const OWN_CALENDAR_NAME = "Random Task Picker";

export const usable = (calendars: readonly CalendarInfo[]) =>
  calendars.filter(({ writable, visible, synced }) => writable && visible && synced);

/** Why nothing can be exported to the chosen calendar, if nothing can. */
export function targetError(calendars: readonly CalendarInfo[], calendarId: string): string | undefined {
  const chosen = calendars.find(({ id }) => id === calendarId);
  if (!chosen) return "The calendar you chose is no longer on this phone. Choose another.";
  if (!chosen.writable) return `“${chosen.title}” can no longer be written to. Choose another.`;
  if (!chosen.synced)
    return `“${chosen.title}” is not synced to this phone. Turn its sync on in your calendar app, or choose another.`;
  if (!chosen.visible)
    return `“${chosen.title}” is hidden, so it cannot be checked. Show it in your calendar app, or choose another.`;
  return undefined;
}

export const unreadText = ({ title }: CalendarInfo): string => `“${title}” could not be read`;
