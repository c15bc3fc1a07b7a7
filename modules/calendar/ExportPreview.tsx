import { useState } from "react";
import { Dot } from "@/components/ui/Dot";
import { Labelled } from "@/components/ui/Field";
import { Glyph } from "@/components/ui/Glyph";
import { Onward, Row } from "@/components/ui/Row";
import { Segmented } from "@/components/ui/Segmented";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { useTheme } from "@/hooks/useTheme";
import { useBookingText } from "@/modules/week/useBookingText";
import type { Step } from "@/services/calendar/compare";
import type { Preview } from "@/services/calendar/exporter";
import { changeDevice } from "@/services/records/data";
import { capitalized } from "@/services/text/wording";
import { StepCounts } from "./StepCounts";

const REMINDERS = [undefined, 5, 15, 30].map((value) => ({ value, label: value ? `${value} min` : "None" }));

/** Names the events that an export would alter or take away. */
function Alterations({ steps }: { steps: readonly Step[] }) {
  const { startOf } = useBookingText();
  const [isOpen, setOpen] = useState(false);
  const altered = steps.filter(({ kind }) => kind === "changed" || kind === "removed");
  if (altered.length === 0) return null;
  return (
    <Stack gap="none">
      <Row
        flat
        title="What changes"
        aria-expanded={isOpen}
        trailing={<Glyph name={isOpen ? "chevron-up" : "chevron-down"} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        altered.map(({ kind, wanted, event }) => (
          <Text key={event?.id} variant="caption">
            {`${capitalized(kind)}: ${startOf(wanted ?? event)} ${(wanted ?? event).title}`}
          </Text>
        ))}
    </Stack>
  );
}

interface Props {
  preview: Preview;
  onChangeCalendar: () => void;
  onOpenBlock: (blockId: string) => void;
}

export function ExportPreview({
  preview: { target, steps, clashes, calendars },
  onChangeCalendar,
  onOpenBlock,
}: Props) {
  const { colors } = useTheme();
  const { startOf } = useBookingText();
  const perform = usePerform();
  const reminder = useSelected(({ device }) => device.reminderMinutes);
  const nameOf = (calendarId: string) => calendars.find(({ id }) => id === calendarId)?.title;
  return (
    <>
      <Row
        title={target.title}
        detail={target.account}
        name={`Change calendar, now ${target.title}`}
        leading={<Dot color={target.color} />}
        trailing={<Onward label="Change" />}
        onPress={onChangeCalendar}
      />
      <StepCounts steps={steps} />
      <Alterations steps={steps} />
      {clashes.map(({ block, events }) => (
        <Row
          key={block.block.id}
          title={`${startOf(block)} ${block.name}`}
          detail={`overlaps ${events.map(({ title, calendarId }) => `“${title}” in ${nameOf(calendarId)}`).join(", ")}`}
          leading={<Glyph name="alert-triangle" color={colors.accent} />}
          trailing={<Onward label="Open" />}
          onPress={() => onOpenBlock(block.block.id)}
        />
      ))}
      <Labelled label="Reminder before each">
        <Segmented
          label="Reminder"
          options={REMINDERS}
          value={reminder}
          onChange={(reminderMinutes) => perform(changeDevice, { reminderMinutes })}
        />
      </Labelled>
      <Text variant="caption" tone="muted" center>
        Only events made by this app are changed.
      </Text>
    </>
  );
}
