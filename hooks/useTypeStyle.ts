import { StyleSheet, type TextStyle } from "react-native";
import { typeScale, type TypeVariant } from "@/constants/type";
import { SYSTEM_SCALES_TEXT } from "./useTextScale";
import { useTheme } from "./useTheme";

const fonts: Record<string, TextStyle & { fontSize: number; lineHeight: number }> = {};

/** A browser works out a sheet's style once, and a plain object's for every text. */
function fontOf(variant: TypeVariant, scale: number) {
  const { fontFamily, fontSize, lineHeight } = typeScale[variant];
  return (fonts[`${variant} ${scale}`] ??= StyleSheet.create({
    font: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
  }).font);
}

/** The font of a variant at the user's text size, and the cap to hand to the platform. */
export function useTypeStyle(variant: TypeVariant) {
  const { textScale } = useTheme();
  const { maxScale } = typeScale[variant];
  return { font: fontOf(variant, SYSTEM_SCALES_TEXT ? 1 : Math.min(textScale, maxScale)), maxScale };
}
