import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";
import { useLocalTime } from "@/hooks/useToday";
import { changeSettings } from "@/services/records/data";

const AFTER_FIRST_FRAME_MS = 300;

/** Keeps the `timezone` setting on the device's zone. Days are always worked out from the device itself. */
export function TimeZoneRecorder() {
  const { database } = useApp();
  const { conventions } = useLocalTime();
  useEffect(() => {
    const timer = setTimeout(() => {
      const { status, data } = database.state.getState();
      const timezone = conventions().timeZone;
      if (status === "ready" && data.settings.timezone !== timezone)
        database.perform(changeSettings, { timezone });
    }, AFTER_FIRST_FRAME_MS);
    return () => clearTimeout(timer);
  }, [database, conventions]);
  return null;
}
