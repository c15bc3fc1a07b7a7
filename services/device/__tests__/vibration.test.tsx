// This runs the library's own JavaScript, with only the native side replaced.
import { requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { vibrate } from "../vibration";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const haptics = {};
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === "ExpoHaptics" ? haptics : expo.requireOptionalNativeModule(name),
  };
});

/** The API level that each of Android's effects needs, as expo-haptics has them. It throws below that. */
const ADDED_IN = { "clock-tick": 1, "long-press": 1, "virtual-key": 1, confirm: 30 };

test.each([
  [29, "long-press"],
  [30, "confirm"],
])(
  "haptics come from the haptic engine and never the motor, also at API level %i",
  async (level, success) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(level);
    const felt = [];
    const feel = (effect) => felt.push(Platform.OS === "ios" ? effect : "motor");
    Object.assign(requireOptionalNativeModule("ExpoHaptics"), {
      impactAsync: feel,
      notificationAsync: feel,
      selectionAsync: () => feel("selection"),
      performHapticsAsync(effect) {
        if (level < ADDED_IN[effect]) throw new Error(`${effect} is not supported`);
        felt.push(effect);
      },
    });
    for (const haptic of ["tap", "tick", "detent", "success"]) await vibrate(haptic);
    expect(felt).toEqual(
      Platform.OS === "ios"
        ? ["light", "selection", "heavy", "success"]
        : ["virtual-key", "clock-tick", "long-press", success],
    );
  },
);
