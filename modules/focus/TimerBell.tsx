import { useEffect } from "react";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { useFeedback } from "@/hooks/useFeedback";
import { useForeground } from "@/hooks/useForeground";
import { leftMs } from "@/services/focus/progress";

/** Rings when the planned time is up, whichever screen is open. */
export function TimerBell() {
  const { clock } = useApp();
  const timer = useSelected(({ device }) => device.timer);
  const cue = useFeedback();
  const foreground = useForeground();

  useEffect(() => {
    if (!timer?.runningSince || !foreground) return;
    const left = leftMs(timer, clock.now());
    const bell = left > 0 ? setTimeout(() => cue("success", "bell"), left) : undefined;
    return () => clearTimeout(bell);
  }, [timer, foreground, clock, cue]);

  return null;
}
