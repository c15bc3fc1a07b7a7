import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { ActivityIcon } from "@/components/art/ActivityIcon";
import { Glyph } from "@/components/ui/Glyph";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { paint } from "@/constants/colors";
import { radius, space, stroke, TOUCH } from "@/constants/layout";
import { drop } from "@/constants/shadow";
import { typeScale } from "@/constants/type";
import { useBlockText } from "@/hooks/useBlockText";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { useClockText } from "@/hooks/useToday";
import type { Step } from "@/services/planner/dayLayout";
import type { Frame } from "@/services/planner/hourScale";
import type { ShownBlock } from "@/services/planner/weekView";
import { wallMinutes } from "@/services/time/clockTime";
import { standingOf, troubleOf } from "./blockWords";
import { useBlockDrag } from "./useBlockDrag";
import { useBlockLook } from "./useBlockLook";

interface Props extends Frame {
  timedBlock: ShownBlock;
  steps: readonly Step[];
  onOpen: (blockId: string) => void;
  /** A preview has no checkboxes. */
  onTick?: (timedBlock: ShownBlock) => void;
  onHold: (held: boolean) => void;
  onDrop: (timedBlock: ShownBlock, from: number) => boolean;
}

const MARGIN = 1.5;

export function DayBlock({ timedBlock, top, height, steps, onOpen, onTick, onHold, onDrop }: Props) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const clockText = useClockText();
  const { timesOf } = useBlockText();
  const { color, face } = useBlockLook(timedBlock);
  const { appearance, block, from, isMissed, clash, canEdit } = timedBlock;
  const { pan, following, landing, unlessDragged } = useBlockDrag({
    testID: `drag-${block.id}`,
    enabled: canEdit,
    home: { instant: from, top },
    steps,
    onHold,
    onDrop: (instant) => onDrop(timedBlock, instant),
  });
  const isDone = block.status === "done";
  const room = height - 2 * (MARGIN + stroke.regular);
  const lines = Math.max(1, Math.floor(room / (typeScale.strong.lineHeight * textScale)));
  // No-break spaces keep the times together on one line.
  const times = timesOf(timedBlock).replaceAll(" ", "\u00A0").replace("–", "–\u2060");
  const trouble = troubleOf(timedBlock);
  // Its name begins with the words that show, which is what a user of voice control says.
  const facts = [timesOf(timedBlock), standingOf(timedBlock)];
  const label = [appearance.name, ...(trouble ? [...facts].reverse() : facts)].join(", ");
  const detail = landing ? `to ${clockText(wallMinutes(landing.instant))}` : (trouble ?? times);

  return (
    <>
      {landing && <View style={[styles.cell, styles.landing, { top: landing.top, height }]} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.cell, { top, height }, landing && styles.onTop, following]}>
          <View style={[styles.backing, landing && styles.lifted]}>
            <View style={[styles.face, face]}>
              <Touch
                testID="block"
                aria-label={landing ? `${appearance.name} ${detail}` : label}
                onPress={unlessDragged(() => onOpen(timedBlock.block.id))}
                style={({ pressed }) => [
                  styles.body,
                  !onTick && styles.alone,
                  pressed && !landing && styles.pressed,
                ]}
              >
                <ActivityIcon icon={appearance.icon} size={24} color={color} />
                <Text variant="strong" color={color} numberOfLines={lines} style={styles.words}>
                  {appearance.name}{" "}
                  <Text variant="caption" color={color}>
                    {detail}
                  </Text>
                </Text>
                {isMissed && <Glyph name="clock" size={16} color={color} />}
                {clash && <Glyph name="alert-triangle" size={16} color={color} />}
                {block.pinned && <Glyph name="lock" size={14} color={color} />}
                {isDone && !onTick && <Glyph name="check" size={18} color={color} />}
              </Touch>
              {onTick && (
                <Touch
                  role="checkbox"
                  aria-label={`${appearance.name} at ${clockText(wallMinutes(from))}`}
                  aria-checked={isDone}
                  onPress={unlessDragged(() => onTick(timedBlock))}
                  style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
                >
                  {landing ? (
                    <Glyph name="move" color={color} />
                  ) : (
                    <View style={[styles.box, isDone && styles.ticked]}>
                      {isDone && <Glyph name="check" size={18} color={paint.cream} />}
                    </View>
                  )}
                </Touch>
              )}
            </View>
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const centered = { alignItems: "center", justifyContent: "center" } as const;

const useStyles = themedStyles((colors) => ({
  cell: { position: "absolute", left: 0, right: 0, paddingVertical: MARGIN },
  landing: { borderRadius: radius.md, borderWidth: 2, borderStyle: "dashed", borderColor: colors.text },
  onTop: { zIndex: 1 },
  backing: { flex: 1, borderRadius: radius.md, backgroundColor: colors.paper },
  lifted: {
    boxShadow: `0 ${drop.raised}px 0 ${colors.shadow}`,
    transform: [{ translateX: space.sm }, { rotate: "-1.5deg" }],
  },
  face: { flex: 1, flexDirection: "row", borderRadius: radius.md, borderWidth: stroke.regular },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, paddingStart: space.sm },
  alone: { paddingEnd: space.md },
  words: { flex: 1 },
  pressed: { opacity: 0.6 },
  tick: { ...centered, width: TOUCH },
  box: {
    ...centered,
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: stroke.regular,
    borderColor: paint.ink,
    backgroundColor: paint.cream,
  },
  ticked: { backgroundColor: paint.teal },
}));
