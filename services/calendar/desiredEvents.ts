import { DELETED_ACTIVITY, withAppearance } from "@/services/activities/appearance";
import {
  acceptedBlocks,
  type PlanData,
  plansOver,
  type TimedBlock,
  timedBlocksOf,
} from "@/services/planner/weeks";
import type { CalendarExport } from "@/services/records/calendarExport";
import type { Data } from "@/services/records/data";
import { amongDays, type Day } from "@/services/time/days";
import type { Marker } from "./marker";

/** The days that one export answers for: a week, or longer when everything is removed. */
export interface DayRange {
  firstDay: Day;
  days: number;
}

export const coveredBy = ({ firstDay, days }: DayRange) => amongDays(firstDay, days);

export type ExportData = Pick<
  Data,
  "activities" | "plans" | "blocks" | "calendarExports" | "settings" | "device"
>;

/** Every block of these days, those of archived plans too. */
export function timedBlocksIn({ plans, blocks }: PlanData, range: DayRange): TimedBlock[] {
  const isCovered = coveredBy(range);
  const reaching = plansOver(plans, range.firstDay, range.days);
  return timedBlocksOf(reaching, blocks).filter(({ homeDay }) => isCovered(homeDay));
}

/** The event that a block should have. */
export interface DesiredEvent extends TimedBlock {
  name: string;
  title: string;
  /** Its activity has been deleted, so an event that it has already keeps its title. */
  keepsTitle: boolean;
  marker: Marker;
}

function eventsOf(data: ExportData, timedBlocks: readonly TimedBlock[]): DesiredEvent[] {
  return withAppearance(timedBlocks, data.activities).map(({ appearance, ...timedBlock }) => {
    const { icon, name } = appearance;
    const { id: blockId, planId, status } = timedBlock.block;
    const skipped = status === "skipped";
    const reminder = skipped ? undefined : data.device.reminderMinutes;
    return {
      ...timedBlock,
      name,
      title: `${icon} ${name}`,
      keepsTitle: appearance === DELETED_ACTIVITY,
      marker: { planId, blockId, skipped, reminder },
    };
  });
}

const desiredEvents = (data: ExportData, { firstDay, days }: DayRange): DesiredEvent[] =>
  eventsOf(data, acceptedBlocks(data, firstDay, days));

/** The events of these days, and of the blocks that were `sent` with them and have since moved to another week. */
export function eventsToWrite(
  data: ExportData,
  range: DayRange,
  sent: readonly { id: string; day: Day }[],
): DesiredEvent[] {
  const isCovered = coveredBy(range);
  const here = desiredEvents(data, range);
  const absent = new Set(sent.flatMap(({ id, day }) => (isCovered(day) ? id : [])));
  for (const { block } of here) absent.delete(block.id);
  const blocks = data.blocks.filter(({ id }) => absent.has(id));
  const plans = data.plans.filter(
    ({ id, status }) => status === "accepted" && blocks.some(({ planId }) => planId === id),
  );
  return [...here, ...eventsOf(data, timedBlocksOf(plans, blocks))];
}

export const fingerprintOf = (
  { title, keepsTitle, from, to, marker }: DesiredEvent,
  calendarId?: string,
): string =>
  [calendarId, from, to, marker.skipped, marker.reminder, keepsTitle ? "" : JSON.stringify(title)].join("|");

/** Where this device has put a block's event, the latest last. Version 1.0 kept that only in the fingerprint. */
export const writtenStarts = ({ starts, written }: Partial<CalendarExport> = {}): number[] =>
  starts ?? (written ? [Number(written.split("|")[1])].filter(Number.isInteger) : []);

/** How a week stands by this device's memory. It needs no permission, and so cannot see edits made in the calendar. */
export function exportStatus(data: ExportData, firstDay: Day): "never" | "current" | "behind" {
  const week = { firstDay, days: 7 };
  const isInWeek = coveredBy(week);
  const written = new Map(
    data.calendarExports.filter(({ day }) => isInWeek(day)).map((entry) => [entry.id, entry.written]),
  );
  if (written.size === 0) return "never";
  const desired = desiredEvents(data, week);
  const isWritten = (event: DesiredEvent) =>
    written.get(event.block.id)?.startsWith(fingerprintOf(event, data.settings.calendarId));
  return desired.length === written.size && desired.every(isWritten) ? "current" : "behind";
}
