import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_FILES } from "./soundFiles";
import type { Sound } from "./types";

let players: Promise<Record<Sound, AudioPlayer>> | undefined;

async function preparePlayers() {
  // Mixes with the user's music, and obeys the silent switch.
  await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
  const create = (sound: Sound) => createAudioPlayer(SOUND_FILES[sound], { keepAudioSessionActive: true });
  return {
    ratchet: create("ratchet"),
    tick: create("tick"),
    bell: create("bell"),
    fanfare: create("fanfare"),
    longFanfare: create("longFanfare"),
  };
}

export async function playSound(sound: Sound) {
  players ??= preparePlayers().catch((error) => {
    // The next sound tries again.
    players = undefined;
    throw error;
  });
  const player = (await players)[sound];
  await player.seekTo(0);
  player.play();
}
