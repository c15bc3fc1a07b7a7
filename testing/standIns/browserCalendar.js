// Takes the place of the device calendar in `npm run build:stand-in`, so that a browser can show the phone's sheet.
import { wrapCalendar } from "@/services/device/wrapCalendar";
import { createCalendarStandIn } from "./expoCalendar";

globalThis.phone = createCalendarStandIn("android");

export const deviceCalendar = wrapCalendar(globalThis.phone.library, false, async () => undefined);
