import { type RefObject, useEffect, useEffectEvent } from "react";
import { BackHandler, type ViewInstance } from "react-native";

/** While a layer is on top, Android's Back closes it. */
export function useFocusTrap(_view: RefObject<ViewInstance | null>, isTop: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);
}
