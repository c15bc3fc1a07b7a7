import { StyleSheet, View } from "react-native";
import { RoundButton } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Raised } from "@/components/ui/Raised";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, TOUCH } from "@/constants/layout";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import type { CurrentOrNextBlock } from "@/services/planner/currentBlock";
import { minutesText } from "@/services/text/wording";
import { setFilterMinutes } from "@/services/wheel/filter";

/** Start and Done for a block that has begun; before that, the free time, which filters the wheel. */
export function TicketActions({ of: { activityId, block, freeMinutes } }: { of: CurrentOrNextBlock }) {
  const { start, finish } = useStartAndFinish();
  const perform = usePerform();
  const origin = { activityId, blockId: block.id };

  if (freeMinutes === 0) {
    return (
      <>
        <RoundButton kind="main" label="Start" icon="play" onPress={() => start(origin)} />
        <RoundButton kind="gold" label="Done" icon="check" onPress={() => finish(origin)} />
      </>
    );
  }
  return (
    <Raised
      aria-label={`${minutesText(freeMinutes)} free: show what fits`}
      fill={paint.gold}
      corner={radius.md}
      faceStyle={styles.face}
      onPress={() => perform(setFilterMinutes, freeMinutes)}
    >
      <Glyph name="filter" size={16} color={paint.ink} />
      <View>
        <Text variant="signSmall" color={paint.ink}>
          {minutesText(freeMinutes)}
        </Text>
        <Text variant="tiny" color={paint.ink}>
          free
        </Text>
      </View>
    </Raised>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: TOUCH, paddingHorizontal: space.sm },
});
