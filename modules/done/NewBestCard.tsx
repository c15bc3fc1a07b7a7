import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Mascot } from "@/components/art/Mascot";
import { Flame, Sunburst } from "@/components/art/Ornaments";
import { liveRegion } from "@/components/ui/screenReader";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TitleCard } from "@/components/ui/TitleCard";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { radius, SHORT, space } from "@/constants/layout";
import { fadeIn, popIn, popOutAt } from "@/constants/motion";
import { useAnimated } from "@/hooks/useAnimated";
import { useLargeText } from "@/hooks/useTheme";
import type { NewBest } from "@/services/history/streaks";
import { counted } from "@/services/text/wording";
import { SHOWN_MS } from "./useNewBest";

/** Leaves a screen's header in sight, where the flame has just been lit. */
const BELOW_HEADER = 92;

function Celebration({ days, beaten }: NewBest) {
  const animated = useAnimated();
  const largeText = useLargeText();
  // There a taller card would cover Undo.
  const isShort = useWindowDimensions().height < SHORT;
  const [title, detail] = [counted(days, "day"), `Your old best was ${counted(beaten, "day")}.`];
  useAnnouncement(`New best streak: ${title}. ${detail}`);
  return (
    <Animated.View style={[styles.card, animated && popOutAt(SHOWN_MS)]}>
      <Animated.View style={animated ? popIn : fadeIn}>
        <TitleCard testID="new-best">
          <View style={styles.rays}>
            <Sunburst />
          </View>
          <View style={styles.content}>
            {!largeText && <Mascot mood="cheering" height={isShort ? 64 : 130} animated={animated} />}
            <Text variant="eyebrow" tone="accent" center>
              New best streak
            </Text>
            <Inline>
              <Flame size={30} lit />
              <Text variant="title">{title}</Text>
            </Inline>
            <Text variant="caption" tone="muted" center>
              {detail}
            </Text>
          </View>
        </TitleCard>
      </Animated.View>
    </Animated.View>
  );
}

/** Floats over any screen, and lets taps through. Its frame is always there, for a browser's screen reader to watch. */
export function NewBestCard({ best }: { best?: NewBest }) {
  const { top } = useSafeAreaInsets();
  return (
    <View {...liveRegion} style={[styles.frame, { top: top + BELOW_HEADER }]}>
      {best && <Celebration days={best.days} beaten={best.beaten} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    right: space.lg,
    left: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  card: { width: "100%", maxWidth: 360 },
  rays: { position: "absolute", inset: 0, overflow: "hidden", borderRadius: radius.sm },
  content: { alignItems: "center", gap: space.xs, paddingVertical: space.xs },
});
