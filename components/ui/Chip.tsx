import { createContext, type ReactNode, type Ref, use } from "react";
import { type LayoutChangeEvent, ScrollView, type ScrollViewInstance, View } from "react-native";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { Glyph, type GlyphName } from "./Glyph";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  /** What a screen reader says, if more than the label. */
  name?: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  chosen?: boolean;
  count?: number;
  icon?: GlyphName;
  disabled?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** In a strip a chip keeps to one line; elsewhere a long label wraps. */
const InStrip = createContext(false);

export function Chip({ label, name = label, role = "button", chosen = false, count, icon, ...touch }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inStrip = use(InStrip);
  const color = chosen ? colors.onChosen : colors.text;
  return (
    <Touch
      role={role}
      aria-label={name}
      aria-checked={role === "button" ? undefined : chosen}
      style={({ pressed }) => [
        styles.chip,
        inStrip && styles.inStrip,
        chosen && styles.chosen,
        pressed && styles.pressed,
      ]}
      {...touch}
    >
      {icon && <Glyph name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={inStrip ? 1 : undefined}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, chosen && styles.chosenCount]}>
          <Text variant="label" color={chosen ? paint.ink : colors.text}>
            {count}
          </Text>
        </View>
      )}
    </Touch>
  );
}

interface StripProps {
  children: ReactNode;
  /** A round button that stays in sight at the end. */
  pinned?: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipStrip({ children, pinned, ref }: StripProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.stripContent, !!pinned && styles.besidePinned]}
      >
        <InStrip value>{children}</InStrip>
      </ScrollView>
      {pinned && <View style={styles.pinned}>{pinned}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  inStrip: { maxWidth: 248 },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.chosen },
  pressed: { transform: [{ scale: 0.95 }] },
  count: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 24,
    minHeight: 24,
    marginEnd: -6,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  chosenCount: { backgroundColor: paint.gold },
  strip: { flexDirection: "row", marginHorizontal: -space.lg },
  // The chips slide away behind the round button.
  pinned: { justifyContent: "center", marginStart: -TOUCH / 2, paddingEnd: space.lg },
  besidePinned: { paddingEnd: TOUCH / 2 + space.sm },
  stripContent: { alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
}));
