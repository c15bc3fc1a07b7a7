import { useState } from "react";
import { ActivityBadge } from "@/components/art/ActivityIcon";
import { Card } from "@/components/ui/Card";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { SwatchPicker } from "@/components/ui/SwatchPicker";
import { IconSheet } from "./IconSheet";
import type { ActivityForm } from "./useActivityForm";

/** Icon and colour. */
export function AppearanceFields({ form }: { form: ActivityForm }) {
  const [choosingIcon, setChoosingIcon] = useState(false);
  const { values } = form;
  return (
    <Card>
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
