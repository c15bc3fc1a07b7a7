import { activityMinutes } from "@/services/activities/length";
import { recordCompletion } from "@/services/history/completions";
import { type Change, changeDevice, currentBlockMinutes, dropTimer } from "@/services/records/data";
import type { FocusTimer } from "@/services/records/device";
import { MINUTE_MS, toInstant, twoDigits } from "@/services/time/days";

/** Worked out from a stored instant, so it is right after the app was killed. A clock set back adds nothing. */
export const elapsedMs = ({ bankedMs, runningSince }: FocusTimer, now: number): number =>
  bankedMs + (runningSince ? Math.max(0, now - Date.parse(runningSince)) : 0);

export const minutesSpent = (timer: FocusTimer, now: number): number =>
  Math.max(1, Math.round(elapsedMs(timer, now) / MINUTE_MS));

/** More than twice the planned time and more than an hour over it. */
export const seemsForgotten = (timer: FocusTimer, now: number): boolean =>
  minutesSpent(timer, now) > Math.max(timer.targetMinutes * 2, timer.targetMinutes + 60);

/** "24:30" while it counts down, "+3:05" after that. */
export function countdownText(timer: FocusTimer, now: number): string {
  const left = timer.targetMinutes * 60 - Math.floor(elapsedMs(timer, now) / 1000);
  const seconds = Math.abs(left);
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const leading = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${left < 0 ? "+" : ""}${leading}:${twoDigits(seconds % 60)}`;
}

export const startTimer: Change<Pick<FocusTimer, "activityId" | "source">> = (data, origin, { now }) => {
  const activity = data.activities.find(({ id }) => id === origin.activityId);
  if (!activity) return data;
  const targetMinutes = activityMinutes(activity, currentBlockMinutes(data));
  return changeDevice(data, {
    timer: { ...origin, targetMinutes, startedAt: toInstant(now), bankedMs: 0, runningSince: toInstant(now) },
  });
};

export const togglePause: Change<void> = (data, _, { now }) => {
  const { timer } = data.device;
  if (!timer) return data;
  const runningSince = timer.runningSince ? undefined : toInstant(now);
  return changeDevice(data, { timer: { ...timer, bankedMs: elapsedMs(timer, now), runningSince } });
};

/** With `forgotten`, the activity ended `minutes` after the start, which may have been on an earlier day. */
export const finishTimer: Change<{ minutes: number; forgotten?: boolean }> = (
  data,
  { minutes, forgotten },
  context,
) => {
  const { timer } = data.device;
  if (!timer) return data;
  const { activityId, source, startedAt } = timer;
  const at = forgotten ? Date.parse(startedAt) + minutes * MINUTE_MS : undefined;
  return recordCompletion(dropTimer(data), { activityId, source, minutes, at }, context);
};
