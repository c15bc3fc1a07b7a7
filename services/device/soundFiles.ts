import type { Sound } from "./types";

/** Made by scripts/make-sounds.mjs. */
export const SOUND_FILES: Record<Sound, number> = {
  ratchet: require("@/assets/sounds/ratchet.wav"),
  tick: require("@/assets/sounds/tick.wav"),
  bell: require("@/assets/sounds/bell.wav"),
  fanfare: require("@/assets/sounds/fanfare.wav"),
  longFanfare: require("@/assets/sounds/longFanfare.wav"),
};
