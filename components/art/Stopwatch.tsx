import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle, Path, Rect } from "react-native-svg";
import { paint } from "@/constants/colors";
import { COLUMN } from "@/constants/layout";
import { useAnimated } from "@/hooks/useAnimated";
import { Character } from "./Character";
import { Drawing } from "./Drawing";
import { type Box, pathPoint, place, wedgePath, WHEEL } from "./geometry";
import { leftToRight } from "./leftToRight";
import type { Mood } from "./moods";
import { DISC_RADIUS, Rim } from "./Rim";
import { Spotlight } from "./Spotlight";

const STAGE: Box = [-162, -144, 324, 326];
const LIGHT: Box = [-205, -148, 410, 338];
const CROWN: Box = [-20, -128, 40, 32];
const FLOOR = 162;

const MARKS = Array.from(
  { length: 12 },
  (_, mark) => `M${pathPoint(mark * 30, 78)}L${pathPoint(mark * 30, DISC_RADIUS)}`,
).join("");

/** The stopwatch's face, painted between two angles. The bulbs before `from` have gone out. */
export function Dial({ from, to, color }: { from: number; to: number; color: string }) {
  return (
    <Drawing box={WHEEL}>
      <Circle r={DISC_RADIUS} fill={paint.cream} />
      <Path testID="dial" d={wedgePath(from, to, DISC_RADIUS)} fill={color} />
      <Path d={MARKS} />
      <Rim darkUntil={from} />
    </Drawing>
  );
}

/** The character as a stopwatch, as large as its room allows. Its child is the dial. */
export function Stopwatch({ mood, children }: { mood: Mood; children: ReactNode }) {
  const animated = useAnimated();
  const maxHeight = (Math.min(useWindowDimensions().width, COLUMN) / STAGE[2]) * STAGE[3];
  const [height, setHeight] = useState(maxHeight);
  const unit = height / STAGE[3];
  return (
    <View
      aria-hidden
      testID={`stopwatch-${mood}`}
      style={[styles.room, { maxHeight }]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <View {...leftToRight} style={[styles.centered, leftToRight.style]}>
        <View style={{ width: STAGE[2] * unit, height }}>
          <Spotlight box={LIGHT} stage={STAGE} unit={unit} />
          <Character mood={mood} stage={STAGE} unit={unit} floor={FLOOR} faceRadius={44} animated={animated}>
            <View style={place(CROWN, WHEEL, unit)}>
              <Drawing box={CROWN} line={2.4}>
                <Rect x={-6} y={-114} width={12} height={16} fill={paint.steel} />
                <Rect x={-17} y={-126} width={34} height={14} rx={5} fill={paint.gold} />
              </Drawing>
            </View>
            {children}
          </Character>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 110, pointerEvents: "none" },
  centered: { position: "absolute", inset: 0, alignItems: "center" },
});
