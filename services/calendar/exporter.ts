import { changeSettings } from "@/services/records/data";
import type { Database } from "@/services/storage/database";
import type { Day } from "@/services/time/days";
import { createSerialQueue } from "@/services/utils/serialQueue";
import { busyAmong, countedCalendars } from "./busyTimes";
import { compare, type Step } from "./compare";
import type { DayRange } from "./desiredEvents";
import type { CalendarEvent, CalendarInfo, DeviceCalendar } from "./deviceCalendar";
import {
  exportedRanges,
  type Outcome,
  recordIntent,
  recordOutcomes,
  recordSeen,
  recordUnseen,
} from "./ledger";
import { type Findings, outlookOf, stepsFor } from "./outlook";
import { joinUnchecked, scanCalendar, type Unchecked } from "./scanCalendar";
import type { UnreadCalendar } from "./searchCalendars";
import { usable } from "./target";
import { NoAnswerError } from "./timeLimit";
import { settleLateWrite, writeStep } from "./writeStep";

/** What must be put right before anything can be written. */
export type ExportBlocker =
  | { stage: "refused" }
  | { stage: "choose"; calendars: CalendarInfo[] }
  | { stage: "unreadable"; calendars: CalendarInfo[]; target: UnreadCalendar };

export interface Preview extends Findings, Unchecked {
  stage: "preview";
  calendars: CalendarInfo[];
  /** With every block where it is now. `outlookOf` also lets blocks follow their events. */
  steps: Step[];
  /** Our events in calendars that can no longer be written to. */
  stuck: CalendarEvent[];
}

export interface Summary extends Unchecked {
  stage: "summary";
  outcomes: Outcome[];
}

/** Every write went through, and no event of ours is unaccounted for. */
export const isComplete = ({ outcomes, unseen }: Summary): boolean =>
  unseen.length === 0 && !outcomes.some(({ error }) => error);

type OnProgress = (done: number, total: number) => void;

export type Exporter = ReturnType<typeof createExporter>;

