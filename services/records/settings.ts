import type { z } from "zod/mini";
import { anyText, flag, maybe, oneOf, record } from "./fields";

export const settingsSchema = record({
  soundOn: flag("sound"),
  hapticsOn: flag("haptics"),
  analyticsOn: flag("analytics"),
  calendarId: maybe(anyText("calendar")),
  wheelWeighting: oneOf("wheel weighting", ["equal", "weighted"]),
  excludeDoneToday: flag("leaving out what is done today"),
  timezone: anyText("time zone"),
});

export type Settings = z.infer<typeof settingsSchema>;
