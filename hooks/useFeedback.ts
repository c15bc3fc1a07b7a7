import type { Haptic, Sound } from "@/services/device/types";
import { useApp } from "./useApp";

/** Returns `cue`, which gives a haptic and a sound as far as the settings allow. */
export function useFeedback() {
  const { feedback, database, notices } = useApp();

  return function cue(haptic: Haptic, sound?: Sound) {
    const { hapticsOn, soundOn } = database.state.getState().data.settings;
    if (hapticsOn) void notices.attempt("Haptics failed", () => feedback.vibrate(haptic));
    if (sound && soundOn) void notices.attempt("A sound could not play", () => feedback.play(sound));
  };
}
