import { twoDigits } from "./days";

export const DAY_MINUTES = 1440;

/** The last hour after midnight at which a user's day can end. */
export const LATEST_DAY_END = 6;

/** Minutes after midnight of an "HH:mm" time; "24:00" is 1440. */
export const minutesOfTime = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeOfMinutes = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** What the local clock shows at an instant, in minutes after midnight. */
export function wallMinutes(instant: number | string): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** Reads a time as people type it: "9", "930", "9.30", "21:30" or "9:30 pm". */
export function readClockText(text: string): number | undefined {
  const [, hours, minutes = "0", half] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(text.trim()) ?? [];
  if (!hours || (half && (Number(hours) < 1 || Number(hours) > 12))) return undefined;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hours);
  const total = hour * 60 + Number(minutes);
  return total <= DAY_MINUTES ? total : undefined;
}

/** "19:30" or "7:30 PM". */
export function clockText(minutes: number, uses24Hours: boolean): string {
  if (uses24Hours) return timeOfMinutes(minutes);
  const hour = Math.floor(minutes / 60) % 24;
  return `${hour % 12 || 12}:${twoDigits(minutes % 60)} ${hour < 12 ? "AM" : "PM"}`;
}
