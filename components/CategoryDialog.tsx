import { useState } from "react";
import { NameDialog } from "@/components/ui/NameDialog";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { freshColor } from "@/services/activities/appearance";
import { saveCategory } from "@/services/activities/categories";
import type { Category } from "@/services/records/activity";
import { uniqueNameError } from "@/services/records/names";

interface Props {
  /** Absent for a new one. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategoryDialog({ category, onSaved, onClose }: Props) {
  const { newId } = useApp();
  const { categories } = useData("categories");
  const perform = usePerform();
  const [color, setColor] = useState(category?.color ?? freshColor(categories));

  function save(name: string) {
    const id = category?.id ?? newId();
    perform(saveCategory, { id, name, color });
    onSaved?.(id);
  }

  return (
    <NameDialog
      title={category ? "Edit category" : "New category"}
      label="Category name"
      initial={category?.name}
      errorOf={(name) => uniqueNameError("category", categories, name, category?.id)}
      onSave={save}
      onClose={onClose}
    >
      <SwatchPicker value={color} onChange={setColor} />
    </NameDialog>
  );
}
