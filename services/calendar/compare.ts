import { overlap } from "@/services/time/days";
import { groupBy } from "@/services/utils/lists";
import type { DesiredEvent } from "./desiredEvents";
import type { CalendarEvent, EventContent } from "./deviceCalendar";
import { markerText, withMarker } from "./marker";
import type { OwnEvent } from "./ownership";

export type Step =
  | { kind: "new"; desired: DesiredEvent; event?: undefined }
  | { kind: "changed" | "same"; desired: DesiredEvent; event: OwnEvent }
  // A released event is the user's copy of one of ours. It stays, and loses the marker.
  | { kind: "removed" | "released"; desired?: undefined; event: OwnEvent };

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

/** One event stands for the block. Of the rest, those at our own times are doubles, and the others the user's copies. */
function stepsOfBlock(events: readonly OwnEvent[], desired?: DesiredEvent, calendarId?: string): Step[] {
  const matches = (event: OwnEvent) => !!desired && differences(event, desired, calendarId).length === 0;
  const merit = (event: OwnEvent) =>
    8 * Number(!event.isDisplaced) +
    4 * Number(event.isDisplaced ? event.isLinked : event.calendarId === calendarId) +
    2 * Number(event.isLinked) +
    Number(matches(event));
  const [event, ...spare] = [...events].sort((a, b) => merit(b) - merit(a));
  if (!event) return desired ? [{ kind: "new", desired }] : [];
  // The original becomes the user's too, if they moved it away and left a copy in its place.
  const isUsers = ({ isDisplaced, isLinked }: OwnEvent) => isDisplaced && !(isLinked && event.isLinked);
  const letGo = (each: OwnEvent): Step => ({ kind: isUsers(each) ? "released" : "removed", event: each });
  return [
    desired ? { kind: matches(event) ? "same" : "changed", desired, event } : letGo(event),
    ...spare.map(letGo),
  ];
}

/** The steps that leave exactly one event for each wanted block, in `calendarId`, and no other event of ours. */
export function compare(
  desired: readonly DesiredEvent[],
  ours: readonly OwnEvent[],
  calendarId?: string,
): Step[] {
  const byBlock = groupBy(ours, ({ marker }) => marker.blockId);
  const wanted = new Map(desired.map((each) => [each.block.id, each]));
  return [...new Set([...wanted.keys(), ...byBlock.keys()])].flatMap((blockId) =>
    stepsOfBlock(byBlock.get(blockId) ?? [], wanted.get(blockId), calendarId),
  );
}

/** The blocks still to do that overlap busy events. */
export function clashesOf(desired: readonly DesiredEvent[], busy: readonly CalendarEvent[]) {
  return desired.flatMap((block) => {
    const events = busy.filter((event) => overlap(event, block));
    return block.block.status === "planned" && events.length > 0 ? { block, events } : [];
  });
}
