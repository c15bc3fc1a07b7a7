import { PoolChips } from "@/components/PoolChips";
import { Warning } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { poolsWithoutWindow, withPoolToggled } from "@/services/planner/poolHours";
import type { RuleSet } from "@/services/records/ruleSet";
import { usePoolNames } from "./usePoolNames";

export function PoolsCard({
  rules,
  onChange,
}: {
  rules: RuleSet;
  onChange: (edits: Partial<RuleSet>) => void;
}) {
  const leftOut = usePoolNames(poolsWithoutWindow(rules));
  return (
    <Card title="Pools to use">
      {!!leftOut && (
        <Warning
          title={`No window for ${leftOut}`}
          lines={["Every window is for other pools. Add one, or change a window’s pools."]}
        />
      )}
      <PoolChips canCreate chosenIds={rules.poolIds} onPress={(id) => onChange(withPoolToggled(rules, id))} />
    </Card>
  );
}
