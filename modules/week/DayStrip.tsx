import { Platform, View } from "react-native";
import { leftToRight } from "@/components/art/leftToRight";
import { GlyphButton } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { type Day, formatDay } from "@/services/time/days";
import { GUTTER } from "./TimeAxis";

// The columns are placed by `start`, which a phone mirrors and a right-to-left page does not.
const AS_THE_COLUMNS = Platform.select({ web: leftToRight });

interface Props {
  days: readonly Day[];
  daysOff: readonly Day[];
  openDay?: Day;
  onOpen: (day?: Day) => void;
}

/** The heads of the grid's columns. Pressing one opens its day, and closes it again. */
export function DayStrip({ days, daysOff, openDay, onOpen }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View {...AS_THE_COLUMNS} style={styles.strip}>
      {openDay && (
        <GlyphButton
          label="Show the whole week"
          icon="grid"
          style={styles.toWeek}
          onPress={() => onOpen(undefined)}
        />
      )}
      {days.map((day) => {
        const [isOpen, isToday, isOff] = [day === openDay, day === today, daysOff.includes(day)];
        const color = isOpen ? colors.onChosen : isToday ? paint.ink : colors.text;
        return (
          <Touch
            key={day}
            aria-label={
              formatDay(day, "ddd D MMMM") + (isOff ? ", day off" : "") + (isToday ? ", today" : "")
            }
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
            <Inline gap="none">
              <Text variant="sign" color={color}>
                {formatDay(day, "D")}
              </Text>
              {isOff && <Glyph name="moon" size={10} color={color} />}
            </Inline>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    marginHorizontal: -space.lg,
    paddingStart: GUTTER + space.sm,
    paddingEnd: space.sm,
    paddingVertical: 2,
    backgroundColor: colors.paper,
  },
  toWeek: { position: "absolute", top: space.xs, start: 0 },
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
