import { useEffect, useRef, useState } from "react";
import type { TextInputInstance } from "react-native";
import { CategoryDialog } from "@/components/CategoryDialog";
import { PoolChips } from "@/components/PoolChips";
import { RoundButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Field, KEEP_TYPING, Labelled } from "@/components/ui/Field";
import { Inline } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { FIRST_POOL_NAME } from "@/services/pools/firstPool";
import { toggled } from "@/services/utils/lists";
import type { ActivityForm } from "./useActivityForm";

/** Pools, category and tags. */
export function GroupingFields({ form }: { form: ActivityForm }) {
  const { categories, pools } = useData("categories", "pools");
  const [addingCategory, setAddingCategory] = useState(false);
  const { values, set, typedTag } = form;
  const tagField = useRef<TextInputInstance>(null);

  // Save may be pressed while the field is scrolled out of sight.
  useEffect(() => {
    if (typedTag.error) tagField.current?.focus();
  }, [typedTag]);
  return (
    <Card>
      <Labelled label="Pools">
        <PoolChips
          canCreate
          chosenIds={values.poolIds}
          onPress={(id) => set({ poolIds: toggled(values.poolIds, id) })}
        />
        {values.poolIds.length === 0 && (
          <Text variant="caption" tone="muted">
            {pools.length === 0 && form.isNew
              ? `It goes into a new pool, “${FIRST_POOL_NAME}”, which you can rename.`
              : "In no pool, it is on no wheel."}
          </Text>
        )}
      </Labelled>
      <Labelled label="Category">
        <Inline wrap role="group" aria-label="Category">
          {[{ id: undefined, name: "None" }, ...categories].map(({ id, name }) => (
            <Chip
              key={id ?? ""}
              role="radio"
              label={name}
              chosen={id === values.categoryId}
              onPress={() => set({ categoryId: id })}
            />
          ))}
          <Chip label="New category" icon="plus" onPress={() => setAddingCategory(true)} />
        </Inline>
      </Labelled>
      <Field
        ref={tagField}
        label="Tags"
        placeholder="quick, outdoors"
        autoCapitalize="none"
        value={typedTag.text}
        error={typedTag.error}
        onChangeText={form.typeTag}
        onSubmitEditing={form.addTypedTag}
        trailing={<RoundButton label="Add tag" icon="plus" onPress={form.addTypedTag} />}
        {...KEEP_TYPING}
      />
      {values.tags.length > 0 && (
        <Inline wrap>
          {values.tags.map((tag, at) => (
            <Chip
              key={at}
              label={tag}
              name={`Remove tag ${tag}`}
              icon="x"
              onPress={() => set({ tags: toggled(values.tags, tag) })}
            />
          ))}
        </Inline>
      )}
      {addingCategory && (
        <CategoryDialog
          onSaved={(categoryId) => set({ categoryId })}
          onClose={() => setAddingCategory(false)}
        />
      )}
    </Card>
  );
}
