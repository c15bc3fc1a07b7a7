import { useState } from "react";
import { SafetyCopyRow } from "@/components/SafetyCopyRow";
import { Card } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useBusyAttempt } from "@/hooks/useBusyAttempt";
import { type DatedCopy, useKeptFiles } from "@/hooks/useKeptFiles";

export function SafetyCopiesCard() {
  const { safetyCopies, notices } = useApp();
  const { copies } = useKeptFiles();
  const { busy, attempt } = useBusyAttempt();
  const [chosen, setChosen] = useState<DatedCopy>();

  async function restore(copy: DatedCopy) {
    await attempt("The copy could not be restored", async () => {
      if (await safetyCopies.restore(copy)) notices.show({ text: "Safety copy restored" });
    });
    setChosen(undefined);
  }

  if (copies.length === 0) return null;
  return (
    <Card title="Safety copies">
      <Text variant="caption" tone="muted">
        Made by the app in case your data is damaged. They stay on this device, so export a backup too.
      </Text>
      {copies.map((copy) => (
        <SafetyCopyRow key={copy.name} copy={copy} onPress={() => setChosen(copy)} />
      ))}
      {chosen && (
        <Dialog
          title="Restore this copy?"
          message={`Your data goes back to ${chosen.date}. What is here now is kept as a safety copy, so you can return to it.`}
          actions={[{ label: "Restore", disabled: busy, onPress: () => restore(chosen) }]}
          onCancel={() => busy || setChosen(undefined)}
        />
      )}
    </Card>
  );
}
