import { clampToWeek, timedBlocksOf } from "@/services/planner/weeks";
import { type Day, dayOf } from "@/services/time/days";
import { byId } from "@/services/utils/lists";
import type { ExportData } from "./desiredEvents";
import type { CalendarEvent } from "./deviceCalendar";
import { type Marker, markerIn } from "./marker";

export interface OwnEvent extends CalendarEvent {
  marker: Marker;
  /** The day of its block, wherever the event has been moved to. */
  homeDay: Day;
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

  const dayOfBlock = new Map([
    ...data.calendarExports.filter(({ id }) => blockIds.has(id)).map(({ id, day }) => [id, day] as const),
    ...timedBlocksOf(plans, blocks).map(({ block, homeDay }) => [block.id, homeDay] as const),
  ]);
  const knownPlans = byId(plans);

  return marked.flatMap((event) => {
    const plan = knownPlans.get(event.marker.planId);
    const homeDay =
      dayOfBlock.get(event.marker.blockId) ?? (plan && clampToWeek(plan.weekStartDate)(dayOf(event.from)));
    return homeDay ? { ...event, homeDay } : [];
  });
}
