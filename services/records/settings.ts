import { z } from "zod/mini";
import { flag, maybe, oneOf, record } from "./fields";

export const settingsSchema = record({
  soundOn: flag("sound"),
  hapticsOn: flag("haptics"),
  analyticsOn: flag("analytics"),
  calendarId: maybe(z.string("calendar must be text")),
  wheelWeighting: oneOf("wheel weighting", ["equal", "weighted"]),
  excludeDoneToday: flag("leaving out what is done today"),
  timezone: z.string("time zone must be text"),
});

export type Settings = z.infer<typeof settingsSchema>;
