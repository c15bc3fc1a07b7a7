import { z } from "zod/mini";
import { anyText, day, integer, list, maybe, record } from "./fields";

/** An id that can come from an event's notes, where anyone may have lengthened it. */
const markerId = (label: string) =>
  anyText(label).check(z.regex(/^[\w-]+$/, `${label} must be letters, digits or dashes`));

/** This device's memory of a block that it exported. It outlives the block, and is never in a backup. */
export const calendarExportSchema = record({
  id: markerId("block"),
  planId: markerId("plan"),
  day: day("day"),
  /** Absent until the calendar has answered. */
  eventId: maybe(anyText("event id")),
  /** What was written, to tell whether the calendar is up to date without asking it. */
  written: maybe(anyText("what was written")),
  /** The start last written, in milliseconds. Before it come those at which a broken-off export may have left an event. */
  starts: maybe(list("starts", integer("a start"))),
});

export type CalendarExport = z.infer<typeof calendarExportSchema>;
