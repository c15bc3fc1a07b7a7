import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { ViewInstance } from "react-native";

function wrapTab(event: KeyboardEvent, layer: HTMLElement) {
  const stops = [...layer.querySelectorAll<HTMLElement>("*")].filter(
    (element) => element.tabIndex >= 0 && !element.matches(":disabled"),
  );
  const [from, to] = event.shiftKey ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]];
  if (document.activeElement !== from && stops.includes(document.activeElement as HTMLElement)) return;
  event.preventDefault();
  to?.focus({ preventScroll: true });
}

/** While a layer is on top it holds the focus, and Escape or Back closes it. Afterwards the focus goes back. */
export function useFocusTrap(view: RefObject<ViewInstance | null>, isTop: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  useEffect(() => {
    const layer = view.current as unknown as HTMLElement;
    if (!isTop) return;
    if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });
    const onKey = (event: KeyboardEvent) => {
      if (event.key === "Escape") close();
      if (event.key === "Tab") wrapTab(event, layer);
    };
    const onNavigate = (event: NavigateEvent) => {
      if (event.navigationType !== "traverse" || !event.userInitiated) return;
      event.preventDefault();
      close();
    };
    // Text inputs stop their key events from bubbling.
    document.addEventListener("keydown", onKey, true);
    window.navigation?.addEventListener("navigate", onNavigate);
    return () => {
      document.removeEventListener("keydown", onKey, true);
      window.navigation?.removeEventListener("navigate", onNavigate);
    };
  }, [view, isTop]);
}
