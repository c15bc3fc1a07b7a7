import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { NameGroup } from "@/components/ui/NameGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { addNamesToPool, previewAddedNames } from "@/services/pools/addNames";
import { readPastedList } from "@/services/pools/pastedList";
import { NAME_LIMIT } from "@/services/records/fields";
import { countedActivities } from "@/services/text/wording";

export function PasteSheet({ poolId, onClose }: { poolId: string; onClose: () => void }) {
  const { activities } = useData("activities");
  const perform = usePerform();
  const [text, setText] = useState("");
  const { names, error } = readPastedList(text);
  const { fresh, joining, present, tooLong } = previewAddedNames(activities, { poolId, names });
  const count = fresh.length + joining.length;

  function add() {
    perform(addNamesToPool, { poolId, names }, `Added ${countedActivities(count)}`);
    onClose();
  }

  return (
    <Sheet
      title="Paste a list"
      edited={text.trim() !== ""}
      onClose={onClose}
      footer={
        <Button kind="main" label={`Add ${countedActivities(count)}`} disabled={count === 0} onPress={add} />
      }
    >
      <Field
        label="One activity a line"
        placeholder="From a notes app or a spreadsheet column. Bullets and numbers are fine."
        multiline
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
      />
      <NameGroup records={fresh} tone="success" state="new" />
      <NameGroup records={joining} tone="success" state="existing, joining this pool" />
      <NameGroup records={present} tone="muted" state="in this pool already" />
      <NameGroup
        records={tooLong}
        tone="accent"
        state={`too long (over ${NAME_LIMIT} characters), left out`}
      />
    </Sheet>
  );
}
