import type { CalendarExport } from "@/services/records/calendarExport";
import type { Data } from "@/services/records/data";
import { addDays, dayOf } from "@/services/time/days";
import { byId, editById, editEach } from "@/services/utils/lists";
import type { Step } from "./compare";
import { coveredBy, type DayRange, fingerprintOf, timedBlocksIn, writtenStarts } from "./desiredEvents";

export type Outcome = Step & {
  /** The event that stands for the step now, if there is one. */
  eventId?: string;
  error?: unknown;
};

function entryFor({ kind, desired, event }: Step, eventId?: string): CalendarExport {
  const { marker, homeDay } = desired ?? event;
  return {
    id: marker.blockId,
    planId: marker.planId,
    day: homeDay,
    eventId: kind === "released" ? undefined : eventId,
  };
}

/** An entry's starts followed by later ones, each once. */
const startsAfter = (entry: CalendarExport | undefined, later: readonly number[]) =>
  [...writtenStarts(entry), ...later].filter((start, index, all) => all.lastIndexOf(start) === index);

const YEAR_DAYS = 364;

/** Ranges of a year, which together cover every block that has been exported. */
export function exportedRanges({
  calendarExports,
  blocks,
}: Pick<Data, "calendarExports" | "blocks">): DayRange[] {
  const linkedDays = blocks.flatMap(({ calendarEventId, start }) => (calendarEventId ? dayOf(start) : []));
  const days = [...new Set([...calendarExports.map(({ day }) => day), ...linkedDays])].sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const ranges: DayRange[] = [];
  // Travel can put a block's local day beside the week that it belongs to.
  for (
    let firstDay = addDays(first, -2);
    firstDay <= addDays(last, 2);
    firstDay = addDays(firstDay, YEAR_DAYS)
  ) {
    ranges.push({ firstDay, days: YEAR_DAYS });
  }
  return ranges;
}

/** After a look at the calendar, only the events that were found as wanted count as written. */
export function recordSeen(
  data: Data,
  { range, steps, calendarId }: { range: DayRange; steps: readonly Step[]; calendarId?: string },
): Data {
  // The steps that remove a block's doubles come after its own, and win.
  const fingerprints = new Map(
    steps.map((step) => [
      entryFor(step).id,
      step.kind === "same" ? fingerprintOf(step.desired, calendarId) : undefined,
    ]),
  );
  const isCovered = coveredBy(range);
  const calendarExports = editEach(data.calendarExports, (entry) => {
    const written = fingerprints.get(entry.id);
    return isCovered(entry.day) && written !== entry.written
      ? { ...entry, written, starts: writtenStarts(entry) }
      : entry;
  });
  return calendarExports === data.calendarExports ? data : { ...data, calendarExports };
}

/** Notes what is about to be written. If the app is killed then, the events are still known to be ours. */
export function recordIntent(data: Data, steps: readonly Step[]): Data {
  const entries = byId(data.calendarExports);
  // A block's own step comes before those that remove its doubles, and wins.
  for (const step of [...steps].reverse()) {
    const entry = entryFor(step, step.event?.id);
    const earlier = entries.get(entry.id);
    const added =
      step.kind === "released" ? [] : [step.event, step.desired].flatMap((each) => each?.from ?? []);
    entries.set(entry.id, {
      ...entry,
      eventId: step.desired ? entry.eventId : (earlier?.eventId ?? entry.eventId),
      starts: startsAfter(earlier, added),
    });
  }
  return steps.length > 0 ? { ...data, calendarExports: [...entries.values()] } : data;
}

/** Replaces what is remembered of these days with how the export ended, and stores each block's event id. */
export function recordOutcomes(
  data: Data,
  { range, outcomes, calendarId }: { range: DayRange; outcomes: readonly Outcome[]; calendarId?: string },
): Data {
  const intended = byId(data.calendarExports);
  const fresh = new Map<string, CalendarExport>();
  for (const outcome of outcomes) {
    const { desired, error, eventId } = outcome;
    const entry = entryFor(outcome, eventId);
    const { starts } = intended.get(entry.id) ?? {};
    if (error) fresh.set(entry.id, { ...(fresh.get(entry.id) ?? entry), written: undefined, starts });
    else if (desired)
      fresh.set(entry.id, { ...entry, written: fingerprintOf(desired, calendarId), starts: [desired.from] });
  }

  const isCovered = coveredBy(range);
  const covered = new Set([
    ...timedBlocksIn(data, range).map(({ block }) => block.id),
    ...outcomes.map((outcome) => entryFor(outcome).id),
  ]);
  const blocks = editEach(data.blocks, (block) => {
    if (!covered.has(block.id)) return block;
    const calendarEventId = fresh.get(block.id)?.eventId;
    return calendarEventId === block.calendarEventId ? block : { ...block, calendarEventId };
  });
  const elsewhere = data.calendarExports.filter(({ id, day }) => !isCovered(day) && !fresh.has(id));
  return { ...data, blocks, calendarExports: [...elsewhere, ...fresh.values()] };
}

/** Keeps the entries of events that may lie where nothing could be read. As unwritten, they are looked for again. */
export function recordUnseen(data: Data, unseen: readonly CalendarExport[]): Data {
  if (unseen.length === 0) return data;
  const current = byId(data.calendarExports);
  const startsOf = (entry: CalendarExport) => startsAfter(entry, writtenStarts(current.get(entry.id)));
  const entries = byId([
    ...data.calendarExports,
    ...unseen.map((entry) => ({ ...entry, written: undefined, starts: startsOf(entry) })),
  ]);
  return { ...data, calendarExports: [...entries.values()] };
}

/** A write that came late may have undone a newer one. Its time is ours, and not a move by the user. */
export function recordLateWrite(data: Data, step: Step): Data {
  const late = { ...entryFor(step), starts: step.desired && [step.desired.from] };
  return {
    ...data,
    calendarExports: editById(data.calendarExports, late.id, (entry) => ({
      ...entry,
      written: undefined,
      starts: startsAfter(late, writtenStarts(entry)),
    })),
  };
}
