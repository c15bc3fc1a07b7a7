import { shorten } from "./characters";

/** "1 pool", "3 pools"; pass `many` where the plural is not an added s. */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const countedActivities = (count: number): string => counted(count, "activity", "activities");

/** "45 min", "1 h", "1 h 30 min". */
export function minutesText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** "2 blocks · 60 min". */
export const blocksText = (blocks: number, blockMinutes: number): string =>
  `${counted(blocks, "block")} · ${blocks * blockMinutes} min`;

const MOST_NAMES = 30;
const LONGEST_NAME = 70;

/** "Run, Read and 3 more". */
export function namesText(records: readonly { name: string }[]): string {
  const names = records.slice(0, MOST_NAMES).map(({ name }) => shorten(name, LONGEST_NAME));
  return names.join(", ") + (records.length > MOST_NAMES ? ` and ${records.length - MOST_NAMES} more` : "");
}

/** A share from 0 to 1. Small shares keep a decimal so that they never read as zero. */
export function percentText(share: number): string {
  if (share > 0 && share < 0.001) return "<0.1%";
  return `${share < 0.01 ? Math.round(share * 1000) / 10 : Math.round(share * 100)}%`;
}

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

// Expo's native errors name the call that failed first, and the reason last.
const NATIVE_CALL = /^.*→ Caused by: /s;

export function causeOf(error: unknown): string {
  // AsyncStorage rejects with one error for each key, and a browser's QuotaExceededError can have no message.
  if (Array.isArray(error)) return causeOf(error[0]);
  return error instanceof Error ? error.message.replace(NATIVE_CALL, "") || error.name : String(error);
}
