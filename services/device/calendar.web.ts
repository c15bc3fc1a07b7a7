import type { DeviceCalendar } from "@/services/calendar/deviceCalendar";

/** A browser has no calendar; it exports an .ics file instead. */
export const deviceCalendar: DeviceCalendar | undefined = undefined;
