import { useState } from "react";
import { ActivityChecklist } from "@/components/ActivityChecklist";
import { PoolChips } from "@/components/PoolChips";
import { Button } from "@/components/ui/Button";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { Dialog } from "@/components/ui/Dialog";
import { Menu, type MenuItem } from "@/components/ui/Menu";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { usePerform } from "@/hooks/usePerform";
import { deleteActivities, restoreActivities, updateActivities } from "@/services/activities/editActivities";
import { changeMembership } from "@/services/pools/editPools";
import type { Activity } from "@/services/records/activity";
import type { Change } from "@/services/records/data";
import { countedActivities } from "@/services/text/wording";
import { BulkCategoryDialog, BulkKindDialog, BulkLengthDialog, BulkTagsDialog } from "./BulkDialogs";

const FIELDS = [
  { label: "Length", Question: BulkLengthDialog },
  { label: "How often", Question: BulkKindDialog },
  { label: "Tags", Question: BulkTagsDialog },
  { label: "Category", Question: BulkCategoryDialog },
] as const;

interface Props {
  title: string;
  activities: readonly Activity[];
  /** The pool whose page this is. */
  poolId?: string;
  /** The one thing to do is to put them into pools. */
  sorting?: boolean;
  onClose: () => void;
}

/** Selects many activities, to set a field of theirs or to move, archive or delete them. */
export function BulkSheet({ title, activities, poolId, sorting, onClose }: Props) {
  const perform = usePerform();
  const [ticked, setTicked] = useState<string[]>([]);
  const [step, setStep] = useState<"menu" | "move" | "add" | (typeof FIELDS)[number]["label"]>();
  const back = () => setStep(undefined);
  // An Undo can take a ticked activity out of the list.
  const chosen = activities.filter(({ id }) => ticked.includes(id));
  const ids = chosen.map(({ id }) => id);
  const them = countedActivities(ids.length);
  const Question = FIELDS.find(({ label }) => label === step)?.Question;

  /** The sheet stays, ready for the next few. */
  function apply<Input>(change: Change<Input>, input: Input, verb: string) {
    perform(change, input, `${verb} ${them}`);
    back();
    setTicked([]);
  }

  function finish<Input>(change: Change<Input>, input: Input, verb: string) {
    apply(change, input, verb);
    // Sorting those in no pool goes on until none is left.
    if (!sorting || ids.length === activities.length) onClose();
  }

  const sendTo = (join: string) =>
    step === "move"
      ? finish(changeMembership, { ids, join, leave: poolId }, "Moved")
      : finish(changeMembership, { ids, join }, "Added");

  const items: (MenuItem | false)[] = [
    !!poolId && { label: "Move to another pool", icon: "corner-up-right", onPress: () => setStep("move") },
    { label: poolId ? "Add to another pool" : "Add to a pool", icon: "copy", onPress: () => setStep("add") },
    !!poolId && {
      label: "Remove from this pool",
      icon: "minus-circle",
      onPress: () => finish(changeMembership, { ids, leave: poolId }, "Removed"),
    },
    chosen.some(({ archived }) => !archived) && {
      label: "Archive",
      icon: "archive",
      onPress: () => finish(updateActivities, { ids, edits: { archived: true } }, "Archived"),
    },
    chosen.some(({ archived }) => archived) && {
      label: "Bring back",
      icon: "rotate-ccw",
      onPress: () => finish(restoreActivities, ids, "Brought back"),
    },
    {
      label: "Delete",
      icon: "trash-2",
      destructive: true,
      onPress: () => finish(deleteActivities, ids, "Deleted"),
    },
  ];

  const footer = (
    <Stack gap="sm">
      {!sorting && ids.length > 0 && (
        <ChipStrip>
          {FIELDS.map(({ label }) => (
            <Chip key={label} label={label} onPress={() => setStep(label)} />
          ))}
        </ChipStrip>
      )}
      <Button
        kind="main"
        label={`Continue with ${them}`}
        disabled={ids.length === 0}
        onPress={() => setStep(sorting ? "add" : "menu")}
      />
    </Stack>
  );

  return (
    <Sheet title={title} tall onClose={onClose} footer={footer}>
      <ActivityChecklist activities={activities} chosenIds={ids} onChange={setTicked} />
      {Question && (
        <Question title={`Change ${them}`} chosen={chosen} ids={ids} apply={apply} onCancel={back} />
      )}
      {step === "menu" && <Menu title={them} items={items.filter((item) => item !== false)} onClose={back} />}
      {(step === "move" || step === "add") && (
        <Dialog title={`${step === "move" ? "Move" : "Add"} ${them} to`} actions={[]} onCancel={back}>
          <PoolChips canCreate role="button" exceptId={poolId} onPress={sendTo} />
        </Dialog>
      )}
    </Sheet>
  );
}
