import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGestureConfig, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { leftToRight } from "@/components/art/leftToRight";
import { paint } from "@/constants/colors";
import { radius, space } from "@/constants/layout";
import { useFeedback } from "@/hooks/useFeedback";
import { Glyph } from "./Glyph";
import type { MenuItem } from "./Menu";
import { Text } from "./Text";
import { withVerticalScroll } from "./verticalScroll";

interface Props {
  /** Swiping to the right. */
  keep: MenuItem;
  /** Swiping to the left. */
  remove: MenuItem;
  /** Tells when a swipe starts and ends, so that the row can ignore the press that a mouse adds. */
  onSwiping: (swiping: boolean) => void;
  testID: string;
  children: ReactNode;
}

const THRESHOLD = 96;

function Action({ label, icon }: MenuItem) {
  return (
    <>
      <Glyph name={icon} color={paint.cream} />
      <Text variant="label" color={paint.cream}>
        {label}
      </Text>
    </>
  );
}

function Behind({ keep, remove, offset }: Pick<Props, "keep" | "remove"> & { offset: SharedValue<number> }) {
  const tint = useAnimatedStyle(() => ({
    opacity: offset.get() === 0 ? 0 : 1,
    backgroundColor: offset.get() > 0 ? paint.teal : paint.red,
  }));
  // A gesture is not mirrored in a right-to-left language, so its labels must not be.
  return (
    <Animated.View aria-hidden {...leftToRight} style={[styles.behind, leftToRight.style, tint]}>
      <Action {...keep} />
      <View style={styles.between} />
      <Action {...remove} />
    </Animated.View>
  );
}

/** A row that acts when it is let go past a threshold, which a haptic marks. */
export function SwipeRow({ keep, remove, onSwiping, testID, children }: Props) {
  const cue = useFeedback();
  const offset = useSharedValue(0);
  const [onKeep, onRemove] = [keep.onPress, remove.onPress];
  const markThreshold = () => cue("detent");
  // Most rows are never swiped, so what lies behind one is drawn only then.
  const [wasSwiped, setSwiped] = useState(false);
  function begin() {
    setSwiped(true);
    onSwiping(true);
  }

  const config: PanGestureConfig = {
    testID,
    activeOffsetX: [-14, 14],
    failOffsetY: [-12, 12],

    onActivate: () => {
      "worklet";
      scheduleOnRN(begin);
    },
    onUpdate: ({ translationX }) => {
      "worklet";
      if (Math.abs(translationX) >= THRESHOLD !== Math.abs(offset.get()) >= THRESHOLD)
        scheduleOnRN(markThreshold);
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      "worklet";
      const acts = !canceled && Math.abs(translationX) >= THRESHOLD;
      // The list reuses this row for another item once it acts, so it must be back in place at once.
      offset.set(acts ? 0 : withSpring(0));
      if (acts) scheduleOnRN(translationX > 0 ? onKeep : onRemove);
      scheduleOnRN(onSwiping, false);
    },
  };
  const pan = usePanGesture(withVerticalScroll(config));

  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {wasSwiped && <Behind keep={keep} remove={remove} offset={offset} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  between: { flex: 1 },
});
