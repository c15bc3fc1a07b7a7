import { RoundButton } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { useClockText } from "@/hooks/useToday";
import { steppedTime, type WindowEdge } from "@/services/planner/windows";
import type { BlockMinutes } from "@/services/records/ruleSet";
import { capitalized } from "@/services/text/wording";
import { readClockText } from "@/services/time/clockTime";

const TIME_RULE = "type a time, like 09:30 or 6 pm";

interface Props {
  edge: WindowEdge;
  text: string;
  step: BlockMinutes;
  showsError: boolean;
  onChange: (text: string) => void;
}

/** A window's start or end, to type or to step by a block. */
export function TimeField({ edge, text, step, showsError, onChange }: Props) {
  const clockText = useClockText();
  const label = capitalized(edge);
  const nudge = (by: -1 | 1) => () => onChange(clockText(steppedTime(text, edge, by, step)));
  return (
    <Field
      label={label}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      value={text}
      error={showsError && readClockText(text) === undefined ? TIME_RULE : undefined}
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
