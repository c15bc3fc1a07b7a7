import { View } from "react-native";
import { Mascot } from "@/components/art/Mascot";
import { Warning } from "@/components/ui/Banner";
import { LiveText } from "@/components/ui/LiveText";
import { useBlockText } from "@/hooks/useBlockText";
import { isComplete, type Summary } from "@/services/calendar/exporter";
import { causeOf, counted } from "@/services/text/wording";
import { groupBy } from "@/services/utils/lists";
import { StepCounts } from "./StepCounts";
import { UncheckedWarnings } from "./UncheckedWarnings";

/** `success` is what to say if nothing is left to do. */
export function ExportSummary({ summary, success }: { summary: Summary; success: string }) {
  const { outcomes, unread, unseen } = summary;
  const { startOf } = useBlockText();
  const failures = groupBy(
    outcomes.filter(({ error }) => error),
    ({ error }) => causeOf(error),
  );
  return (
    <>
      {isComplete(summary) && (
        <>
          <View style={{ alignItems: "center" }}>
            <Mascot mood="cheering" height={130} />
          </View>
          <LiveText role="status" variant="subheading" center>
            {success}
          </LiveText>
        </>
      )}
      <StepCounts steps={outcomes.filter(({ error }) => !error)} />
      {[...failures].map(([cause, failed]) => (
        <Warning
          key={cause}
          title={`${counted(failed.length, "event")} failed: ${cause}`}
          lines={failed.map(
            ({ desired, event }) => `${startOf(desired ?? event)} ${(desired ?? event).title}`,
          )}
        />
      ))}
      <UncheckedWarnings unread={unread} unseen={unseen} />
    </>
  );
}
