import { countingDay } from "@/services/history/countingDay";
import { type Change, changeDevice } from "@/services/records/data";
import type { FocusTimer } from "@/services/records/device";
import { type Day, MINUTE_MS, toInstant, twoDigits } from "@/services/time/days";

/** Worked out from a stored instant, so it is right after the app was killed. A clock set back adds nothing. */
export const elapsedMs = ({ bankedMs, runningSince }: FocusTimer, now: number): number =>
  bankedMs + (runningSince ? Math.max(0, now - Date.parse(runningSince)) : 0);

export const minutesSpent = (timer: FocusTimer, now: number): number =>
  Math.max(1, Math.round(elapsedMs(timer, now) / MINUTE_MS));

/** More than twice the planned time and more than an hour over it. */
export const seemsForgotten = (timer: FocusTimer, now: number): boolean =>
  minutesSpent(timer, now) > Math.max(timer.targetMinutes * 2, timer.targetMinutes + 60);

const LONGEST_SITTING_MS = 6 * 60 * MINUTE_MS;

/** It belongs to an earlier day, and not to a sitting that has just run past that day's end. */
export const isLeftOver = (timer: FocusTimer, now: number, today: Day): boolean =>
  timer.day < today && now - Date.parse(timer.startedAt) > LONGEST_SITTING_MS;

/** "24:30" while it counts down, "+3:05" after that. */
export function countdownText(timer: FocusTimer, now: number): string {
  const left = timer.targetMinutes * 60 - Math.floor(elapsedMs(timer, now) / 1000);
  const seconds = Math.abs(left);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const leading = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${left < 0 ? "+" : ""}${leading}:${twoDigits(seconds % 60)}`;
}

/** The timer running. If it was paused, a new stretch begins, and it counts for `today`. */
export const resumed = (timer: FocusTimer, now: number, today: Day): FocusTimer =>
  timer.runningSince ? timer : { ...timer, runningSince: toInstant(now), day: today };

export const togglePause: Change<void> = (data, _, { now }) => {
  const { timer } = data.device;
  if (!timer) return data;
  const paused = { ...timer, bankedMs: elapsedMs(timer, now), runningSince: undefined };
  return changeDevice(data, {
    timer: timer.runningSince ? paused : resumed(timer, now, countingDay(now, data.settings)),
  });
};

/**
 * Banks a running timer's time once a minute, and at once if the clock has gone back since `lastSeen`.
 * It goes on from the present, so what the app has seen pass is never taken away.
 */
export const checkpointTimer: Change<number> = (data, lastSeen, { now }) => {
  const { timer } = data.device;
  if (!timer?.runningSince) return data;
  const since = Date.parse(timer.runningSince);
  if (now >= Math.max(lastSeen, since) && now - since < MINUTE_MS) return data;
  const bankedMs = elapsedMs(timer, Math.max(now, lastSeen));
  return changeDevice(data, { timer: { ...timer, bankedMs, runningSince: toInstant(now) } });
};
