import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { Dialog } from "./Dialog";

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered has not been saved."
      actions={[{ label: "Discard", onPress: onDiscard }]}
      cancelLabel="Keep editing"
      onCancel={onKeep}
    />
  );
}

/** Asks before an edited form is left, by any way out. `isSaved` is read at the moment of leaving. */
export function LeaveGuard({ edited, isSaved }: { edited: boolean; isSaved: () => boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(edited, ({ data }) =>
    isSaved() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  if (!leaving) return null;
  return (
    <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onKeep={() => setLeaving(undefined)} />
  );
}
