import type { Clock } from "./types";

type Locale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

// In a browser, expo-localization reports neither the hour cycle nor the first weekday.
export const deviceClock: Clock = {
  now: () => Date.now(),
  conventions() {
    const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, {
      hour: "numeric",
    }).resolvedOptions();
    // Sunday is 7 here. Not every browser says; then the week starts on Monday.
    const firstDay = (new Intl.Locale(locale) as Locale).getWeekInfo?.().firstDay ?? 1;
    return { timeZone, uses24Hours: !hour12, firstWeekday: firstDay % 7 };
  },
};
