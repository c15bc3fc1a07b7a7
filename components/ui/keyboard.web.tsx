// A browser makes room for its keyboard, and scrolls a field into view, by itself.
import type { ComponentProps } from "react";
import { ScrollView } from "react-native";

export { Fragment as AboveKeyboard } from "react";

export const useKeyboardShown = (): boolean => false;

export const dismissKeyboard = (): void => undefined;

export function KeyboardScrollView(props: ComponentProps<typeof ScrollView>) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
