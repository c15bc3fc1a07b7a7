import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button, GlyphButton } from "@/components/ui/Button";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { fadeIn, popIn } from "@/constants/motion";
import { useData } from "@/hooks/useData";
import { useLargeText, useTheme } from "@/hooks/useTheme";
import { activityMinutes } from "@/services/activities/length";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { minutesText, percentText } from "@/services/text/wording";
import { TitleCard } from "./TitleCard";
import type { ActiveSpin } from "./useActiveSpin";

interface Props {
  activeSpin: ActiveSpin;
  onStart: (activity: Activity) => void;
  onDone: (activity: Activity) => void;
  onRespin: () => void;
  onClose: () => void;
}

const RESPINS_BEFORE_NUDGE = 3;
const sizeFor = ({ length }: string) => (length > 18 ? "subheading" : length > 7 ? "heading" : "title");

export function ResultCard({ activeSpin, onStart, onDone, onRespin, onClose }: Props) {
  const { reduceMotion } = useTheme();
  const largeText = useLargeText();
  const { height } = useWindowDimensions();
  const data = useData("ruleSets", "categories");
  const { activity, share } = activeSpin.winner;
  const facts = [
    minutesText(activityMinutes(activity, currentBlockMinutes(data))),
    data.categories.find(({ id }) => id === activity.categoryId)?.name,
    `${percentText(share)} chance`,
  ];
  return (
    <Animated.View style={reduceMotion ? fadeIn : popIn}>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * 0.7 }}>
        <TitleCard testID="result-card">
          <Inline gap="md">
            {!largeText && <ActivityBadge of={activity} size={height < 700 ? 48 : 68} />}
            <Stack gap="none" grow>
              <Text variant="eyebrow" tone="accent" style={styles.besideClose}>
                The wheel says
              </Text>
              <Text variant={sizeFor(activity.name)} level={2} style={styles.besideClose}>
                {activity.name}
              </Text>
              <Text variant="caption" tone="muted">
                {facts.filter(Boolean).join(" · ")}
              </Text>
            </Stack>
          </Inline>
          {activeSpin.declinedIds.length >= RESPINS_BEFORE_NUDGE && (
            <Text variant="label" tone="success" center>
              Hard to choose, huh? Try it for two minutes?
            </Text>
          )}
          <Inline wrap>
            <Button grow kind="main" label="Start" onPress={() => onStart(activity)} />
            <Button grow kind="gold" label="Done" onPress={() => onDone(activity)} />
            <Button grow label="Respin" onPress={onRespin} />
          </Inline>
          <GlyphButton label="Close" icon="x" onPress={onClose} style={styles.close} />
        </TitleCard>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  close: { position: "absolute", top: -2, end: -2 },
  besideClose: { marginEnd: 24 },
});
