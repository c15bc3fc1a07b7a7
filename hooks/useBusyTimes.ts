import { useEffect, useState } from "react";
import { type BusyTimes, NO_BUSY_TIMES, readBusyTimes } from "@/services/calendar/busyTimes";
import type { Day } from "@/services/time/days";
import { useApp } from "./useApp";
import { useSelected, useVisible } from "./useData";
import { useForeground } from "./useForeground";

/** Returns a function that reads the calendar's busy times afresh. It never rejects. */
export function useReadBusyTimes(): (firstDay: Day, days: number) => Promise<BusyTimes> {
  const { calendar, database } = useApp();
  return (firstDay, days) => readBusyTimes(calendar, database.state.getState().data, { firstDay, days });
}

/** Busy times from a day on, read again when the app or the screen comes back. Empty while "Keep clear" is off. */
export function useBusyTimes(firstDay: Day, days = 7): BusyTimes {
  const { calendar, database } = useApp();
  const isOn = useSelected(({ device }) => !!device.keepClear);
  const ignored = useSelected(({ device }) => device.ignoredCalendarIds);
  const [isVisible, isForeground] = [useVisible(), useForeground()];
  const [last, setLast] = useState<{ firstDay: Day; times: BusyTimes }>();

  useEffect(() => {
    if (!isOn || !isVisible || !isForeground) return undefined;
    let isWanted = true;
    void readBusyTimes(calendar, database.state.getState().data, { firstDay, days }).then(
      (times) => isWanted && setLast({ firstDay, times }),
    );
    return () => {
      isWanted = false;
    };
  }, [calendar, database, firstDay, days, isOn, ignored, isVisible, isForeground]);

  return isOn && last?.firstDay === firstDay ? last.times : NO_BUSY_TIMES;
}
