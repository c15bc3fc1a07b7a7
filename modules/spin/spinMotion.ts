import type { CSSAnimationKeyframes } from "react-native-reanimated";
import { turnedTo } from "@/constants/motion";
import { sliceAtPointer } from "@/services/wheel/slices";
import {
  type PegHit,
  pegHits,
  rotationAt,
  type Segment,
  SHORTEST_TICK_GAP_MS,
  type Spin,
} from "@/services/wheel/spin";

// A whole spin is handed over as keyframes, so no JavaScript runs for a frame.

const STEPS = 100;
const FLICK_DEGREES = -24;
const FLICK_MS = 25;

const playedOver = ({ durationMs }: Spin, keyframes: CSSAnimationKeyframes) =>
  ({ animationName: keyframes, animationDuration: durationMs, animationTimingFunction: "linear" }) as const;

const keyAt = ({ durationMs }: Spin, ms: number) => `${Math.min(99.9, (100 * ms) / durationMs).toFixed(2)}%`;

function discMotion(spin: Spin) {
  const keyframes: CSSAnimationKeyframes = {};
  for (let step = 0; step <= STEPS; step++) {
    keyframes[`${(100 * step) / STEPS}%`] = turnedTo(Number(rotationAt(spin, step / STEPS).toFixed(3)));
  }
  return playedOver(spin, keyframes);
}

/** Each peg knocks the pointer aside, and it drops back before the next. */
function pointerMotion(spin: Spin, hits: readonly PegHit[]) {
  const keyframes: CSSAnimationKeyframes = { "0%": turnedTo(0), "100%": turnedTo(0) };
  for (const { atMs } of hits) {
    keyframes[keyAt(spin, atMs - FLICK_MS)] = turnedTo(0);
    keyframes[keyAt(spin, atMs)] = turnedTo(FLICK_DEGREES);
    keyframes[keyAt(spin, atMs + SHORTEST_TICK_GAP_MS - FLICK_MS - 5)] = turnedTo(0);
  }
  return playedOver(spin, keyframes);
}

/** The sign shows one of a column of names, which jumps to another at each peg. */
function signMotion(spin: Spin, hits: readonly PegHit[]) {
  const passing = [sliceAtPointer(spin.segments, spin.from)!, ...hits.map(({ segment }) => segment)];
  const rows = [...new Set(passing)];
  const showing = (segment: Segment) => ({
    transform: [{ translateY: `${-100 * rows.indexOf(segment)}%` as const }],
  });
  const keyframes: CSSAnimationKeyframes = { "0%": showing(passing[0]!), "100%": showing(passing.at(-1)!) };
  for (const { atMs, segment } of hits) keyframes[keyAt(spin, atMs)] = showing(segment);
  return {
    names: rows.map(({ activity }) => activity.name),
    style: {
      ...playedOver(spin, keyframes),
      animationTimingFunction: "step-end",
      animationFillMode: "forwards",
    } as const,
  };
}

export type SignMotion = ReturnType<typeof signMotion>;

export function motionOf(spin: Spin) {
  const hits = pegHits(spin);
  return {
    durationMs: spin.durationMs,
    hits,
    disc: discMotion(spin),
    pointer: pointerMotion(spin, hits),
    sign: signMotion(spin, hits),
  };
}

/** A new pool's disc whirls in. */
export const swapMotion = {
  animationName: {
    "0%": { transform: [{ rotate: "-150deg" }, { scale: 0.82 }] },
    "70%": { transform: [{ rotate: "8deg" }, { scale: 1.04 }] },
    "100%": { transform: [{ rotate: "0deg" }, { scale: 1 }] },
  },
  animationDuration: 440,
  animationTimingFunction: "ease-out" as const,
};
