/** The part of its travel that the lever must pass to spin the wheel. */
export const DETENT = 0.6;

const RESISTANCE = 0.2;
const NOTCHES = 10;

/** How far through its travel, from 0 to 1, a drag has taken the lever. */
export function pullOf(dragged: number, travel: number): number {
  "worklet";
  return Math.min(1, Math.max(0, dragged / travel));
}

/** How far the handle has moved, in the same measure. It starts with the finger and falls behind as the spring tightens. */
export function handleAt(pull: number): number {
  "worklet";
  return pull * (1 - RESISTANCE * pull);
}

export function notchAt(pull: number): number {
  "worklet";
  return Math.floor(pull * NOTCHES);
}

/** From 0 just past the detent to 1 at the end of the travel. */
export function forceOf(pull: number): number {
  "worklet";
  return (pull - DETENT) / (1 - DETENT);
}
