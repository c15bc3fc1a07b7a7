import { useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Text } from "@/components/ui/Text";
import { radius, space, TABLET } from "@/constants/layout";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { gridLabels } from "@/services/planner/gridLayout";
import { type Day, dayOf } from "@/services/time/days";
import { GridBlock } from "./GridBlock";
import { Hatched } from "./Patterns";
import { GUTTER, NowLine, TimeAxis } from "./TimeAxis";
import type { Grid } from "./useWeekLayout";

interface Props {
  grid: Grid;
  now: number;
  daysOff: readonly Day[];
  onOpen: (blockId: string) => void;
}

export function WeekGrid({
  grid: { days, scale, cells, bands, nowTop, height },
  now,
  daysOff,
  onOpen,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const labels = gridLabels(cells.map(({ timedBlock }) => timedBlock.appearance.name));
  const inColumn = (column: number) =>
    ({
      position: "absolute",
      start: `${(100 * column) / days.length}%`,
      width: `${100 / days.length}%`,
    }) as const;

  // A full week holds hundreds of blocks. Those of a new plan that are below the fold are drawn a moment later.
  const planId = cells.at(-1)?.timedBlock.plan.id;
  const drawnTo = useDeferredValue(planId, "") === planId ? Infinity : window.height;

  if (cells.length === 0) {
    return (
      <Text tone="muted" center>
        Nothing is planned. Open a day to add a block.
      </Text>
    );
  }
  return (
    <View style={[styles.wide, { height }]}>
      <View style={styles.columns}>
        {bands.map(({ column, ...frame }) => (
          <Hatched key={`${column} ${frame.top}`} testID="busy" style={[inColumn(column), frame]} />
        ))}
        {days.map(
          (day, column) =>
            daysOff.includes(day) && (
              <View key={day} style={[inColumn(column), styles.dayOff]}>
                <Glyph name="moon" size={16} color={colors.muted} />
                <Text variant="tiny" tone="muted" center>
                  Day off
                </Text>
              </View>
            ),
        )}
      </View>
      <TimeAxis scale={scale} nowTop={nowTop} />
      {nowTop !== undefined && <NowLine now={now} top={nowTop} />}
      <View style={styles.columns}>
        {cells
          .filter(({ top }) => top < drawnTo)
          .map(({ timedBlock, column, ...frame }) => (
            <GridBlock
              key={timedBlock.block.id}
              timedBlock={timedBlock}
              lines={window.width < TABLET ? labels.get(timedBlock.appearance.name) : undefined}
              frame={{ ...frame, ...inColumn(column) }}
              onOpen={onOpen}
            />
          ))}
        {nowTop !== undefined && (
          <View style={[inColumn(days.indexOf(dayOf(now))), styles.nowToday, { top: nowTop }]} />
        )}
      </View>
    </View>
  );
}

const NOTCH = 6;

const useStyles = themedStyles((colors) => ({
  wide: { marginHorizontal: -space.sm },
  columns: { position: "absolute", inset: 0, marginStart: GUTTER },
  dayOff: {
    top: 0,
    bottom: 0,
    alignItems: "center",
    paddingTop: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  // The now line runs behind the blocks, so as to strike no name through. A notch marks each side of today's.
  nowToday: {
    marginTop: -NOTCH,
    borderWidth: NOTCH,
    borderColor: "transparent",
    borderLeftColor: colors.chosen,
    borderRightColor: colors.chosen,
    pointerEvents: "none",
  },
}));
