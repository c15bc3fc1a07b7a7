import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Animated from "react-native-reanimated";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button, GlyphButton, TextButton } from "@/components/ui/Button";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TitleCard } from "@/components/ui/TitleCard";
import { space } from "@/constants/layout";
import { fadeIn, popIn } from "@/constants/motion";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData } from "@/hooks/useData";
import { useLargeText, useTheme } from "@/hooks/useTheme";
import { dueText } from "@/services/activities/kindText";
import { activityMinutes } from "@/services/activities/length";
import type { Activity } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { minutesText, percentText } from "@/services/text/wording";
import type { ActiveSpin } from "./useActiveSpin";
import { usePackedCard } from "./usePackedCard";

interface Props {
  activeSpin: ActiveSpin;
  /** The rank of its heading. */
  level: 1 | 2;
  onStart: (activity: Activity) => void;
  onDone: (activity: Activity) => void;
  onRespin: () => void;
  onNotToday: () => void;
  onClose: () => void;
}

const RESPINS_BEFORE_NUDGE = 3;
/** On a packed card, a longer name needs the badge's room to stay on two lines. */
const LONGEST_NAME_BESIDE_BADGE = 40;

function sizeFor({ length }: string, packed: boolean) {
  if (packed && length > 18) return "signSmall";
  if (length > (packed ? 12 : 18)) return "subheading";
  return packed || length > 7 ? "heading" : "title";
}

export function ResultCard({ activeSpin, level, onStart, onDone, onRespin, onNotToday, onClose }: Props) {
  const { reduceMotion } = useTheme();
  const largeText = useLargeText();
  const packed = usePackedCard();
  const { height } = useWindowDimensions();
  const data = useData("ruleSets", "categories");
  const today = useCountingDay();
  const { activity, share } = activeSpin.winner;
  const hasBadge = packed ? activity.name.length <= LONGEST_NAME_BESIDE_BADGE : !largeText;
  const facts = [
    minutesText(activityMinutes(activity, currentBlockMinutes(data))),
    dueText(activity, today),
    data.categories.find(({ id }) => id === activity.categoryId)?.name,
    activeSpin.wasCertain ? "the other one" : `${percentText(share)} chance`,
  ];
  const factsLine = (
    <Text variant="caption" tone="muted">
      {facts.filter(Boolean).join(" · ")}
    </Text>
  );
  const notToday = <TextButton label="Not today" onPress={onNotToday} />;
  return (
    <Animated.View style={reduceMotion ? fadeIn : popIn}>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * 0.7 }}>
        <TitleCard testID="result-card">
          <Inline gap="md">
            {hasBadge && <ActivityBadge of={activity} size={packed ? 48 : 68} />}
            <Stack gap="none" grow>
              <Text variant="eyebrow" tone="accent" style={styles.besideClose}>
                The wheel says
              </Text>
              <Text variant={sizeFor(activity.name, packed)} level={level} style={styles.besideClose}>
                {activity.name}
              </Text>
              {!packed && factsLine}
            </Stack>
          </Inline>
          {packed && (
            <Inline style={styles.snug}>
              <Stack grow>{factsLine}</Stack>
              {notToday}
            </Inline>
          )}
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
          {!packed && <Stack style={styles.snug}>{notToday}</Stack>}
          <GlyphButton label="Close" icon="x" onPress={onClose} style={styles.close} />
        </TitleCard>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  close: { position: "absolute", top: -2, end: -2 },
  // A text button brings its own space.
  snug: { marginVertical: -space.sm },
  besideClose: { marginEnd: 24 },
});
