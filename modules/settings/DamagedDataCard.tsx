import { useEffect, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { Inline, Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useKeptFiles } from "@/hooks/useKeptFiles";
import type { KeptFile } from "@/services/storage/keptFiles";
import { rawDataFile } from "@/services/storage/recovery";

function RepairReport({ name }: { name: string }) {
  const { recovery, notices } = useApp();
  const [sentences, setSentences] = useState<string[]>([]);

  useEffect(() => {
    void notices.attempt("The repair's report could not be read", () =>
      recovery.readReport(name).then(setSentences),
    );
  }, [name, notices, recovery]);

  return sentences.map((sentence) => <Text key={sentence}>{sentence}</Text>);
}

/** The last repair's report, and each damaged original until the user removes it. */
export function DamagedDataCard() {
  const { keptFiles, recovery, files, notices } = useApp();
  const { originals, reportName } = useKeptFiles();
  const [removing, setRemoving] = useState<KeptFile>();

  const save = ({ name }: KeptFile) =>
    notices.attempt("The original was not saved", async () =>
      files.share(rawDataFile(await keptFiles.read(name))),
    );

  function remove(original: KeptFile) {
    setRemoving(undefined);
    void notices.attempt("The original could not be removed", () => recovery.removeOriginal(original));
  }

  if (originals.length === 0) return null;
  return (
    <Card title={reportName ? "Repaired data" : "Damaged data"}>
      {reportName && <RepairReport name={reportName} />}
      {originals.map((original) => (
        <Stack key={original.name} gap="sm">
          <Text variant="caption" tone="muted">
            {`The damaged original of ${original.date} is kept until you remove it.`}
          </Text>
          <Inline wrap>
            <Button grow label="Save to a file" onPress={() => save(original)} />
            <Button grow label="Remove" onPress={() => setRemoving(original)} />
          </Inline>
        </Stack>
      ))}
      {removing && (
        <Dialog
          title="Remove the damaged original?"
          message="Whatever only it still holds is lost for good. Your present data stays as it is."
          actions={[{ label: "Remove the original", onPress: () => remove(removing) }]}
          onCancel={() => setRemoving(undefined)}
        />
      )}
    </Card>
  );
}
