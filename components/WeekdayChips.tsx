import { Chip } from "@/components/ui/Chip";
import { ChipGrid } from "@/components/ui/ChipGrid";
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
    <ChipGrid columns={4} role="group" aria-label={label}>
      {weekdaysFrom(weekStart).map(({ value, ...words }) => (
        <Chip
          key={value}
          role="checkbox"
          {...words}
          chosen={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </ChipGrid>
  );
}
