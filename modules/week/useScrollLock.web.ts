import { useEffect, useRef } from "react";

/** A browser takes a moving finger for a scroll, and cancels the drag, unless a listener that was there first objects. */
export function useScrollLock(): (locked: boolean) => void {
  const isLocked = useRef(false);
  useEffect(() => {
    function holdStill(event: TouchEvent) {
      if (isLocked.current) event.preventDefault();
    }
    document.addEventListener("touchmove", holdStill, { passive: false });
    return () => document.removeEventListener("touchmove", holdStill);
  }, []);
  return (locked) => {
    isLocked.current = locked;
  };
}
