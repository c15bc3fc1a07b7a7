import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import type { ClockSpan, Frame, HourScale } from "@/services/planner/hourScale";
import { DAY_MINUTES, wallMinutes } from "@/services/time/clockTime";
import { Zigzag } from "./Patterns";

/** The width of the hours beside the blocks. */
export const GUTTER = 36;
const NOW_HEIGHT = 18;

function Fold({ fold, onUnfold }: { fold: ClockSpan & Frame; onUnfold?: (fold: ClockSpan) => void }) {
  const styles = useStyles();
  const clockText = useClockText();
  const times = `${clockText(fold.from)} – ${clockText(fold.to)}`;
  const frame = [styles.across, styles.fold, { top: fold.top, height: fold.height }];
  const content = (
    <>
      <Zigzag />
      <Text variant="tiny" tone="muted">{`${times} folded`}</Text>
      <Zigzag />
    </>
  );
  if (!onUnfold) return <View style={frame}>{content}</View>;
  return (
    <Touch
      aria-label={`${times} folded, show`}
      onPress={() => onUnfold(fold)}
      style={({ pressed }) => [frame, pressed && styles.pressed]}
    >
      {content}
    </Touch>
  );
}

interface Props {
  scale: HourScale;
  nowTop?: number;
  /** Lets a fold be pressed. */
  onUnfold?: (fold: ClockSpan) => void;
}

/** The hours and the folds between them, behind the blocks. */
export function TimeAxis({ scale, nowTop = -Infinity, onUnfold }: Props) {
  const styles = useStyles();
  const clockText = useClockText();
  const isUnderNow = (top: number) => Math.abs(top + NOW_HEIGHT / 2 - nowTop) < NOW_HEIGHT;
  return (
    <>
      {scale.hours.map(({ from, top }) => (
        <View key={from} aria-hidden style={[styles.across, styles.hour, { top }]}>
          {!isUnderNow(top) && (
            <Text variant="tiny" tone="muted">
              {clockText(from % DAY_MINUTES).replace(":00 ", " ")}
            </Text>
          )}
        </View>
      ))}
      {scale.folds.map((fold) => (
        <Fold key={fold.from} fold={fold} onUnfold={onUnfold} />
      ))}
    </>
  );
}

export function NowLine({ now, top }: { now: number; top: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const time = useClockText()(wallMinutes(now));
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${time}`}
      style={[styles.across, styles.now, { top: top - NOW_HEIGHT / 2 }]}
    >
      <View style={styles.nowPill}>
        <Text variant="tiny" color={colors.onChosen} center>
          {time.split(" ")[0]}
        </Text>
      </View>
      <View style={styles.nowRule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  across: { position: "absolute", left: 0, right: 0 },
  hour: { borderTopWidth: stroke.thin, borderColor: colors.hairline },
  fold: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingStart: GUTTER + space.xs },
  pressed: { opacity: 0.5 },
  now: { height: NOW_HEIGHT, justifyContent: "center", pointerEvents: "none" },
  nowPill: {
    position: "absolute",
    start: 0,
    justifyContent: "center",
    width: GUTTER + 2,
    height: NOW_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.chosen,
  },
  nowRule: { height: 2, marginStart: GUTTER, backgroundColor: colors.chosen },
}));
