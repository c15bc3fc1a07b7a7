import { useId } from "react";
import type { GestureResponderEvent } from "react-native";
import { isDoubleTap } from "./doubleTap";

let last: { controlId: string; tap: GestureResponderEvent["nativeEvent"] } | undefined;

function wasAimedAt(controlId: string, { nativeEvent: tap }: GestureResponderEvent): boolean {
  const isStray = !!last && last.controlId !== controlId && isDoubleTap(last.tap, tap);
  last = { controlId, tap };
  return !isStray;
}

/** Ignores the second half of a double tap whose first half put this control under the finger, as Done does Undo. */
export function useAimedPress(onPress: () => void) {
  const controlId = useId();
  return (event: GestureResponderEvent) => {
    if (wasAimedAt(controlId, event)) onPress();
  };
}
