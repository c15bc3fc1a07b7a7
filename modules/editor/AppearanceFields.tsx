import { useState } from "react";
import { Controller } from "react-hook-form";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { LiveText } from "@/components/ui/LiveText";
import { Row } from "@/components/ui/Row";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { IconSheet } from "./IconSheet";
import type { ActivityForm } from "./useActivityForm";

/** Name, icon and colour. */
export function AppearanceFields({ form }: { form: ActivityForm }) {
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
        <LiveText
          variant="caption"
          tone="muted"
        >{`You already have an activity named “${form.namesake.name}”.`}</LiveText>
      )}
      <Row
        flat
        title="Change icon"
        leading={<ActivityBadge of={values} size={48} />}
        trailing={<Glyph name="chevron-right" />}
        onPress={() => setChoosingIcon(true)}
      />
      <SwatchPicker value={values.color} onChange={(color) => form.set({ color })} />
      {choosingIcon && (
        <IconSheet current={values} onChoose={form.setIcon} onClose={() => setChoosingIcon(false)} />
      )}
    </Card>
  );
}
