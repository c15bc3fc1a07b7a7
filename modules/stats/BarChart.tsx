import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import type { Stats } from "@/services/history/stats";
import { counted, minutesText } from "@/services/text/wording";

const TALLEST = 96;
const MOST_LABELS = 7;

export function BarChart({ stats: { bars, unit, completions, minutes } }: { stats: Stats }) {
  const styles = useStyles();
  const most = Math.max(1, ...bars.map(({ count }) => count));
  const peak = bars.find(({ count }) => count === most);
  const labelEvery = bars.length <= MOST_LABELS ? 1 : Math.ceil(bars.length / (MOST_LABELS - 2));
  const spoken = bars.flatMap(({ name, count }) => (count > 0 ? `${name}: ${count}` : []));
  return (
    <Card title={`Completions per ${unit}`}>
      <View accessible role="img" aria-label={spoken.join(", ")} style={styles.plot}>
        {bars.map((bar, index) => (
          <View key={bar.name} style={styles.column}>
            {bar.count > 0 && (labelEvery === 1 || bar === peak) && (
              <Text variant="tiny" center style={styles.label}>
                {bar.count}
              </Text>
            )}
            {bar.count > 0 && (
              <View style={[styles.bar, { height: Math.max(4, (TALLEST * bar.count) / most) }]} />
            )}
            <View style={styles.axis} />
            <Text variant="tiny" tone="muted" center style={styles.label}>
              {index % labelEvery === 0 ? bar.label : " "}
            </Text>
          </View>
        ))}
      </View>
      <Text
        variant="caption"
        tone="muted"
      >{`${counted(completions.length, "completion")} · ${minutesText(minutes)}`}</Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center" },
  bar: {
    width: "76%",
    maxWidth: 44,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderWidth: stroke.thin,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: paint.red,
  },
  axis: { alignSelf: "stretch", height: stroke.regular, marginBottom: 3, backgroundColor: colors.outline },
  label: { width: 44, minWidth: 44 },
}));
