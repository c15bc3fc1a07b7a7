import { StyleSheet, View } from "react-native";
import Animated, { cubicBezier } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { Drawing } from "./Drawing";
import { type Box, place, squareAround, WHEEL } from "./geometry";
import { sway } from "./loops";
import type { Pose } from "./moods";

// Each part is a square around its joint, so turning the view turns the joint.
const LIMB = squareAround(60);
const HAND = squareAround(40);
const ON_RIM: Box = [-60, 32, 120, 120];
const AT_WRIST: Box = [-40, 8, 80, 80];
const BEHIND_BACK = { bend: -170, wrist: 0, swing: 0 };
const OVERSHOOT = cubicBezier(0.3, 1.5, 0.5, 1);

const FINGERS = "M-5 17L-10 30M0 18V34M5 17L9 31M7 12L17 18";

function Glove() {
  return (
    <Drawing box={HAND}>
      <Path d={FINGERS} strokeWidth={11} />
      <Path d="M-7 4Q-14 14-9 21H9Q13 13 7 4Z" fill={paint.white} />
      <Path d={FINGERS} stroke={paint.white} strokeWidth={7} />
      <Path d="M-4 10L-5 17M0 10V18M4 10L5 17" strokeWidth={1.3} />
      <Path d="M-8-2H8a3 3 0 0 1 0 7H-8a3 3 0 0 1 0-7Z" fill={paint.white} />
    </Drawing>
  );
}

/** A hose arm with its glove. It fills the wheel's square, and reaches out of it. */
export function Arm({ pose, unit, mirrored, legless, animated }: Props) {
  const posed = (mirrored && pose.rightArm) || pose.arm;
  const arm = legless && posed.bend < 0 ? { ...posed, ...BEHIND_BACK } : posed;
  const beat = { ...pose.beat, swing: arm.swing ?? pose.beat.swing };
  const joint = (degrees: number, ms: number) => ({
    transform: [{ rotate: `${degrees}deg` }],
    transitionProperty: "transform" as const,
    transitionDuration: animated ? Math.min(ms, beat.ms) : 0,
    transitionTimingFunction: OVERSHOOT,
  });
  const lag = mirrored ? 0.1 : 0;
  const swings = animated && beat.swing > 0;
  return (
    <View style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>
      <Animated.View style={[StyleSheet.absoluteFill, joint(arm.shoulder, 420)]}>
        <Animated.View style={[place(ON_RIM, WHEEL, unit), joint(arm.bend, 520)]}>
          <Animated.View style={[StyleSheet.absoluteFill, swings && sway(beat, lag)]}>
            <Drawing box={LIMB} line={8}>
              <Path d="M0 0Q-15 26 0 48" />
            </Drawing>
            <Animated.View style={[place(AT_WRIST, LIMB, unit), joint(arm.wrist, 640)]}>
              <Animated.View style={[StyleSheet.absoluteFill, swings && sway(beat, lag + 0.2)]}>
                <Glove />
              </Animated.View>
            </Animated.View>
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

interface Props {
  pose: Pose;
  unit: number;
  mirrored?: boolean;
  /** With no room for legs, an arm that would hang goes behind the back. */
  legless: boolean;
  animated: boolean;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
