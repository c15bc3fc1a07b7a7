import { View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { type Day, formatDay } from "@/services/time/days";

/** The heads of the grid's columns. Pressing one opens its day as a list, and closes it again. */
export function DayStrip({
  days,
  openDay,
  onOpen,
}: {
  days: readonly Day[];
  openDay?: Day;
  onOpen: (day?: Day) => void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View style={styles.strip}>
      {days.map((day) => {
        const [isOpen, isToday] = [day === openDay, day === today];
        const color = isOpen ? colors.onChosen : isToday ? paint.ink : colors.text;
        return (
          <Touch
            key={day}
            aria-label={formatDay(day, "dddd D MMMM") + (isToday ? ", today" : "")}
            aria-expanded={isOpen}
            onPress={() => onOpen(isOpen ? undefined : day)}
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
  strip: { flex: 1, flexDirection: "row" },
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
