import { createContext, use } from "react";
import { StyleSheet, type TextStyle } from "react-native";
import { type Palette, palettes } from "@/constants/colors";

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The system's text size; 1 is the usual. */
  textScale: number;
  reduceMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  colors: palettes.light,
  isDark: false,
  textScale: 1,
  reduceMotion: false,
});

export const useTheme = () => use(ThemeContext);

/** True when text is so large that things side by side should stack. */
export const useLargeText = () => useTheme().textScale > 1.3;

/** Makes a hook for styles that depend on the palette. Each palette's sheet is built once. */
export function themedStyles<T extends Record<string, TextStyle>>(build: (colors: Palette) => T) {
  const sheets = new Map<Palette, T>();
  const sheetFor = (colors: Palette): T => {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors) as T;
  };
  return function useStyles() {
    "use no memo";
    return sheetFor(useTheme().colors);
  };
}
