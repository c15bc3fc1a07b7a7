import type { FocusTimer } from "@/services/records/device";
import { MINUTE_MS } from "@/services/time/days";
import { elapsedMs } from "./timer";

const targetMs = ({ targetMinutes }: FocusTimer) => targetMinutes * MINUTE_MS;

/** Below zero in extra time. */
export const leftMs = (timer: FocusTimer, now: number): number => targetMs(timer) - elapsedMs(timer, now);

/** When the planned time is up. A paused timer has no end yet. */
export const endOf = (timer: FocusTimer): number | undefined =>
  timer.runningSince ? Date.parse(timer.runningSince) + targetMs(timer) - timer.bankedMs : undefined;

/** The painted part of a dial, in whole degrees from the top: the time left, and after that the extra time. */
export function dialArc(timer: FocusTimer, now: number) {
  const gone = Math.floor((elapsedMs(timer, now) * 360) / targetMs(timer));
  return gone < 360 ? { from: gone, to: 360 } : { from: 0, to: Math.min(360, gone - 360) };
}
