import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import type { Stats } from "@/services/history/stats";

const TALLEST = 72;
const SCALE_WIDTH = 28;

/** A few bars carry their counts; many stand before a ruled scale. */
export function BarChart({ stats: { bars, scale } }: { stats: Stats }) {
  const styles = useStyles();
  const isRuled = bars.some(({ label }) => !label);
  const top = isRuled ? scale.at(-1)! : Math.max(1, ...bars.map(({ count }) => count));
  const heightOf = (count: number) => (TALLEST * count) / top;
  const spoken = bars.flatMap(({ name, count }) => (count > 0 ? `${name}: ${count}` : []));

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join(", ") || "No completions"}
      style={isRuled && styles.ruled}
    >
      <View style={styles.plot}>
        {isRuled &&
          scale.map((count) => (
            <View key={count} style={[styles.rule, { bottom: heightOf(count) }]}>
              <Text variant="tiny" tone="muted">
                {count}
              </Text>
            </View>
          ))}
        {bars.map(({ name, count }) => (
          <View key={name} style={styles.column}>
            {count > 0 && !isRuled && (
              <Text variant="tiny" center style={styles.label}>
                {count}
              </Text>
            )}
            {count > 0 && <View style={[styles.bar, { height: Math.max(4, heightOf(count)) }]} />}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {bars.map(({ name, label, year }) => (
          <View key={name} style={styles.column}>
            {label && (
              <Text variant="tiny" tone="muted" center style={styles.label}>
                {label}
              </Text>
            )}
            {year && (
              <Text variant="tiny" center style={styles.label}>
                {year}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: { paddingStart: SCALE_WIDTH },
  plot: { height: TALLEST + 18, flexDirection: "row", alignItems: "flex-end" },
  rule: {
    position: "absolute",
    start: -SCALE_WIDTH,
    end: 0,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  column: { flex: 1, alignItems: "center" },
  bar: {
    width: "76%",
    maxWidth: 36,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderWidth: stroke.thin,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: paint.mint,
  },
  axis: { flexDirection: "row", paddingTop: 3, borderTopWidth: stroke.regular, borderColor: colors.outline },
  label: { width: 44, minWidth: 44 },
}));
