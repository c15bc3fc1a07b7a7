import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";

/** Stays above every screen after a repair, until the user puts it away. */
export function RepairNotice() {
  const { recovery } = useApp();
  const report = useStore(recovery.state, (state) => state.report);
  if (!report) return null;
  return (
    <Warning title="Your data was repaired" lines={[...report.slice(0, 1), "Settings has the full report."]}>
      <Button label="OK" onPress={recovery.dismissReport} />
    </Warning>
  );
}
