import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { addNamesToPool, previewAddedNames } from "@/services/pools/addNames";
import { nameFault } from "@/services/records/names";

/** The name being typed on a pool's page. */
export function useQuickAdd(poolId: string) {
  const { analytics } = useApp();
  const { activities } = useData("activities");
  const perform = usePerform();
  const [typed, setTyped] = useState<{ name: string; fault?: string }>({ name: "" });

  /** Returns whether the name was taken. If not, `fault` says why. */
  function add(): boolean {
    const namesToAdd = { poolId, names: [typed.name] };
    const [present] = previewAddedNames(activities, namesToAdd).present;
    const fault = present ? `“${present.name}” is in this pool already` : nameFault(typed.name);
    setTyped(fault ? { ...typed, fault } : { name: "" });
    if (fault) return false;
    perform(addNamesToPool, namesToAdd);
    analytics.track("activity_added");
    return true;
  }

  return {
    ...typed,
    /** Typed, and neither added nor refused yet. */
    isPending: typed.name.trim() !== "" && !typed.fault,
    type: (name: string) => setTyped({ name }),
    add,
  };
}

export type QuickAddState = ReturnType<typeof useQuickAdd>;
