import { TextButton } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { radius, space } from "@/constants/layout";
import { usePerform } from "@/hooks/usePerform";
import { themedStyles, useLargeText } from "@/hooks/useTheme";
import { putDayBack, takeDayOff } from "@/services/planner/daysOff";
import { type Day, formatDay } from "@/services/time/days";
import type { WeekState } from "./useWeekState";

/** A day's all-day events, beside the button that takes it off or puts it back. */
export function DayOffBar({ day, state: { daysOff, allDay } }: { day: Day; state: WeekState }) {
  const styles = useStyles();
  const perform = usePerform();
  const stacked = useLargeText();
  const isOff = daysOff.includes(day);
  const weekday = formatDay(day, "dddd");
  const titles = allDay.flatMap((event) => (event.day === day ? event.title : [])).join(", ");
  const kind = isOff ? "Day off" : titles ? "All day" : weekday;
  return (
    <Inline wrap gap="none" style={styles.bar}>
      <Inline style={[styles.words, stacked && styles.ownLine]}>
        <Glyph name={isOff ? "moon" : "sun"} size={16} />
        <Text variant="label">{titles ? `${kind}: ${titles}` : kind}</Text>
      </Inline>
      {isOff ? (
        <TextButton label="Put the day back" onPress={() => perform(putDayBack, day, `${weekday} is back`)} />
      ) : (
        <TextButton label="Take the day off" onPress={() => perform(takeDayOff, day, `${weekday} is off`)} />
      )}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: space.xs, borderRadius: radius.md, backgroundColor: colors.well },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, padding: space.sm },
  ownLine: { flexBasis: "100%" },
}));
