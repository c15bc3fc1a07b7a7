import { useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { TextButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space, stroke, TOUCH } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import { layOutWeek } from "@/services/planner/gridLayout";
import { type Day, dayOf } from "@/services/time/days";
import { DayStrip } from "./DayStrip";
import { GridBlock } from "./GridBlock";
import { useBookingText } from "./useBookingText";
import type { ShownBooking } from "./useWeekState";

interface Props {
  bookings: readonly ShownBooking[];
  onOpen: (blockId: string) => void;
}

const GUTTER = 36;

function DayList({ bookings, onOpen }: Props) {
  const { timesOf } = useBookingText();
  return bookings.map((booking) => (
    <Row
      key={booking.block.id}
      title={booking.looks.name}
      detail={`${timesOf(booking)} · ${booking.block.status}`}
      leading={<ActivityBadge of={booking.looks} />}
      onPress={() => onOpen(booking.block.id)}
    />
  ));
}

export function WeekGrid({ week, bookings, onOpen }: Props & { week: Day }) {
  const styles = useStyles();
  const clockText = useClockText();
  const window = useWindowDimensions();
  const [askedDay, setAskedDay] = useState<Day>();
  const { days, cells, hours, height } = layOutWeek(week, bookings, TOUCH + 2);
  const openDay = days.find((day) => day === askedDay);
  const shown = openDay ? bookings.filter(({ from }) => dayOf(from) === openDay) : bookings;

  // A full week holds hundreds of blocks. Those of a new plan that are below the fold are drawn a moment later.
  const planId = bookings.at(-1)?.plan.id;
  const drawnTo = useDeferredValue(planId, "") === planId ? Infinity : window.height;

  return (
    <Stack gap="sm">
      <View style={[styles.wide, styles.heads]}>
        <DayStrip days={days} openDay={openDay} onOpen={setAskedDay} />
      </View>
      {shown.length === 0 && (
        <Text tone="muted" center>
          Nothing is planned for this {openDay ? "day" : "week: it has no free slot that an activity fits"}.
        </Text>
      )}
      {openDay ? (
        <>
          <DayList bookings={shown} onOpen={onOpen} />
          <TextButton label="Show the whole week" onPress={() => setAskedDay(undefined)} />
        </>
      ) : (
        <View style={[styles.wide, { height }]}>
          {hours.map(([hour, top]) => (
            <View key={hour} aria-hidden style={[styles.hour, { top }]}>
              <Text variant="tiny" tone="muted">
                {clockText((hour % 24) * 60).replace(":00 ", " ")}
              </Text>
            </View>
          ))}
          <View style={styles.columns}>
            {cells
              .filter(({ top }) => top < drawnTo)
              .map(({ booking, column, ...place }) => (
                <GridBlock
                  key={booking.block.id}
                  booking={booking}
                  frame={{
                    ...place,
                    start: `${(100 * column) / days.length}%`,
                    width: `${100 / days.length}%`,
                  }}
                  onOpen={onOpen}
                />
              ))}
          </View>
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  wide: { marginHorizontal: -space.sm },
  heads: { flexDirection: "row", paddingStart: GUTTER },
  hour: {
    position: "absolute",
    left: 0,
    right: 0,
    borderTopWidth: stroke.thin,
    borderColor: colors.hairline,
  },
  columns: { flex: 1, marginStart: GUTTER },
}));
