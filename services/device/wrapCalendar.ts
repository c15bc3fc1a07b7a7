import type * as Root from "expo-calendar";
import type * as Library from "expo-calendar/legacy";
import type { CalendarEvent, DeviceCalendar, EventContent } from "@/services/calendar/deviceCalendar";
import { withTimeLimit } from "@/services/calendar/timeLimit";
import { DAY_MINUTES } from "@/services/time/clockTime";
import { intervalOf, MINUTE_MS } from "@/services/time/days";
import { createSerialQueue } from "@/services/utils/serialQueue";

/** The legacy calls, and the search from the package's root, which Expo Go lacks. */
type CalendarLibrary = typeof Library & Partial<Pick<typeof Root, "listEvents">>;

const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** iOS says ERR_EVENT_NOT_FOUND and Android E_EVENT_NOT_FOUND. */
const isNotFound = (error: unknown) => /_NOT_FOUND$/.test(String((error as { code?: unknown }).code));

function unlessNotFound(error: unknown): undefined {
  if (!isNotFound(error)) throw error;
}

/** Android's own reason is a Java exception from its parser, which tells a user nothing. */
function explainSearchFailure(error: { code?: unknown }): never {
  if (error.code !== "E_EVENTS_NOT_FOUND" && error.code !== "ERR_UNEXPECTED") throw error;
  throw new Error("an event there may have a faulty repeat rule", { cause: error });
}

export function wrapCalendar(
  library: CalendarLibrary,
  isIos: boolean,
  openSettings: () => Promise<void>,
): DeviceCalendar {
  function timeOf(date: string | Date, allDay: boolean) {
    const time = new Date(date);
    // Android keeps an all-day event from midnight to midnight in UTC.
    return allDay && !isIos ? intervalOf(time.toISOString().slice(0, 10)).from : time.getTime();
  }

  const read = (event: Library.Event | Root.ExpoCalendarEvent): CalendarEvent => ({
    id: String(event.id),
    calendarId: String(event.calendarId),
    title: event.title ?? "",
    from: timeOf(event.startDate, event.allDay),
    to: timeOf(event.endDate, event.allDay),
    allDay: event.allDay,
    free: event.availability === library.Availability.FREE,
    cancelled: event.status === "canceled",
    notes: event.notes ?? "",
    location: event.location ?? undefined,
    alarms: event.alarms ?? [],
  });

  const written = ({ title, from, to, allDay, free, notes, location, alarms }: EventContent) => ({
    title,
    startDate: new Date(from),
    endDate: new Date(to),
    allDay,
    availability: free ? library.Availability.FREE : library.Availability.BUSY,
    notes,
    ...(location && { location }),
    // Android shows only reminders whose method is an alert.
    alarms: isIos ? alarms : alarms.map((alarm) => ({ method: library.AlarmMethod.ALERT, ...alarm })),
  });

  async function find(eventId: string) {
    // An id from an iPhone's backup makes Android throw.
    if (!(isIos ? /./ : /^\d{1,18}$/).test(eventId)) return undefined;
    return library.getEventAsync(eventId).then(read, unlessNotFound);
  }

  function eventsAround(calendarId: string, from: number, to: number) {
    const span = (days: number) => [new Date(from - days * DAY_MS), new Date(to + days * DAY_MS)] as const;
    if (isIos) return library.getEventsAsync([calendarId], ...span(0));
    // The root's search needs a day to spare for all-day events. The legacy one tells no status, and finds only
    // events wholly inside the range.
    const found =
      library.listEvents?.([calendarId], ...span(1)) ?? library.getEventsAsync([calendarId], ...span(31));
    return found.catch(explainSearchFailure);
  }

  const defaultCalendar = async () =>
    isIos ? library.getDefaultCalendarAsync().catch(unlessNotFound) : undefined;

  /** Google and Exchange accounts refuse new calendars, and with iCloud on, local ones are not shown. */
  async function iosAccount() {
    const sources = await library.getSourcesAsync();
    const source =
      sources.find(({ type, name }) => type === library.SourceType.CALDAV && name === "iCloud") ??
      sources.find(({ type }) => type === library.SourceType.LOCAL) ??
      (await defaultCalendar())?.source;
    return { entityType: library.EntityTypes.EVENT, sourceId: source?.id };
  }

  const androidAccount = (name: string) => ({
    name,
    source: { name, type: "LOCAL", isLocalAccount: true },
    ownerAccount: name,
    accessLevel: library.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });

  const isGranted = withTimeLimit(async () => (await library.getCalendarPermissionsAsync()).granted);
  const search = withTimeLimit(async (calendarId: string, from: number, to: number) =>
    (await eventsAround(calendarId, from, to)).map(read),
  );
  // On Android, searches share a date formatter that is not safe across threads.
  const oneAtATime = createSerialQueue();

  return {
    openSettings,
    find: withTimeLimit(find),
    hasPermission: async (ask) =>
      (await isGranted()) || (ask && (await library.requestCalendarPermissionsAsync()).granted),
    // Without the entity type, iOS also demands access to Reminders.
    calendars: withTimeLimit(async () =>
      (await library.getCalendarsAsync(library.EntityTypes.EVENT)).map((calendar) => ({
        id: String(calendar.id),
        title: calendar.title,
        color: calendar.color,
        account:
          calendar.source.isLocalAccount || calendar.source.type === library.SourceType.LOCAL
            ? "On this phone"
            : calendar.source.name,
        writable: calendar.allowsModifications,
        visible: calendar.isVisible !== false,
        synced: calendar.isSynced !== false,
      })),
    ),
    defaultCalendarId: withTimeLimit(async () => (await defaultCalendar())?.id),
    createCalendar: withTimeLimit(async (title, color) =>
      String(
        await library.createCalendarAsync({
          title,
          color,
          ...(isIos ? await iosAccount() : androidAccount(title)),
        }),
      ),
    ),
    search: (...query) => oneAtATime(() => search(...query)),
    create: withTimeLimit(async (calendarId, content) =>
      String(await library.createEventAsync(calendarId, written(content))),
    ),
    update: withTimeLimit(async (eventId, content) => {
      await library.updateEventAsync(eventId, written(content));
      // Android reports success for an event that is gone.
      if (!isIos && !(await find(eventId))) throw new Error("the event was deleted meanwhile");
    }),
    setNotes: withTimeLimit(async (event, notes) => {
      const whole = written({ ...event, notes });
      await library.updateEventAsync(event.id, isIos ? whole : { notes, alarms: whole.alarms });
    }),
    remove: withTimeLimit(async (eventId) => {
      try {
        await library.deleteEventAsync(eventId);
      } catch (error) {
        if (await find(eventId)) throw error;
      }
    }),
  };
}
