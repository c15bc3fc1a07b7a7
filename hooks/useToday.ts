import { createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Clock, Conventions } from "@/services/device/types";
import { clockText, LATEST_DAY_END } from "@/services/time/clockTime";
import { type Day, dayOf, intervalOf, MINUTE_MS } from "@/services/time/days";
import { type Offsets, readOffsets } from "@/services/time/timeZones";

export interface LocalTime {
  today: Day;
  /** It is read again at each hour at which a day can end. */
  readAt: number;
  /** Those that `today` was worked out with. */
  offsets: Offsets;
  /** Read on first use: that is slow, and the wheel needs none of it. */
  conventions: () => Conventions;
}

export const LocalTimeContext = createContext<LocalTime | undefined>(undefined);

const nightHour = (instant: number) => Math.min(new Date(instant).getHours(), LATEST_DAY_END);

function readLocalTime(clock: Clock): LocalTime {
  let conventions: Conventions | undefined;
  return {
    today: dayOf(clock.now()),
    readAt: clock.now(),
    offsets: readOffsets(clock.now()),
    conventions: () => (conventions ??= clock.conventions()),
  };
}

/** The device's day and conventions, read again on a new day, in a new time zone, and when the app comes back. */
export function useWatchedLocalTime(clock: Clock): LocalTime {
  const [local, setLocal] = useState(() => readLocalTime(clock));

  useEffect(() => {
    const refresh = () => setLocal(readLocalTime(clock));
    const midnight = setTimeout(refresh, intervalOf(local.today).to - clock.now());
    const resume = AppState.addEventListener("change", (state) => state === "active" && refresh());
    // On Android, expo-localization sends no event for a new zone, and nothing does for a new date.
    const watch = setInterval(() => {
      const isNewZone = clock.conventions().timeZone !== local.conventions().timeZone;
      if (
        isNewZone ||
        dayOf(clock.now()) !== local.today ||
        nightHour(clock.now()) !== nightHour(local.readAt)
      )
        refresh();
    }, MINUTE_MS / 2);
    return () => {
      clearTimeout(midnight);
      clearInterval(watch);
      resume.remove();
    };
  }, [clock, local]);

  return local;
}

export function useLocalTime(): LocalTime {
  const local = use(LocalTimeContext);
  if (!local) throw new Error("useLocalTime needs the app's root above it.");
  return local;
}

export const useToday = (): Day => useLocalTime().today;

export const useConventions = (): Conventions => useLocalTime().conventions();

/** Formats minutes after midnight by the device's 12 or 24 hour setting. */
export function useClockText(): (minutes: number) => string {
  const { uses24Hours } = useConventions();
  return (minutes) => clockText(minutes, uses24Hours);
}
