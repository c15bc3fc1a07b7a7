import { useState } from "react";
import { Button, TextButton } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { type Exporter, isComplete } from "@/services/calendar/exporter";
import { counted } from "@/services/text/wording";
import type { Day } from "@/services/time/days";
import { toggled } from "@/services/utils/lists";
import { CalendarAccess } from "./CalendarAccess";
import { ExportPreview } from "./ExportPreview";
import { ExportSummary } from "./ExportSummary";
import { useCalendarJob } from "./useCalendarJob";
import { useShareIcs } from "./useShareIcs";

interface Props {
  week: Day;
  onOpenBlock: (blockId: string) => void;
  onClose: () => void;
}

const TITLE = "Export to calendar";
const SUCCESS = {
  exportWeek: "Your calendar matches the plan",
  removeWeek: "This week is out of your calendar",
};

function DeviceExport({ week, exporter, onOpenBlock, onClose }: Props & { exporter: Exporter }) {
  const { analytics } = useApp();
  const shareIcs = useShareIcs(week);
  const watched = useData("activities", "blocks", "settings", "device");
  const { shown, setShown, follow } = useCalendarJob((ask) => exporter.preview(week, ask), watched);
  const [job, setJob] = useState<keyof typeof SUCCESS>();
  const [confirmingRemoval, setConfirmingRemoval] = useState(false);
  const [declinedIds, setDeclinedIds] = useState<string[]>([]);
  const exportedCount =
    shown.stage === "preview"
      ? shown.steps.filter(({ kind, event }) => event && kind !== "released").length
      : 0;

  function run(next: keyof typeof SUCCESS) {
    const showProgress = (done: number, total: number) => setShown({ stage: "writing", done, total });
    setConfirmingRemoval(false);
    setJob(next);
    showProgress(0, 0);
    follow(exporter[next](week, showProgress, declinedIds));
    if (next === "exportWeek") analytics.track("calendar_exported");
  }
  const retry = () => (job ? run(job) : follow(exporter.preview(week, true)));

  const conclusion =
    shown.stage === "summary" &&
    (isComplete(shown) ? (
      <Button kind="main" label="Done" onPress={onClose} />
    ) : (
      <Button kind="main" label="Retry" onPress={retry} />
    ));
  const choices = shown.stage !== "writing" && (
    <>
      {shown.stage === "preview" && (
        <Button
          kind="main"
          label={exportedCount > 0 ? "Update calendar" : "Add to calendar"}
          onPress={() => run("exportWeek")}
        />
      )}
      <Inline wrap gap="none" style={{ justifyContent: "space-around" }}>
        <TextButton {...shareIcs} />
        {exportedCount > 0 && (
          <TextButton
            label="Remove this week"
            aria-label="Remove this week from the calendar"
            onPress={() => setConfirmingRemoval(true)}
          />
        )}
      </Inline>
    </>
  );

  return (
    <Sheet title={TITLE} footer={conclusion || choices} busy={shown.stage === "writing"} onClose={onClose}>
      <CalendarAccess shown={shown} onRetry={retry} />
      {shown.stage === "preview" && (
        <ExportPreview
          preview={shown}
          declinedIds={declinedIds}
          onToggleMove={(blockId) => setDeclinedIds(toggled(declinedIds, blockId))}
          onOpenBlock={onOpenBlock}
          onChangeCalendar={() => setShown({ stage: "choose", calendars: shown.calendars })}
        />
      )}
      {shown.stage === "writing" && (
        <>
          <ProgressBar label="Writing to the calendar" share={shown.done / (shown.total || 1)} />
          <Text tone="muted" center>
            {shown.total > 0
              ? `${shown.done} of ${counted(shown.total, "event")}`
              : "Checking your calendar…"}
          </Text>
        </>
      )}
      {shown.stage === "summary" && job && <ExportSummary summary={shown} success={SUCCESS[job]} />}
      {confirmingRemoval && (
        <Dialog
          title="Remove this week from the calendar?"
          message={`${counted(exportedCount, "event")} made by this app will go. The plan stays here.`}
          actions={[{ label: "Remove", onPress: () => run("removeWeek") }]}
          onCancel={() => setConfirmingRemoval(false)}
        />
      )}
    </Sheet>
  );
}

export function ExportSheet(props: Props) {
  const { exporter } = useApp();
  const shareIcs = useShareIcs(props.week);
  if (exporter) return <DeviceExport {...props} exporter={exporter} />;
  return (
    <Sheet
      title={TITLE}
      footer={<Button kind="main" icon="download" {...shareIcs} />}
      onClose={props.onClose}
    >
      <Text>
        A browser cannot write to your calendar. Save the week as a file, and open that with your calendar
        app: each block becomes one event.
      </Text>
    </Sheet>
  );
}
