import { useEffect, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { palettes } from "@/constants/colors";
import { useTextScale } from "./useTextScale";
import type { Theme } from "./useTheme";

/** Follows the system's appearance, text size and Reduce Motion. */
export function useSystemTheme(): Theme {
  const isDark = useColorScheme() === "dark";
  const textScale = useTextScale();
  const [reduceMotion, setReduceMotion] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduceMotion);
    return () => subscription?.remove();
  }, []);

  return { colors: isDark ? palettes.dark : palettes.light, isDark, textScale, reduceMotion };
}
