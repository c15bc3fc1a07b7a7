import { useState } from "react";
import { Controller } from "react-hook-form";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Onward, Row } from "@/components/ui/Row";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { Text } from "@/components/ui/Text";
import { IconSheet } from "./IconSheet";
import type { ActivityForm } from "./useActivityForm";

/** Name, icon and colour. */
export function LookFields({ form }: { form: ActivityForm }) {
  const [choosingIcon, setChoosingIcon] = useState(false);
  const { values } = form;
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
        <Text
          variant="caption"
          tone="muted"
          aria-live="polite"
        >{`You already have an activity named “${form.namesake.name}”.`}</Text>
      )}
      <Row
        flat
        title="Icon"
        name="Change icon"
        leading={<ActivityBadge of={values} size={48} />}
        trailing={<Onward label="Change" />}
        onPress={() => setChoosingIcon(true)}
      />
      <SwatchPicker value={values.color} onChange={(color) => form.set({ color })} />
      {choosingIcon && (
        <IconSheet current={values} onChoose={form.setIcon} onClose={() => setChoosingIcon(false)} />
      )}
    </Card>
  );
}
