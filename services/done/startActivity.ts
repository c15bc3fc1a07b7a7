import { resumed } from "@/services/focus/timer";
import { countingDay } from "@/services/history/countingDay";
import { type Change, changeDevice } from "@/services/records/data";
import { toInstant } from "@/services/time/days";
import { settleSpin } from "@/services/wheel/spinEvents";
import { type Origin, plannedMinutes, sourceOf } from "./finishActivity";

/** Starts the timer, in place of another activity's. The activity's own goes on with the time it has. */
export const startActivity: Change<Origin> = (data, origin, { now }) => {
  const { activityId, spinId } = origin;
  if (!data.activities.some(({ id }) => id === activityId)) return data;
  const own = data.device.timer?.activityId === activityId ? data.device.timer : undefined;
  const timer = own ?? {
    activityId,
    source: sourceOf(origin) ?? "manual",
    targetMinutes: plannedMinutes(data, origin),
    startedAt: toInstant(now),
    day: countingDay(now, data.settings),
    bankedMs: 0,
  };
  return changeDevice(settleSpin(data, { id: spinId, outcome: "started" }), {
    timer: {
      ...resumed(timer, now, countingDay(now, data.settings)),
      blockId: origin.blockId ?? own?.blockId,
    },
  });
};
