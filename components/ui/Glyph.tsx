import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps } from "react";
import { useTheme } from "@/hooks/useTheme";

export type GlyphName = ComponentProps<typeof Feather>["name"];

/** A control's icon. The control carries the name, so this is hidden from screen readers. */
export function Glyph({ name, size = 20, color }: { name: GlyphName; size?: number; color?: string }) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
