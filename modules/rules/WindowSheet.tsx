import { useState } from "react";
import { PoolChips } from "@/components/PoolChips";
import { Button } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Labelled } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { WeekdayChips } from "@/components/WeekdayChips";
import { useSelected } from "@/hooks/useData";
import { useClockText } from "@/hooks/useToday";
import { fittedText, startingWindow, withTypedWindow } from "@/services/planner/windows";
import type { RuleSet, TimeWindow } from "@/services/records/ruleSet";
import { minutesOfTime } from "@/services/time/clockTime";
import { toggled } from "@/services/utils/lists";
import { TimeField } from "./TimeField";

interface Props {
  rules: RuleSet;
  /** The windows being edited, which share their times and pools. None for a new one. */
  editing: readonly TimeWindow[];
  /** `note` says what became of times that could not stay as typed. */
  onSave: (availability: TimeWindow[], note?: string) => void;
  onClose: () => void;
}

export function WindowSheet({ rules, editing, onSave, onClose }: Props) {
  const clockText = useClockText();
  const [first] = editing;
  const initial = first
    ? { ...first, weekdays: editing.map(({ weekday }) => weekday) }
    : startingWindow(rules);
  const [weekdays, setWeekdays] = useState(initial.weekdays);
  const [startText, setStartText] = useState(clockText(minutesOfTime(initial.start)));
  const [endText, setEndText] = useState(clockText(minutesOfTime(initial.end)));
  const [poolIds, setPoolIds] = useState(first?.poolIds ?? []);
  const [hasTried, setHasTried] = useState(false);
  const entered = [weekdays, startText, endText, poolIds].join();
  const [opening] = useState(entered);
  // A window can still name the last pool that is left, and must be able to let it go.
  const offersPools = useSelected(({ pools }) => pools.length > 1) || !!first?.poolIds?.length;

  const typed = { weekdays, startText, endText, poolIds };
  const { availability, fitted, error } = withTypedWindow(rules, typed, editing);
  const note = fitted && fittedText(fitted, clockText);

  function save() {
    if (!availability) return setHasTried(true);
    onSave(availability, note);
    onClose();
  }

  const timing = { step: rules.blockMinutes, showsError: hasTried };
  return (
    <Sheet
      title={first ? "Edit window" : "New window"}
      edited={entered !== opening}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={hasTried ? error : undefined} />
          <Button kind="main" label="Save window" onPress={save} />
        </>
      }
    >
      <Labelled label="Days">
        <WeekdayChips label="Days" weekStart={rules.weekStart} chosen={weekdays} onChange={setWeekdays} />
      </Labelled>
      <TimeField edge="start" text={startText} onChange={setStartText} {...timing} />
      <TimeField edge="end" text={endText} onChange={setEndText} {...timing} />
      {note && (
        <Text variant="label" tone="success">
          {note}
        </Text>
      )}
      {offersPools && (
        <Labelled label="Only for these pools">
          <PoolChips chosenIds={poolIds} onPress={(id) => setPoolIds(toggled(poolIds, id))} />
          <Text variant="caption" tone="muted">
            A pool with hours of its own is planned only in them. Choose none, and this window takes the rest.
          </Text>
        </Labelled>
      )}
    </Sheet>
  );
}
