import { isRunningInExpoGo } from "expo";
import { listEvents } from "expo-calendar";
// The same calls still type-check at the package's root, but throw there.
import * as legacy from "expo-calendar/legacy";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import type { DeviceCalendar } from "@/services/calendar/deviceCalendar";
import { wrapCalendar } from "./wrapCalendar";

const library = isRunningInExpoGo() ? legacy : { ...legacy, listEvents };

export const deviceCalendar: DeviceCalendar | undefined = wrapCalendar(library, Platform.OS === "ios", () =>
  openSettings(),
);
