import { useEffect } from "react";
import { useSelected } from "@/hooks/useData";
import type { BrowserStorage } from "@/services/device/types";

const AFTER_START_MS = 1000;

/** Asks a browser to keep the app for offline use, and its data once there is something to lose. */
export function KeepInBrowser({ storage }: { storage: BrowserStorage }) {
  const hasData = useSelected(({ activities, completions }) => activities.length + completions.length > 0);

  useEffect(() => {
    const timer = setTimeout(storage.keepApp, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [storage]);

  useEffect(() => {
    if (hasData) void storage.keepData();
  }, [storage, hasData]);

  return null;
}
