import { useState } from "react";
import { ActivityPicker } from "@/components/ActivityPicker";
import { CompletionSheet } from "@/components/CompletionSheet";
import { RoundButton } from "@/components/ui/Button";
import { useData } from "@/hooks/useData";

/** For something that was done and never ticked. */
export function LogDoneButton() {
  const inUse = useData("activities").activities.filter(({ archived }) => !archived);
  const [logging, setLogging] = useState<{ activityId?: string }>();
  const close = () => setLogging(undefined);
  if (inUse.length === 0) return null;
  return (
    <>
      <RoundButton label="Log a Done" icon="plus" onPress={() => setLogging({})} />
      {logging?.activityId ? (
        <CompletionSheet completion={{ activityId: logging.activityId }} onClose={close} />
      ) : (
        logging && (
          <ActivityPicker
            title="What did you do?"
            activities={inUse}
            onPick={({ id }) => setLogging({ activityId: id })}
            onClose={close}
          />
        )
      )}
    </>
  );
}
