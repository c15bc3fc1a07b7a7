import { overlap } from "@/services/time/days";
import { groupBy } from "@/services/utils/lists";
import type { DesiredEvent } from "./desiredEvents";
import type { CalendarEvent, EventContent } from "./deviceCalendar";
import { markerText, withMarker } from "./marker";
import type { OwnEvent } from "./ownership";

export type Step =
  | { kind: "new"; desired: DesiredEvent; event?: undefined }
  | { kind: "changed" | "same"; desired: DesiredEvent; event: OwnEvent }
  | { kind: "removed"; desired?: undefined; event: OwnEvent };

/** What to write for a block. On an existing event the user's own alarms, location and notes are kept. */
export function contentFor(
  { title, keepsTitle, from, to, marker }: DesiredEvent,
  event?: OwnEvent,
): EventContent {
  const alarms = [...(event?.alarms ?? [])];
  const [was, desired] = [event?.marker.reminder, marker.reminder];
  if (was !== desired) {
    const ours = alarms.findIndex(({ relativeOffset }) => was !== undefined && relativeOffset === -was);
    if (ours >= 0) alarms.splice(ours, 1);
    if (desired !== undefined) alarms.push({ relativeOffset: 0 - desired });
  }
  return {
    title: event && keepsTitle ? event.title : title,
    from,
    to,
    allDay: false,
    free: marker.skipped || (!!event?.free && !event.marker.skipped),
    notes: event ? withMarker(event.notes, marker) : markerText(marker),
    location: event?.location,
    alarms,
  };
}

export type Difference = "title" | "time" | "skip" | "reminder" | "calendar";

/** The ways in which an event is not as its block wants it. */
export function differences(event: OwnEvent, desired: DesiredEvent, calendarId?: string): Difference[] {
  const found = [
    !desired.keepsTitle && event.title !== desired.title && "title",
    (event.from !== desired.from || event.to !== desired.to || event.allDay) && "time",
    event.marker.skipped !== desired.marker.skipped && "skip",
    event.marker.reminder !== desired.marker.reminder && "reminder",
    event.calendarId !== calendarId && "calendar",
  ] as const;
  return found.flatMap((difference) => difference || []);
}

/** The steps that leave exactly one event for each wanted block, in `calendarId`, and no other event of ours. */
export function compare(
  desired: readonly DesiredEvent[],
  ours: readonly OwnEvent[],
  calendarId?: string,
): Step[] {
  const byBlock = groupBy(ours, ({ marker }) => marker.blockId);
  const matches = (event: OwnEvent, desiredEvent: DesiredEvent) =>
    differences(event, desiredEvent, calendarId).length === 0;
  const steps = desired.map((desiredEvent): Step => {
    const merit = (event: OwnEvent) =>
      4 * Number(event.calendarId === calendarId) +
      2 * Number(event.id === desiredEvent.block.calendarEventId) +
      Number(matches(event, desiredEvent));
    const [event] = byBlock.get(desiredEvent.block.id)?.sort((a, b) => merit(b) - merit(a)) ?? [];
    if (!event) return { kind: "new", desired: desiredEvent };
    return { kind: matches(event, desiredEvent) ? "same" : "changed", desired: desiredEvent, event };
  });
  const kept = new Set(steps.map(({ event }) => event));
  return [
    ...steps,
    ...ours.flatMap((event): Step | [] => (kept.has(event) ? [] : { kind: "removed", event })),
  ];
}

/** The blocks still to do that overlap busy events. */
export function clashesOf(desired: readonly DesiredEvent[], busy: readonly CalendarEvent[]) {
  return desired.flatMap((block) => {
    const events = busy.filter((event) => overlap(event, block));
    return block.block.status === "planned" && events.length > 0 ? { block, events } : [];
  });
}
