import { useRecyclingState } from "@shopify/flash-list";
import { MiniWheel } from "@/components/art/MiniWheel";
import { GlyphButton } from "@/components/ui/Button";
import { Menu, type MenuItem } from "@/components/ui/Menu";
import { NameDialog } from "@/components/ui/NameDialog";
import { Row } from "@/components/ui/Row";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { uniqueNameError } from "@/services/records/names";
import type { Template } from "@/services/records/template";
import { deleteTemplate, renameTemplate } from "@/services/templates/templates";
import { countedActivities } from "@/services/text/wording";
import { LoadTemplateSheet } from "./LoadTemplateSheet";

export function TemplateRow({ template }: { template: Template }) {
  const { templates } = useData("templates");
  const perform = usePerform();
  const [open, setOpen] = useRecyclingState<"load" | "menu" | "rename" | undefined>(undefined, [template.id]);
  const close = () => setOpen(undefined);
  const { id, name, activities, ruleSet } = template;
  const items: MenuItem[] = [
    { label: "Rename", icon: "edit-2", onPress: () => setOpen("rename") },
    {
      label: "Delete template",
      icon: "trash-2",
      destructive: true,
      onPress: () => perform(deleteTemplate, id, `Deleted ${name}`),
    },
  ];
  return (
    <>
      <Row
        title={name}
        detail={countedActivities(activities.length) + (ruleSet ? " and rules" : "")}
        leading={<MiniWheel colors={activities.map(({ color }) => color)} size={44} />}
        onward="Load"
        onPress={() => setOpen("load")}
        actions={
          <GlyphButton label={`Options for ${name}`} icon="more-horizontal" onPress={() => setOpen("menu")} />
        }
      />
      {open === "load" && <LoadTemplateSheet template={template} onClose={close} />}
      {open === "menu" && <Menu title={name} items={items} onClose={close} />}
      {open === "rename" && (
        <NameDialog
          title="Rename template"
          label="Template name"
          initial={name}
          errorOf={(typed) => uniqueNameError("template", templates, typed, id)}
          onSave={(typed) => perform(renameTemplate, { id, name: typed })}
          onClose={close}
        />
      )}
    </>
  );
}
