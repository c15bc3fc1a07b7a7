import { Chip } from "@/components/ui/Chip";
import { Inline } from "@/components/ui/Stack";
import { weekdaysFrom } from "@/services/records/ruleSet";
import { toggled } from "@/services/utils/lists";

interface Props {
  label: string;
  weekStart: number;
  chosen: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ label, weekStart, chosen, onChange }: Props) {
  return (
    <Inline wrap role="group" aria-label={label}>
      {weekdaysFrom(weekStart).map(({ value, ...words }) => (
        <Chip
          key={value}
          role="checkbox"
          {...words}
          chosen={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </Inline>
  );
}
