import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { SOUND_FILES } from "./soundFiles";
import { soundSource } from "./soundSource";
import type { Sound } from "./types";

let players: Promise<Record<Sound, AudioPlayer>> | undefined;

async function preparePlayers() {
  // Mixes with the user's music, and obeys the silent switch.
  await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
  const entries = Object.entries(SOUND_FILES).map(async ([sound, file]) => [
    sound,
    createAudioPlayer(await soundSource(file), { keepAudioSessionActive: true }),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Record<Sound, AudioPlayer>;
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
