import { useStore } from "zustand";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import type { BrowserStorage } from "@/services/device/types";
import { formatDay } from "@/services/time/days";

function BrowserRefusals({ storage }: { storage: BrowserStorage }) {
  const { refusedApp, refusedData } = useStore(storage.state);
  return (
    <>
      {refusedData && (
        <Text variant="caption" tone="accent">
          This browser has not agreed to keep your data, and may clear it. Adding the app to your home screen
          often changes that.
        </Text>
      )}
      {refusedApp && (
        <Text variant="caption" tone="muted">
          Here the app needs a network to start.
        </Text>
      )}
    </>
  );
}

/** The day of the last export, and what a browser would not promise. */
export function BackupStatus() {
  const { browserStorage } = useApp();
  const day = useSelected(({ device }) => device.lastExportedOn);
  return (
    <Stack gap="xs">
      <Text variant="label">{`Last export: ${day ? formatDay(day, "D MMM YYYY") : "none yet"}`}</Text>
      {browserStorage && <BrowserRefusals storage={browserStorage} />}
    </Stack>
  );
}
