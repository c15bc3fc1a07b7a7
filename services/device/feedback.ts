import { playSound } from "./sounds";
import type { Feedback } from "./types";
import { vibrate } from "./vibration";

export const deviceFeedback: Feedback = {
  vibrate: (haptic) => vibrate(haptic),
  play: (sound) => playSound(sound),
};
