import { byId } from "@/services/records/lists";
import { addDays, spanOf } from "@/services/time/days";
import type { CalendarEvent, CalendarInfo, DeviceCalendar } from "./deviceCalendar";
import { ownEvents } from "./ownership";
import { blocksIn, coveredBy, type ExportData, type Stretch } from "./wanted";

// Android finds only events wholly inside the range, so a search reaches past the days it is for.
const NEAR_DAYS = 7;
// iOS searches four years at most.
const FAR_DAYS = 365;

/** The blocks of these days that have been exported, from here or from another phone, with the event ids known. */
function exportedBlocks(data: ExportData, stretch: Stretch): { id: string; eventId?: string }[] {
  const isCovered = coveredBy(stretch);
  return [
    ...data.calendarExports.filter(({ day }) => isCovered(day)),
    ...blocksIn(data, stretch).flatMap(({ id, calendarEventId: eventId }) =>
      eventId ? { id, eventId } : [],
    ),
  ];
}

/** Reads the calendar: our events for these days, wherever they are now, and the user's other events around them. */
export async function survey(
  calendar: DeviceCalendar,
  calendars: readonly CalendarInfo[],
  data: ExportData,
  stretch: Stretch,
) {
  const visibleIds = calendars.flatMap(({ id, visible }) => (visible ? id : []));
  const writableIds = new Set(calendars.flatMap(({ id, writable }) => (writable ? id : [])));
  function search(margin: number) {
    const { from, to } = spanOf(addDays(stretch.firstDay, -margin), stretch.days + 2 * margin);
    return calendar.search(visibleIds, Date.parse(from), Date.parse(to));
  }

  const near = await search(NEAR_DAYS);
  const seen = new Map<string, CalendarEvent>();
  // A repeating event comes once for each occurrence; the first stands for it.
  const see = (event?: CalendarEvent) => event && !seen.has(event.id) && seen.set(event.id, event);
  near.forEach(see);

  const expected = exportedBlocks(data, stretch);
  for (const eventId of new Set(expected.map((block) => block.eventId))) {
    if (eventId && !seen.has(eventId)) see(await calendar.find(eventId));
  }
  // One that is still missing was deleted, or was moved far away under an id that this device never learnt.
  const found = new Set(ownEvents(data, [...seen.values()]).map(({ marker }) => marker.blockId));
  const hasUnfinished = data.calendarExports.some(({ written }) => !written);
  if (hasUnfinished || expected.some(({ id }) => !found.has(id))) (await search(FAR_DAYS)).forEach(see);

  const own = ownEvents(data, [...seen.values()]);
  const ownIds = byId(own);
  const isCovered = coveredBy(stretch);
  const covered = own.filter(({ homeDay }) => isCovered(homeDay));
  return {
    ours: covered.filter(({ calendarId }) => writableIds.has(calendarId)),
    stuck: covered.filter(({ calendarId }) => !writableIds.has(calendarId)),
    others: near.filter(({ id }) => !ownIds.has(id)),
  };
}
