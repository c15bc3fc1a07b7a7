import { StyleSheet } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Raised } from "@/components/ui/Raised";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { radius, space, TOUCH } from "@/constants/layout";
import { useSelected } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { countdownText } from "@/services/focus/timer";
import type { FocusTimer } from "@/services/records/device";
import { useTicking } from "./useTicking";

/** The way back to a timer from any tab. */
export function TimerPill({ timer }: { timer: FocusTimer }) {
  const go = useGo();
  const now = useTicking(timer);
  const name = useSelected((data) => data.activities.find(({ id }) => id === timer.activityId)?.name);
  const countdown = countdownText(timer, now);
  return (
    <Raised
      aria-label={`Focus timer: ${name}, ${countdown}${timer.runningSince ? "" : ", paused"}`}
      fill={paint.teal}
      corner={radius.pill}
      style={styles.pill}
      faceStyle={styles.face}
      onPress={go.focus}
    >
      <Glyph name={timer.runningSince ? "clock" : "pause"} size={18} color={paint.cream} />
      <Text variant="label" color={paint.cream} numberOfLines={1}>
        {name}
      </Text>
      <Text variant="sign" color={paint.cream} style={styles.time}>
        {countdown}
      </Text>
    </Raised>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "center", maxWidth: "90%" },
  face: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  time: { flexShrink: 0, minWidth: 48, textAlign: "right" },
});
