import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { Header } from "@/components/ui/Header";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { SaveTemplateSheet } from "@/modules/templates/SaveTemplateSheet";
import { TemplateRow } from "@/modules/templates/TemplateRow";

export function TemplatesScreen() {
  const go = useGo();
  const { templates } = useData("templates");
  const [saving, setSaving] = useState(false);
  return (
    <Screen
      fixed
      footer={<Button kind="main" label="Save current as template" onPress={() => setSaving(true)} />}
    >
      <List
        data={templates}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<Header eyebrow="Quick load" title="Templates" onBack={go.back} />}
        ListEmptyComponent={
          <EmptyPanel
            title="No templates yet"
            message="Save a routine of activities with your rules, and load it whenever you need it again."
          />
        }
        renderItem={({ item }) => <TemplateRow template={item} />}
      />
      {saving && <SaveTemplateSheet onClose={() => setSaving(false)} />}
    </Screen>
  );
}
