import { Text as PlatformText, type TextProps } from "react-native";
import type { TypeVariant } from "@/constants/type";
import { useTheme } from "@/hooks/useTheme";
import { useTypeStyle } from "@/hooks/useTypeStyle";

export type Tone = "text" | "muted" | "accent" | "success";

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  /** For text on a coloured fill; wins over `tone`. */
  color?: string;
  center?: boolean;
  /** Makes it a heading of this rank. */
  level?: 1 | 2;
}

const EYEBROW = { textTransform: "uppercase", letterSpacing: 1.5 } as const;

export function Text({ variant = "body", tone = "text", color, center, level, style, ...rest }: Props) {
  const { colors } = useTheme();
  const { font, maxScale } = useTypeStyle(variant);
  return (
    <PlatformText
      maxFontSizeMultiplier={maxScale}
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        font,
        { color: color ?? colors[tone], textAlign: center ? "center" : "left", flexShrink: 1 },
        variant === "eyebrow" && EYEBROW,
        style,
      ]}
      {...rest}
    />
  );
}
