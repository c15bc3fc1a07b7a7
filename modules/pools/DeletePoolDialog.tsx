import { useState } from "react";
import { PoolChips } from "@/components/PoolChips";
import { Dialog } from "@/components/ui/Dialog";
import { Labelled } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { deletePool, onlyIn } from "@/services/pools/editPools";
import type { Pool } from "@/services/records/activity";
import { currentRules } from "@/services/records/data";
import { countedActivities } from "@/services/text/wording";

export function DeletePoolDialog({
  pool,
  onDeleted,
  onClose,
}: {
  pool: Pool;
  onDeleted?: () => void;
  onClose: () => void;
}) {
  const { activities, pools, ruleSets } = useData("activities", "pools", "ruleSets");
  const perform = usePerform();
  const [moveToPoolId, setMoveToPoolId] = useState<string>();
  const stranded = onlyIn(activities, pool.id).length;
  const isInRules = currentRules({ ruleSets })?.poolIds.includes(pool.id);

  function confirm() {
    onClose();
    perform(deletePool, { poolId: pool.id, moveToPoolId }, `Deleted ${pool.name}`);
    onDeleted?.();
  }

  return (
    <Dialog
      title={`Delete ${pool.name}?`}
      message={`Its activities stay. ${stranded ? countedActivities(stranded) : "None"} would be in no pool.`}
      actions={[{ label: "Delete pool", onPress: confirm }]}
      onCancel={onClose}
    >
      {stranded > 0 && pools.length > 1 && (
        <Labelled label="Move them to">
          <PoolChips
            exceptId={pool.id}
            chosenIds={[moveToPoolId]}
            onPress={(id) => setMoveToPoolId(id === moveToPoolId ? undefined : id)}
          />
          {moveToPoolId && isInRules && (
            <Text variant="caption" tone="muted">
              That pool also takes its place in your Auto-Week rules.
            </Text>
          )}
        </Labelled>
      )}
    </Dialog>
  );
}
