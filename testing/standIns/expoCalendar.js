// An in-memory `expo-calendar`, following the library's Swift and Kotlin sources. docs/calendar-export.md
// lists where they differ.

const failure = (code, message) => Object.assign(new Error(message), { code });
const ms = (date) => new Date(date).getTime();
const copy = (value) => JSON.parse(JSON.stringify(value));

/** Android's parser wants a FREQ, and a value in every part: an empty rule or a closing semicolon throws. */
const parses = (rrule) => /(^|;)FREQ=/.test(rrule) && rrule.split(";").every((part) => part.includes("="));

const ENUMS = {
  EntityTypes: { EVENT: "event", REMINDER: "reminder" },
  Availability: { BUSY: "busy", FREE: "free" },
  AlarmMethod: { ALERT: "alert" },
  SourceType: { LOCAL: "local", CALDAV: "caldav" },
  CalendarAccessLevel: { OWNER: "owner" },
};

/** `library` is what the app calls. The rest is the phone as its user and the test see it. */
export function createCalendarStandIn(os) {
  const isIos = os === "ios";
  const local = isIos
    ? { id: "local", type: "local", name: "Default" }
    : { name: "Phone", isLocalAccount: true };
  const account = { id: "work", type: isIos ? "caldav" : "com.google", name: "me@work.example" };
  const calendarOf = (id, title, color, source, allowsModifications = true) => ({
    id,
    title,
    color,
    source,
    allowsModifications,
    ...(!isIos && { isVisible: true, isSynced: true }),
  });
  let lastId = 0;
  const nextId = () => (isIos ? `EK-${++lastId}` : String(++lastId));

  const phone = {
    granted: true,
    timesAsked: 0,
    writes: 0,
    /** Each costs Android a query of its own. */
    eventsRead: 0,
    /** Called before and after each call, with its name. It may throw, or never resolve. */
    interfere: () => undefined,
    calendars: [
      calendarOf("101", "Home", "#7FA6D1", local),
      calendarOf("102", "Work", "#AEB963", account),
      calendarOf("103", "Holidays", "#BE93BA", account, false),
    ],
    events: new Map(),
    all: () => [...phone.events.values()],
    add({ id = nextId(), ...details }) {
      while (phone.events.has(id)) id = nextId();
      phone.events.set(
        id,
        copy({
          id,
          calendarId: "101",
          notes: null,
          location: null,
          alarms: [],
          allDay: false,
          availability: "busy",
          status: "confirmed",
          ...details,
        }),
      );
      return id;
    },
    /** iOS keeps it in local time, up to the last second. Android keeps it in UTC, up to the next midnight. */
    addAllDay(title, firstDay, lastDay = firstDay) {
      const zone = isIos ? "" : "Z";
      const endDate = new Date(ms(`${lastDay}T23:59:59${zone}`) + (isIos ? 0 : 1000));
      return phone.add({ title, allDay: true, startDate: new Date(`${firstDay}T00:00:00${zone}`), endDate });
    },
  };

  function writable(calendarId) {
    const calendar = phone.calendars.find(({ id }) => id === calendarId);
    if (!calendar?.allowsModifications)
      throw failure("E_EVENT_NOT_SAVED", "the calendar is read-only or gone");
  }

  function existing(id) {
    if (!isIos && !/^\d+$/.test(id)) throw failure("ERR_UNEXPECTED", `NumberFormatException: ${id}`);
    return phone.events.get(id);
  }

  const notFound = (id) =>
    failure(isIos ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND", `Event with id ${id} could not be found`);

  /** An event's `rrule` is its repeat rule as the phone stores it. */
  function extracted({ rrule, ...event }, code) {
    if (isIos) return event;
    if (rrule !== undefined && !parses(rrule))
      throw failure(code, "java.lang.IndexOutOfBoundsException: Index: 1, Size: 1");
    phone.eventsRead++;
    return event;
  }

  /** Android's legacy calls do not read an event's status. */
  const legacy = ({ status, ...event }) => (isIos ? { ...event, status } : event);

  function overlapping(calendarIds, from, to) {
    const searched = phone.calendars.filter(
      ({ id, isVisible }) => calendarIds.includes(id) && isVisible !== false,
    );
    return phone
      .all()
      .filter(({ calendarId }) => searched.some(({ id }) => id === calendarId))
      .filter(({ startDate, endDate }) => ms(startDate) < to && ms(endDate) > from);
  }

  const calls = {
    /** The one call from the package's root. */
    listEvents: (...query) => overlapping(...query).map((event) => extracted(event, "ERR_UNEXPECTED")),
    getCalendarsAsync(entityType) {
      if (isIos && entityType !== "event")
        throw failure("ERR_MISSING_PERMISSIONS", "REMINDERS permission is required");
      return phone.calendars;
    },
    getDefaultCalendarAsync() {
      if (!isIos) throw failure("ERR_UNAVAILABLE", "getDefaultCalendarAsync is not available on Android");
      const calendar = phone.calendars.find(({ allowsModifications }) => allowsModifications);
      if (!calendar) throw failure("ERR_DEFAULT_CALENDAR_NOT_FOUND", "Could not find the default calendar");
      return calendar;
    },
    getSourcesAsync() {
      if (!isIos) throw failure("ERR_UNAVAILABLE", "getSourcesAsync is not available on Android");
      return [account, local];
    },
    createCalendarAsync(details) {
      const needed = isIos
        ? ["entityType", "sourceId"]
        : ["name", "source", "color", "ownerAccount", "accessLevel"];
      if (needed.some((key) => !details[key]) || details.sourceId === account.id)
        throw failure("E_CALENDAR_NOT_SAVED", "not allowed");
      const calendar = calendarOf(String(200 + ++lastId), details.title, details.color, local);
      phone.calendars.push(
        isIos ? calendar : { ...calendar, isVisible: !!details.isVisible, isSynced: !!details.isSynced },
      );
      return calendar.id;
    },
    getEventsAsync(calendarIds, from, to) {
      if (calendarIds.length === 0) throw new Error("getEventsAsync must be called with a non-empty array");
      return overlapping(calendarIds, from, to)
        .filter(({ startDate, endDate }) => isIos || (ms(startDate) >= from && ms(endDate) <= to))
        .map((event) => legacy(extracted(event, "E_EVENTS_NOT_FOUND")));
    },
    getEventAsync(id) {
      if (!existing(id)) throw notFound(id);
      return legacy(extracted(existing(id), "ERR_UNEXPECTED"));
    },
    createEventAsync(calendarId, details) {
      writable(calendarId);
      phone.writes++;
      return phone.add({ ...details, calendarId });
    },
    updateEventAsync(id, { calendarId, ...details }) {
      const event = existing(id);
      if (!event && isIos) throw notFound(id);
      phone.writes++;
      const wiped = isIos
        ? { title: "", notes: "", location: "", allDay: false, calendarId: calendarId ?? event.calendarId }
        : {};
      if (event) Object.assign(event, { alarms: [] }, wiped, copy(details));
      return id;
    },
    deleteEventAsync(id) {
      if (!existing(id) && !isIos)
        throw failure("E_EVENT_NOT_DELETED", `Event with id '${id}' could not be deleted`);
      phone.writes++;
      phone.events.delete(id);
    },
  };

  const guarded =
    (name, call) =>
    async (...args) => {
      await phone.interfere(name, "before");
      if (!phone.granted) throw failure("ERR_MISSING_PERMISSIONS", "CALENDAR permission is required");
      const result = copy(call(...args) ?? null);
      await phone.interfere(name, "after");
      return result;
    };

  phone.library = {
    ...ENUMS,
    ...Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, guarded(name, call)])),
    getCalendarPermissionsAsync: async () => ({ granted: phone.granted && phone.timesAsked > 0 }),
    async requestCalendarPermissionsAsync() {
      phone.timesAsked++;
      return { granted: phone.granted };
    },
  };
  return phone;
}
