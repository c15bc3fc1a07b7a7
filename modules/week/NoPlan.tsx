import { Button } from "@/components/ui/Button";
import { EmptyPanel } from "@/components/ui/EmptyPanel";
import { useGo } from "@/hooks/useGo";
import type { WeekState } from "./useWeekState";

export function NoPlan({ state: { hasRules, weeksAhead, generateFirst } }: { state: WeekState }) {
  const go = useGo();
  const canGenerate = hasRules && weeksAhead >= 0;
  return (
    <EmptyPanel
      mood="idle"
      title="No plan for this week"
      message={
        canGenerate
          ? "Auto-Week can fill your free time with your activities."
          : "Say when you are free, and Auto-Week fills that time with your activities."
      }
    >
      {canGenerate && <Button kind="main" label="Generate" icon="shuffle" onPress={generateFirst} />}
      <Button
        kind={canGenerate ? "plain" : "main"}
        label="Set up Auto-Week"
        onPress={() => go.rules(weeksAhead)}
      />
    </EmptyPanel>
  );
}
