import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ErrorText } from "@/components/ui/ErrorText";
import { LiveText } from "@/components/ui/LiveText";
import { Sheet } from "@/components/ui/Sheet";
import { Stepper } from "@/components/ui/Stepper";
import { TOUCH } from "@/constants/layout";
import { useBlockText } from "@/hooks/useBlockText";
import { useClockText } from "@/hooks/useToday";
import { instantAt } from "@/services/planner/dayLayout";
import { clampToWeek } from "@/services/planner/weeks";
import type { ShownBlock } from "@/services/planner/weekView";
import { wallMinutes } from "@/services/time/clockTime";
import { dayOf, daysOfWeek, formatDay, twoDigits } from "@/services/time/days";
import { useBlockEdits } from "./useBlockEdits";
import type { WeekState } from "./useWeekState";

interface Props {
  state: WeekState;
  timedBlock: ShownBlock;
  /** Why the user was led here. */
  reason?: string;
  onClose: () => void;
}

export function MoveSheet({ state, timedBlock, reason, onClose }: Props) {
  const edits = useBlockEdits(state);
  const clockText = useClockText();
  const { startOf } = useBlockText();
  const { name } = timedBlock.appearance;
  const { blockMinutes } = state.planRules ?? timedBlock.plan.ruleSetSnapshot;
  const [day, setDay] = useState(() => clampToWeek(state.week)(dayOf(Math.max(timedBlock.from, state.now))));
  const [hour, setHour] = useState(Math.floor(wallMinutes(timedBlock.from) / 60));
  const [minutes, setMinutes] = useState(wallMinutes(timedBlock.from) % 60);
  const from = instantAt(day, hour * 60 + minutes);
  const isMoved = from !== timedBlock.from;
  const { refusal, brokenRule } = edits.verdictOnMove(timedBlock, from);
  const outlook = brokenRule ? `${name} ${brokenRule}, which is allowed.` : "That time is free.";

  return (
    <Sheet title="Move the block" onClose={onClose}>
      <ErrorText message={reason} />
      <ChipGrid columns={4} role="radiogroup" aria-label="Day">
        {daysOfWeek(state.week).map((each) => (
          <Chip
            key={each}
            role="radio"
            label={formatDay(each, "ddd")}
            name={formatDay(each, "ddd D MMMM")}
            chosen={each === day}
            onPress={() => setDay(each)}
          />
        ))}
      </ChipGrid>
      <Stepper
        label="Hour"
        value={hour}
        shown={clockText(hour * 60).replace(":00", "")}
        min={0}
        max={23}
        onChange={setHour}
      />
      <Stepper
        label="Minutes"
        value={minutes}
        shown={twoDigits(minutes)}
        min={0}
        max={60 - blockMinutes}
        step={blockMinutes}
        onChange={setMinutes}
      />
      <View style={styles.verdict}>
        {refusal ? (
          <ErrorText message={`${name} ${refusal}`} />
        ) : (
          <LiveText variant="caption" tone={isMoved && brokenRule ? "text" : "muted"}>
            {isMoved ? outlook : "Pick a day and a time."}
          </LiveText>
        )}
      </View>
      <Button
        kind="main"
        label={`Move to ${startOf({ from })}`}
        disabled={!isMoved || !!refusal}
        onPress={() => !edits.move(timedBlock, from) && onClose()}
      />
    </Sheet>
  );
}

// Room for two lines, so that the steppers hold still under the finger as the verdict changes.
const styles = StyleSheet.create({ verdict: { minHeight: TOUCH, justifyContent: "center" } });
