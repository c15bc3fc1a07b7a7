import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";
import { useLocalTime } from "@/hooks/useToday";
import { changeSettings } from "@/services/records/data";

/** Keeps the `timezone` setting on the device's zone. Days are always worked out from the device itself. */
export function TimeZoneRecorder() {
  const { database } = useApp();
  const { timeZone } = useLocalTime();
  useEffect(() => {
    const recorded = database.state.getState().data.settings.timezone;
    if (recorded !== timeZone) database.perform(changeSettings, { timezone: timeZone });
  }, [database, timeZone]);
  return null;
}
