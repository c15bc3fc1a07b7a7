import { useState } from "react";
import { Button, GlyphButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useClockText } from "@/hooks/useToday";
import { type RuleSet, type TimeWindow, weekdaysFrom } from "@/services/records/ruleSet";
import { minutesOfTime } from "@/services/time/clockTime";
import { groupBy } from "@/services/utils/lists";
import { WindowSheet } from "./WindowSheet";

/** The windows, with the days that share their times on one row. */
export function AvailabilityCard({
  rules,
  onChange,
}: {
  rules: RuleSet;
  onChange: (availability: TimeWindow[]) => void;
}) {
  const clockText = useClockText();
  const [editedTimes, setEditedTimes] = useState<string>();
  const byTimes = groupBy(
    [...rules.availability].sort((a, b) => minutesOfTime(a.start) - minutesOfTime(b.start)),
    ({ start, end }) => `${clockText(minutesOfTime(start))} – ${clockText(minutesOfTime(end))}`,
  );
  const daysOf = (windows: TimeWindow[]) =>
    weekdaysFrom(rules.weekStart).flatMap(({ value, label }) =>
      windows.some(({ weekday }) => weekday === value) ? label : [],
    );

  return (
    <Card title="Availability">
      {byTimes.size === 0 && (
        <Text tone="muted">When are you free? Auto-Week plans only inside these windows.</Text>
      )}
      {[...byTimes].map(([times, windows]) => (
        <Row
          key={times}
          title={times}
          detail={windows.length === 7 ? "Every day" : daysOf(windows).join(", ")}
          onPress={() => setEditedTimes(times)}
          actions={
            <GlyphButton
              label={`Remove ${times}`}
              icon="trash-2"
              onPress={() => onChange(rules.availability.filter((window) => !windows.includes(window)))}
            />
          }
        />
      ))}
      <Button kind="gold" label="Add window" icon="plus" onPress={() => setEditedTimes("")} />
      {editedTimes !== undefined && (
        <WindowSheet
          rules={rules}
          editing={byTimes.get(editedTimes) ?? []}
          onSave={onChange}
          onClose={() => setEditedTimes(undefined)}
        />
      )}
    </Card>
  );
}
