import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useDoneFeedback } from "@/hooks/useDoneFeedback";
import { useForeground } from "@/hooks/useForeground";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { finishTimer, minutesSpent, seemsForgotten, togglePause } from "@/services/focus/timer";
import { dropTimer } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { useKeepScreenOn } from "./useKeepScreenOn";

export function useFocusTimer() {
  const { clock } = useApp();
  const playDoneFeedback = useDoneFeedback();
  const { device, activities } = useData("device", "activities");
  const perform = usePerform();
  const go = useGo();
  const foreground = useForeground();
  const [doubtedMinutes, setDoubtedMinutes] = useState<number>();
  const { timer } = device;
  const activity = activities.find(({ id }) => id === timer?.activityId);

  const screenMaySleep = useKeepScreenOn(!!timer?.runningSince && foreground);

  function record(minutes: number, forgotten?: boolean) {
    setDoubtedMinutes(undefined);
    perform(finishTimer, { minutes, forgotten }, `Done: ${activity?.name}, ${minutesText(minutes)}`);
    playDoneFeedback();
    go.tabs();
  }

  return {
    timer,
    activity,
    screenMaySleep,
    /** Set while the user is asked about a timer that seems forgotten. */
    doubtedMinutes,
    keepTiming: () => setDoubtedMinutes(undefined),
    record,
    togglePause: () => perform(togglePause, undefined),
    finish() {
      if (!timer) return;
      const minutes = minutesSpent(timer, clock.now());
      if (seemsForgotten(timer, clock.now())) setDoubtedMinutes(minutes);
      else record(minutes);
    },
    giveUp() {
      perform(dropTimer, undefined, "Timer given up");
      go.tabs();
    },
  };
}
