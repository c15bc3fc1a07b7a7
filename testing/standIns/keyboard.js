// react-native-keyboard-controller, as it is once the keyboard has come to rest.
import { ScrollView, View } from "react-native";
import { createStore, useStore } from "zustand";

// It is the phone's, so it outlives a restart of the app's modules.
export const keyboard = (globalThis.phoneKeyboard ??= createStore(() => ({ height: 0 })));

const useKeyboardState = (select) =>
  useStore(keyboard, ({ height }) => select({ height, isVisible: height > 0 }));

function KeyboardAvoidingView({ behavior, style, ...props }) {
  const paddingBottom = useKeyboardState(({ height }) => height);
  return <View style={[style, behavior === "padding" && { paddingBottom }]} {...props} />;
}

export const library = {
  useKeyboardState,
  KeyboardAvoidingView,
  KeyboardProvider: ({ children }) => <View style={{ flex: 1 }}>{children}</View>,
  // It scrolls a focused field to `bottomOffset` above the keyboard, and the layout check reads that prop.
  KeyboardAwareScrollView: (props) => <ScrollView bottomOffset={0} {...props} />,
};
