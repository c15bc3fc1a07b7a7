import { Card } from "@/components/ui/Card";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSelected } from "@/hooks/useData";
import { withMaximum, withMinimum } from "@/services/activities/weeklyRange";
import { activityLimits, weeklyMinimum } from "@/services/records/activity";
import { currentBlockMinutes } from "@/services/records/data";
import { blocksText } from "@/services/text/wording";
import type { ActivityForm } from "./useActivityForm";

/** What the wheel and Auto-Week go by. */
export function PlanningFields({ form: { values, set } }: { form: ActivityForm }) {
  const blockMinutes = useSelected(currentBlockMinutes);
  const stepping = (key: "durationBlocks" | "weight" | "dailyLimit" | "minPerWeek") => ({
    ...activityLimits[key],
    value: values[key],
    onChange: (value: number) => set({ [key]: value }),
  });
  return (
    <Card>
      <Stepper
        label="Duration"
        hint={blocksText(values.durationBlocks, blockMinutes) + (values.minutes ? " in a plan" : "")}
        {...stepping("durationBlocks")}
        onChange={(durationBlocks) => set({ durationBlocks, minutes: undefined })}
      />
      <Stepper label="Weight" hint="Heavier comes up more" {...stepping("weight")} />
      <Stepper
        label="Daily limit"
        hint="Times a day"
        shown={values.dailyLimit ? undefined : "None"}
        {...stepping("dailyLimit")}
      />
      <SwitchRow
        label="Required"
        hint="Auto-Week plans it first"
        value={values.required}
        onChange={(required) => set(withMinimum(values, { required }))}
      />
      {values.required && (
        <Stepper
          label="Minimum per week"
          {...stepping("minPerWeek")}
          min={1}
          value={weeklyMinimum(values)}
          onChange={(minPerWeek) => set(withMinimum(values, { minPerWeek }))}
        />
      )}
      <Stepper
        label="Maximum per week"
        min={0}
        max={activityLimits.maxPerWeek.max}
        value={values.maxPerWeek ?? 0}
        shown={values.maxPerWeek ? undefined : "None"}
        onChange={(count) => set(withMaximum(values, count))}
      />
      <SwitchRow
        label="Archived"
        hint="Kept, but off every wheel and new plan"
        value={values.archived}
        onChange={(archived) => set({ archived })}
      />
    </Card>
  );
}
