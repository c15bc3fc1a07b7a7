import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import type { ActivityOdds } from "@/services/wheel/odds";
import { offSummary } from "@/services/wheel/reasons";

/** How many are on the wheel, and why others are not. */
export function WheelCaption({ count, odds }: { count: number; odds: readonly ActivityOdds[] }) {
  const resting = odds.filter(({ activity }) => !activity.archived);
  return (
    <Text variant="caption" tone="muted" center>
      {[`${count} on the wheel`, ...offSummary(resting)].join(" · ")}
    </Text>
  );
}

/** Names the settings that are on, so that a missing activity is never a mystery. */
export function ActiveSettings() {
  const { settings, device } = useData("settings", "device");
  const active = [
    settings.excludeDoneToday && "Not done today",
    device.respinSkipsDeclined && "No repeats on respin",
    settings.wheelWeighting === "equal" && "Equal odds",
  ].filter(Boolean);
  if (active.length === 0) return null;
  return (
    <Text variant="label" tone="accent" center>
      {active.join(" · ")}
    </Text>
  );
}
