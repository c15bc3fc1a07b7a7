import { useState } from "react";
import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Stack";
import { useData } from "@/hooks/useData";
import { inOrder } from "@/services/pools/order";
import { PoolNameDialog } from "./PoolNameDialog";

interface Props {
  chosenIds?: readonly (string | undefined)[];
  /** Also called with a pool that was just created. */
  onPress: (poolId: string) => void;
  role?: "checkbox" | "radio" | "button";
  exceptId?: string;
  canCreate?: boolean;
}

/** The pools, in their order, to choose from. */
export function PoolChips({ chosenIds, onPress, role = "checkbox", exceptId, canCreate }: Props) {
  const { pools } = useData("pools");
  const [creating, setCreating] = useState(false);
  return (
    <Inline wrap role="group" aria-label="Pools">
      {inOrder(pools)
        .filter(({ id }) => id !== exceptId)
        .map(({ id, name }) => (
          <Chip
            key={id}
            role={role}
            label={name}
            chosen={chosenIds?.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
      {canCreate && <Chip label="New pool" icon="plus" onPress={() => setCreating(true)} />}
      {creating && <PoolNameDialog onCreated={onPress} onClose={() => setCreating(false)} />}
    </Inline>
  );
}
