import { useEffect, useEffectEvent } from "react";
import { useLocalTime } from "./useToday";

/** Asking the device for its time zone or its clock setting is slow, so the first frame goes first. */
export const AFTER_FIRST_FRAME_MS = 300;

/** Tells `listener` the device's zone each time the local time is read.  */
export function useOnTimeZone(listener: (timeZone: string) => void) {
  const { conventions } = useLocalTime();
  const tell = useEffectEvent(listener);
  useEffect(() => {
    const timer = setTimeout(() => tell(conventions().timeZone), AFTER_FIRST_FRAME_MS);
    return () => clearTimeout(timer);
  }, [conventions]);
}
