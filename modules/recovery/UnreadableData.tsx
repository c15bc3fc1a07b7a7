import { useState } from "react";
import { useStore } from "zustand";
import { Button, TextButton } from "@/components/ui/Button";
import { useApp } from "@/hooks/useApp";
import { NewerFormatError } from "@/services/storage/store";
import { causeOf } from "@/services/text/wording";
import { TroublePage } from "./TroublePage";

/** Shown instead of the app when the stored data does not load, so that nothing can be saved over it. */
export function UnreadableData() {
  const { database, store, files, notices } = useApp();
  const error = useStore(database.state, (state) => state.loadError);
  const [confirming, setConfirming] = useState(false);
  const isNewer = error instanceof NewerFormatError;

  const saveRawData = () =>
    notices.attempt("The raw data could not be saved", async () =>
      files.share({ name: "random-task-picker-raw-data.json", type: "json", text: await store.dump() }),
    );

  function startAgain() {
    setConfirming(false);
    void database.startAgain();
  }

  if (confirming) {
    return (
      <TroublePage
        title="Erase it and start again?"
        message="This cannot be undone. Save the raw data first if you may want it."
      >
        <Button kind="main" label="Erase and start again" onPress={startAgain} />
        <Button label="Cancel" onPress={() => setConfirming(false)} />
      </TroublePage>
    );
  }
  return (
    <TroublePage
      title="Your data can't be opened"
      message={`The cause: ${causeOf(error)}. Nothing has been changed.${isNewer ? " Update the app to open it." : ""}`}
    >
      <Button kind="main" label="Retry" onPress={database.open} />
      <Button label="Save the raw data to a file" onPress={saveRawData} />
      {!isNewer && <TextButton label="Start again" onPress={() => setConfirming(true)} />}
    </TroublePage>
  );
}
