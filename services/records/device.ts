import { z } from "zod/mini";
import { DAY_MINUTES } from "@/services/time/clockTime";
import { anyText, day, flag, id, ids, instant, integer, list, maybe, oneOf, record, whole } from "./fields";

const timerSchema = record({
  activityId: id("activity"),
  source: oneOf("source", ["spin", "plan", "manual"]),
  /** The block that it was started from. */
  blockId: maybe(id("block")),
  targetMinutes: whole("target", 1, 96 * 30),
  /** The first start, whatever pauses came after it. */
  startedAt: instant("first start"),
  /** The day on which its last running stretch began, which it counts for. */
  day: day("day"),
  /** Time spent before `runningSince`. */
  bankedMs: z.number("time spent must be a number"),
  /** Absent while paused. */
  runningSince: maybe(instant("start")),
});

const wheelFilterSchema = record({
  /** The day on which it was set, and with which it ends. */
  day: day("day"),
  minutes: maybe(whole("time available", 1, DAY_MINUTES)),
  tags: list("tags", anyText("a tag")),
});

/** A block as it last left in an .ics file. */
const sharedEventSchema = record({
  id: id("block"),
  planId: id("plan"),
  day: day("day"),
  start: instant("start"),
  end: instant("end"),
  title: anyText("title"),
});

/** What belongs to this device. It is never exported, and an import leaves it alone. */
export const deviceSchema = record({
  /** The last day on which a new best streak was celebrated. */
  celebratedOn: maybe(day("day of the last celebration")),
  poolId: maybe(id("pool")),
  timer: maybe(timerSchema),
  wheelFilter: maybe(wheelFilterSchema),
  respinSkipsDeclined: maybe(flag("skipping on respin")),
  sittingOut: maybe(record({ day: day("day"), activityIds: ids("activities") })),
  lastExportedOn: maybe(day("day of the last export")),
  reminderMinutes: maybe(whole("reminder", 0, 1440)),
  /** "Keep clear of my calendar", and the calendars that it leaves out. */
  keepClear: maybe(flag("keeping clear of the calendar")),
  ignoredCalendarIds: maybe(list("calendars left out", anyText("a calendar"))),
  sharedFiles: maybe(
    record({ sequence: integer("sequence"), events: list("shared events", sharedEventSchema) }),
  ),
});

export type DeviceState = z.infer<typeof deviceSchema>;
export type WheelFilter = Omit<z.infer<typeof wheelFilterSchema>, "day">;
export type SharedEvent = z.infer<typeof sharedEventSchema>;
export type FocusTimer = z.infer<typeof timerSchema>;
