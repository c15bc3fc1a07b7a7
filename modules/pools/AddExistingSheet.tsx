import { useState } from "react";
import { ActivityChecklist } from "@/components/ActivityChecklist";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { changeMembership } from "@/services/pools/editPools";
import { countedActivities } from "@/services/text/wording";

export function AddExistingSheet({ poolId, onClose }: { poolId: string; onClose: () => void }) {
  const { activities } = useData("activities");
  const perform = usePerform();
  const [ids, setIds] = useState<string[]>([]);
  const outsiders = activities.filter(({ poolIds, archived }) => !archived && !poolIds.includes(poolId));
  const them = countedActivities(ids.length);

  function add() {
    perform(changeMembership, { ids, join: poolId }, `Added ${them}`);
    onClose();
  }

  return (
    <Sheet
      title="Add existing"
      tall
      onClose={onClose}
      footer={<Button kind="main" label={`Add ${them}`} disabled={ids.length === 0} onPress={add} />}
    >
      <ActivityChecklist activities={outsiders} chosenIds={ids} onChange={setIds} />
    </Sheet>
  );
}
