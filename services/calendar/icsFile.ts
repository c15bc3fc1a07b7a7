import ical, { ICalAlarmType, ICalEventStatus, ICalEventTransparency } from "ical-generator";
import type { ChangeContext } from "@/services/records/data";
import { markerText } from "./marker";
import type { WeekFile } from "./sharedFiles";

// RFC 5545 has no way to write a control character other than a tab or a line break.
const CONTROL_CHARACTERS = /[\x00-\x08\x0B\x0C\x0E-\x1F\x7F]/g;

const uidOf = (blockId: string) => `${blockId}@random-task-picker`;

/** A week as an RFC 5545 file. A block's UID never changes, so importing again updates or cancels its event. */
export function icsText(
  { events, cancelled, sequence }: WeekFile,
  { now, newId }: Omit<ChangeContext, "random">,
): string {
  // The library calls crypto.randomUUID even when given an id. Hermes has none, nor has a plain-http page.
  const scope: { crypto?: { randomUUID?: () => string } } = globalThis;
  (scope.crypto ??= {}).randomUUID ??= newId;

  const calendar = ical({ prodId: { company: "Random Task Picker", product: "Auto-Week", language: "EN" } });
  for (const { title, keepsTitle, from, to, marker } of events) {
    const event = calendar.createEvent({
      id: uidOf(marker.blockId),
      // Calendars take an event with a known UID only if its sequence has grown, so at 0 they keep the title they have.
      sequence: keepsTitle ? 0 : sequence,
      status: ICalEventStatus.CONFIRMED,
      stamp: new Date(now),
      start: new Date(from),
      end: new Date(to),
      summary: title.replace(CONTROL_CHARACTERS, " "),
      description: markerText(marker),
      transparency: marker.skipped ? ICalEventTransparency.TRANSPARENT : ICalEventTransparency.OPAQUE,
    });
    if (marker.reminder !== undefined)
      event.createAlarm({ type: ICalAlarmType.display, trigger: marker.reminder * 60 });
  }
  for (const { id, planId, start, end, title } of cancelled) {
    calendar.createEvent({
      id: uidOf(id),
      sequence,
      status: ICalEventStatus.CANCELLED,
      stamp: new Date(now),
      start: new Date(start),
      end: new Date(end),
      summary: title.replace(CONTROL_CHARACTERS, " "),
      description: markerText({ planId, blockId: id, skipped: false }),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return `${calendar.toString()}\r\n`;
}
