import { AccessibilityInfo, Platform, type TextProps, type ViewProps } from "react-native";

/** Says it once the screen reader has finished with the button that was just pressed. */
export function announce(text: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Phones are told by `announce` instead: iOS has no live regions, and on Android a Text ignores `aria-live`. */
export const liveRegion: Pick<TextProps, "aria-live"> = {};

/** Lets a swipe up or down step a value. iOS knows the role only by its older name, not as `slider`. */
export const adjustable = (label: string, value: string, step: (direction: 1 | -1) => void): ViewProps => ({
  accessible: true,
  accessibilityRole: "adjustable",
  "aria-label": label,
  "aria-valuetext": value,
  accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === "increment" ? 1 : -1),
});

/** Says which tab of how many, and leaves its name alone. iOS has no role for a tab, so it is given the word too. */
export function tabPlace(
  index: number,
  count: number,
): Pick<ViewProps, "aria-valuetext" | "accessibilityHint"> {
  const place = `${index + 1} of ${count}`;
  return Platform.OS === "ios" ? { "aria-valuetext": `tab, ${place}` } : { accessibilityHint: place };
}
