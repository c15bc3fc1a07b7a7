import { z } from "zod/mini";
import { day, id, maybe, record } from "./fields";

/** This device's memory of a block that it exported. It outlives the block, and is never in a backup. */
export const calendarExportSchema = record({
  id: id("block"),
  planId: id("plan"),
  day: day("day"),
  /** Absent until the calendar has answered. */
  eventId: maybe(z.string("event id must be text")),
  /** What was written, to tell whether the calendar is up to date without asking it. */
  written: maybe(z.string("what was written must be text")),
});

export type CalendarExport = z.infer<typeof calendarExportSchema>;
