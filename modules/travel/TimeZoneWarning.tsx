import { useRef, useState } from "react";
import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";
import { useOnTimeZone } from "@/hooks/useOnTimeZone";
import { useLocalTime } from "@/hooks/useToday";
import { matchesZone } from "@/services/time/timeZones";

/** Hermes caches the zone for `Date`, and React Native never resets that. A new runtime reads it again. */
export function TimeZoneWarning() {
  const { database, notices, reloadApp } = useApp();
  const { offsets } = useLocalTime();
  const saveError = useStore(database.state, (state) => state.saveError);
  const zonesSeen = useRef(new Set<string>());
  const [isBehind, setBehind] = useState(false);

  useOnTimeZone((timeZone) => {
    // Until the zone has changed, a restart would mend nothing.
    const hasTravelled = zonesSeen.current.add(timeZone).size > 1;
    setBehind(hasTravelled && !matchesZone(offsets, timeZone));
  });

  const restart = () =>
    notices.attempt("The app was not restarted", async () => {
      if (await database.flush()) await reloadApp();
    });

  // A failed save has its own banner, and must be mended before any restart.
  if (!isBehind || saveError) return null;
  return (
    <Warning title="New time zone" lines={["Restart for local times."]}>
      <Button label="Restart" onPress={restart} />
    </Warning>
  );
}
