// "Keep clear of my calendar": which of the user's events take up time.
import { changeDevice, type Data } from "@/services/records/data";
import { causeOf } from "@/services/text/wording";
import { addDays, type Day, type Interval, intervalOf, overlap } from "@/services/time/days";
import { byId, notIn, toggled } from "@/services/utils/lists";
import type { DayRange, ExportData } from "./desiredEvents";
import type { CalendarEvent, CalendarInfo, DeviceCalendar } from "./deviceCalendar";
import { ownEvents } from "./ownership";
import { searchCalendars } from "./searchCalendars";
import { unreadText } from "./target";

/** Held in memory only: the titles are not ours to store. */
export interface BusyTimes {
  busy: (Interval & { title: string })[];
  /** These block nothing. One that lasts several days is listed for each. */
  allDay: { day: Day; title: string }[];
  /** A sentence on what could not be read. The rest still counts. */
  error?: string;
}

export const NO_BUSY_TIMES: BusyTimes = { busy: [], allDay: [] };

/** Which of these events, none of them ours, a block should keep clear of. */
export function busyAmong(
  others: readonly CalendarEvent[],
  calendars: readonly CalendarInfo[],
): CalendarEvent[] {
  const counted = byId(calendars);
  return others.filter(({ calendarId, cancelled, allDay, free, from, to }) => {
    const home = counted.get(calendarId);
    // A subscribed timetable marks every lesson free, and its reader cannot change that.
    return home && !cancelled && !allDay && from < to && !(free && home.writable);
  });
}

/** Turning it on takes every calendar. */
export const setKeepClear = (data: Data, keepClear: boolean): Data =>
  changeDevice(data, { keepClear, ignoredCalendarIds: undefined });

export const toggleIgnoredCalendar = (data: Data, calendarId: string): Data =>
  changeDevice(data, { ignoredCalendarIds: toggled(data.device.ignoredCalendarIds ?? [], calendarId) });

export const countedCalendars = (
  calendars: readonly CalendarInfo[],
  { device }: Pick<ExportData, "device">,
) => calendars.filter(({ id }) => !(device.keepClear && device.ignoredCalendarIds?.includes(id)));

const titleOf = ({ title }: CalendarEvent) => title.trim() || "Busy";

async function read(calendar: DeviceCalendar, data: ExportData, range: DayRange): Promise<BusyTimes> {
  if (!(await calendar.hasPermission(false)))
    throw new Error("calendar access is off in the phone's settings");
  const calendars = countedCalendars(await calendar.calendars(), data);
  const { events, unread } = await searchCalendars(calendar, calendars, range);
  const others = notIn(events, ownEvents(data, events)).sort((a, b) => a.from - b.from || a.to - b.to);
  const whole = intervalOf(range.firstDay, range.days);
  const allDayEvents = others.filter(({ allDay, cancelled }) => allDay && !cancelled);
  return {
    busy: busyAmong(others, calendars)
      .filter((event) => overlap(event, whole))
      .map((event) => ({ from: event.from, to: event.to, title: titleOf(event) })),
    allDay: Array.from({ length: range.days }, (_, index) => addDays(range.firstDay, index)).flatMap(
      (day) => {
        const hours = intervalOf(day);
        return allDayEvents.flatMap((event) => (overlap(event, hours) ? { day, title: titleOf(event) } : []));
      },
    ),
    ...(unread.length > 0 && {
      error: unread.map((each) => `${unreadText(each)}: ${each.cause}.`).join(" "),
    }),
  };
}

/** Never rejects, and asks nothing of the calendar while the switch is off. */
export async function readBusyTimes(
  calendar: DeviceCalendar | undefined,
  data: ExportData,
  range: DayRange,
): Promise<BusyTimes> {
  if (!calendar || !data.device.keepClear) return NO_BUSY_TIMES;
  return read(calendar, data, range).catch((error) => ({
    ...NO_BUSY_TIMES,
    error: `Your calendar could not be read: ${causeOf(error)}.`,
  }));
}
