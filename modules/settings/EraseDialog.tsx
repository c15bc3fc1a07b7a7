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
import { eraseAll } from "@/services/backup/restore";
import { type Exporter, isComplete } from "@/services/calendar/exporter";
import { exportedRanges } from "@/services/calendar/ledger";
import { unreadText } from "@/services/calendar/target";
import { causeOf } from "@/services/text/wording";

const WORD = "DELETE";

/** Resolves to why some events may still be there, if any may. */
async function removeEvents(exporter: Exporter): Promise<string | undefined> {
  const result = await exporter.removeAll();
  if (result.stage !== "summary") return "calendar access is off";
  if (isComplete(result)) return undefined;
  const failed = result.outcomes.find(({ error }) => error);
  if (failed) return causeOf(failed.error);
  return result.unread.map(unreadText).join(", ") || "an event could not be read";
}

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { database, exporter, files, notices, analytics } = useApp();
  const exportBackup = useExportBackup();
  const hasEvents = exportedRanges(useData("calendarExports", "blocks")).length > 0;
  const [typed, setTyped] = useState("");
  const [withEvents, setWithEvents] = useState(false);
  const [{ busy, error }, setProgress] = useState<{ busy?: boolean; error?: string }>({});

  async function erase() {
    setProgress({ busy: true });
    // Once the data is gone, nothing could tell those events from a stranger's.
    const cause = withEvents && exporter && (await removeEvents(exporter).catch(causeOf));
    if (cause)
      return setProgress({ error: `Not every event could be removed (${cause}), so your data was kept.` });

    notices.dismiss();
    // Switching off empties the queue; the change below switches it back to the user's choice.
    analytics.setEnabled(false);
    database.perform(eraseAll, undefined);
    onClose();
    const isClean = await notices.attempt("Exported copies are still in the cache", files.clearCache);
    if ((await database.flush()) && isClean) notices.show({ text: "All data deleted" });
  }

  return (
    <Dialog
      title="Delete all data?"
      message="Every activity, plan and completion on this device will be erased. This cannot be undone."
      actions={[{ label: "Delete all data", disabled: busy || typed.trim() !== WORD, onPress: erase }]}
      onCancel={() => busy || onClose()}
    >
      <Button kind="gold" label="Export a backup first" onPress={exportBackup} />
      {exporter && hasEvents && (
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
