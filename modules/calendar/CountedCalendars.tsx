import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useData } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { countedCalendars, toggleIgnoredCalendar } from "@/services/calendar/busyTimes";
import type { CalendarInfo } from "@/services/calendar/deviceCalendar";
import { searchable } from "@/services/calendar/searchCalendars";

const TITLE = "Calendars that count";

/** Lets the user leave calendars out of "Keep clear of my calendar". */
export function CountedCalendars({ calendars }: { calendars: readonly CalendarInfo[] }) {
  const perform = usePerform();
  const [choosing, setChoosing] = useState(false);
  const choices = searchable(calendars);
  const chosen = countedCalendars(choices, useData("device"));
  const close = () => setChoosing(false);
  return (
    <>
      <Row
        flat
        title={TITLE}
        detail={`${chosen.length} of ${choices.length}`}
        onward="Choose"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={TITLE} footer={<Button kind="main" label="Done" onPress={close} />} onClose={close}>
          <Text tone="muted">
            {choices.length > 0
              ? "Blocks keep clear of the busy events in these. All-day events block nothing."
              : "This phone shows no calendar. Add one in your calendar app."}
          </Text>
          <Stack gap="sm">
            {choices.map((each) => (
              <Row
                key={each.id}
                title={each.title}
                detail={each.account}
                leading={<Dot color={each.color} />}
                checked={chosen.includes(each)}
                onPress={() => perform(toggleIgnoredCalendar, each.id)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
