import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Arm } from "./Arm";
import { FACE, Face } from "./Face";
import { type Box, place, squareAround, WHEEL } from "./geometry";
import { Legs } from "./Legs";
import { bob, rattle } from "./loops";
import { type Mood, moods, type Pose } from "./moods";
import { Chimes, Notes } from "./Noises";
import { Snore, Stars } from "./Ornaments";

const EXTRAS = { stars: Stars, snore: Snore, notes: Notes, chimes: Chimes };
/** How far above the floor the hub is when it sits. */
const SEATED = 101;

interface Props {
  mood: Mood;
  /** The parent's box, and the points to a drawing unit. */
  stage: Box;
  unit: number;
  /** Where the shoes stand, in drawing units. Without it there are no legs. */
  floor?: number;
  animated: boolean;
  /** The disc, which fills the wheel's square. */
  children: ReactNode;
  /** A small pose needs a larger face to show its mood. */
  faceRadius?: number;
  /** Makes the wheel an image of this name for screen readers. */
  label?: string;
}

/** The wheel as a character: limbs behind the disc, a face on the hub. */
export function Character({
  mood,
  stage,
  unit,
  floor,
  animated: mayMove,
  children,
  faceRadius,
  label,
}: Props) {
  const pose: Pose = moods[mood];
  const square = [place(WHEEL, stage, unit), styles.untouchable];
  // It is drawn standing still first, so that its loops do not hold up the first frame.
  const animated = useDeferredValue(true, false) && mayMove;
  const motion = pose.rattle ? rattle(pose.rattle) : pose.beat.dip !== 0 && bob(pose.beat);
  const beat = [StyleSheet.absoluteFill, animated && motion];
  const lowered = pose.legs === "sitting" && floor !== undefined ? floor - SEATED : pose.crouch;
  const Extra = pose.extra && EXTRAS[pose.extra];
  const crouch = {
    transform: [{ translateY: lowered * unit }],
    transitionProperty: "transform" as const,
    transitionDuration: animated ? 160 : 0,
  };
  const moving = (parts: ReactNode) => (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, crouch]}>
      <Animated.View style={beat}>{parts}</Animated.View>
    </Animated.View>
  );
  return (
    <>
      <View style={square}>
        {floor !== undefined && <Legs floor={floor} pose={pose} unit={unit} animated={animated} />}
        {Extra && <Extra unit={unit} animated={animated} />}
        {moving(
          <>
            <Arm pose={pose} unit={unit} legless={floor === undefined} animated={animated} />
            <Arm pose={pose} unit={unit} legless={floor === undefined} animated={animated} mirrored />
          </>,
        )}
      </View>
      <View
        style={place(WHEEL, stage, unit)}
        {...(label && { testID: "wheel", accessible: true, role: "img", "aria-label": label })}
      >
        {moving(
          <>
            {children}
            <View style={place(faceRadius ? squareAround(faceRadius) : FACE, WHEEL, unit)}>
              <Face pose={pose} animated={animated} />
            </View>
          </>,
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
