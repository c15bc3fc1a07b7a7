import { GlyphButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useClockText } from "@/hooks/useToday";
import { hasPoolHours } from "@/services/planner/poolHours";
import { poolsOfWindow, type RuleSet, type TimeWindow, weekdaysFrom } from "@/services/records/ruleSet";
import { minutesOfTime } from "@/services/time/clockTime";
import { usePoolNames } from "./usePoolNames";

interface Props {
  rules: RuleSet;
  /** They differ only in their day. */
  windows: readonly TimeWindow[];
  onEdit: () => void;
  onRemove: () => void;
}

export function WindowRow({ rules, windows, onEdit, onRemove }: Props) {
  const clockText = useClockText();
  const first = windows[0]!;
  const named = usePoolNames(first.poolIds ?? []);
  const times = `${clockText(minutesOfTime(first.start))} – ${clockText(minutesOfTime(first.end))}`;
  const weekdays = weekdaysFrom(rules.weekStart).flatMap(({ value, label }) =>
    windows.some(({ weekday }) => weekday === value) ? label : [],
  );
  const days = weekdays.length === 7 ? "Every day" : weekdays.join(", ");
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
