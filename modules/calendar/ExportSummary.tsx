import { View } from "react-native";
import { Mascot } from "@/components/art/Mascot";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useBookingText } from "@/modules/week/useBookingText";
import type { Outcome } from "@/services/calendar/ledger";
import { causeOf, counted } from "@/services/text/wording";
import { StepCounts } from "./StepCounts";

interface Props {
  outcomes: readonly Outcome[];
  /** What to say if nothing failed. */
  success: string;
  onRetry: () => void;
  onClose: () => void;
}

export function ExportSummary({ outcomes, success, onRetry, onClose }: Props) {
  const { startOf } = useBookingText();
  const failures = outcomes.flatMap(({ error, wanted, event }) =>
    error ? `${startOf(wanted ?? event)} ${(wanted ?? event).title}: ${causeOf(error)}` : [],
  );
  const counts = <StepCounts steps={outcomes.filter(({ error }) => !error)} />;
  if (failures.length > 0) {
    return (
      <>
        {counts}
        <Warning title={`${counted(failures.length, "event")} failed`} lines={failures} />
        <Button kind="main" label="Retry" onPress={onRetry} />
      </>
    );
  }
  return (
    <>
      <View style={{ alignItems: "center" }}>
        <Mascot mood="cheering" height={130} />
      </View>
      <Text role="status" variant="subheading" center>
        {success}
      </Text>
      {counts}
      <Button kind="main" label="Done" onPress={onClose} />
    </>
  );
}
