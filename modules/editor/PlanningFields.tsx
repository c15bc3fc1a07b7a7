import { Card } from "@/components/ui/Card";
import { Stepper } from "@/components/ui/Stepper";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSelected } from "@/hooks/useData";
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
        hint={blocksText(values.durationBlocks, blockMinutes)}
        {...stepping("durationBlocks")}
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
        onChange={(required) => set({ required, minPerWeek: weeklyMinimum({ ...values, required }) })}
      />
      {values.required && (
        <Stepper label="Minimum per week" {...stepping("minPerWeek")} min={1} value={weeklyMinimum(values)} />
      )}
      <SwitchRow
        label="Archived"
        hint="Kept, but off every wheel and new plan"
        value={values.archived}
        onChange={(archived) => set({ archived })}
      />
    </Card>
  );
}
