import { View } from "react-native";
import Animated from "react-native-reanimated";
import { leftToRight } from "@/components/art/leftToRight";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { Stack } from "./Stack";
import { TitleAndDetail } from "./TitleAndDetail";
import { Touch } from "./Touch";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack gap="none" grow>
        <TitleAndDetail title={label} detail={hint} />
      </Stack>
      <View {...leftToRight} style={[styles.track, leftToRight.style, value && styles.on]}>
        <Animated.View
          style={[
            styles.knob,
            {
              transform: [{ translateX: value ? 20 : 0 }],
              transitionProperty: "transform",
              transitionDuration: reduceMotion ? 0 : 140,
            },
          ]}
        />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: TOUCH },
  pressed: { opacity: 0.7 },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  on: { backgroundColor: paint.teal },
  knob: {
    width: 23,
    height: 23,
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: paint.ink,
    backgroundColor: paint.cream,
  },
}));
