import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { useLargeText } from "@/hooks/useTheme";
import type { activityHistory } from "@/services/history/activityHistory";
import { counted, minutesText } from "@/services/text/wording";
import { type Day, daysBetween, formatDay } from "@/services/time/days";

export function ActivityFigures({
  history,
  today,
}: {
  history: ReturnType<typeof activityHistory>;
  today: Day;
}) {
  const { lastDone, count, minutes, minimum, weeksInARow } = history;
  const flexBasis = useLargeText() ? "100%" : "40%";
  const figures = [
    [
      "Last done",
      lastDone
        ? (["Today", "Yesterday"][daysBetween(lastDone, today)] ?? formatDay(lastDone, "D MMM YYYY"))
        : "Not yet",
    ],
    ["Done", counted(count, "time")],
    ["Time spent", minutesText(minutes)],
    ...(weeksInARow === undefined ? [] : [[`${minimum} a week, in a row`, counted(weeksInARow, "week")]]),
  ];
  return (
    <Inline wrap style={styles.figures}>
      {figures.map(([label, value]) => (
        <Card key={label} accessible style={[styles.figure, { flexBasis }]}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="subheading">{value}</Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "stretch" },
  figure: { flexGrow: 1, gap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
});
