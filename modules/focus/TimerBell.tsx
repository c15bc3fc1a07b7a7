import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { useFeedback } from "@/hooks/useFeedback";
import { useForeground } from "@/hooks/useForeground";
import { elapsedMs } from "@/services/focus/timer";
import { MINUTE_MS } from "@/services/time/days";

/** Rings when the planned time is up, whichever screen is open. */
export function TimerBell() {
  const { clock } = useApp();
  const timer = useSelected(({ device }) => device.timer);
  const cue = useFeedback();
  const foreground = useForeground();

  useEffect(() => {
    if (!timer?.runningSince || !foreground) return;
    const leftMs = timer.targetMinutes * MINUTE_MS - elapsedMs(timer, clock.now());
    const bell = leftMs > 0 ? setTimeout(() => cue("success", "bell"), leftMs) : undefined;
    return () => clearTimeout(bell);
  }, [timer, foreground, clock, cue]);

  return null;
}
