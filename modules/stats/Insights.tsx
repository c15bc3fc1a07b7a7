import { View } from "react-native";
import { Mascot } from "@/components/art/Mascot";
import { TextButton } from "@/components/ui/Button";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { radius, space, stroke } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useData, useSelected } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { themedStyles, useLargeText } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import { updateActivities } from "@/services/activities/editActivities";
import { type Insight, insightsOf } from "@/services/history/insights";
import { activityLimits } from "@/services/records/activity";

function Offers({ insight: { kind, activity } }: { insight: Insight }) {
  const go = useGo();
  const perform = usePerform();
  const isWeighted = useSelected(({ settings }) => settings.wheelWeighting === "weighted");
  if (!activity) return <TextButton label="Rules" onPress={() => go.rules(0)} />;

  const { id, name } = activity;
  const weight = activity.weight - 1;
  return (
    <>
      {kind === "notDone" && <TextButton label="See its history" onPress={() => go.history(id)} />}
      {kind === "turnedDown" && isWeighted && weight >= activityLimits.weight.min && (
        <TextButton
          label="Lower its weight"
          onPress={() =>
            perform(updateActivities, { ids: [id], edits: { weight } }, `${name} now has weight ${weight}`)
          }
        />
      )}
      <TextButton
        label="Archive"
        onPress={() =>
          perform(updateActivities, { ids: [id], edits: { archived: true } }, `Archived ${name}`)
        }
      />
    </>
  );
}

/** What the character has noticed. */
export function Insights() {
  const styles = useStyles();
  const largeText = useLargeText();
  const data = useData("activities", "completions", "spinEvents", "plans", "blocks");
  const insights = insightsOf(data, useCountingDay(), useClockText());
  if (insights.length === 0) return null;
  return (
    <Inline gap="xs" style={styles.whole}>
      {!largeText && <Mascot mood="idle" height={58} />}
      <Stack grow gap="sm">
        {insights.map((insight) => (
          <View key={insight.kind} style={styles.bubble}>
            <Text variant="caption">{insight.text}</Text>
            <Inline wrap gap="none" style={styles.offers}>
              <Offers insight={insight} />
            </Inline>
          </View>
        ))}
      </Stack>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { alignItems: "flex-end" },
  bubble: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.card,
    borderBottomStartRadius: 4,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  offers: { marginHorizontal: -space.sm },
}));
