import { useState } from "react";
import { Button, TextButton } from "@/components/ui/Button";
import { DayField } from "@/components/ui/DayField";
import { Sheet } from "@/components/ui/Sheet";
import { Inline } from "@/components/ui/Stack";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useStartAndFinish } from "@/hooks/useStartAndFinish";
import { appearanceOf, DELETED_ACTIVITY } from "@/services/activities/appearance";
import { deleteCompletion, editCompletion } from "@/services/done/editCompletions";
import { futureDayError, plannedMinutes } from "@/services/done/finishActivity";
import type { Completion } from "@/services/records/history";
import { addDays } from "@/services/time/days";
import { MinutesField, useTypedMinutes } from "./MinutesField";

/** A completion to edit; or, without an id, the start of one to log. */
export type CompletionDraft = Pick<Completion, "activityId"> & Partial<Completion>;

interface Props {
  completion: CompletionDraft;
  onOpenHistory?: (activityId: string) => void;
  onClose: () => void;
}

/** Logs a Done for an earlier day, or changes the day and minutes of one. */
export function CompletionSheet({ completion, onOpenHistory, onClose }: Props) {
  const { id, activityId } = completion;
  const { finish } = useStartAndFinish();
  const perform = usePerform();
  const today = useCountingDay();
  const yesterday = addDays(today, -1);
  const appearance = useSelected(({ activities }) => appearanceOf(activities, activityId));
  const openingMinutes = useSelected((data) => completion.minutes ?? plannedMinutes(data, { activityId }));
  const openingDay = completion.day ?? yesterday;
  const [day, setDay] = useState(openingDay);
  const typed = useTypedMinutes(openingMinutes);

  const save = () =>
    typed.submit((minutes) => {
      onClose();
      if (id) perform(editCompletion, { id, day, minutes }, "Completion changed");
      else finish({ activityId, day, minutes });
    });

  function remove(completionId: string) {
    onClose();
    perform(deleteCompletion, completionId, "Completion deleted");
  }

  return (
    <Sheet
      title={appearance.name}
      edited={day !== openingDay || typed.field.value !== String(openingMinutes)}
      onClose={onClose}
      footer={
        <Inline wrap>
          {id && <Button label="Delete" icon="trash-2" onPress={() => remove(id)} />}
          <Button grow kind="main" label={id ? "Save" : "Log it"} onPress={save} />
        </Inline>
      }
    >
      <DayField
        label="Done on"
        value={day}
        shortcuts={[
          { label: "Yesterday", value: yesterday },
          { label: "Today", value: today },
        ]}
        errorOf={(chosen) => futureDayError(chosen, today)}
        onChange={setDay}
      />
      <MinutesField label="Minutes" {...typed.field} onSubmitEditing={save} />
      {onOpenHistory && appearance !== DELETED_ACTIVITY && (
        <TextButton
          label="See its history"
          onPress={() => {
            onClose();
            onOpenHistory(activityId);
          }}
        />
      )}
    </Sheet>
  );
}
