import { useState } from "react";
import { useStore } from "zustand";
import { SafetyCopyRow } from "@/components/SafetyCopyRow";
import { Button, TextButton } from "@/components/ui/Button";
import { LiveText } from "@/components/ui/LiveText";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useBusyAttempt } from "@/hooks/useBusyAttempt";
import { useKeptFiles } from "@/hooks/useKeptFiles";
import { rawDataFile } from "@/services/storage/recovery";
import { EmptiedStoreError, NewerFormatError } from "@/services/storage/store";
import { causeOf } from "@/services/text/wording";
import { TroublePage } from "./TroublePage";

const COPIES_STAY = "The safety copies stay in Settings until newer ones take their place.";

/** Shown instead of the app when the stored data does not load or is gone, so that nothing can be saved over it. */
export function UnreadableData() {
  const { database, recovery, files } = useApp();
  const error = useStore(database.state, (state) => state.loadError);
  const { copies } = useKeptFiles();
  const { busy, attempt } = useBusyAttempt();
  const [confirming, setConfirming] = useState(false);

  const repair = () => attempt("The data could not be repaired", recovery.repair);
  const retry = () => attempt("The data could not be opened", database.open);
  const saveRawData = () =>
    attempt("The raw data was not saved", async () => files.share(rawDataFile(await recovery.rawData())));

  function startAgain() {
    setConfirming(false);
    void attempt("The data could not be erased", database.startAgain);
  }

  const copyRows = copies.map((copy) => (
    <SafetyCopyRow
      key={copy.name}
      copy={copy}
      onPress={() => attempt("The copy could not be restored", () => recovery.restore(copy))}
    />
  ));
  const progress = busy && (
    <LiveText role="status" tone="muted" center>
      One moment…
    </LiveText>
  );

  if (error instanceof EmptiedStoreError) {
    return (
      <TroublePage
        title="Your data is missing"
        message="The app's storage is empty, but it kept a safety copy elsewhere. Restore it?"
      >
        {copyRows}
        {progress}
        <TextButton label="Start empty" disabled={busy} onPress={startAgain} />
        <Text variant="caption" tone="muted" center>
          {COPIES_STAY}
        </Text>
      </TroublePage>
    );
  }
  if (confirming) {
    return (
      <TroublePage
        title="Erase it and start again?"
        message={`This cannot be undone. Save the raw data first if you may want it.${copies.length > 0 ? ` ${COPIES_STAY}` : ""}`}
      >
        <Button kind="main" label="Erase and start again" onPress={startAgain} />
        <Button label="Cancel" onPress={() => setConfirming(false)} />
      </TroublePage>
    );
  }
  const isNewer = error instanceof NewerFormatError;
  return (
    <TroublePage
      title="Your data can't be opened"
      message={`The cause: ${causeOf(error)}. Nothing has been changed. ${isNewer ? "Update the app to open it." : "Repair keeps all that can be read, and sets the original aside."}`}
    >
      {!isNewer && <Button kind="main" label="Repair" disabled={busy} onPress={repair} />}
      {!isNewer && copyRows}
      {progress}
      <Button kind={isNewer ? "main" : "plain"} label="Retry" disabled={busy} onPress={retry} />
      <Button label="Save the raw data to a file" disabled={busy} onPress={saveRawData} />
      {!isNewer && <TextButton label="Start again" disabled={busy} onPress={() => setConfirming(true)} />}
    </TroublePage>
  );
}
