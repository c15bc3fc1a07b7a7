import { useState } from "react";
import { Dot } from "@/components/ui/Dot";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { useSelected } from "@/hooks/useData";
import type { Exporter } from "@/services/calendar/exporter";
import { CalendarAccess } from "./CalendarAccess";
import { useCalendarJob } from "./useCalendarJob";

/** The calendar to export to. Permission is asked for only when the user goes to choose one. */
export function CalendarSetting({ exporter }: { exporter: Exporter }) {
  const calendarId = useSelected(({ settings }) => settings.calendarId);
  const { shown, follow } = useCalendarJob(() => exporter.listCalendars(false), calendarId);
  const [choosing, setChoosing] = useState(false);
  const chosen = shown.stage === "choose" ? shown.calendars.find(({ id }) => id === calendarId) : undefined;
  const close = () => setChoosing(false);

  function open() {
    setChoosing(true);
    follow(exporter.listCalendars(true));
  }

  return (
    <>
      <Row
        flat
        title="Calendar to export to"
        detail={
          chosen ? `${chosen.title} · ${chosen.account}` : calendarId ? "Not available" : "None chosen yet"
        }
        leading={chosen && <Dot color={chosen.color} />}
        onward="Choose"
        onPress={open}
      />
      {choosing && (
        <Sheet title="Calendar" onClose={close}>
          <CalendarAccess shown={shown} onRetry={open} onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
