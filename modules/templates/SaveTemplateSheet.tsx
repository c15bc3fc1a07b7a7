import { useState } from "react";
import { ActivityChecklist } from "@/components/ActivityChecklist";
import { Button } from "@/components/ui/Button";
import { NameDialog } from "@/components/ui/NameDialog";
import { Sheet } from "@/components/ui/Sheet";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { uniqueNameError } from "@/services/records/names";
import { saveTemplate } from "@/services/templates/templates";
import { countedActivities } from "@/services/text/wording";

export function SaveTemplateSheet({ onClose }: { onClose: () => void }) {
  const { activities, templates } = useData("activities", "templates");
  const perform = usePerform();
  const inUse = activities.filter(({ archived }) => !archived);
  const [activityIds, setActivityIds] = useState(() => inUse.map(({ id }) => id));
  const [naming, setNaming] = useState(false);

  function save(name: string) {
    perform(saveTemplate, { name, activityIds });
    onClose();
  }

  return (
    <Sheet
      title="What goes in?"
      tall
      onClose={onClose}
      footer={
        <Button
          kind="main"
          label={`Continue with ${countedActivities(activityIds.length)}`}
          disabled={activityIds.length === 0}
          onPress={() => setNaming(true)}
        />
      }
    >
      <ActivityChecklist activities={inUse} chosenIds={activityIds} onChange={setActivityIds} />
      {naming && (
        <NameDialog
          title="New template"
          label="Template name"
          errorOf={(name) => uniqueNameError("template", templates, name)}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </Sheet>
  );
}
