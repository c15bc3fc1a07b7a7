import { useSyncExternalStore } from "react";
import { MINUTE_MS } from "@/services/time/days";
import { useApp } from "./useApp";
import { useVisible } from "./useData";
import { useForeground } from "./useForeground";

const CHECK_MS = 10_000;

/** The start of the present minute. It is renewed only while the screen can be seen. */
export function useMinute(): number {
  const { clock } = useApp();
  const visible = useVisible();
  const isSeen = useForeground() && visible;
  return useSyncExternalStore(
    (check) => {
      const timer = isSeen ? setInterval(check, CHECK_MS) : undefined;
      return () => clearInterval(timer);
    },
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}
