import { View } from "react-native";
import Animated from "react-native-reanimated";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useLargeText, useTheme } from "@/hooks/useTheme";
import { Chip } from "./Chip";
import { Inline } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice of a few, with a thumb that slides. In large text the choices wrap as chips instead. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  const { colors, reduceMotion } = useTheme();
  const at = options.findIndex((option) => option.value === value);

  if (useLargeText()) return <ChipChoice label={label} options={options} value={value} onChange={onChange} />;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {/* The thumb is pushed along a row, so it is mirrored whenever the choices are. */}
      <View style={styles.rail}>
        <Animated.View
          style={{
            width: `${(100 * at) / options.length}%`,
            transitionProperty: "width",
            transitionDuration: reduceMotion ? 0 : 160,
          }}
        />
        <View testID="thumb" style={[styles.thumb, { width: `${100 / options.length}%` }]} />
      </View>
      {options.map((option, index) => (
        <Touch
          key={option.label}
          role="radio"
          aria-checked={index === at}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
          <Text variant="label" center color={index === at ? colors.onChosen : colors.text}>
            {option.label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

/** One choice of many, as chips that wrap. */
export function ChipChoice<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  rail: { position: "absolute", inset: 0, flexDirection: "row" },
  thumb: {
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.chosen,
  },
  option: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  pressed: { opacity: 0.6 },
}));
