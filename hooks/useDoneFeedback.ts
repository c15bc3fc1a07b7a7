import { useApp } from "./useApp";
import { useFeedback } from "./useFeedback";

/** Returns `playDoneFeedback`, for whenever an activity is marked done. */
export function useDoneFeedback() {
  const { analytics } = useApp();
  const cue = useFeedback();

  return function playDoneFeedback() {
    analytics.track("activity_done");
    cue("success", "fanfare");
  };
}
