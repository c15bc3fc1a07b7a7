import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { cubicBezier } from "react-native-reanimated";
import { stroke } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { useTheme } from "@/hooks/useTheme";
import { Touch, type TouchProps } from "./Touch";

interface Props extends Omit<TouchProps, "children" | "style"> {
  children: ReactNode;
  fill?: string;
  corner: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
}

const SPRING_BACK = cubicBezier(0.3, 2.2, 0.5, 1);

/** An outlined surface on a hard shadow. It sinks into the shadow when pressed, and springs back. */
export function Raised({ children, fill, corner, style, faceStyle, ...touch }: Props) {
  const { colors, reduceMotion } = useTheme();
  const face = { backgroundColor: fill ?? colors.card, borderColor: colors.outline, borderRadius: corner };
  return (
    <Touch
      style={[styles.whole, { borderRadius: corner }, touch.disabled && styles.disabled, style]}
      {...touch}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.shadow, { backgroundColor: colors.shadow, borderRadius: corner }]} />
          <Animated.View
            style={[
              styles.face,
              face,
              faceStyle,
              {
                transform: [{ translateY: pressed ? drop.control : 0 }],
                transitionProperty: "transform",
                transitionDuration: pressed || reduceMotion ? 40 : 240,
                transitionTimingFunction: SPRING_BACK,
              },
            ]}
          >
            {children}
          </Animated.View>
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  whole: { paddingBottom: drop.control },
  shadow: { position: "absolute", top: drop.control, right: 0, bottom: 0, left: 0 },
  face: { borderWidth: stroke.regular },
  disabled: { opacity: 0.45 },
});
