import { LinkBanner } from "@/components/ui/Banner";
import { Glyph } from "@/components/ui/Glyph";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useTheme } from "@/hooks/useTheme";
import { exportStatus } from "@/services/calendar/desiredEvents";
import type { Day } from "@/services/time/days";

/** A week without a plan has a status only while events of an earlier plan are left in it. */
export function CalendarStatus({
  week,
  hasPlan,
  onExport,
}: {
  week: Day;
  hasPlan: boolean;
  onExport: () => void;
}) {
  const { exporter } = useApp();
  const { colors } = useTheme();
  const data = useData("activities", "plans", "blocks", "calendarExports", "settings", "device");
  if (!exporter) return null;

  const status = exportStatus(data, week);
  if (status === "behind")
    return <LinkBanner text="Your calendar is out of date" action="Review" onPress={onExport} />;
  if (!hasPlan) return null;
  const color = status === "current" ? colors.success : colors.muted;
  return (
    <Inline style={{ justifyContent: "center" }}>
      <Glyph name={status === "current" ? "check-circle" : "calendar"} size={16} color={color} />
      <Text variant="label" color={color}>
        {status === "current" ? "Your calendar is up to date" : "Not in your calendar yet"}
      </Text>
    </Inline>
  );
}
