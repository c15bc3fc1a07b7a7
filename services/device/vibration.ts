import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";
import type { Haptic } from "./types";

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => selectionAsync(),
  detent: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const vibrate = (haptic: Haptic) => PATTERNS[haptic]();
