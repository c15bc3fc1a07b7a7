import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { typeScale } from "@/constants/type";
import { useClockText } from "@/hooks/useToday";
import { endOf, leftMs } from "@/services/focus/progress";
import { countdownText } from "@/services/focus/timer";
import type { FocusTimer } from "@/services/records/device";
import { displayWidth } from "@/services/text/displayWidth";
import { minutesText } from "@/services/text/wording";
import { wallMinutes } from "@/services/time/clockTime";

/** The time left in large figures, and when it ends. */
export function Countdown({ timer, now }: { timer: FocusTimer; now: number }) {
  const clockText = useClockText();
  const figures = countdownText(timer, now);
  const isOver = leftMs(timer, now) <= 0;
  const end = endOf(timer);
  const status =
    end === undefined ? "paused" : isOver ? "time's up" : `ends at ${clockText(wallMinutes(end))}`;
  // The font's figures differ in width. Room for usual seconds keeps the minutes from jiggling.
  const minWidth = displayWidth(figures.replace(/\d\d$/, "88")) * typeScale.countdown.fontSize;
  return (
    <View style={styles.centered}>
      <Text variant="countdown" role="timer" style={{ minWidth }}>
        {figures}
      </Text>
      <Text tone="muted" center>
        {isOver ? "past" : "of"} {minutesText(timer.targetMinutes)} · {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center" } });
