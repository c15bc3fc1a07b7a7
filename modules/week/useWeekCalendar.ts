import { useState } from "react";
import { useBusyTimes, useReadBusyTimes } from "@/hooks/useBusyTimes";
import { useVisible } from "@/hooks/useData";
import type { Day } from "@/services/time/days";

/** The week's busy times as they are drawn, and `readBusy`, which a change calls first for the newest. */
export function useWeekCalendar(week: Day) {
  const { busy, allDay, error } = useBusyTimes(week);
  const read = useReadBusyTimes();
  const [readError, setReadError] = useState<string>();
  // Its cause is mended on another screen.
  if (!useVisible() && readError) setReadError(undefined);

  async function readBusy(firstDay: Day, days: number) {
    const fresh = await read(firstDay, days);
    setReadError(fresh.error);
    return fresh.busy;
  }

  return { busy, allDay, calendarError: readError ?? error, readBusy };
}
