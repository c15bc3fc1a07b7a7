import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Arm } from "./Arm";
import { FACE, Face } from "./Face";
import { type Box, place, squareAround, WHEEL } from "./geometry";
import { Legs } from "./Legs";
import { bob } from "./loops";
import { type Mood, moods, type Pose } from "./moods";
import { Snore, Stars } from "./Ornaments";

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
  const beat = [StyleSheet.absoluteFill, animated && pose.beat.dip !== 0 && bob(pose.beat)];
  const crouch = {
    transform: [{ translateY: pose.crouch * unit }],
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
        {floor !== undefined && <Legs floor={floor} bow={pose.crouch} unit={unit} />}
        {pose.extra === "stars" && <Stars unit={unit} animated={animated} />}
        {pose.extra === "snore" && <Snore unit={unit} />}
        {moving(
          <>
            <Arm pose={pose} unit={unit} animated={animated} />
            <Arm pose={pose} unit={unit} animated={animated} mirrored />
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
