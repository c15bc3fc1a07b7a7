import { GlyphButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { hasPoolHours } from "@/services/planner/poolHours";
import { poolsOfWindow, type RuleSet, type TimeWindow } from "@/services/records/ruleSet";
import { usePoolNames } from "./usePoolNames";
import { useWindowText } from "./useWindowText";

interface Props {
  rules: RuleSet;
  /** They differ only in their day. */
  windows: readonly TimeWindow[];
  onEdit: () => void;
  onRemove: () => void;
}

export function WindowRow({ rules, windows, onEdit, onRemove }: Props) {
  const first = windows[0]!;
  const named = usePoolNames(first.poolIds ?? []);
  const { times, days } = useWindowText(rules.weekStart)(windows);
  const pools = named || (poolsOfWindow(rules, first).length > 0 ? "Other pools" : "No pool is left for it");
  return (
    <Row
      title={times}
      detail={hasPoolHours(rules) ? `${pools} · ${days}` : days}
      onPress={onEdit}
      actions={
        <GlyphButton
          label={named ? `Remove ${times} for ${named}` : `Remove ${times}`}
          icon="trash-2"
          onPress={onRemove}
        />
      }
    />
  );
}
