import { View } from "react-native";
import Animated from "react-native-reanimated";
import { Flame } from "@/components/art/Ornaments";
import { Text } from "@/components/ui/Text";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { bump } from "@/constants/motion";
import { drop } from "@/constants/shadow";
import { useAnimated } from "@/hooks/useAnimated";
import { useStreak } from "@/hooks/useStreak";
import { themedStyles } from "@/hooks/useTheme";

export function StreakPill({ celebrating }: { celebrating: boolean }) {
  const styles = useStyles();
  const animated = useAnimated();
  const { days, lit, fill, ink, hint } = useStreak();
  return (
    <Animated.View style={celebrating && animated && bump}>
      <View
        accessible
        role="img"
        aria-label={`${days}-day streak`}
        accessibilityHint={hint}
        style={[styles.pill, { backgroundColor: fill }]}
      >
        <Flame size={20} lit={lit} />
        <Text variant="sign" color={ink}>
          {days}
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
    boxShadow: `0 ${drop.control}px 0 ${colors.shadow}`,
  },
}));
