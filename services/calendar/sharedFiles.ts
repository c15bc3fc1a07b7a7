// A file can take an event out of a calendar only by naming it, so the device remembers what it has shared.
import { type Change, changeDevice } from "@/services/records/data";
import type { SharedEvent } from "@/services/records/device";
import { addDays, type Day, dayOf, MINUTE_MS, toInstant } from "@/services/time/days";
import { byId, notIn } from "@/services/utils/lists";
import { coveredBy, type DesiredEvent, eventsToWrite, type ExportData } from "./desiredEvents";

const REMEMBERED_DAYS = 28;

export interface WeekFile {
  events: readonly DesiredEvent[];
  /** Shared before, and their blocks are gone. Every later file repeats them, as the user may have skipped one. */
  cancelled: readonly SharedEvent[];
  /** Higher than that of any earlier file. */
  sequence: number;
}

export function weekFile(data: ExportData, firstDay: Day, now: number): WeekFile {
  const { events: shared = [], sequence = 0 } = data.device.sharedFiles ?? {};
  const week = { firstDay, days: 7 };
  const isInWeek = coveredBy(week);
  const events = eventsToWrite(data, week, shared);
  const blocks = events.map(({ block }) => block);
  return {
    events,
    cancelled: notIn(shared, blocks).filter(({ day }) => isInWeek(day)),
    sequence: Math.max(sequence + 1, Math.floor(now / MINUTE_MS)),
  };
}

export const recordShared: Change<WeekFile> = (data, { events, sequence }, { now }) => {
  const earliest = addDays(dayOf(now), -REMEMBERED_DAYS);
  const earlier = data.device.sharedFiles?.events.filter(({ day }) => day >= earliest) ?? [];
  const added = events.map(({ block: { id, planId, start }, homeDay, to, title }) => ({
    id,
    planId,
    day: homeDay,
    start,
    end: toInstant(to),
    title,
  }));
  return changeDevice(data, {
    sharedFiles: { sequence, events: [...byId([...earlier, ...added]).values()] },
  });
};
