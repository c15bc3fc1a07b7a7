import { useState } from "react";
import { Platform } from "react-native";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { useExportBackup } from "@/hooks/useExportBackup";
import { type Backup, contentsText } from "@/services/backup/format";
import { readBackup } from "@/services/backup/readBackup";
import { replaceWith } from "@/services/backup/restore";
import { mergeWith } from "@/services/merge/merge";
import type { Change } from "@/services/records/data";
import { causeOf } from "@/services/text/wording";
import { yieldToUi } from "@/services/utils/yieldToUi";

const WHERE_KEPT = Platform.select({
  web: "Your data is kept in this browser only.",
  default: "Your data is kept on this phone, and in the phone's own backup if that is on.",
});

export function BackupCard() {
  const { files, clock, database, notices, analytics } = useApp();
  const exportBackup = useExportBackup();
  const localContents = useSelected(contentsText);
  const [{ progress, backup, refusal }, setImport] = useState<{
    progress?: number;
    backup?: Backup;
    refusal?: string;
  }>({});

  async function read() {
    const file = await files.pick();
    if (!file) return;
    setImport({ progress: 0 });
    setImport({ backup: await readBackup(file, clock.now(), (share) => setImport({ progress: share })) });
  }

  async function commit(change: Change<Backup>, checked: Backup) {
    setImport({ progress: 1 });
    await yieldToUi();
    // An undo from before would apply to data that is no longer there.
    notices.dismiss();
    database.perform(change, checked);
    analytics.track("backup_imported");
    if (await database.flush()) notices.show({ text: "Backup imported" });
    setImport({});
  }

  const showingRefusal = (work: Promise<void>) =>
    void work.catch((error) => setImport({ refusal: causeOf(error) }));

  return (
    <Card title="Backup">
      <Text variant="caption" tone="muted">
        {WHERE_KEPT} Export a file to keep a copy, or to move to another phone.
      </Text>
      <Inline wrap>
        <Button grow kind="gold" label="Export JSON" onPress={exportBackup} />
        <Button
          grow
          label="Import JSON"
          disabled={progress !== undefined}
          onPress={() => showingRefusal(read())}
        />
      </Inline>
      {progress !== undefined && <ProgressBar label="Importing" share={progress} />}
      {refusal && <Warning title="Nothing was imported" lines={[refusal]} />}
      {backup && (
        <Dialog
          title="Import this backup?"
          message={`The file holds ${contentsText(backup)}.`}
          actions={[
            { label: "Merge", onPress: () => showingRefusal(commit(mergeWith, backup)) },
            { label: "Replace", onPress: () => showingRefusal(commit(replaceWith, backup)) },
          ]}
          onCancel={() => setImport({})}
        >
          <Text>{`Merging adds that to what is here. Replacing discards what is here: ${localContents}.`}</Text>
        </Dialog>
      )}
    </Card>
  );
}
