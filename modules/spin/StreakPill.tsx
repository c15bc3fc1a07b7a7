import { View } from "react-native";
import Animated from "react-native-reanimated";
import { Flame } from "@/components/art/Ornaments";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { bump } from "@/constants/motion";
import { drop } from "@/constants/shadow";
import { useAnimated } from "@/hooks/useAnimated";
import { useData } from "@/hooks/useData";
import { themedStyles } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { currentStreak } from "@/services/history/streaks";

export function StreakPill({ celebrating }: { celebrating: boolean }) {
  const styles = useStyles();
  const animated = useAnimated();
  const { completions } = useData("completions");
  const today = useToday();
  const streak = currentStreak(completions, today);
  return (
    <Animated.View style={celebrating && animated && bump}>
      <View accessible role="img" aria-label={`${streak}-day streak`} style={styles.pill}>
        <Flame size={20} />
        <Text variant="sign" color={paint.ink}>
          {streak}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    height: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginBottom: drop.control,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: paint.gold,
    boxShadow: `0 ${drop.control}px 0 ${colors.shadow}`,
  },
}));
