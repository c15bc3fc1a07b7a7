import { useState } from "react";
import { CategoryDialog } from "@/components/CategoryDialog";
import { Button, GlyphButton } from "@/components/ui/Button";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { deleteCategory } from "@/services/activities/categories";
import type { Category } from "@/services/records/activity";
import { countedActivities } from "@/services/text/wording";

export function CategoriesSheet({ onClose }: { onClose: () => void }) {
  const { categories, activities } = useData("categories", "activities");
  const perform = usePerform();
  const [editing, setEditing] = useState<{ category?: Category }>();
  return (
    <Sheet
      title="Categories"
      onClose={onClose}
      footer={<Button kind="main" label="New category" icon="plus" onPress={() => setEditing({})} />}
    >
      <Text tone="muted">Categories group your list and your stats. Deleting one keeps its activities.</Text>
      {categories.map((category) => (
        <Row
          key={category.id}
          title={category.name}
          detail={countedActivities(activities.filter(({ categoryId }) => categoryId === category.id).length)}
          leading={<Dot color={category.color} />}
          onPress={() => setEditing({ category })}
          actions={
            <GlyphButton
              label={`Delete ${category.name}`}
              icon="trash-2"
              onPress={() => perform(deleteCategory, category.id, `Deleted ${category.name}`)}
            />
          }
        />
      ))}
      {editing && <CategoryDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Sheet>
  );
}
