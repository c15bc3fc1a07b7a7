import { groupBy } from "@/services/records/lists";
import type { CalendarEvent, EventContent } from "./deviceCalendar";
import { markerText, withMarker } from "./marker";
import type { OwnEvent } from "./ownership";
import type { Wanted } from "./wanted";

export type Step =
  | { kind: "new"; wanted: Wanted; event?: undefined }
  | { kind: "changed" | "same"; wanted: Wanted; event: OwnEvent }
  | { kind: "removed"; wanted?: undefined; event: OwnEvent };

/** What to write for a block. On an existing event the user's own alarms, location and notes are kept. */
export function contentFor({ title, keepsTitle, from, to, marker }: Wanted, event?: OwnEvent): EventContent {
  const alarms = [...(event?.alarms ?? [])];
  const [was, wanted] = [event?.marker.reminder, marker.reminder];
  if (was !== wanted) {
    const ours = alarms.findIndex(({ relativeOffset }) => was !== undefined && relativeOffset === -was);
    if (ours >= 0) alarms.splice(ours, 1);
    if (wanted !== undefined) alarms.push({ relativeOffset: 0 - wanted });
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
export function differences(event: OwnEvent, wanted: Wanted, calendarId?: string): Difference[] {
  const found = [
    !wanted.keepsTitle && event.title !== wanted.title && "title",
    (event.from !== wanted.from || event.to !== wanted.to || event.allDay) && "time",
    event.marker.skipped !== wanted.marker.skipped && "skip",
    event.marker.reminder !== wanted.marker.reminder && "reminder",
    event.calendarId !== calendarId && "calendar",
  ] as const;
  return found.flatMap((difference) => difference || []);
}

/** The steps that leave exactly one event for each wanted block, in `calendarId`, and no other event of ours. */
export function compare(wanted: readonly Wanted[], ours: readonly OwnEvent[], calendarId?: string): Step[] {
  const byBlock = groupBy(ours, ({ marker }) => marker.blockId);
  const matches = (event: OwnEvent, want: Wanted) => differences(event, want, calendarId).length === 0;
  const steps = wanted.map((want): Step => {
    const merit = (event: OwnEvent) =>
      4 * Number(event.calendarId === calendarId) +
      2 * Number(event.id === want.block.calendarEventId) +
      Number(matches(event, want));
    const [event] = byBlock.get(want.block.id)?.sort((a, b) => merit(b) - merit(a)) ?? [];
    if (!event) return { kind: "new", wanted: want };
    return { kind: matches(event, want) ? "same" : "changed", wanted: want, event };
  });
  const kept = new Set(steps.map(({ event }) => event));
  return [
    ...steps,
    ...ours.flatMap((event): Step | [] => (kept.has(event) ? [] : { kind: "removed", event })),
  ];
}

/** The blocks still to do that overlap the user's other timed events. */
export function clashesOf(wanted: readonly Wanted[], others: readonly CalendarEvent[]) {
  return wanted.flatMap((block) => {
    const events = others.filter(({ allDay, from, to }) => !allDay && from < block.to && block.from < to);
    return block.block.status === "planned" && events.length > 0 ? { block, events } : [];
  });
}
