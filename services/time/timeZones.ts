import { MINUTE_MS } from "./days";

/** How far `Date` has local time behind UTC at an instant. */
interface Offset {
  instant: number;
  minutes: number;
}

export type Offsets = Record<"now" | "january" | "july", Offset>;

const offsetAt = (instant: number): Offset => ({ instant, minutes: new Date(instant).getTimezoneOffset() });

export function readOffsets(now: number): Offsets {
  const year = new Date(now).getUTCFullYear();
  return { now: offsetAt(now), january: offsetAt(Date.UTC(year, 0)), july: offsetAt(Date.UTC(year, 6)) };
}

/** Changes with travel, and not with summer time. */
export const zoneKey = ({ january, july }: Offsets): string => `${january.minutes},${july.minutes}`;

/** Whether these are known to be the named zone's offsets. */
export function matchesZone(offsets: Offsets, timeZone: string): boolean {
  const shown = (instant: number, zone: string) =>
    new Date(instant).toLocaleString("en-US", { timeZone: zone });
  try {
    return Object.values(offsets).every(
      ({ instant, minutes }) => shown(instant, timeZone) === shown(instant - minutes * MINUTE_MS, "UTC"),
    );
  } catch (error) {
    // A phone can be set to a zone that Intl has no name for, such as "GMT+05:30".
    if (error instanceof RangeError) return false;
    throw error;
  }
}
