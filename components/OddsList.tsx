import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { TextButton } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { List } from "@/components/ui/List";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { radius, space, stroke } from "@/constants/layout";
import { useSelected } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { themedStyles } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { updateActivities } from "@/services/activities/editActivities";
import { type Activity, activityLimits } from "@/services/records/activity";
import { percentText } from "@/services/text/wording";
import type { ActivityOdds } from "@/services/wheel/odds";
import { OFF_REASONS } from "@/services/wheel/reasons";
import { sittingOutOn, toggleSitOut } from "@/services/wheel/sitOut";

function OddsControls({ activity: { id, weight } }: { activity: Activity }) {
  const perform = usePerform();
  const go = useGo();
  const today = useToday();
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
      <SwitchRow
        label="Sit out until midnight"
        value={isSittingOut}
        onChange={() => perform(toggleSitOut, id)}
      />
      <TextButton label="Edit icon, color and more" onPress={() => go.editor({ activityId: id })} />
    </Stack>
  );
}

interface Props {
  odds: readonly ActivityOdds[];
  header?: ReactElement;
  empty: ReactElement;
}

/** A pool's activities, newest first, each with its chance or the reason it is off the wheel. */
export function OddsList({ odds, header, empty }: Props) {
  const styles = useStyles();
  const [openId, setOpenId] = useState<string>();
  return (
    <List
      data={[...odds].reverse()}
      keyExtractor={({ activity }) => activity.id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({ item: { activity, off, chance } }) => {
        const isOpen = activity.id === openId;
        return (
          <View style={[styles.entry, off && styles.off]}>
            <Row
              flat
              title={activity.name}
              detail={off ? OFF_REASONS[off] : `${percentText(chance)} chance`}
              leading={<ActivityBadge of={activity} />}
              trailing={<Glyph name={isOpen ? "chevron-up" : "chevron-down"} />}
              aria-expanded={isOpen}
              onPress={() => setOpenId(isOpen ? undefined : activity.id)}
            />
            {isOpen && <OddsControls activity={activity} />}
          </View>
        );
      }}
    />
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
  off: { borderStyle: "dashed", backgroundColor: colors.paper },
}));
