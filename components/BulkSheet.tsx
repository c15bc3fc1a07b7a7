import { useState } from "react";
import { ActivityChecklist } from "@/components/ActivityChecklist";
import { PoolChips } from "@/components/PoolChips";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Menu, type MenuItem } from "@/components/ui/Menu";
import { Sheet } from "@/components/ui/Sheet";
import { usePerform } from "@/hooks/usePerform";
import { updateActivities } from "@/services/activities/editActivities";
import { changeMembership } from "@/services/pools/editPools";
import type { Activity } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { countedActivities } from "@/services/text/wording";

interface Props {
  title: string;
  activities: readonly Activity[];
  /** The pool they are in. Without one, they can only be put into a pool. */
  poolId?: string;
  onClose: () => void;
}

/** Selects many activities, to move, add to another pool, remove or archive. */
export function BulkSheet({ title, activities, poolId, onClose }: Props) {
  const perform = usePerform();
  const [ids, setIds] = useState<string[]>([]);
  const [step, setStep] = useState<"menu" | "move" | "add">();
  const back = () => setStep(undefined);
  const them = countedActivities(ids.length);

  function apply<Input>(change: Change<Input>, input: Input, verb: string) {
    perform(change, input, `${verb} ${them}`);
    back();
    setIds([]);
    // Sorting those in no pool goes on until none is left.
    if (poolId || ids.length === activities.length) onClose();
  }

  const sendTo = (join: string) =>
    step === "move"
      ? apply(changeMembership, { ids, join, leave: poolId }, "Moved")
      : apply(changeMembership, { ids, join }, "Added");

  const items: MenuItem[] = [
    { label: "Move to another pool", icon: "corner-up-right", onPress: () => setStep("move") },
    { label: "Add to another pool", icon: "copy", onPress: () => setStep("add") },
    {
      label: "Remove from this pool",
      icon: "minus-circle",
      onPress: () => apply(changeMembership, { ids, leave: poolId }, "Removed"),
    },
    {
      label: "Archive",
      icon: "archive",
      onPress: () => apply(updateActivities, { ids, edits: { archived: true } }, "Archived"),
    },
  ];

  return (
    <Sheet
      title={title}
      tall
      onClose={onClose}
      footer={
        <Button
          kind="main"
          label={`Continue with ${them}`}
          disabled={ids.length === 0}
          onPress={() => setStep(poolId ? "menu" : "add")}
        />
      }
    >
      <ActivityChecklist activities={activities} chosenIds={ids} onChange={setIds} />
      {step === "menu" && <Menu title={them} items={items} onClose={back} />}
      {(step === "move" || step === "add") && (
        <Dialog title={`${step === "move" ? "Move" : "Add"} ${them} to`} actions={[]} onCancel={back}>
          <PoolChips canCreate role="button" exceptId={poolId} onPress={sendTo} />
        </Dialog>
      )}
    </Sheet>
  );
}
