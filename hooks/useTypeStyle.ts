import { typeScale, type TypeVariant } from "@/constants/type";
import { SYSTEM_SCALES_TEXT } from "./useTextScale";
import { useTheme } from "./useTheme";

/** The font of a variant at the user's text size, and the cap to hand to the platform. */
export function useTypeStyle(variant: TypeVariant) {
  const { textScale } = useTheme();
  const { fontFamily, fontSize, lineHeight, maxScale } = typeScale[variant];
  const scale = SYSTEM_SCALES_TEXT ? 1 : Math.min(textScale, maxScale);
  return { font: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }, maxScale };
}
