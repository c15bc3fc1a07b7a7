import { countingDay } from "@/services/history/countingDay";
import { type Change, changeDevice } from "@/services/records/data";
import type { DeviceState } from "@/services/records/device";
import type { Day } from "@/services/time/days";
import { toggled } from "@/services/utils/lists";

export const sittingOutOn = ({ sittingOut }: DeviceState, day: Day): string[] =>
  sittingOut?.day === day ? sittingOut.activityIds : [];

/** Takes an activity off every wheel until the day ends, or puts it back. */
export const toggleSitOut: Change<string> = (data, activityId, { now }) => {
  const day = countingDay(now, data.settings);
  return changeDevice(data, {
    sittingOut: { day, activityIds: toggled(sittingOutOn(data.device, day), activityId) },
  });
};
