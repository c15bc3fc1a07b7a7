import { useApp } from "./useApp";
import { useFeedback } from "./useFeedback";

/** Returns `cheer`, for whenever an activity is marked done. */
export function useCheer() {
  const { analytics } = useApp();
  const cue = useFeedback();

  return function cheer() {
    analytics.track("activity_done");
    cue("success", "fanfare");
  };
}
