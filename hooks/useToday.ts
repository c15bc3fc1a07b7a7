import { createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Clock, Conventions } from "@/services/device/types";
import { clockText } from "@/services/time/clockTime";
import { type Day, dayOf, spanOf } from "@/services/time/days";

export interface LocalTime {
  today: Day;
  /** The zone's winter and summer offsets, which change only with travel. */
  offsets: string;
  /** Read on first use: that is slow, and the wheel needs none of it. */
  conventions: () => Conventions;
}

export const LocalTimeContext = createContext<LocalTime | undefined>(undefined);

function readLocalTime(clock: Clock): LocalTime {
  const year = new Date(clock.now()).getFullYear();
  let conventions: Conventions | undefined;
  return {
    today: dayOf(clock.now()),
    offsets: [0, 6].map((month) => new Date(year, month).getTimezoneOffset()).join(),
    conventions: () => (conventions ??= clock.conventions()),
  };
}

/** The device's day and conventions, read again at midnight and whenever the app comes back. */
export function useWatchedLocalTime(clock: Clock): LocalTime {
  const [local, setLocal] = useState(() => readLocalTime(clock));

  useEffect(() => {
    const refresh = () => setLocal(readLocalTime(clock));
    const midnight = setTimeout(refresh, Date.parse(spanOf(local.today).to) - clock.now());
    const resume = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => {
      clearTimeout(midnight);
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
