import { useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Stack";
import { useData } from "@/hooks/useData";
import type { ActivityFields } from "@/services/records/activity";
import { CategoryDialog } from "./CategoryDialog";

type CategoryField = Pick<ActivityFields, "categoryId">;

/** The categories to choose from, and the way to a new one. Without `value`, no chip is chosen. */
export function CategoryChips({
  value,
  onChange,
}: {
  value?: CategoryField;
  onChange: (edits: CategoryField) => void;
}) {
  const { categories } = useData("categories");
  const [creating, setCreating] = useState(false);
  return (
    <Inline wrap role="group" aria-label="Category">
      {[{ id: undefined, name: "None" }, ...categories].map(({ id, name }) => (
        <Chip
          key={id ?? ""}
          role="radio"
          label={name}
          chosen={!!value && id === value.categoryId}
          onPress={() => onChange({ categoryId: id })}
        />
      ))}
      <Chip label="New category" icon="plus" onPress={() => setCreating(true)} />
      {creating && (
        <CategoryDialog
          onSaved={(categoryId) => onChange({ categoryId })}
          onClose={() => setCreating(false)}
        />
      )}
    </Inline>
  );
}
