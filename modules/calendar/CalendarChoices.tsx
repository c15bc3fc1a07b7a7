import { useState } from "react";
import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Row";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { paint } from "@/constants/colors";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import type { CalendarInfo } from "@/services/calendar/deviceCalendar";
import { OWN_CALENDAR_NAME, targetError, usable } from "@/services/calendar/target";
import { changeSettings } from "@/services/records/data";

/** The calendars that can be written to and searched, and the offer of one just for this app. */
export function CalendarChoices({
  calendars,
  onChosen,
}: {
  calendars: readonly CalendarInfo[];
  onChosen?: () => void;
}) {
  const { calendar, notices } = useApp();
  const perform = usePerform();
  const chosenId = useSelected(({ settings }) => settings.calendarId);
  const [creating, setCreating] = useState(false);
  const choices = usable(calendars);
  const error = chosenId && targetError(calendars, chosenId);

  function choose(calendarId?: string) {
    perform(changeSettings, { calendarId });
    onChosen?.();
  }

  async function create() {
    setCreating(true);
    await notices.attempt("The calendar could not be created", async () =>
      choose(await calendar?.createCalendar(OWN_CALENDAR_NAME, paint.red)),
    );
    setCreating(false);
  }

  return (
    <>
      {error && <Warning title={error} />}
      <Text tone="muted">
        {choices.length > 0
          ? "Where should your week go?"
          : "This phone has no calendar that can be written to."}
      </Text>
      <Stack gap="sm" role="radiogroup" aria-label="Calendar">
        {choices.map(({ id, title, account, color }) => (
          <Row
            key={id}
            radio
            title={title}
            detail={account}
            leading={<Dot color={color} />}
            checked={id === chosenId}
            onPress={() => choose(id)}
          />
        ))}
      </Stack>
      {!choices.some(({ title }) => title === OWN_CALENDAR_NAME) && (
        <Button kind="gold" label="Create a calendar for this app" disabled={creating} onPress={create} />
      )}
    </>
  );
}