/** Makes the calendar match the plan. One job runs at a time, and each reads the calendar afresh. */
export function createExporter(calendar: DeviceCalendar, database: Database) {
  const enqueue = createSerialQueue();
  const currentData = () => database.state.getState().data;

  async function whenPermitted<T>(ask: boolean, work: (calendars: CalendarInfo[]) => Promise<T>) {
    // The prompt has no time limit, so it must not hold up the queue.
    if (ask) await calendar.hasPermission(true);
    return enqueue(async (): Promise<T | ExportBlocker> => {
      if (!(await calendar.hasPermission(false))) return { stage: "refused" };
      return work(await calendar.calendars());
    });
  }

  /** Calls also fail when permission is taken away amid a job, and then that is the thing to say. */
  const unlessRevoked = async <T extends ExportBlocker | Summary>(result: T): Promise<T | ExportBlocker> =>
    (await calendar.hasPermission(false)) ? result : { stage: "refused" };

  async function buildPreview(calendars: CalendarInfo[], week: DayRange): Promise<Preview | ExportBlocker> {
    const data = currentData();
    const { calendarId } = data.settings;
    const choices = usable(calendars);
    const targetId = calendarId ?? (choices.length > 1 ? await calendar.defaultCalendarId() : choices[0]?.id);
    const target = choices.find(({ id }) => id === targetId);
    if (!calendars.some(({ id }) => id === targetId))
      database.perform(recordSeen, { range: week, steps: [] });
    if (!target) return { stage: "choose", calendars };

    const { ours, stuck, others, unread, unseen } = await scanCalendar(calendar, calendars, data, week);
    const findings = { week, target, ours, busy: busyAmong(others, countedCalendars(calendars, data)) };
    const steps = stepsFor(data, findings);
    database.perform(recordSeen, { range: week, steps, calendarId: target.id });
    database.perform(recordUnseen, unseen);
    const unreadTarget = unread.find(({ id }) => id === target.id);
    if (unreadTarget) return unlessRevoked({ stage: "unreadable", calendars, target: unreadTarget });
    return { stage: "preview", ...findings, calendars, steps, stuck, unread, unseen };
  }

  async function writeAll(steps: readonly Step[], calendarId: string, onProgress?: OnProgress) {
    const total = steps.filter(({ kind }) => kind !== "same").length;
    const outcomes: Outcome[] = [];
    let done = 0;
    let silence: NoAnswerError | undefined;
    for (const step of steps) {
      if (step.kind === "same" || silence) {
        outcomes.push({
          ...step,
          eventId: step.event?.id,
          error: step.kind === "same" ? undefined : silence,
        });
        continue;
      }
      onProgress?.(done++, total);
      const outcome = await writeStep(calendar, step, calendarId);
      outcomes.push(outcome);
      if (outcome.error instanceof NoAnswerError) {
        silence = outcome.error;
        const settle = (answer: unknown) => enqueue(() => settleLateWrite(calendar, database, step, answer));
        void silence.answer.then(settle, () => settle(undefined));
      }
    }
    return outcomes;
  }

  async function applySteps(
    range: DayRange,
    { steps, unseen }: Pick<Preview, "steps" | "unseen">,
    calendarId: string,
    onProgress?: OnProgress,
  ) {
    const writes = steps.filter(({ kind }) => kind !== "same");
    database.perform(recordIntent, writes);
    database.perform(recordUnseen, unseen);
    if (writes.length > 0 && !(await database.flush()))
      throw new Error("the app cannot save its own data, so nothing was written");

    const outcomes = await writeAll(steps, calendarId, onProgress);
    database.perform(recordOutcomes, { range, outcomes, calendarId });
    database.perform(recordUnseen, unseen);
    return outcomes;
  }

  async function summarize(
    outcomes: Outcome[],
    { unread, unseen }: Unchecked,
  ): Promise<Summary | ExportBlocker> {
    const summary: Summary = { stage: "summary", outcomes, unread, unseen };
    return isComplete(summary) ? summary : unlessRevoked(summary);
  }

  const clear = (ranges: DayRange[], onProgress?: OnProgress) =>
    whenPermitted(true, async (calendars) => {
      const outcomes: Outcome[] = [];
      const unchecked: Unchecked[] = [];
      for (const range of ranges) {
        const { ours, unread, unseen } = await scanCalendar(calendar, calendars, currentData(), range);
        outcomes.push(...(await applySteps(range, { steps: compare([], ours), unseen }, "", onProgress)));
        unchecked.push({ unread, unseen });
      }
      return summarize(outcomes, joinUnchecked(...unchecked));
    });

  return {
    listCalendars: (ask: boolean) =>
      whenPermitted(ask, async (calendars): Promise<ExportBlocker> => ({ stage: "choose", calendars })),
    /** Writes nothing to the calendar. */
    preview: (firstDay: Day, ask: boolean) =>
      whenPermitted(ask, (calendars) => buildPreview(calendars, { firstDay, days: 7 })),
    /** A block follows its moved event where there is room, unless it is among `declinedIds`. */
    exportWeek: (firstDay: Day, onProgress?: OnProgress, declinedIds: readonly string[] = []) =>
      whenPermitted(false, async (calendars) => {
        const week = { firstDay, days: 7 };
        const seen = await buildPreview(calendars, week);
        if (seen.stage !== "preview") return seen;
        database.perform(changeSettings, { calendarId: seen.target.id });
        const moved = database.perform(
          (data, ids, context) => outlookOf(data, seen, ids, context).data,
          declinedIds,
        );
        const steps = stepsFor(moved, seen);
        return summarize(await applySteps(week, { ...seen, steps }, seen.target.id, onProgress), seen);
      }),
    removeWeek: (firstDay: Day, onProgress?: OnProgress) => clear([{ firstDay, days: 7 }], onProgress),
    removeAll: () => clear(exportedRanges(currentData())),
  };
}
