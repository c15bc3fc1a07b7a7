import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { paint } from "@/constants/colors";
import { radius, space, TOUCH } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Glyph, type GlyphName } from "./Glyph";
import { Raised } from "./Raised";
import { Text } from "./Text";
import { Touch } from "./Touch";

const KINDS = {
  main: { fill: paint.red, color: paint.cream },
  gold: { fill: paint.gold, color: paint.ink },
  plain: { fill: undefined, color: undefined },
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: GlyphName;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

/** With `grow`, buttons in a wrapping row share its width. */
export function Button({ label, kind = "plain", icon, grow, style, ...touch }: Props & { grow?: boolean }) {
  const { fill, color } = KINDS[kind];
  return (
    <Raised
      aria-label={label}
      fill={fill}
      corner={radius.md}
      style={[styles.fitted, grow && styles.grow, style]}
      faceStyle={styles.face}
      {...touch}
    >
      {icon && <Glyph name={icon} size={18} color={color} />}
      <Text variant="button" color={color} center>
        {label}
      </Text>
    </Raised>
  );
}

/** A round button that shows only its icon; `label` is its name. */
export function RoundButton({ label, kind = "plain", icon, size = TOUCH, ...touch }: RoundProps) {
  const { fill, color } = KINDS[kind];
  const face = { width: size, height: size };
  return (
    <Raised aria-label={label} fill={fill} corner={size / 2} faceStyle={[styles.centered, face]} {...touch}>
      <Glyph name={icon} size={size * 0.45} color={color} />
    </Raised>
  );
}

type RoundProps = Props & { icon: GlyphName; size?: number };

/** A second-rank action: words alone. */
export function TextButton({
  label,
  color,
  style,
  ...touch
}: Omit<Props, "kind" | "icon"> & { color?: string }) {
  return (
    <Touch
      style={({ pressed }) => [
        styles.bare,
        styles.fitted,
        (pressed || touch.disabled) && styles.dimmed,
        style,
      ]}
      {...touch}
    >
      <Text variant="label" tone="accent" color={color} center>
        {label}
      </Text>
    </Touch>
  );
}

/** A second-rank action: an icon alone. */
export function GlyphButton({ label, icon, color, style, ...touch }: RoundProps & { color?: string }) {
  const { colors } = useTheme();
  return (
    <Touch
      aria-label={label}
      style={({ pressed }) => [styles.bare, (pressed || touch.disabled) && styles.dimmed, style]}
      {...touch}
    >
      <Glyph name={icon} color={color ?? colors.text} />
    </Touch>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  centered,
  fitted: { maxWidth: "100%" },
  grow: { flexGrow: 1 },
  face: {
    ...centered,
    flexDirection: "row",
    gap: space.sm,
    minHeight: TOUCH + 4,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  bare: {
    ...centered,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  dimmed: { opacity: 0.4 },
});
