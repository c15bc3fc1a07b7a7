import { useApp } from "@/hooks/useApp";
import { useOnTimeZone } from "@/hooks/useOnTimeZone";
import { changeSettings } from "@/services/records/data";

/** Keeps the `timezone` setting on the device's zone. Days are always worked out from the device itself. */
export function TimeZoneRecorder() {
  const { database } = useApp();
  useOnTimeZone((timezone) => {
    const { status, data } = database.state.getState();
    if (status === "ready" && data.settings.timezone !== timezone)
      database.perform(changeSettings, { timezone });
  });
  return null;
}
