import { useState } from "react";
import { paint } from "@/constants/colors";
import { useCountingDay } from "@/hooks/useCountingDay";
import { type Day, formatDay } from "@/services/time/days";
import { Chip } from "./Chip";
import { ChipGrid } from "./ChipGrid";
import { ErrorText } from "./ErrorText";
import { Labelled } from "./Field";
import { MonthGrid } from "./MonthGrid";
import { Sheet } from "./Sheet";

interface Props<T> {
  label: string;
  value: T | Day;
  /** The likely answers, each one tap away. Any other day is picked from a month. */
  shortcuts: readonly { label: string; value: T }[];
  /** Why a day cannot be chosen, if it cannot. */
  errorOf?: (day: Day) => string | undefined;
  onChange: (value: T | Day) => void;
}

export function DayField<T extends Day | undefined>({
  label,
  value,
  shortcuts,
  errorOf,
  onChange,
}: Props<T>) {
  const today = useCountingDay();
  const [picking, setPicking] = useState<{ error?: string }>();
  const other = shortcuts.some((shortcut) => shortcut.value === value) ? undefined : value;

  function pick(day: Day) {
    const error = errorOf?.(day);
    setPicking(error ? { error } : undefined);
    if (!error) onChange(day);
  }

  return (
    <Labelled label={label}>
      <ChipGrid columns={2} role="radiogroup" aria-label={label}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            role="radio"
            label={shortcut.label}
            chosen={shortcut.value === value}
            onPress={() => onChange(shortcut.value)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar"
          label={other ? formatDay(other, "ddd D MMM") : "Another day"}
          chosen={!!other}
          onPress={() => setPicking({})}
        />
      </ChipGrid>
      {picking && (
        <Sheet
          title="Choose a day"
          footer={picking.error && <ErrorText message={picking.error} />}
          onClose={() => setPicking(undefined)}
        >
          <MonthGrid
            opening={value ?? today}
            markOf={(day) =>
              day === value ? { fill: paint.gold, note: "chosen" } : { faint: !!errorOf?.(day) }
            }
            onPress={pick}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
