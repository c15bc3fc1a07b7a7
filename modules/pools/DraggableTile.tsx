import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Glyph } from "@/components/ui/Glyph";
import { TOUCH } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import type { Pool } from "@/services/records/activity";
import { ORIGIN, type TileDrag } from "./useTileDrag";

interface Props {
  pool: Pool;
  drag: TileDrag;
  hasGrip: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A cell of the grid with a grip to drag it by. The grip leaves the rest of the tile free for scrolling. */
export function DraggableTile({
  pool: { id, name },
  drag: { held, hover, drop, measure },
  hasGrip,
  style,
  children,
}: Props) {
  const { colors, reduceMotion } = useTheme();
  const moved = useSharedValue(ORIGIN);

  const pan = usePanGesture({
    testID: `grip ${name}`,
    minDistance: 2,
    onUpdate: ({ translationX: x, translationY: y }) => {
      "worklet";
      moved.set({ x, y });
      scheduleOnRN(hover, id, { x, y });
    },
    onDeactivate: ({ translationX: x, translationY: y, canceled }) => {
      "worklet";
      moved.set({ x: 0, y: 0 });
      scheduleOnRN(drop, id, canceled ? undefined : { x, y });
    },
  });

  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: moved.get().x }, { translateY: moved.get().y }],
  }));
  const isHeld = held?.poolId === id;
  const shift = held?.shifts.get(id) ?? ORIGIN;
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout)}
      style={[
        style,
        {
          zIndex: isHeld ? 1 : 0,
          transform: [{ translateX: shift.x }, { translateY: shift.y }],
          transitionProperty: "transform",
          transitionDuration: held && !reduceMotion ? 180 : 0,
        },
      ]}
    >
      <Animated.View style={[styles.fill, following]}>
        {children}
        {hasGrip && (
          <GestureDetector gesture={pan}>
            <View aria-hidden collapsable={false} testID={`grip ${name}`} style={styles.grip}>
              <Glyph name="move" size={16} color={colors.muted} />
            </View>
          </GestureDetector>
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  grip: {
    position: "absolute",
    top: 0,
    left: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
  },
});
