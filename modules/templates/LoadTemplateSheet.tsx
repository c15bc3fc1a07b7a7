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
import { matchNames } from "@/services/pools/addNames";
import { chosenPool } from "@/services/pools/order";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { Template } from "@/services/records/template";
import { loadTemplate } from "@/services/templates/templates";

export function LoadTemplateSheet({ template, onClose }: { template: Template; onClose: () => void }) {
  const { analytics } = useApp();
  const data = useData("activities", "pools", "device", "ruleSets");
  const perform = usePerform();
  const go = useGo();
  const [poolId, setPoolId] = useState(chosenPool(data)?.id);
  const [applyRules, setApplyRules] = useState(false);
  const [keepMinutes, setKeepMinutes] = useState(true);
  const [loaded, setLoaded] = useState<ReturnType<typeof matchNames> & { after: Data }>();
  const { ruleSet } = template;

  function load() {
    if (!poolId) return;
    const after = perform(
      loadTemplate,
      { template, poolId, applyRules, keepMinutes },
      `Loaded ${template.name}`,
    );
    setLoaded({ ...matchNames(data.activities, template.activities), after });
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
        <NameGroup records={loaded.fresh} tone="success" state="added" />
        <NameGroup records={loaded.existing} tone="muted" state="skipped; the pool has yours of that name" />
        <NameGroup
          records={loaded.existing.filter(({ archived }) => archived)}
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
