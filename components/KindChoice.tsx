import { Chip } from "@/components/ui/Chip";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { DayField } from "@/components/ui/DayField";
import { ErrorText } from "@/components/ui/ErrorText";
import { Labelled } from "@/components/ui/Field";
import { Stepper } from "@/components/ui/Stepper";
import { useCountingDay } from "@/hooks/useCountingDay";
import { useWeekStart } from "@/hooks/useWeekStart";
import { fieldsOfKind, type Kind, type KindFields, kindOf } from "@/services/activities/kinds";
import { activityLimits, NO_WEEKDAY_ERROR } from "@/services/records/activity";
import { addDays, weekdayOf } from "@/services/time/days";
import { WeekdayChips } from "./WeekdayChips";

const KINDS: { value: Kind; label: string }[] = [
  { value: "anyTime", label: "Any time" },
  { value: "once", label: "Once" },
  { value: "everyDays", label: "Every few days" },
  { value: "weekdays", label: "Some weekdays" },
];

/** How often an activity comes up, and the one further question that the answer needs. */
export function KindChoice({
  value,
  onChange,
}: {
  value: KindFields;
  onChange: (edits: KindFields) => void;
}) {
  const today = useCountingDay();
  const weekStart = useWeekStart();
  const { once, dueDay, everyDays, weekdays } = value;
  const kind = kindOf(value);
  return (
    <>
      <Labelled label="How often">
        <ChipGrid columns={2} role="radiogroup" aria-label="How often">
          {KINDS.map(({ value: option, label }) => (
            <Chip
              key={option}
              role="radio"
              label={label}
              chosen={option === kind}
              onPress={() => option !== kind && onChange(fieldsOfKind(option, weekdayOf(today)))}
            />
          ))}
        </ChipGrid>
      </Labelled>
      {once && (
        <DayField
          label="Due"
          value={dueDay}
          shortcuts={[
            { label: "No day", value: undefined },
            { label: "Today", value: today },
            { label: "Tomorrow", value: addDays(today, 1) },
          ]}
          onChange={(day) => onChange({ dueDay: day })}
        />
      )}
      {everyDays !== undefined && (
        <Stepper
          label="Days between"
          hint="It rests after each Done"
          value={everyDays}
          {...activityLimits.everyDays}
          onChange={(days) => onChange({ everyDays: days })}
        />
      )}
      {weekdays && (
        <Labelled label="Only on">
          <WeekdayChips
            label="Only on"
            weekStart={weekStart}
            chosen={weekdays}
            onChange={(days) => onChange({ weekdays: days })}
          />
          <ErrorText message={weekdays.length === 0 ? NO_WEEKDAY_ERROR : undefined} />
        </Labelled>
      )}
    </>
  );
}
