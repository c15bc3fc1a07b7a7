import { Platform } from "react-native";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useExportBackup } from "@/hooks/useExportBackup";
import { BackupStatus } from "./BackupStatus";
import { ImportDialog } from "./ImportDialog";
import { useImport } from "./useImport";

const WHERE_KEPT = Platform.select({
  web: "Your data is kept in this browser only.",
  default: "Your data is kept on this phone, and in the phone's own backup if that is on.",
});

export function BackupCard() {
  const exportBackup = useExportBackup();
  const { progress, backup, refusal, pick, confirm, cancel } = useImport();

  return (
    <Card title="Backup">
      <Text variant="caption" tone="muted">
        {WHERE_KEPT} Export a file to keep a copy, or to move to another phone.
      </Text>
      <Inline wrap>
        <Button grow kind="gold" label="Export JSON" onPress={exportBackup} />
        <Button grow label="Import JSON" disabled={progress !== undefined} onPress={pick} />
      </Inline>
      <BackupStatus />
      {progress !== undefined && <ProgressBar label="Importing" share={progress} />}
      {refusal && <Warning title="Nothing was imported" lines={[refusal]} />}
      {backup && <ImportDialog backup={backup} onConfirm={confirm} onCancel={cancel} />}
    </Card>
  );
}
