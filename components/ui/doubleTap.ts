import type { GestureResponderEvent } from "react-native";

export type Tap = GestureResponderEvent["nativeEvent"];

const LONGEST_GAP_MS = 350;

export const atDoubleTapSpeed = (first: Tap, second: Tap): boolean =>
  second.timestamp - first.timestamp < LONGEST_GAP_MS;
