import { NameDialog } from "@/components/ui/NameDialog";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { renamePool } from "@/services/pools/editPools";
import type { Pool } from "@/services/records/activity";
import { uniqueNameError } from "@/services/records/names";

export function RenamePoolDialog({ pool: { id, name }, onClose }: { pool: Pool; onClose: () => void }) {
  const { pools } = useData("pools");
  const perform = usePerform();
  return (
    <NameDialog
      title="Rename pool"
      label="Pool name"
      initial={name}
      errorOf={(typed) => uniqueNameError("pool", pools, typed, id)}
      onSave={(typed) => perform(renamePool, { id, name: typed }, `Renamed ${name}`)}
      onClose={onClose}
    />
  );
}
