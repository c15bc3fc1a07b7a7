import { useId } from "react";
import type { GestureResponderEvent } from "react-native";
import { atDoubleTapSpeed, type Tap } from "./doubleTap";

const FARTHEST_APART = 24;

/** A keyboard's or a screen reader's press has no place, and so is never part of one. */
const isDoubleTap = (first: Tap, second: Tap) =>
  atDoubleTapSpeed(first, second) &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < FARTHEST_APART;

let last: { controlId: string; tap: Tap } | undefined;

function isIntended(controlId: string, { nativeEvent: tap }: GestureResponderEvent): boolean {
  const isStray = !!last && last.controlId !== controlId && isDoubleTap(last.tap, tap);
  last = { controlId, tap };
  return !isStray;
}

/** Ignores the second half of a double tap whose first half put this control under the finger, as Done does Undo. */
export function useDoubleTapGuard(onPress: () => void) {
  const controlId = useId();
  return (event: GestureResponderEvent) => {
    if (isIntended(controlId, event)) onPress();
  };
}
