import { NameDialog } from "@/components/ui/NameDialog";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { createPool } from "@/services/pools/editPools";
import { uniqueNameError } from "@/services/records/names";

interface Props {
  onCreated?: (poolId: string) => void;
  onClose: () => void;
}

export function PoolNameDialog({ onCreated, onClose }: Props) {
  const { newId, analytics } = useApp();
  const { pools } = useData("pools");
  const perform = usePerform();

  function save(name: string) {
    const id = newId();
    perform(createPool, { id, name });
    analytics.track("pool_created");
    onCreated?.(id);
  }

  return (
    <NameDialog
      title="New pool"
      label="Pool name"

      errorOf={(name) => uniqueNameError("pool", pools, name)}
      onSave={save}
      onClose={onClose}
    />
  );
}
