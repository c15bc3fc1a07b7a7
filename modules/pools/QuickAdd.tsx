import { useState } from "react";
import { RoundButton } from "@/components/ui/Button";
import { Field, KEEP_TYPING } from "@/components/ui/Field";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { fillPool, previewFilling } from "@/services/pools/fillPool";
import { nameFault } from "@/services/records/names";

/** Type a name, press enter, type the next. */
export function QuickAdd({ poolId, autoFocus }: { poolId: string; autoFocus: boolean }) {
  const { analytics } = useApp();
  const { activities } = useData("activities");
  const perform = usePerform();
  const [typed, setTyped] = useState<{ name: string; fault?: string }>({ name: "" });

  function add() {
    const filling = { poolId, names: [typed.name] };
    const [present] = previewFilling(activities, filling).present;
    const fault = present ? `“${present.name}” is in this pool already` : nameFault(typed.name);
    if (fault) return setTyped({ ...typed, fault });
    perform(fillPool, filling);
    analytics.track("activity_added");
    setTyped({ name: "" });
  }

  return (
    <Field
      bare
      label="Quick add"
      placeholder="Type a name"
      autoFocus={autoFocus}
      value={typed.name}
      error={typed.fault}
      onChangeText={(name) => setTyped({ name })}
      onSubmitEditing={add}
      trailing={<RoundButton kind="gold" label="Add to pool" icon="corner-down-left" onPress={add} />}
      {...KEEP_TYPING}
    />
  );
}
