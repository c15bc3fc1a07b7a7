import { useState } from "react";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useBlockText } from "@/hooks/useBlockText";
import { type Difference, differences, type Step } from "@/services/calendar/compare";

/** Where an export would alter or take away events, names them, and those that it adds. */
export function ChangeList({ steps, calendarId }: { steps: readonly Step[]; calendarId: string }) {
  const { startOf } = useBlockText();
  const [isOpen, setOpen] = useState(false);
  const changes = steps.filter(({ kind }) => kind !== "same");
  if (changes.every(({ kind }) => kind === "new")) return null;

  function describe({ kind, desired, event }: Step) {
    if (kind === "new") return `New: ${startOf(desired)} ${desired.title}`;
    if (kind === "released") return `Kept as yours: ${startOf(event)} ${event.title}`;
    if (!desired) return `Removed: ${startOf(event)} ${event.title}`;
    const words: Record<Difference, string> = {
      title: `was “${event.title}”`,
      time: "time set to the plan's",
      skip: desired.marker.skipped ? "now skipped" : "no longer skipped",
      reminder: desired.marker.reminder === undefined ? "reminder removed" : "new reminder",
      calendar: "from another calendar",
    };
    const reasons = differences(event, desired, calendarId).map((difference) => words[difference]);
    return `Changed: ${startOf(desired)} ${desired.title} (${reasons.join(", ")})`;
  }

  return (
    <Stack gap="xs">
      <Row
        flat
        title="What changes"
        aria-expanded={isOpen}
        trailing={<Glyph name={isOpen ? "chevron-up" : "chevron-down"} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        changes.map((step, at) => (
          <Text key={at} variant="caption">
            {describe(step)}
          </Text>
        ))}
    </Stack>
  );
}
