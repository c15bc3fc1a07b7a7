import { NameDialog } from "@/components/ui/NameDialog";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { createPool, renamePool } from "@/services/pools/editPools";
import type { Pool } from "@/services/records/activity";
import { uniqueNameError } from "@/services/records/names";

interface Props {
  /** Absent for a new one. */
  pool?: Pool;
  onCreated?: (poolId: string) => void;
  onClose: () => void;
}

export function PoolNameDialog({ pool, onCreated, onClose }: Props) {
  const { newId, analytics } = useApp();
  const { pools } = useData("pools");
  const perform = usePerform();

  function save(name: string) {
    if (pool) return void perform(renamePool, { id: pool.id, name });
    const id = newId();
    perform(createPool, { id, name });
    analytics.track("pool_created");
    onCreated?.(id);
  }

  return (
    <NameDialog
      title={pool ? "Rename pool" : "New pool"}
      label="Pool name"
      initial={pool?.name}
      errorOf={(name) => uniqueNameError("pool", pools, name, pool?.id)}
      onSave={save}
      onClose={onClose}
    />
  );
}
