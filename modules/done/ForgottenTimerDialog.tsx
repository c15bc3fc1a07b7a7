import { MinutesField, useTypedMinutes } from "@/components/MinutesField";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { minutesText } from "@/services/text/wording";

interface Props {
  ran: number;
  planned: number;
  onRecord: (minutes: number) => void;
  onCancel: () => void;
}

export function ForgottenTimerDialog({ ran, planned, onRecord, onCancel }: Props) {
  const typed = useTypedMinutes();
  const recordTyped = () => typed.submit(onRecord);
  return (
    <Dialog
      title="Was the timer left running?"
      message={`It ran for ${minutesText(ran)}, and you planned ${minutesText(planned)}.`}
      actions={[planned, ran].map((minutes) => ({
        label: `Record ${minutesText(minutes)}`,
        onPress: () => onRecord(minutes),
      }))}
      onCancel={onCancel}
    >
      <MinutesField
        label="Real minutes"
        {...typed.field}
        onSubmitEditing={recordTyped}
        trailing={<Button label="Record" onPress={recordTyped} />}
      />
    </Dialog>
  );
}
