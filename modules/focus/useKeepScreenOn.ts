import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { useApp } from "@/hooks/useApp";

/**
 * Keeps the screen on while `wanted`.
 * Returns true if the device refused, as browsers may; the library's own hook hides that.
 */
export function useKeepScreenOn(wanted: boolean): boolean {
  const { notices, newId } = useApp();
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    if (!wanted) return;
    const tag = newId();
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    void granted.then((isAwake) => setRefused(!isAwake));
    return () => {
      void notices.attempt("The screen may stay on", async () => (await granted) && deactivateKeepAwake(tag));
    };
  }, [wanted, notices, newId]);

  return wanted && refused;
}
