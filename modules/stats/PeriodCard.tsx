import { StyleSheet } from "react-native";
import { GlyphButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";
import { counted, minutesText } from "@/services/text/wording";
import { formatDay, weekText } from "@/services/time/days";
import { BarChart } from "./BarChart";
import type { StatsState } from "./useStatsState";

/** The period's total beside that of the one before, and its bars. */
export function PeriodCard({ state: { stats, period, periodsBack, stepBack } }: { state: StatsState }) {
  const title = {
    week: weekText(stats.first),
    month: formatDay(stats.first, "MMMM YYYY"),
    all: `Completions per ${stats.unit}`,
  }[period];
  const canStep = period !== "all";
  const figures = [
    counted(stats.completions.length, "completion"),
    stats.minutes > 0 && minutesText(stats.minutes),
    canStep && `the ${period} before: ${stats.countBefore}`,
  ];
  return (
    <Card style={styles.card}>
      <Inline gap="none" style={canStep && styles.stepper}>
        {canStep && <GlyphButton label="Previous period" icon="chevron-left" onPress={() => stepBack(1)} />}
        <Text variant="subheading" level={2} center style={styles.title}>
          {title}
        </Text>
        {canStep && (
          <GlyphButton
            label="Next period"
            icon="chevron-right"
            disabled={periodsBack === 0}
            onPress={() => stepBack(-1)}
          />
        )}
      </Inline>
      <Text variant="caption" tone="muted" center>
        {figures.filter(Boolean).join(" · ")}
      </Text>
      <BarChart stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  stepper: { margin: -space.sm },
  title: { flex: 1 },
});
