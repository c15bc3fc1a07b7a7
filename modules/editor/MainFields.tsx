import { Controller } from "react-hook-form";
import { KindChoice } from "@/components/KindChoice";
import { LengthChoice } from "@/components/LengthChoice";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { LiveText } from "@/components/ui/LiveText";
import type { ActivityForm } from "./useActivityForm";

/** Name, length and how often. */
export function MainFields({ form }: { form: ActivityForm }) {
  return (
    <Card>
      <Controller
        control={form.control}
        name="name"
        render={({ field: { ref, value }, fieldState }) => (
          <Field
            ref={ref}
            label="Name"
            placeholder="Guitar practice"
            autoFocus={form.isNew}
            returnKeyType="done"
            value={value}
            error={fieldState.error?.message}
            onChangeText={form.setName}
            onSubmitEditing={form.save}
          />
        )}
      />
      {form.namesake && (
        <LiveText
          variant="caption"
          tone="muted"
        >{`You already have an activity named “${form.namesake.name}”.`}</LiveText>
      )}
      <LengthChoice value={form.values} onChange={form.set} />
      <KindChoice value={form.values} onChange={form.set} />
    </Card>
  );
}
