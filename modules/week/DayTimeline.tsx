import { View } from "react-native";
import { Glyph } from "@/components/ui/Glyph";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { useApp } from "@/hooks/useApp";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import type { ClockSpan } from "@/services/planner/hourScale";
import type { ShownBlock } from "@/services/planner/weekView";
import { DayBlock } from "./DayBlock";
import { Hatched } from "./Patterns";
import { GUTTER, NowLine, TimeAxis } from "./TimeAxis";
import { useBlockEdits } from "./useBlockEdits";
import { useScrollLock } from "./useScrollLock";
import type { Timeline } from "./useWeekLayout";
import type { WeekState } from "./useWeekState";

const GAP_MARGIN = 3;

function Busy({ band: { titles, from, to, top, height } }: { band: Timeline["bands"][number] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clockText = useClockText();
  const text = `${titles.join(", ")} · ${clockText(from)} – ${clockText(to)}`;
  return (
    <Hatched
      accessible
      role="img"
      aria-label={`Busy: ${text}`}
      style={[styles.row, styles.busy, { top, height }]}
    >
      <Inline aria-hidden style={styles.busyWords}>
        <Glyph name="calendar" size={14} color={colors.muted} />
        <Text variant={height < TOUCH ? "tiny" : "numeral"} numberOfLines={height < TOUCH ? 1 : 2}>
          {text}
        </Text>
      </Inline>
    </Hatched>
  );
}

function Gap({ gap, onAdd }: { gap: Timeline["gaps"][number]; onAdd: (from: number) => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const clockText = useClockText();
  const frame = { top: gap.top + GAP_MARGIN, height: gap.height - 2 * GAP_MARGIN };
  return (
    <Touch
      aria-label={`Add at ${clockText(gap.from)}`}
      onPress={() => onAdd(gap.instant)}
      style={({ pressed }) => [styles.row, styles.gap, frame, pressed && styles.pressed]}
    >
      <Glyph name="plus" size={16} color={colors.muted} />
      <Text variant="caption" tone="muted">
        Add
      </Text>
    </Touch>
  );
}

interface Props {
  state: WeekState;
  timeline: Timeline;
  onOpen: (blockId: string) => void;
  onAdd: (from: number) => void;
  onUnfold: (fold: ClockSpan) => void;
}

export function DayTimeline({ state, timeline, onOpen, onAdd, onUnfold }: Props) {
  const styles = useStyles();
  const { notices } = useApp();
  const { finish } = useStartAndFinish();
  const edits = useBlockEdits(state);
  const lockScroll = useScrollLock();
  const { scale, cells, steps, bands, gaps, nowTop, height } = timeline;

  function tick(timedBlock: ShownBlock) {
    const { id, activityId, status } = timedBlock.block;
    if (status === "done") edits.mark(timedBlock, "planned");
    else finish({ activityId, blockId: id });
  }

  function drop(timedBlock: ShownBlock, from: number) {
    const refusal = edits.move(timedBlock, from);
    // As news, which goes by itself: the block is back in its place, and nothing is left to mend.
    if (refusal) notices.show({ text: refusal });
    return !refusal;
  }

  // In order of time, which is how a screen reader and the Tab key go through them.
  const rows = [...bands, ...gaps, ...cells].sort((a, b) => a.top - b.top);
  return (
    <View style={{ height }}>
      <TimeAxis scale={scale} nowTop={nowTop} onUnfold={onUnfold} />
      {/* Behind the blocks, so that it strikes no name through. */}
      {nowTop !== undefined && <NowLine now={state.now} top={nowTop} />}
      <View style={styles.lane}>
        {rows.map((row) =>
          "titles" in row ? (
            <Busy key={`busy ${row.from}`} band={row} />
          ) : "instant" in row ? (
            <Gap key={`gap ${row.from}`} gap={row} onAdd={onAdd} />
          ) : (
            <DayBlock
              // A block that has moved starts afresh at its new place, without the drag's offset.
              key={`${row.timedBlock.block.id} ${row.timedBlock.from}`}
              {...row}
              steps={steps}
              onOpen={onOpen}
              onTick={state.isPreview ? undefined : tick}
              onHold={lockScroll}
              onDrop={drop}
            />
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { flex: 1, zIndex: 0, marginStart: GUTTER + space.sm, pointerEvents: "box-none" },
  row: { position: "absolute", left: 0, right: 0 },
  busy: { zIndex: -1, minHeight: 16, marginHorizontal: -space.xs, paddingHorizontal: space.lg },
  busyWords: { flex: 1, maxHeight: TOUCH + space.sm },
  gap: {
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: stroke.thin,
    borderStyle: "dashed",
    borderColor: colors.muted,
    backgroundColor: colors.paper,
  },
  pressed: { backgroundColor: colors.well },
}));
