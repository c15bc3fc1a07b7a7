import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { useForeground } from "@/hooks/useForeground";
import { checkpointTimer } from "@/services/focus/timer";

/** Watches the clock while a timer runs, so that setting it back takes no time away. */
export function TimerCheckpoints() {
  const { clock, database } = useApp();
  const isRunning = useSelected(({ device }) => !!device.timer?.runningSince);
  const foreground = useForeground();

  useEffect(() => {
    if (!isRunning) return;
    let lastSeen = clock.now();
    function check() {
      database.perform(checkpointTimer, lastSeen);
      lastSeen = clock.now();
    }
    check();
    const watch = foreground ? setInterval(check, 1000) : undefined;
    return () => clearInterval(watch);
  }, [isRunning, foreground, clock, database]);

  return null;
}
