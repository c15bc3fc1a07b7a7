import { Dialog } from "@/components/ui/Dialog";
import { Labelled } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { useSelected } from "@/hooks/useData";
import { type Backup, contentsText } from "@/services/backup/format";
import { replaceWith } from "@/services/backup/restore";
import { mergeWith } from "@/services/merge/merge";
import { mergeSummary } from "@/services/merge/summary";
import type { Change } from "@/services/records/data";

interface Props {
  backup: Backup;
  onConfirm: (change: Change<Backup>, backup: Backup) => void;
  onCancel: () => void;
}

function Outcome({ label, lines }: { label: string; lines: readonly string[] }) {
  return (
    <Labelled label={label}>
      {lines.map((line, index) => (
        <Text key={index} variant="caption">
          {line}
        </Text>
      ))}
    </Labelled>
  );
}

export function ImportDialog({ backup, onConfirm, onCancel }: Props) {
  const data = useSelected((all) => all);
  return (
    <Dialog
      title="Import this backup?"
      message={`The file holds ${contentsText(backup)}.`}
      actions={[
        { label: "Merge", onPress: () => onConfirm(mergeWith, backup) },
        { label: "Replace", onPress: () => onConfirm(replaceWith, backup) },
      ]}
      onCancel={onCancel}
    >
      {backup.repairReport && <Outcome label="Repaired from raw data" lines={backup.repairReport} />}

      <Outcome label="If you replace" lines={[`It discards what is here: ${contentsText(data)}.`]} />
      <Outcome label="If you merge" lines={mergeSummary(data, backup)} />
    </Dialog>
  );
}
