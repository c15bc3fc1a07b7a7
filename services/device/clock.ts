import { getCalendars } from "expo-localization";
import type { Clock } from "./types";

export const deviceClock: Clock = {
  now: () => Date.now(),
  conventions() {
    const [calendar] = getCalendars();
    return {
      timeZone: calendar.timeZone ?? "UTC",
      uses24Hours: calendar.uses24hourClock ?? true,
      // The library counts Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    };
  },
};
