import { useState } from "react";
import { View } from "react-native";
import { radius, stroke, TOUCH } from "@/constants/layout";
import { fonts } from "@/constants/type";
import { useCountingDay } from "@/hooks/useCountingDay";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useWeekStart } from "@/hooks/useWeekStart";
import { addDays, type Day, firstDayOf, formatDay, nextStart, weeksOfMonth } from "@/services/time/days";
import { legibleOn } from "@/services/utils/color";
import { GlyphButton } from "./Button";
import { Glyph, type GlyphName } from "./Glyph";
import { Inline } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface DayMark {
  fill?: string;
  icon?: GlyphName;
  /** The day cannot be chosen. It can still be pressed, to learn why. */
  faint?: boolean;
  /** What the mark means, for screen readers. */
  note?: string;
}

interface Props {
  /** The grid opens on this day's month. */
  opening: Day;
  markOf: (day: Day) => DayMark | undefined;
  onPress: (day: Day) => void;
}

const MOST_WEEKS = 6;

function DayCell({ day, mark, onPress }: { day: Day; mark?: DayMark; onPress: Props["onPress"] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isToday = useCountingDay() === day;
  const ink = mark?.faint ? colors.muted : colors.text;
  return (
    <Touch
      aria-label={[formatDay(day, "D MMMM"), isToday && "today", mark?.note].filter(Boolean).join(", ")}
      onPress={() => onPress(day)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.disc,
          isToday && styles.today,
          !!mark?.fill && [styles.filled, { backgroundColor: mark.fill }],
        ]}
      >
        <Text
          variant="numeral"
          color={mark?.fill ? legibleOn(mark.fill) : ink}
          style={mark?.faint && styles.faint}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      {mark?.icon && (
        <View style={styles.icon}>
          <Glyph name={mark.icon} size={11} color={colors.muted} />
        </View>
      )}
    </Touch>
  );
}

/** A month of days to press, with the way to the months beside it. */
export function MonthGrid({ opening, markOf, onPress }: Props) {
  const styles = useStyles();
  const [month, setMonth] = useState(firstDayOf(opening, "month"));
  const weeks = weeksOfMonth(month, useWeekStart());
  return (
    <View>
      <Inline gap="none">
        <GlyphButton
          label="Previous month"
          icon="chevron-left"
          onPress={() => setMonth(firstDayOf(addDays(month, -1), "month"))}
        />
        <Text variant="sign" center style={styles.fill}>
          {formatDay(month, "MMMM YYYY")}
        </Text>
        <GlyphButton
          label="Next month"
          icon="chevron-right"
          onPress={() => setMonth(nextStart(month, "month"))}
        />
      </Inline>
      <Inline gap="none" aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="tiny" tone="muted" center style={styles.fill}>
            {formatDay(day, "ddd")}
          </Text>
        ))}
      </Inline>
      {weeks.map((days) => (
        <Inline key={days[0]} gap="none">
          {days.map((day) =>
            day.startsWith(month.slice(0, 7)) ? (
              <DayCell key={day} day={day} mark={markOf(day)} onPress={onPress} />
            ) : (
              <View key={day} style={styles.fill} />
            ),
          )}
        </Inline>
      ))}
      {/* Every month is as tall, so the arrows stay under the finger in a sheet. */}
      <View style={{ height: (MOST_WEEKS - weeks.length) * TOUCH }} />
    </View>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;
const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  cell: { ...centered, flex: 1, height: TOUCH },
  faint: { fontFamily: fonts.regular },
  pressed: { opacity: 0.5 },
  disc: { ...centered, width: 34, height: 34, borderRadius: radius.pill },
  today: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.outline },
  filled: { borderWidth: stroke.regular, borderStyle: "solid", borderColor: colors.outline },
  icon: { position: "absolute", top: 0, end: 0 },
}));
