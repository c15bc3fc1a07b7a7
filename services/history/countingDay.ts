import type { Settings } from "@/services/records/settings";
import { addDays, type Day, dayOf } from "@/services/time/days";

/** The day that an instant counts for: until the user's day ends, it is still the day before. */
export const countingDay = (instant: number, { dayEndsAt = 0 }: Pick<Settings, "dayEndsAt">): Day =>
  new Date(instant).getHours() < dayEndsAt ? addDays(dayOf(instant), -1) : dayOf(instant);
