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

/** A week's busy times, read again when the app or the screen comes back. Empty while "Keep clear" is off. */
export function useBusyTimes(week: Day): BusyTimes {
  const { calendar, database } = useApp();
  const isOn = useSelected(({ device }) => !!device.keepClear);
  const ignored = useSelected(({ device }) => device.ignoredCalendarIds);
  const [isVisible, isForeground] = [useVisible(), useForeground()];
  const [last, setLast] = useState<{ week: Day; times: BusyTimes }>();

  useEffect(() => {
    if (!isOn || !isVisible || !isForeground) return undefined;
    let isWanted = true;
    void readBusyTimes(calendar, database.state.getState().data, { firstDay: week, days: 7 }).then(
      (times) => isWanted && setLast({ week, times }),
    );
    return () => {
      isWanted = false;
    };
  }, [calendar, database, week, isOn, ignored, isVisible, isForeground]);

  return isOn && last?.week === week ? last.times : NO_BUSY_TIMES;
}
