import { clampToWeek, timedBlocksOf } from "@/services/planner/weeks";
import { type Day, dayOf } from "@/services/time/days";
import { byId } from "@/services/utils/lists";
import { type ExportData, writtenStarts } from "./desiredEvents";
import type { CalendarEvent } from "./deviceCalendar";
import { type Marker, markerIn } from "./marker";

export interface OwnEvent extends CalendarEvent {
  marker: Marker;
  /** The day of its block, wherever the event has been moved to. */
  homeDay: Day;
  /** It is neither at its block's time nor where we wrote it, so the user moved or copied it there. */
  isDisplaced: boolean;
  /** Its id is stored for its block, so it is no copy. */
  isLinked: boolean;
}

/**
 * The events shown to come from this user's plans. An id proves nothing, as another phone gives it to a stranger's
 * event. Nor does a marker alone, as a partner's events have one. It must name a plan or block that is known here.
 */
export function ownEvents(data: ExportData, events: readonly CalendarEvent[]): OwnEvent[] {
  const marked = events.flatMap((event) => {
    const marker = markerIn(event.notes);
    return marker ? { ...event, marker } : [];
  });
  const blockIds = new Set(marked.map(({ marker }) => marker.blockId));
  const planIds = new Set(marked.map(({ marker }) => marker.planId));
  const blocks = data.blocks.filter(({ id }) => blockIds.has(id));
  blocks.forEach(({ planId }) => planIds.add(planId));
  const plans = data.plans.filter(({ id }) => planIds.has(id));

  const entries = byId(data.calendarExports.filter(({ id }) => blockIds.has(id)));
  const timedBlocks = new Map(timedBlocksOf(plans, blocks).map((each) => [each.block.id, each]));
  const knownPlans = byId(plans);

  return marked.flatMap((event) => {
    const plan = knownPlans.get(event.marker.planId);
    const [timed, entry] = [timedBlocks.get(event.marker.blockId), entries.get(event.marker.blockId)];
    const homeDay =
      timed?.homeDay ?? entry?.day ?? (plan && clampToWeek(plan.weekStartDate)(dayOf(event.from)));
    if (!homeDay) return [];
    const starts = writtenStarts(entry).concat(timed?.from ?? []);
    return {
      ...event,
      homeDay,
      isDisplaced: starts.length > 0 && !starts.includes(event.from),
      isLinked: event.id === entry?.eventId || event.id === timed?.block.calendarEventId,
    };
  });
}
