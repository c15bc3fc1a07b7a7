import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { ErrorText } from "@/components/ui/ErrorText";
import { Field } from "@/components/ui/Field";
import { LiveText } from "@/components/ui/LiveText";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useExportBackup } from "@/hooks/useExportBackup";
import { useGo } from "@/hooks/useGo";
import { deleteAllData } from "@/services/backup/deleteAllData";
import { exportedRanges } from "@/services/calendar/ledger";

const WORD = "DELETE";

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const services = useApp();
  const go = useGo();
  const exportBackup = useExportBackup();
  const hasEvents = exportedRanges(useData("calendarExports", "blocks")).length > 0;
  const [typed, setTyped] = useState("");
  const [withEvents, setWithEvents] = useState(false);
  const [{ busy, error }, setProgress] = useState<{ busy?: boolean; error?: string }>({});

  async function erase() {
    setProgress({ busy: true });
    const refusal = await deleteAllData(services, withEvents);
    if (refusal) setProgress({ error: refusal });
    else go.settingsAfresh();
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every activity, plan and completion on this device will be erased, and the safety copies too. This cannot be undone."
      actions={[{ label: "Delete all data", disabled: busy || typed.trim() !== WORD, onPress: erase }]}
      onCancel={() => busy || onClose()}
    >
      <Button kind="gold" label="Export a backup first" onPress={exportBackup} />
      {services.exporter && hasEvents && (
        <SwitchRow
          label="Also remove this app's calendar events"
          value={withEvents}
          onChange={setWithEvents}
        />
      )}
      <Field
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {busy && withEvents && (
        <LiveText role="status" tone="muted">
          Removing the calendar events…
        </LiveText>
      )}
      <ErrorText message={error} />
    </Dialog>
  );
}
