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
import type { SpinState } from "./useSpinState";
import { SIGN_HEIGHT, WheelSign } from "./WheelSign";

// In drawing units. The legs grow or shrink first, so a short screen keeps as much wheel as it can.
const TOP = -117;
const FLOOR = { lowest: 132, highest: 176 };
const BELOW_FLOOR = 10;
const POINTER: Box = [-13, -117, 26, 36];
const HINT: Box = [98, -114, 50, 22];

/** In points. Without the sign, raised hands still need room below the chips. */
const GLOVE_ROOM = 20;

function fit(room: { width: number; height: number }, isBlocked: boolean) {
  // A shrug needs elbow room.
  const [left, width] = isBlocked ? [-152, 304] : [-112, 260];
  const headroom = isBlocked ? GLOVE_ROOM : SIGN_HEIGHT;
  const height = room.height - headroom;
  const unit = Math.min(room.width / width, height / (FLOOR.lowest + BELOW_FLOOR - TOP));
  const floor = Math.floor(Math.min(FLOOR.highest, height / unit + TOP - BELOW_FLOOR));
  const stage: Box = [left, TOP, width, floor + BELOW_FLOOR - TOP];
  return { unit, floor, stage, headroom };
}

/** The sign, the character with its disc and pointer, and the lever. */
export function Stage({ state }: { state: SpinState }) {
  const { segments, activeSpin, rotation, isBlocked, isTurning } = state;
  const animated = useAnimated();
  const { isDark } = useTheme();
  const window = useWindowDimensions();
  const [room, setRoom] = useState({ width: Math.min(window.width, COLUMN), height: window.height * 0.62 });
  const { unit, floor, stage, headroom } = fit(room, isBlocked);
  const motion = isTurning && animated ? activeSpin?.motion : undefined;
  const underPointer = sliceAtPointer(segments, isTurning && activeSpin ? activeSpin.from : rotation);

  return (
    <View
      style={[styles.room, isBlocked && styles.blockedRoom]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View {...leftToRight} style={[styles.centered, leftToRight.style]}>
        <View
          style={{
            width: stage[2] * unit,
            height: stage[3] * unit,
            marginTop: headroom,
          }}
        >
          <Spotlight box={[-175, -165, 365, floor + 186]} stage={stage} unit={unit} />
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
          {!isBlocked && (
            <View style={[styles.sign, { left: (-stage[0] - 78) * unit, width: 156 * unit }]}>
              <WheelSign name={underPointer?.activity.name ?? ""} hits={motion?.hits} />
            </View>
          )}
          {state.mood === "idle" && (
            <View aria-hidden style={[place(HINT, stage, unit), styles.hint]}>
              <Text variant="sign" tone="accent" color={isDark ? paint.white : undefined}>
                Pull!
              </Text>
            </View>
          )}
          <Lever stage={stage} unit={unit} busy={isTurning} onHold={state.setBracing} onPull={state.pull} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 240, marginHorizontal: -space.lg },
  blockedRoom: { minHeight: 110 },
  centered: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  sign: { position: "absolute", top: -SIGN_HEIGHT },
  pointer: { transformOrigin: "50% 35%" },
  hint: { alignItems: "center", justifyContent: "flex-end" },
});
