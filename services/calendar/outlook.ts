import type { ChangeContext, Data } from "@/services/records/data";
import { clashesOf, compare, type Step } from "./compare";
import { type DayRange, eventsToWrite, type ExportData } from "./desiredEvents";
import type { CalendarEvent, CalendarInfo } from "./deviceCalendar";
import { followMovedEvents } from "./movedEvents";
import { ownEvents } from "./ownership";

/** What one look at the calendar found for a week. */
export interface Findings {
  week: DayRange;
  target: CalendarInfo;
  ours: CalendarEvent[];
  busy: CalendarEvent[];
}

export const stepsFor = (data: ExportData, { week, target, ours }: Findings): Step[] =>
  compare(eventsToWrite(data, week, data.calendarExports), ownEvents(data, ours), target.id);

/** What an export would do: first to the blocks whose events were moved, and then to the calendar. */
export function outlookOf(
  before: Data,
  findings: Findings,
  declinedIds: readonly string[],
  context: ChangeContext,
) {
  const { data, offers } = followMovedEvents(before, stepsFor(before, findings), declinedIds, context);
  const steps = stepsFor(data, findings);
  const desired = steps.flatMap((step) => step.desired ?? []);
  return { data, offers, steps, clashes: clashesOf(desired, findings.busy) };
}
