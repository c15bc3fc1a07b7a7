import type { ComponentProps, ReactNode } from "react";
import { Keyboard, type ScrollView, StyleSheet } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** True from the moment the keyboard starts to rise. */
export const useKeyboardShown = (): boolean => useKeyboardState(({ isVisible }) => isVisible);

/** Blurs the field that has the focus now, and so cannot close the keyboard of one that takes it next. */
export const dismissKeyboard = (): void => Keyboard.dismiss();

/** Shrinks the app to the room above the keyboard, which covers the home bar. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const typing = useKeyboardShown();
  return (
    <KeyboardProvider preload={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaInsetsContext value={typing ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}

/** Between the caret and the keyboard: the rest of the field, and a footer with an error in it. */
const BELOW_CARET = 150;

/** Keeps the focused field in view, and puts the keyboard away when it is dragged. */
export function KeyboardScrollView(props: ComponentProps<typeof ScrollView>) {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={BELOW_CARET}
      // AboveKeyboard has made the room already.
      extraKeyboardSpace={-keyboardHeight}
      disableScrollOnKeyboardHide
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...(props as ComponentProps<typeof KeyboardAwareScrollView>)}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
