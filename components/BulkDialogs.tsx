// The questions that set one field of many activities.
import { useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { Dialog } from "@/components/ui/Dialog";
import { ErrorText } from "@/components/ui/ErrorText";
import { Labelled } from "@/components/ui/Field";
import { Inline } from "@/components/ui/Stack";
import { updateActivities } from "@/services/activities/editActivities";
import { howOften, retagActivities, retagError, sharedBy } from "@/services/activities/editMany";
import { distinctTags } from "@/services/activities/tags";
import type { Activity } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { toggled } from "@/services/utils/lists";
import { CategoryChips } from "./CategoryChips";
import { KindChoice } from "./KindChoice";
import { LengthChoice } from "./LengthChoice";
import { TagsField, useTypedTags } from "./TagsField";

interface Props {
  title: string;
  chosen: readonly Activity[];
  ids: readonly string[];
  /** `verb` opens the undo bar's text, which ends in how many there were. */
  apply: <Input>(change: Change<Input>, input: Input, verb: string) => void;
  onCancel: () => void;
}

export function BulkLengthDialog({ chosen, ids, apply, ...dialog }: Props) {
  return (
    <Dialog actions={[]} {...dialog}>
      <LengthChoice
        value={sharedBy(chosen, ({ durationBlocks, minutes }) => ({ durationBlocks, minutes }))}
        onChange={(edits) => apply(updateActivities, { ids, edits }, "Set the length of")}
      />
    </Dialog>
  );
}

export function BulkKindDialog({ chosen, ids, apply, ...dialog }: Props) {
  const [edits, setEdits] = useState(sharedBy(chosen, howOften) ?? howOften({}));
  const save = () => apply(updateActivities, { ids, edits }, "Set how often for");
  return (
    <Dialog actions={[{ label: "Save", disabled: edits.weekdays?.length === 0, onPress: save }]} {...dialog}>
      <KindChoice value={edits} onChange={(more) => setEdits({ ...edits, ...more })} />
    </Dialog>
  );
}

export function BulkTagsDialog({ chosen, ids, apply, ...dialog }: Props) {
  const [added, setAdded] = useState<string[]>([]);
  const [remove, setRemove] = useState<string[]>([]);
  const field = useTypedTags(added, setAdded);
  const present = distinctTags(chosen);

  function save() {
    const add = field.addTyped();
    if (add && !retagError(chosen, { add, remove }))
      apply(retagActivities, { ids, add, remove }, "Changed the tags of");
  }

  return (
    <Dialog actions={[{ label: "Save", onPress: save }]} {...dialog}>
      <TagsField label="Tags to add" state={field} />
      <ErrorText message={retagError(chosen, { add: added, remove })} />
      {present.length > 0 && (
        <Labelled label="Tags to remove">
          <Inline wrap role="group" aria-label="Tags to remove">
            {present.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                icon="minus"
                chosen={remove.includes(tag)}
                onPress={() => setRemove(toggled(remove, tag))}
              />
            ))}
          </Inline>
        </Labelled>
      )}
    </Dialog>
  );
}

export function BulkCategoryDialog({ chosen, ids, apply, ...dialog }: Props) {
  return (
    <Dialog actions={[]} {...dialog}>
      <Labelled label="Category">
        <CategoryChips
          value={sharedBy(chosen, ({ categoryId }) => ({ categoryId }))}
          onChange={(edits) => apply(updateActivities, { ids, edits }, "Set the category of")}
        />
      </Labelled>
    </Dialog>
  );
}
