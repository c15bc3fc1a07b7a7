import { useState } from "react";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { addNamesToPool, previewAddedNames } from "@/services/pools/addNames";
import { nameError } from "@/services/records/names";

/** The name being typed on a pool's page. */
export function useQuickAdd(poolId: string) {
  const { analytics } = useApp();
  const { activities } = useData("activities");
  const perform = usePerform();
  const [typed, setTyped] = useState<{ name: string; error?: string }>({ name: "" });

  /** Returns whether the name was taken. If not, `error` says why. */
  function add(): boolean {
    const namesToAdd = { poolId, names: [typed.name] };
    const [present] = previewAddedNames(activities, namesToAdd).present;
    const error = present ? `“${present.name}” is in this pool already` : nameError(typed.name);
    setTyped(error ? { ...typed, error } : { name: "" });
    if (error) return false;
    perform(addNamesToPool, namesToAdd);
    analytics.track("activity_added");
    return true;
  }

  return {
    ...typed,
    /** Typed, and neither added nor refused yet. */
    isPending: typed.name.trim() !== "" && !typed.error,
    type: (name: string) => setTyped({ name }),
    add,
  };
}

export type QuickAddState = ReturnType<typeof useQuickAdd>;
