import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** False while the app is in the background. */
export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
