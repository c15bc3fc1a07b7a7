import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { Circle, Path } from "react-native-svg";
import { Character } from "@/components/art/Character";
import { Drawing } from "@/components/art/Drawing";
import { type Box, place, WHEEL } from "@/components/art/geometry";
import { leftToRight } from "@/components/art/leftToRight";
import { Spotlight } from "@/components/art/Spotlight";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { COLUMN, space } from "@/constants/layout";
import { turnedTo } from "@/constants/motion";
import { useAnimated } from "@/hooks/useAnimated";
import { useTheme } from "@/hooks/useTheme";
import { countedActivities } from "@/services/text/wording";
import { sliceAtPointer } from "@/services/wheel/slices";
import { Disc } from "./Disc";
import { Lever } from "./Lever";
import { swapMotion } from "./spinMotion";
import { clearOfCard, fitStage } from "./stageLayout";
import type { SpinState } from "./useSpinState";
import { SIGN_HEIGHT, WheelSign } from "./WheelSign";

// In points. The chrome is what the header, the chips and the tab bar take, until the room is measured.
const LEAST_HEIGHT = 170;
const USUAL_CHROME = 290;

const POINTER: Box = [-13, -117, 26, 36];

/** Above the lever's knob. Its word does not shrink with the drawing. */
const hintBox = (unit: number): Box => [123 - 30 / unit, -92 - 28 / unit, 60 / unit, 28 / unit];

interface Props {
  state: SpinState;
  /** How far down the stage's parent the result card begins, while there is one. */
  cardTop?: number;
}

/** The sign, the character with its disc and pointer, and the lever. */
export function Stage({ state, cardTop = Infinity }: Props) {
  const { segments, activeSpin, rotation, isBlocked, isTurning } = state;
  const animated = useAnimated();
  const { isDark } = useTheme();
  const window = useWindowDimensions();
  const [room, setRoom] = useState({
    y: 0,
    width: Math.min(window.width, COLUMN),
    height: Math.max(LEAST_HEIGHT, window.height - USUAL_CHROME),
  });
  const blockedFrame = segments.length > 0 ? "lastOne" : "empty";
  const layout = fitStage(room, isBlocked ? blockedFrame : "spinning", SIGN_HEIGHT);
  const { unit, floor, stage, headroom } = layout;
  const { translateY, scale, keepsSign } = clearOfCard(layout, room.height, cardTop - room.y);
  const lightTop = stage[1] - (headroom > 0 ? 34 : 8);
  const lightBottom = (floor ?? (isBlocked ? 111 : 130)) + 21;
  const motion = isTurning && animated ? activeSpin?.motion : undefined;
  const underPointer = sliceAtPointer(segments, rotation);

  return (
    <View
      style={[styles.room, isBlocked && styles.blockedRoom]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)}
    >
      <View {...leftToRight} style={[styles.centered, leftToRight.style]}>
        <Animated.View
          style={{
            width: stage[2] * unit,
            height: stage[3] * unit,
            marginTop: headroom,
            transform: [{ translateY }, { scale }],
            transitionProperty: "transform",
            transitionDuration: animated ? 220 : 0,
          }}
        >
          <Spotlight box={[-175, lightTop, 365, lightBottom - lightTop]} stage={stage} unit={unit} />
          <Character
            mood={state.mood}
            stage={stage}
            unit={unit}
            floor={floor}
            faceRadius={segments.length === 0 ? 54 : undefined}
            animated={animated}
            label={`${state.pool?.name ?? "Empty"} wheel, ${countedActivities(segments.length)}`}
          >
            <Animated.View style={[StyleSheet.absoluteFill, state.swapping && animated && swapMotion]}>
              <Animated.View
                testID="disc"
                renderToHardwareTextureAndroid={!!motion}
                style={[StyleSheet.absoluteFill, turnedTo(rotation), motion?.disc]}
              >
                {/* Names are turned upright for the stop at full speed, where it cannot be seen. */}
                <Disc
                  segments={segments}
                  unit={unit}
                  restingAt={activeSpin?.phase === "windUp" ? activeSpin.from : rotation}
                />
              </Animated.View>
            </Animated.View>
            <Animated.View style={[place(POINTER, WHEEL, unit), styles.pointer, motion?.pointer]}>
              <Drawing box={POINTER} line={2.4}>
                <Path
                  d="M0-83C-5-91-10.5-97-10.5-104.5a10.5 10.5 0 0 1 21 0C10.5-97 5-91 0-83Z"
                  fill={paint.gold}
                />
                <Circle cy={-104.5} r={1.6} fill={paint.ink} />
              </Drawing>
            </Animated.View>
          </Character>
          {headroom > 0 && (
            <View
              style={[
                styles.sign,
                !keepsSign && styles.unseen,
                { left: (-stage[0] - 78) * unit, width: 156 * unit },
              ]}
            >
              <WheelSign name={underPointer?.activity.name ?? ""} motion={motion?.sign} />
            </View>
          )}
          {state.mood === "idle" && (
            <View aria-hidden style={[place(hintBox(unit), stage, unit), styles.hint]}>
              <Text variant="sign" tone="accent" color={isDark ? paint.white : undefined}>
                Pull!
              </Text>
            </View>
          )}
          <Lever stage={stage} unit={unit} busy={isTurning} onHold={state.setBracing} onPull={state.pull} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: LEAST_HEIGHT, marginHorizontal: -space.lg },
  blockedRoom: { minHeight: 96 },
  centered: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  sign: { position: "absolute", top: -SIGN_HEIGHT, pointerEvents: "none" },
  unseen: { opacity: 0 },
  pointer: { transformOrigin: "50% 35%" },
  hint: { alignItems: "center", justifyContent: "flex-end" },
});
