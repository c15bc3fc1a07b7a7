import { createContext, type ReactNode, type Ref, use } from "react";
import { type LayoutChangeEvent, ScrollView, type ScrollViewInstance, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { GlyphButton } from "./Button";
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

interface FilterProps extends Pick<Props, "label" | "name" | "onPress"> {
  /** Given while the filter is on. */
  onClear?: () => void;
}

/** A chip that opens a filter and names what is on, with a cross that clears it. */
export function FilterChip({ label, name, onPress, onClear }: FilterProps) {
  const styles = useStyles();
  return (
    <View style={styles.filter}>
      <Touch
        aria-label={name}
        onPress={onPress}
        style={({ pressed }) => [styles.chip, onClear && styles.besideClear, pressed && styles.pressed]}
      >
        <Glyph name="filter" size={16} />
        <Text variant="label">{label}</Text>
      </Touch>
      {onClear && <GlyphButton label="Clear filter" icon="x" onPress={onClear} style={styles.clear} />}
    </View>
  );
}

const FADE_WIDTH = 28;

/** Thickens to paper where the strip ends, and thins again so that it has no edge on a patterned ground. */
function StripFade() {
  const styles = useStyles();
  const { paper } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="strip-fade">
            <Stop offset={0} stopColor={paper} stopOpacity={0} />
            <Stop offset={0.46} stopColor={paper} />
            <Stop offset={0.54} stopColor={paper} />
            <Stop offset={1} stopColor={paper} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#strip-fade)" />
      </Svg>
    </View>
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
      {pinned && (
        <View style={styles.pinned}>
          <StripFade />
          {pinned}
        </View>
      )}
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
  filter: { alignSelf: "center", maxWidth: "100%" },
  besideClear: { paddingEnd: TOUCH - space.xs },
  clear: { position: "absolute", top: 0, bottom: 0, end: 0 },
  strip: { flexDirection: "row", marginHorizontal: -space.lg },
  pinned: { justifyContent: "center", paddingStart: space.xs, paddingEnd: space.lg },
  besidePinned: { paddingEnd: FADE_WIDTH },
  fade: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: -FADE_WIDTH,
    width: 2 * FADE_WIDTH,
    pointerEvents: "none",
  },
  stripContent: { alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
}));
