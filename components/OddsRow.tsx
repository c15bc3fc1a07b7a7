import { View } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { GlyphButton, TextButton } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { radius, space, stroke } from "@/constants/layout";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useSelected } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { themedStyles } from "@/hooks/useTheme";
import { restoreActivities, updateActivities } from "@/services/activities/editActivities";
import { dueText } from "@/services/activities/kindText";
import { type Activity, activityLimits } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { percentText } from "@/services/text/wording";
import type { ActivityOdds } from "@/services/wheel/odds";
import { oddsDetail } from "@/services/wheel/reasons";
import { sittingOutOn, toggleSitOut } from "@/services/wheel/sitOut";

function OddsControls({ activity: { id, weight } }: { activity: Activity }) {
  const perform = usePerform();
  const go = useGo();
  const today = useCountingDay();
  const isSittingOut = useSelected(({ device }) => sittingOutOn(device, today).includes(id));
  const isEqual = useSelected(({ settings }) => settings.wheelWeighting === "equal");
  return (
    <Stack gap="xs">
      <Stepper
        label="Weight"
        hint={isEqual ? "The wheel is set to equal odds" : undefined}
        value={weight}
        {...activityLimits.weight}
        onChange={(next) => perform(updateActivities, { ids: [id], edits: { weight: next } })}
      />
      <SwitchRow label="Sit out for today" value={isSittingOut} onChange={() => perform(toggleSitOut, id)} />
      <TextButton label="Edit icon, color and more" onPress={() => go.editor({ activityId: id })} />
    </Stack>
  );
}

/** An activity with its chance, or the reason that it is off the wheel. It opens to change that. */
export function OddsRow({
  entry,
  isOpen,
  onToggle,
}: {
  entry: ActivityOdds;
  isOpen: boolean;
  onToggle: () => void;
}) {
  const { activity, off, chance } = entry;
  const styles = useStyles();
  const perform = usePerform();
  const today = useCountingDay();
  const detail = oddsDetail(entry, today, useSelected(currentBlockMinutes));
  const due = activity.archived ? undefined : dueText(activity, today);
  const shown = {
    flat: true,
    title: activity.name,
    detail,
    ribbon: due,
    leading: <ActivityBadge of={activity} />,
  };

  if (activity.archived) {
    const bringBack = () => perform(restoreActivities, [activity.id], `Brought back ${activity.name}`);
    return (
      <View style={[styles.entry, styles.off]}>
        <Row
          {...shown}
          actions={
            <GlyphButton
              icon="rotate-ccw"
              label={`Bring back ${activity.name}`}
              style={styles.bringBack}
              onPress={bringBack}
            />
          }
        />
      </View>
    );
  }
  return (
    <View style={[styles.entry, off && styles.off]}>
      <Row
        {...shown}
        trailingText={off ? undefined : `${percentText(chance)} chance`}
        trailing={
          off ? (
            <Glyph name="moon" size={18} />
          ) : (
            <Text variant="sign" style={styles.chance}>
              {percentText(chance)}
            </Text>
          )
        }
        aria-expanded={isOpen}
        onPress={onToggle}
      />
      {isOpen && <OddsControls activity={activity} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  bringBack: { marginEnd: -space.md },
  chance: { flexShrink: 0 },
  off: { borderStyle: "dashed", borderColor: colors.muted, backgroundColor: colors.paper },
}));
