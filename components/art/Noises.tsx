import Animated from "react-native-reanimated";
import { Ellipse, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { Drawing } from "./Drawing";
import { type Box, place, squareAround, WHEEL } from "./geometry";
import { loop } from "./loops";

interface Props {
  unit: number;
  animated: boolean;
}

const NOTE = squareAround(14);
const NOTES: Box[] = [
  [88, -88, 28, 28],
  [108, -114, 28, 28],
];
const drifted = (percent: number, opacity: number) => ({
  opacity,
  transform: [{ translateX: `${percent / 2}%` as const }, { translateY: `${-percent}%` as const }],
});
const DRIFT = {
  "0%": drifted(-40, 0),
  "30%": drifted(-10, 1),
  "70%": drifted(10, 1),
  "100%": drifted(40, 0),
};

/** A whistled tune, placed in the wheel's square. */
export function Notes({ unit, animated }: Props) {
  return NOTES.map((box, index) => (
    <Animated.View
      key={index}
      style={[place(box, WHEEL, unit), animated && loop(DRIFT, 2480, index * -620 - 800)]}
    >
      <Drawing box={NOTE} line={2.4}>
        <Ellipse cx={-4} cy={7} rx={4.4} ry={3.2} fill={paint.ink} />
        <Path d="M.4 7L2-11Q4-6 9-4" />
      </Drawing>
    </Animated.View>
  ));
}

const CHIMES: Box = [-66, -140, 132, 44];
const SPREAD = { from: { transform: [{ scale: 0.86 }] }, to: { transform: [{ scale: 1.08 }] } };

/** Rings of sound on both sides of the stopwatch's crown. */
export function Chimes({ unit, animated }: Props) {
  return (
    <Animated.View style={[place(CHIMES, WHEEL, unit), animated && loop(SPREAD, 400)]}>
      <Drawing box={CHIMES} line={3}>
        <Path d="M30-126q5 8 0 16M42-131q8 13 0 26M54-136q11 18 0 36M-30-126q-5 8 0 16M-42-131q-8 13 0 26M-54-136q-11 18 0 36" />
      </Drawing>
    </Animated.View>
  );
}
