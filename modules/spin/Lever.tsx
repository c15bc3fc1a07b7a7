import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path, Rect } from "react-native-svg";
import { Drawing } from "@/components/art/Drawing";
import { type Box, place } from "@/components/art/geometry";
import { paint } from "@/constants/colors";
import { TOUCH } from "@/constants/layout";
import { DETENT, handleAt } from "@/services/wheel/lever";
import { type LeverEvents, useLever } from "./useLever";

// In drawing units. A full drag is as long as the lever is tall.
const X = 123;
const TRAVEL = 190;
const KNOB_Y = -74;
const PIVOT_Y = 44;
const LEVER: Box = [X - 19, KNOB_Y - 17, 38, TRAVEL];
const BRACKET: Box = [96, 34, 16, 9];
const KNOB: Box = [X - 17, KNOB_Y - 17, 34, 34];
const ROD: Box = [X - 4, KNOB_Y, 8, PIVOT_Y - KNOB_Y];
const DETENT_Y = KNOB_Y + handleAt(DETENT) * TRAVEL;

export function Lever({ stage, unit, ...events }: LeverEvents & { stage: Box; unit: number }) {
  const { pull, drag, tap } = useLever(TRAVEL * unit, events);

  // The knob swings towards the viewer on its way down, so it grows; the rod is seen ever shorter.
  const knob = useAnimatedStyle(() => ({
    transform: [
      { translateY: handleAt(pull.get()) * TRAVEL * unit },
      { scale: 1 + 0.18 * Math.sin(Math.PI * pull.get()) },
    ],
  }));
  const rod = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 - (handleAt(pull.get()) * TRAVEL) / (PIVOT_Y - KNOB_Y) }],
  }));

  const spare = Math.max(0, TOUCH / unit - LEVER[2]) / 2;
  const reach: Box = [LEVER[0] - spare, LEVER[1], LEVER[2] + 2 * spare, LEVER[3]];
  return (
    <>
      <View style={[place(BRACKET, stage, unit), styles.bracket]} />
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={place(reach, stage, unit)}>
          <Pressable
            role="button"
            aria-label="Pull the lever"
            aria-busy={events.busy}
            onPress={tap}
            style={styles.fill}
          >
            <Drawing box={reach} line={2.4}>
              <Rect x={X - 13} y={0} width={26} height={97} rx={13} fill={paint.teal} />
              <Path d={`M${X} 12V86`} strokeWidth={9} />
              <Path
                d={`M${X - 10} ${DETENT_Y}h3M${X + 7} ${DETENT_Y}h3`}
                stroke={paint.gold}
                strokeWidth={2}
              />
            </Drawing>
            <Animated.View style={[place(ROD, reach, unit), styles.rod, { borderWidth: 1.8 * unit }, rod]} />
            <Animated.View style={[place(KNOB, reach, unit), knob]}>
              <Drawing box={KNOB} line={2.4}>
                <Circle cx={X} cy={KNOB_Y} r={15.5} fill={paint.red} />
                <Path d={`M${X - 9} ${KNOB_Y - 2}q1-6 7-7`} stroke={paint.cream} />
              </Drawing>
            </Animated.View>
          </Pressable>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, borderRadius: 24 },
  bracket: { backgroundColor: paint.ink },
  rod: { borderRadius: 6, borderColor: paint.ink, backgroundColor: paint.steel, transformOrigin: "50% 100%" },
});
