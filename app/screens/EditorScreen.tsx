import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Screen } from "@/components/ui/Screen";
import { useGo } from "@/hooks/useGo";
import { AppearanceFields } from "@/modules/editor/AppearanceFields";
import { GroupingFields } from "@/modules/editor/GroupingFields";
import { MainFields } from "@/modules/editor/MainFields";
import { PlanningFields } from "@/modules/editor/PlanningFields";
import { useActivityForm } from "@/modules/editor/useActivityForm";

export function EditorScreen() {
  const go = useGo();
  const form = useActivityForm();
  return (
    <Screen footer={<Button kind="main" label="Save" onPress={form.save} />}>
      <Header eyebrow={form.isNew ? "New" : "Edit"} title="Activity" onBack={go.tabs} />
      <MainFields form={form} />
      <GroupingFields form={form} />
      <AppearanceFields form={form} />
      <PlanningFields form={form} />
      <LeaveGuard edited={form.edited} isSaved={form.isSaved} />
    </Screen>
  );
}
