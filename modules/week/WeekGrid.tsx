import { useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { TextButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space, stroke } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import { themedStyles } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import { GridBlock } from "./GridBlock";
import { GUTTER, type WeekGridState } from "./useWeekGrid";

interface Props {
  grid: WeekGridState;
  onOpen: (blockId: string) => void;
}

function DayList({ grid, onOpen }: Props) {
  const { timesOf } = useBlockText();
  return grid.shown.map((timedBlock) => (
    <Row
      key={timedBlock.block.id}
      title={timedBlock.appearance.name}
      detail={`${timesOf(timedBlock)} · ${timedBlock.block.status}`}
      leading={<ActivityBadge of={timedBlock.appearance} />}
      onPress={() => onOpen(timedBlock.block.id)}
    />
  ));
}

export function WeekGrid({ grid, onOpen }: Props) {
  const styles = useStyles();
  const clockText = useClockText();
  const window = useWindowDimensions();
  const { days, cells, hours, height, shown, openDay, setOpenDay } = grid;

  // A full week holds hundreds of blocks. Those of a new plan that are below the fold are drawn a moment later.
  const planId = cells.at(-1)?.timedBlock.plan.id;
  const drawnTo = useDeferredValue(planId, "") === planId ? Infinity : window.height;

  return (
    <Stack gap="sm">
      {shown.length === 0 && (
        <Text tone="muted" center>
          Nothing is planned for this {openDay ? "day" : "week: it has no free slot that an activity fits"}.
        </Text>
      )}
      {openDay ? (
        <>
          <DayList grid={grid} onOpen={onOpen} />
          <TextButton label="Show the whole week" onPress={() => setOpenDay(undefined)} />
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
              .map(({ timedBlock, column, ...place }) => (
                <GridBlock
                  key={timedBlock.block.id}
                  timedBlock={timedBlock}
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
  hour: {
    position: "absolute",
    left: 0,
    right: 0,
    borderTopWidth: stroke.thin,
    borderColor: colors.hairline,
  },
  columns: { flex: 1, marginStart: GUTTER },
}));
