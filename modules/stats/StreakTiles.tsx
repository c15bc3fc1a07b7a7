import { StyleSheet } from "react-native";
import { Flame, Star } from "@/components/art/Ornaments";
import { Card } from "@/components/ui/Card";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { space } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useStreak } from "@/hooks/useStreak";
import { bestStreak } from "@/services/history/streaks";
import { counted } from "@/services/text/wording";

export function StreakTiles() {
  const { completions, settings } = useData("completions", "settings");
  const today = useCountingDay();
  const current = useStreak();
  const tiles = [
    {
      ...current,
      label: "Current streak",
      words: current.days === 1 ? "day now" : "days now",
      art: <Flame size={22} lit={current.lit} />,
    },
    {
      label: "Best streak",
      words: "to beat",
      days: bestStreak(completions, today, settings),
      fill: paint.mint,
      ink: paint.ink,
      hint: undefined,
      art: <Star size={22} color={paint.cream} outlined />,
    },
  ];
  return (
    <Inline gap="md" style={styles.tiles}>
      {tiles.map(({ label, words, days, fill, ink, hint, art }) => (
        <Card
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${counted(days, "day")}`}
          accessibilityHint={hint}
          style={[styles.tile, { backgroundColor: fill }]}
        >
          {art}
          <Text variant="heading" color={ink}>
            {days}
          </Text>
          <Text variant="label" color={ink}>
            {words}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: 6,
    rowGap: 0,
    padding: space.sm,
  },
});
