import { Text as PlatformText, type TextProps } from "react-native";
import type { TypeVariant } from "@/constants/type";
import { themedStyles } from "@/hooks/useTheme";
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

export function Text({ variant = "body", tone = "text", color, center, level, style, ...rest }: Props) {
  const styles = useStyles();
  const { font, maxScale } = useTypeStyle(variant);
  return (
    <PlatformText
      maxFontSizeMultiplier={maxScale}
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        font,
        center ? styles.centered : styles.plain,
        color ? { color } : styles[tone],
        variant === "eyebrow" && styles.eyebrow,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  plain: { textAlign: "left", flexShrink: 1 },
  centered: { textAlign: "center", flexShrink: 1 },
  eyebrow: { textTransform: "uppercase", letterSpacing: 1.5 },
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  success: { color: colors.success },
}));
