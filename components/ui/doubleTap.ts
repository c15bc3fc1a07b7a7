import type { GestureResponderEvent } from "react-native";

type Tap = GestureResponderEvent["nativeEvent"];

const LONGEST_GAP_MS = 350;
const FARTHEST_APART = 24;

/** A keyboard's or a screen reader's press has no place, and so is never one. */
export const isDoubleTap = (first: Tap, second: Tap): boolean =>
  second.timestamp - first.timestamp < LONGEST_GAP_MS &&
  Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < FARTHEST_APART;
