import { Platform, View } from "react-native";
import { leftToRight } from "@/components/art/leftToRight";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/services/time/days";
import { GUTTER, type WeekGridState } from "./useWeekGrid";

// The columns are placed by `start`, which a phone mirrors and a right-to-left page does not.
const AS_THE_COLUMNS = Platform.select({ web: leftToRight });

/** The heads of the grid's columns. Pressing one opens its day as a list, and closes it again. */
export function DayStrip({ grid: { days, openDay, setOpenDay } }: { grid: WeekGridState }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View {...AS_THE_COLUMNS} style={styles.strip}>
      {days.map((day) => {
        const [isOpen, isToday] = [day === openDay, day === today];
        const color = isOpen ? colors.onChosen : isToday ? paint.ink : colors.text;
        return (
          <Touch
            key={day}
            aria-label={formatDay(day, "ddd D MMMM") + (isToday ? ", today" : "")}
            aria-expanded={isOpen}
            onPress={() => setOpenDay(isOpen ? undefined : day)}
            style={({ pressed }) => [
              styles.day,
              isToday && styles.today,
              isOpen && styles.open,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="tiny" color={color}>
              {formatDay(day, "ddd")}
            </Text>
            <Text variant="sign" color={color}>
              {formatDay(day, "D")}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    marginHorizontal: -space.sm,
    paddingStart: GUTTER,
    paddingVertical: 2,
    backgroundColor: colors.paper,
  },
  day: {
    flex: 1,
    minHeight: TOUCH + 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
  },
  today: { borderWidth: stroke.regular, borderColor: paint.ink, backgroundColor: paint.gold },
  open: { backgroundColor: colors.chosen },
  pressed: { opacity: 0.6 },
}));
