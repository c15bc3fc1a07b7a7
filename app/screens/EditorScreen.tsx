import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { LeaveGuard } from "@/components/ui/LeaveGuard";
import { Screen } from "@/components/ui/Screen";
import { useGo } from "@/hooks/useGo";
import { LookFields } from "@/modules/editor/LookFields";
import { PlanningFields } from "@/modules/editor/PlanningFields";
import { SortingFields } from "@/modules/editor/SortingFields";
import { useActivityForm } from "@/modules/editor/useActivityForm";

export function EditorScreen() {
  const go = useGo();
  const form = useActivityForm();
  return (
    <Screen footer={<Button kind="main" label="Save" onPress={form.save} />}>
      <Header eyebrow={form.isNew ? "New" : "Edit"} title="Activity" onBack={go.tabs} />
      <LookFields form={form} />
      <SortingFields form={form} />
      <PlanningFields form={form} />
      <LeaveGuard edited={form.edited} isSaved={form.isSaved} />
    </Screen>
  );
}
