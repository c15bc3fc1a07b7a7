import type { z } from "zod/mini";
import { anyText, flag, list, maybe, nearDay, oneOf, record } from "./fields";

export const settingsSchema = record({
  soundOn: flag("sound"),
  hapticsOn: flag("haptics"),
  analyticsOn: flag("analytics"),
  calendarId: maybe(anyText("calendar")),
  wheelWeighting: oneOf("wheel weighting", ["equal", "weighted"]),
  excludeDoneToday: flag("leaving out what is done today"),
  timezone: anyText("time zone"),
  daysOff: maybe(list("days off", nearDay("a day off"))),
});

export type Settings = z.infer<typeof settingsSchema>;
