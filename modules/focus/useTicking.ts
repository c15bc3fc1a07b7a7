import { useEffect, useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useVisible } from "@/hooks/useData";
import { useForeground } from "@/hooks/useForeground";
import type { FocusTimer } from "@/services/records/device";

/** The time now, renewed every second while a running timer can be seen. */
export function useTicking({ runningSince }: FocusTimer): number {
  const { clock } = useApp();
  const [now, setNow] = useState(clock.now);
  const visible = useVisible();
  const foreground = useForeground();

  useEffect(() => {
    if (!runningSince || !visible || !foreground) return;
    const tick = () => setNow(clock.now());
    const [first, rest] = [setTimeout(tick), setInterval(tick, 1000)];
    return () => {
      clearTimeout(first);
      clearInterval(rest);
    };
  }, [clock, runningSince, visible, foreground]);

  return now;
}
