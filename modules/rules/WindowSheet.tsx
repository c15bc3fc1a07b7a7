import { useState } from "react";
import { Button, RoundButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ErrorText } from "@/components/ui/ErrorText";
import { Field, Labelled } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { useClockText } from "@/hooks/useToday";
import { snappedOutward } from "@/services/planner/rules";
import { type RuleSet, type TimeWindow, weekdaysFrom, windowError } from "@/services/records/ruleSet";
import { DAY_MINUTES, minutesOfTime, readClockText, timeOfMinutes } from "@/services/time/clockTime";
import { toggled } from "@/services/utils/lists";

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

  function read(): { availability?: TimeWindow[]; error?: string } {
    const [from, to] = [readClockText(startText), readClockText(endText)];
    if (from === undefined || to === undefined) return {};
    if (weekdays.length === 0) return { error: "choose at least one day" };
    // Midnight is the start of a day in the first field, and its end in the second.
    const typed = weekdays.map((weekday) => ({
      weekday,
      start: timeOfMinutes(from),
      end: timeOfMinutes(to || DAY_MINUTES),
    }));
    const added = typed.map((window) =>
      window.start < window.end ? snappedOutward(window, rules.blockMinutes) : window,
    );
    const availability = [...rules.availability.filter((window) => !editing.includes(window)), ...added];
    const error = added.map((window) => windowError(window, availability, rules.blockMinutes)).find(Boolean);
    return error ? { error } : { availability };
  }

  function save() {
    const { availability } = read();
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
          <ErrorText message={hasTried ? read().error : undefined} />
          <Button kind="main" label="Save window" onPress={save} />
        </>
      }
    >
      <Labelled label="Days">
        <Inline wrap role="group" aria-label="Days">
          {weekdaysFrom(rules.weekStart).map(({ value, label, name }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              name={name}
              chosen={weekdays.includes(value)}
              onPress={() => setWeekdays(toggled(weekdays, value))}
            />
          ))}
        </Inline>
      </Labelled>
      <TimeField label="Start" text={startText} onChange={setStartText} {...timing} />
      <TimeField label="End" text={endText} onChange={setEndText} {...timing} />
    </Sheet>
  );
}
