import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useForeground } from "@/hooks/useForeground";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { elapsedMs, minutesSpent, togglePause } from "@/services/focus/timer";
import { dropTimer } from "@/services/records/data";
import { MINUTE_MS } from "@/services/time/days";
import { useKeepScreenOn } from "./useKeepScreenOn";

export function useFocusTimer() {
  const { clock } = useApp();
  const { device, activities } = useData("device", "activities");
  const { finish } = useStartAndFinish();
  const perform = usePerform();
  const go = useGo();
  const foreground = useForeground();
  const [minutesSoFar, setMinutesSoFar] = useState<number>();

  const { timer } = device;
  const screenMaySleep = useKeepScreenOn(!!timer?.runningSince && foreground);

  function record({ isUnfinished }: { isUnfinished: boolean }) {
    setMinutesSoFar(undefined);
    if (timer) finish({ activityId: timer.activityId, isUnfinished }, go.tabs);
  }

  function discard() {
    perform(dropTimer, undefined, "Timer stopped");
    go.tabs();
  }

  return {
    timer,
    activity: activities.find(({ id }) => id === timer?.activityId),
    screenMaySleep,
    togglePause: () => perform(togglePause, undefined),
    finish: () => record({ isUnfinished: false }),
    recordSoFar: () => record({ isUnfinished: true }),
    /** Set while the user is asked whether to record a timer that they stop. */
    minutesSoFar,
    stop() {
      if (timer && elapsedMs(timer, clock.now()) >= MINUTE_MS)
        setMinutesSoFar(minutesSpent(timer, clock.now()));
      else discard();
    },
    discard,
    keepTiming: () => setMinutesSoFar(undefined),
  };
}
