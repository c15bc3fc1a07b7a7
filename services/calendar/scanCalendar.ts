import type { CalendarExport } from "@/services/records/calendarExport";
import { byId } from "@/services/utils/lists";
import { coveredBy, type DayRange, type ExportData, timedBlocksIn } from "./desiredEvents";
import type { CalendarEvent, CalendarInfo, DeviceCalendar } from "./deviceCalendar";
import { type OwnEvent, ownEvents } from "./ownership";
import { searchCalendars, type UnreadCalendar } from "./searchCalendars";
import { throwIfNoAnswer } from "./timeLimit";

// An event that was moved or copied is most likely near its block.
const NEAR_DAYS = 7;
// iOS searches four years at most.
const FAR_DAYS = 365;

/** What a look at the calendar could not tell. */
export interface Unchecked {
  /** The calendars whose search failed. */
  unread: UnreadCalendar[];
  /** Exports whose event was not found, and may lie where nothing could be read. */
  unseen: CalendarExport[];
}

/** The blocks of these days that have been exported: by this device's ledger, and by their own link, from any phone. */
function exportsIn(data: ExportData, range: DayRange) {
  const isCovered = coveredBy(range);
  return {
    noted: data.calendarExports.filter(({ day }) => isCovered(day)),
    linked: timedBlocksIn(data, range).flatMap(
      ({ block: { id, planId, calendarEventId: eventId }, homeDay }) =>
        eventId ? { id, planId, day: homeDay, eventId } : [],
    ),
  };
}

/** A link may hold another phone's id, so any event of its block answers it. The ledger wants the very event it noted. */
function missingFrom(
  own: readonly OwnEvent[],
  { noted, linked }: ReturnType<typeof exportsIn>,
): CalendarExport[] {
  const blockOfEvent = new Map(own.map(({ id, marker }) => [id, marker.blockId]));
  const found = new Set(blockOfEvent.values());
  return [
    ...linked.filter(({ id }) => !found.has(id)),
    ...noted.filter(({ id, eventId }) => !eventId || blockOfEvent.get(eventId) !== id),
  ];
}

/** Each calendar and each export once. */
export const joinUnchecked = (...parts: Unchecked[]): Unchecked => ({
  unread: [...byId(parts.flatMap(({ unread }) => unread)).values()],
  unseen: [...byId(parts.flatMap(({ unseen }) => unseen)).values()],
});

/** Reads the calendar: our events for these days, wherever they are now, and the user's other events around them. */
export async function scanCalendar(
  calendar: DeviceCalendar,
  calendars: readonly CalendarInfo[],
  data: ExportData,
  range: DayRange,
) {
  const seen = new Map<string, CalendarEvent>();
  // A repeating event comes once for each occurrence; the first stands for it.
  const see = (event?: CalendarEvent) => event && !seen.has(event.id) && seen.set(event.id, event);
  const ownSeen = () => ownEvents(data, [...seen.values()]);

  async function search(among: readonly CalendarInfo[], margin: number) {
    const found = await searchCalendars(calendar, among, range, margin);
    found.events.forEach(see);
    return found;
  }

  const { events: near, unread } = await search(calendars, NEAR_DAYS);

  const expected = exportsIn(data, range);
  const unreadIds = new Set<string | undefined>();
  for (const eventId of new Set([...expected.noted, ...expected.linked].map((entry) => entry.eventId))) {
    if (!eventId || seen.has(eventId)) continue;
    await calendar.find(eventId).then(see, (error) => {
      throwIfNoAnswer(error);
      unreadIds.add(eventId);
    });
  }

  // One that is still missing was deleted, or was moved far away under an id that this device never learnt.
  const missing = () => missingFrom(ownSeen(), expected);
  const writable = calendars.filter((each) => each.writable);
  if (data.calendarExports.some(({ written }) => !written) || missing().length > 0) {
    // Each event found costs Android a query, and nothing can have been moved into a read-only calendar.
    const far = await search(writable, FAR_DAYS);
    if (far.unread.length > 0 && missing().length > 0) unread.push(...far.unread);
  }
  const mayHideOurs = unread.some((each) => each.writable);
  const unseen = missing().filter(({ eventId }) => mayHideOurs || unreadIds.has(eventId));

  const own = ownSeen();
  const [ownIds, writableIds] = [byId(own), byId(writable)];
  const isCovered = coveredBy(range);
  const notedIds = byId(expected.noted);
  const covered = own.filter(({ homeDay, marker }) => isCovered(homeDay) || notedIds.has(marker.blockId));
  return {
    ours: covered.filter(({ calendarId }) => writableIds.has(calendarId)),
    stuck: covered.filter(({ calendarId }) => !writableIds.has(calendarId)),
    others: near.filter(({ id }) => !ownIds.has(id)),
    ...joinUnchecked({ unread, unseen }),
  };
}
