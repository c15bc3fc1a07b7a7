import type { CSSAnimationKeyframes } from "react-native-reanimated";
import { turnedTo } from "@/constants/motion";
import type { Pose } from "./moods";

export const loop = (keyframes: CSSAnimationKeyframes, ms: number, delay = 0) =>
  ({
    animationName: keyframes,
    animationDuration: ms,
    animationDelay: delay,
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  }) as const;

const squashed = (dip: number): CSSAnimationKeyframes[string] => ({
  transform: [{ translateY: `${dip}%` }, { scaleX: 1 + dip / 150 }, { scaleY: 1 - dip / 150 }],
});

/** The body dips and squashes on the beat. */
export const bob = ({ ms, dip }: Pose["beat"]) =>
  loop({ "0%": squashed(0), "50%": squashed(dip), "100%": squashed(0) }, ms);

/** A limb swings on the beat; `lag` is the part of a beat by which it follows through. */
export const sway = ({ ms, swing }: Pose["beat"], lag: number) =>
  loop({ "0%": turnedTo(-swing), "50%": turnedTo(swing), "100%": turnedTo(-swing) }, ms, (lag - 1) * ms);

const SHAKES = 12;

/** An alarm's shake for half of each round, and then a rest. */
export function rattle(degrees: number) {
  const shakes = Array.from({ length: SHAKES }, (_, at) => [
    `${4 * (at + 1)}%`,
    turnedTo(at % 2 ? degrees : -degrees),
  ]);
  return loop(
    { "0%": turnedTo(0), ...Object.fromEntries(shakes), "52%": turnedTo(0), "100%": turnedTo(0) },
    1600,
  );
}
