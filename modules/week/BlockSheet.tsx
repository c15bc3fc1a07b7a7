import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Glyph, type GlyphName } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { Touch } from "@/components/ui/Touch";
import { radius, space, TOUCH } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { themedStyles } from "@/hooks/useTheme";
import type { ShownBlock } from "@/services/planner/weekView";
import { capitalized } from "@/services/text/wording";
import { standingOf, troubleOf } from "./blockWords";
import { ChooseSheet } from "./ChooseSheet";
import { MoveSheet } from "./MoveSheet";
import { useBlockEdits } from "./useBlockEdits";
import type { WeekState } from "./useWeekState";

/** An edit, quieter than Start and Mark done. */
function Tool({ label, icon, onPress }: { label: string; icon: GlyphName; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tool, pressed && styles.pressed]}
    >
      <Glyph name={icon} size={16} />
      <Text variant="label">{label}</Text>
    </Touch>
  );
}

interface Props {
  state: WeekState;
  timedBlock: ShownBlock;
  onClose: () => void;
}

export function BlockSheet({ state, timedBlock, onClose }: Props) {
  const edits = useBlockEdits(state);
  const { start, finish } = useStartAndFinish();
  const { whenOf } = useBlockText();
  const [step, setStep] = useState<{ name: "move" | "choose"; reason?: string }>();
  const [swapError, setSwapError] = useState<string>();
  const { appearance, block, from, canEdit } = timedBlock;
  const origin = { activityId: block.activityId, blockId: block.id };
  // A preview changes no status.
  const status = state.isPreview ? undefined : block.status;

  const closing = (edit: () => void) => () => {
    edit();
    onClose();
  };
  const reopen = closing(() => edits.mark(timedBlock, "planned"));

  async function moveToNextFree() {
    const reason = await edits.moveToNextFree(timedBlock);
    if (reason) setStep({ name: "move", reason });
    else onClose();
  }

  if (step?.name === "move")
    return <MoveSheet state={state} onClose={onClose} timedBlock={timedBlock} reason={step.reason} />;
  if (step?.name === "choose")
    return <ChooseSheet state={state} onClose={onClose} from={from} blockId={block.id} />;
  return (
    <Sheet title={whenOf(timedBlock)} onClose={onClose}>
      <Row
        flat
        title={appearance.name}
        detail={capitalized(standingOf(timedBlock))}
        leading={<ActivityBadge of={appearance} size={52} />}
      />
      <ErrorText message={swapError ?? state.calendarError} />
      {canEdit && troubleOf(timedBlock) && (
        <Button kind="gold" label="Move to the next free slot" onPress={moveToNextFree} />
      )}
      {status === "planned" && (
        <Inline wrap>
          <Button grow kind="main" label="Start" icon="play" onPress={() => start(origin, onClose)} />
          <Button grow label="Mark done" icon="check" onPress={() => finish(origin, onClose)} />
        </Inline>
      )}
      {status === "done" && <Button label="Mark not done" icon="rotate-ccw" onPress={reopen} />}
      {status === "skipped" && <Button label="Unskip" icon="rotate-ccw" onPress={reopen} />}
      {canEdit && (
        <Inline wrap>
          <Tool label="Move" icon="move" onPress={() => setStep({ name: "move" })} />
          <Tool
            label="Swap"
            icon="shuffle"
            onPress={async () => setSwapError(await edits.swap(timedBlock))}
          />
          <Tool label="Choose" icon="list" onPress={() => setStep({ name: "choose" })} />
          <Tool
            label={block.pinned ? "Unpin" : "Pin"}
            icon={block.pinned ? "unlock" : "lock"}
            onPress={() => edits.togglePin(timedBlock)}
          />
          {status === "planned" && (
            <Tool
              label="Skip"
              icon="skip-forward"
              onPress={closing(() => edits.mark(timedBlock, "skipped"))}
            />
          )}
          <Tool label="Remove" icon="trash-2" onPress={closing(() => edits.remove(timedBlock))} />
        </Inline>
      )}
      {state.isPreview && (
        <Text variant="caption" tone="muted" center>
          {canEdit ? "Accept the plan to tick it off" : "Past and done blocks stay as they are"}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  tool: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: "30%",
    minHeight: TOUCH + 4,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
  pressed: { backgroundColor: colors.hairline },
}));
