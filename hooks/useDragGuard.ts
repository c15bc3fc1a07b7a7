import { useRef } from "react";

const CLICK_DELAY_MS = 80;

/** A browser follows a mouse drag with a click. `unlessDragged` wraps a press handler to ignore that click. */
export function useDragGuard() {
  const dragged = useRef(false);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  function setDragging(dragging: boolean) {
    clearTimeout(release.current);
    if (dragging) dragged.current = true;
    else release.current = setTimeout(() => (dragged.current = false), CLICK_DELAY_MS);
  }

  const unlessDragged = (press: () => void) => () => {
    if (!dragged.current) press();
  };

  return { setDragging, unlessDragged };
}
