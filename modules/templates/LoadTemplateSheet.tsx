import { useState } from "react";
import { PoolChips } from "@/components/PoolChips";
import { ResizeNotice } from "@/components/ResizeNotice";
import { Button } from "@/components/ui/Button";
import { Labelled } from "@/components/ui/Field";
import { NameGroup } from "@/components/ui/NameGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useApp } from "@/hooks/useApp";
import { useData } from "@/hooks/useData";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { chosenPool } from "@/services/pools/order";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { Template } from "@/services/records/template";
import { type LoadPreview, previewLoad } from "@/services/templates/previewLoad";
import { loadTemplate } from "@/services/templates/templates";

export function LoadTemplateSheet({ template, onClose }: { template: Template; onClose: () => void }) {
  const { analytics } = useApp();
  const data = useData("activities", "categories", "pools", "device", "ruleSets");
  const perform = usePerform();
  const go = useGo();
  const [poolId, setPoolId] = useState(chosenPool(data)?.id);
  const [applyRules, setApplyRules] = useState(false);
  const [keepMinutes, setKeepMinutes] = useState(true);
  const [loaded, setLoaded] = useState<LoadPreview & { after: Data }>();
  const { ruleSet } = template;

  function load() {
    if (!poolId) return;
    const after = perform(
      loadTemplate,
      { template, poolId, applyRules, keepMinutes },
      `Loaded ${template.name}`,
    );
    setLoaded({ ...previewLoad(data, template), after });
    analytics.track("template_loaded");
  }

  function openPool() {
    onClose();
    if (poolId) go.pool(poolId);
  }

  // An undo takes the summary back too.
  if (loaded?.after.activities === data.activities) {
    return (
      <Sheet
        title="Template loaded"
        onClose={onClose}
        footer={<Button kind="main" label="Open the pool" onPress={openPool} />}
      >
        <NameGroup records={loaded.added} tone="success" state="added" />
        <NameGroup records={loaded.restored} tone="success" state="brought back" />
        <NameGroup
          records={loaded.addedCategories}
          tone="success"
          state={`${loaded.addedCategories.length === 1 ? "category" : "categories"} brought back`}
        />
        <NameGroup records={loaded.repeated} tone="muted" state="skipped; the template repeats that name" />
        <NameGroup records={loaded.kept} tone="muted" state="skipped; the pool has yours of that name" />
        <NameGroup
          records={loaded.kept.filter(({ archived }) => archived)}
          tone="accent"
          state="archived, so not on the wheel"
        />
        {applyRules && <Text variant="label">Its rules are now your Auto-Week rules</Text>}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={template.name}
      onClose={onClose}
      footer={<Button kind="main" label="Load" disabled={!poolId} onPress={load} />}
    >
      <NameGroup records={template.activities} tone="text" state="in this template" />
      <Labelled label="Load into">
        <PoolChips canCreate role="radio" chosenIds={[poolId]} onPress={setPoolId} />
      </Labelled>
      {ruleSet && (
        <SwitchRow
          label="Apply its Auto-Week rules"
          hint="They replace yours"
          value={applyRules}
          onChange={setApplyRules}
        />
      )}
      {ruleSet && applyRules && (
        <ResizeNotice
          resize={{ from: currentBlockMinutes(data), to: ruleSet.blockMinutes }}
          capBlocks={ruleSet.dailyCapBlocks}
          keepMinutes={keepMinutes}
          onChange={setKeepMinutes}
        />
      )}
    </Sheet>
  );
}
