import { useStore } from "zustand";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";
import { useLargeText } from "@/hooks/useTheme";
import { shorten } from "@/services/text/characters";

const LONGEST_GIST = 120;

/** Stays above every screen after a repair, until the user puts it away. */
export function RepairNotice() {
  const { recovery } = useApp();
  const report = useStore(recovery.state, (state) => state.report);
  const isLargeText = useLargeText();
  if (!report) return null;
  // A banner does not scroll, and its button must stay on the screen.
  const gist = report.slice(0, isLargeText ? 0 : 1).map((sentence) => shorten(sentence, LONGEST_GIST));
  return (
    <Warning title="Your data was repaired" lines={[...gist, "Settings has the full report."]}>
      <Button label="OK" onPress={recovery.dismissReport} />
    </Warning>
  );
}
