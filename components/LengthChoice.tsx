import { useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Dialog } from "@/components/ui/Dialog";
import { Labelled } from "@/components/ui/Field";
import { useSelected } from "@/hooks/useData";
import {
  activityMinutes,
  type LengthFields,
  lengthFields,
  longestMinutes,
} from "@/services/activities/length";
import { currentBlockMinutes } from "@/services/records/data";
import { minutesText } from "@/services/text/wording";
import { MinutesField, useTypedMinutes } from "./MinutesField";

const USUAL_MINUTES = [5, 10, 15, 30, 45, 60];

/** Chips that set an activity's blocks and minutes together. Without `value`, none is chosen. */
export function LengthChoice({
  value,
  onChange,
}: {
  value?: LengthFields;
  onChange: (fields: LengthFields) => void;
}) {
  const blockMinutes = useSelected(currentBlockMinutes);
  const [typing, setTyping] = useState(false);
  const typed = useTypedMinutes(undefined, longestMinutes(blockMinutes));
  const current = value && activityMinutes(value, blockMinutes);
  const offered = [...new Set([...USUAL_MINUTES, current ?? 30])].sort((a, b) => a - b);

  function choose(minutes: number) {
    setTyping(false);
    onChange(lengthFields(minutes, blockMinutes));
  }
  const chooseTyped = () => typed.submit(choose);

  return (
    <Labelled label="Length">
      <ChipGrid columns={4} role="group" aria-label="Length">
        {offered.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={minutesText(minutes)}
            chosen={minutes === current}
            onPress={() => choose(minutes)}
          />
        ))}
        <Chip label="Other" name="Other length" onPress={() => setTyping(true)} />
      </ChipGrid>
      {typing && (
        <Dialog
          title="How long?"
          actions={[{ label: "Set length", onPress: chooseTyped }]}
          onCancel={() => setTyping(false)}
        >
          <MinutesField label="Minutes" autoFocus {...typed.field} onSubmitEditing={chooseTyped} />
        </Dialog>
      )}
    </Labelled>
  );
}
