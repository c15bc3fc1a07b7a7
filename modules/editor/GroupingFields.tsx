import { CategoryChips } from "@/components/CategoryChips";
import { PoolChips } from "@/components/PoolChips";
import { TagsField } from "@/components/TagsField";
import { Card } from "@/components/ui/Card";
import { Labelled } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { FIRST_POOL_NAME } from "@/services/pools/firstPool";
import { toggled } from "@/services/utils/lists";
import type { ActivityForm } from "./useActivityForm";

/** Pools, category and tags. */
export function GroupingFields({ form }: { form: ActivityForm }) {
  const { pools } = useData("pools");
  const { values, set } = form;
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
        <CategoryChips value={values} onChange={set} />
      </Labelled>
      <TagsField label="Tags" state={form.tags} />
    </Card>
  );
}
