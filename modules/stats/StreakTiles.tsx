import { StyleSheet } from "react-native";
import { Flame, Star } from "@/components/art/Ornaments";
import { Card } from "@/components/ui/Card";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { space } from "@/constants/layout";
import { useData } from "@/hooks/useData";
import { useToday } from "@/hooks/useToday";
import { bestStreak, currentStreak } from "@/services/history/streaks";
import { counted } from "@/services/text/wording";

export function StreakTiles() {
  const { completions } = useData("completions");
  const today = useToday();
  const tiles = [
    {
      label: "Current streak",
      days: currentStreak(completions, today),
      fill: paint.gold,
      art: <Flame size={28} />,
    },
    {
      label: "Best streak",
      days: bestStreak(completions, today),
      fill: paint.mint,
      art: <Star size={28} color={paint.cream} outlined />,
    },
  ];
  return (
    <Inline gap="md" style={styles.tiles}>
      {tiles.map(({ label, days, fill, art }) => (
        <Card
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${counted(days, "day")}`}
          style={[styles.tile, { backgroundColor: fill }]}
        >
          <Inline>
            {art}
            <Text variant="title" color={paint.ink}>
              {days}
            </Text>
          </Inline>
          <Text variant="label" color={paint.ink} center>
            {label}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: { flex: 1, alignItems: "center", gap: 0, padding: space.sm },
});
