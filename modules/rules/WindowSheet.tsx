import { useState } from "react";
import { Button, RoundButton } from "@/components/ui/Button";
import { ErrorText } from "@/components/ui/ErrorText";
import { Field, Labelled } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { WeekdayChips } from "@/components/WeekdayChips";
import { useClockText } from "@/hooks/useToday";
import { withTypedWindow } from "@/services/planner/windows";
import type { RuleSet, TimeWindow } from "@/services/records/ruleSet";
import { DAY_MINUTES, minutesOfTime, readClockText } from "@/services/time/clockTime";

const WORKDAYS = [1, 2, 3, 4, 5];
const TIME_RULE = "type a time, like 09:30 or 6 pm";

interface TimeProps {
  label: string;
  text: string;
  step: number;
  showsError: boolean;
  onChange: (text: string) => void;
}

function TimeField({ label, text, step, showsError, onChange }: TimeProps) {
  const clockText = useClockText();
  const minutes = readClockText(text);
  const nudge = (steps: number) => () =>
    onChange(
      clockText(Math.min(DAY_MINUTES, Math.max(0, (Math.round((minutes ?? 0) / step) + steps) * step))),
    );
  return (
    <Field
      label={label}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={text}
      error={showsError && minutes === undefined ? TIME_RULE : undefined}
      onChangeText={onChange}
      trailing={
        <>
          <RoundButton label={`${label} earlier`} icon="minus" onPress={nudge(-1)} />
          <RoundButton label={`${label} later`} icon="plus" onPress={nudge(1)} />
        </>
      }
    />
  );
}

interface Props {
  rules: RuleSet;
  /** The windows being edited, which share their times. None for a new one. */
  editing: readonly TimeWindow[];
  onSave: (availability: TimeWindow[]) => void;
  onClose: () => void;
}

export function WindowSheet({ rules, editing, onSave, onClose }: Props) {
  const clockText = useClockText();
  const [weekdays, setWeekdays] = useState(
    editing.length > 0 ? editing.map(({ weekday }) => weekday) : WORKDAYS,
  );
  const [startText, setStartText] = useState(clockText(minutesOfTime(editing[0]?.start ?? "18:00")));
  const [endText, setEndText] = useState(clockText(minutesOfTime(editing[0]?.end ?? "20:00")));
  const [hasTried, setHasTried] = useState(false);
  const entered = [weekdays, startText, endText].join();
  const [opening] = useState(entered);

  const { availability, error } = withTypedWindow(rules, { weekdays, startText, endText }, editing);

  function save() {
    if (!availability) return setHasTried(true);
    onSave(availability);
    onClose();
  }

  const timing = { step: rules.blockMinutes, showsError: hasTried };
  return (
    <Sheet
      title={editing.length > 0 ? "Edit window" : "New window"}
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
      <TimeField label="Start" text={startText} onChange={setStartText} {...timing} />
      <TimeField label="End" text={endText} onChange={setEndText} {...timing} />
    </Sheet>
  );
}
