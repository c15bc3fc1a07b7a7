import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle, G } from "react-native-svg";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Drawing } from "@/components/art/Drawing";
import { WHEEL } from "@/components/art/geometry";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { space } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { countdownText, elapsedMs } from "@/services/focus/timer";
import type { Activity } from "@/services/records/activity";
import type { FocusTimer } from "@/services/records/device";
import { minutesText } from "@/services/text/wording";
import { MINUTE_MS } from "@/services/time/days";
import { useTicking } from "./useTicking";

const RING = 88;
const LENGTH = 2 * Math.PI * RING;

/** A ring that empties over the duration, and then fills again in gold. */
export function TimerRing({ timer, activity }: { timer: FocusTimer; activity: Activity }) {
  const { colors } = useTheme();
  const now = useTicking(timer);
  const size = Math.min(300, useWindowDimensions().height * 0.4);
  const minutes = elapsedMs(timer, now) / MINUTE_MS;
  const laps = minutes / timer.targetMinutes;
  const isOver = laps > 1;
  const filled = isOver ? Math.min(1, laps - 1) : 1 - laps;
  const status = timer.runningSince ? (isOver ? "Extra time" : "To go") : "Paused";
  return (
    <View style={styles.whole}>
      <View style={[styles.centered, { width: size, height: size }]}>
        <Drawing box={WHEEL} line={2.4}>
          <Circle r={RING} fill={colors.card} stroke={colors.well} strokeWidth={19} />
          <G transform="rotate(-90)">
            <Circle
              r={RING}
              stroke={isOver ? paint.gold : paint.red}
              strokeWidth={19}
              strokeLinecap="butt"
              strokeDasharray={[LENGTH * filled, LENGTH]}
            />
          </G>
          <Circle r={RING + 10} stroke={colors.outline} />
          <Circle r={RING - 10} stroke={colors.outline} />
        </Drawing>
        <ActivityBadge of={activity} size={size * 0.22} />
        <Text variant="title" role="timer">
          {countdownText(timer, now)}
        </Text>
        <Text variant="eyebrow" tone="muted">
          {status}
        </Text>
      </View>
      <Text tone="muted" center>
        {minutesText(Math.floor(minutes))} gone of {minutesText(timer.targetMinutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md },
  centered: { alignItems: "center", justifyContent: "center", gap: 2 },
});
