import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { deviceFeedback } from "../feedback";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));

test("audio is set up until that works once, to mix with the user's music and obey the silent switch", async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockRejectedValueOnce(new Error("the session is busy"));
  await expect(deviceFeedback.play("ratchet")).rejects.toThrow("the session is busy");

  await Promise.all([deviceFeedback.play("tick"), deviceFeedback.play("tick")]);
  await deviceFeedback.play("bell");
  expect(player.play).toHaveBeenCalledTimes(3);
  expect(setAudioModeAsync.mock.calls).toEqual(
    Array(2).fill([{ interruptionMode: "mixWithOthers", playsInSilentMode: false }]),
  );
});
