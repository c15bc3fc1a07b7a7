import type { z } from "zod/mini";
import { LATEST_DAY_END } from "@/services/time/clockTime";
import { anyText, flag, list, maybe, nearDay, oneOf, record, weekdayList, whole } from "./fields";

export const settingsSchema = record({
  soundOn: flag("sound"),
  hapticsOn: flag("haptics"),
  analyticsOn: flag("analytics"),
  calendarId: maybe(anyText("calendar")),
  wheelWeighting: oneOf("wheel weighting", ["equal", "weighted"]),
  excludeDoneToday: flag("leaving out what is done today"),
  timezone: anyText("time zone"),
  dayEndsAt: maybe(whole("the day's end", 0, LATEST_DAY_END)),
  restWeekdays: maybe(weekdayList("rest weekdays")),
  daysOff: maybe(list("days off", nearDay("a day off"))),
});

export type Settings = z.infer<typeof settingsSchema>;
