import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Raised } from "@/components/ui/Raised";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, TOUCH } from "@/constants/layout";
import { useBusyTimes } from "@/hooks/useBusyTimes";
import { usePerform } from "@/hooks/usePerform";
import { freeTimeIn } from "@/services/planner/currentBlock";
import { minutesText } from "@/services/text/wording";
import { dayOf, type Interval } from "@/services/time/days";
import { setFilterMinutes } from "@/services/wheel/filter";
import { ClockTime } from "./ClockTime";

/** The time before the next block or meeting, which filters the wheel. */
export function FreeTime(wait: Interval) {
  const perform = usePerform();
  const free = freeTimeIn(wait, useBusyTimes(dayOf(wait.from), 1).busy);

  if ("busyUntil" in free) {
    return (
      <View style={styles.busy}>
        <Text variant="signSmall">Busy</Text>
        <Text variant="tiny" tone="muted">
          until <ClockTime at={free.busyUntil} />
        </Text>
      </View>
    );
  }
  return (
    <Raised
      aria-label={`${minutesText(free.minutes)} free: show what fits`}
      fill={paint.gold}
      corner={radius.md}
      faceStyle={styles.face}
      onPress={() => perform(setFilterMinutes, free.minutes)}
    >
      <Glyph name="filter" size={16} color={paint.ink} />
      <View>
        <Text variant="signSmall" color={paint.ink}>
          {minutesText(free.minutes)}
        </Text>
        <Text variant="tiny" color={paint.ink}>
          free
        </Text>
      </View>
    </Raised>
  );
}

const styles = StyleSheet.create({
  busy: { justifyContent: "center", minHeight: TOUCH },
  face: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: TOUCH, paddingHorizontal: space.sm },
});
