import { useRef, useState } from "react";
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
  const zonesSeen = useRef(new Set<string>());
  const [isBehind, setBehind] = useState(false);

  useOnTimeZone((timeZone) => {
    // Until the zone has changed, a restart would mend nothing.
    const hasTravelled = zonesSeen.current.add(timeZone).size > 1;
    setBehind(hasTravelled && !matchesZone(offsets, timeZone));
  });

  const restart = () =>
    notices.attempt("The app was not restarted", async () => {
      if (!(await database.flush())) throw new Error("your changes would be lost");
      await reloadApp();
    });

  if (!isBehind) return null;
  return (
    <Warning title="New time zone" lines={["Restart for local times."]}>
      <Button label="Restart" onPress={restart} />
    </Warning>
  );
}
