import { DAY_MINUTES } from "./clockTime";

/** Reads a typed number of minutes, or says why it will not do. */
export function readMinutes(text: string, most = DAY_MINUTES): { minutes?: number; error?: string } {
  const minutes = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return minutes >= 1 && minutes <= most ? { minutes } : { error: `type whole minutes, from 1 to ${most}` };
}
