import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import type { Haptic } from "./types";

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => selectionAsync(),
  detent: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

// An effect that is newer than the phone throws. Only Confirm can be.
const CONFIRM_API_LEVEL = 30;

const androidEffects = (apiLevel: number): Record<Haptic, AndroidHaptics> => ({
  tap: AndroidHaptics.Virtual_Key,
  tick: AndroidHaptics.Clock_Tick,
  detent: AndroidHaptics.Long_Press,
  success: apiLevel >= CONFIRM_API_LEVEL ? AndroidHaptics.Confirm : AndroidHaptics.Long_Press,
});

/** On Android the patterns would run the vibration motor, which blurs the wheel's ticks into a buzz. */
export const vibrate = (haptic: Haptic) =>
  Platform.OS === "android"
    ? performAndroidHapticsAsync(androidEffects(Platform.Version)[haptic])
    : PATTERNS[haptic]();
