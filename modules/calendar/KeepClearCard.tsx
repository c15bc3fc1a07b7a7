import { useState } from "react";
import { Card } from "@/components/ui/Card";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useApp } from "@/hooks/useApp";
import { useSelected } from "@/hooks/useData";
import { usePerform } from "@/hooks/usePerform";
import { setKeepClear } from "@/services/calendar/busyTimes";
import type { Exporter } from "@/services/calendar/exporter";
import { AccessRefused } from "./AccessRefused";
import { CalendarAccess } from "./CalendarAccess";
import { CountedCalendars } from "./CountedCalendars";
import { useCalendarJob } from "./useCalendarJob";

const REASON =
  "The app needs permission to see when you are busy. It stores none of your events, and sends them nowhere.";

function Calendars({ exporter }: { exporter: Exporter }) {
  const list = () => exporter.listCalendars(false);
  const { shown, follow } = useCalendarJob(list);
  if (shown.stage === "refused") return <AccessRefused reason={REASON} />;
  if (shown.stage === "choose") return <CountedCalendars calendars={shown.calendars} />;
  return <CalendarAccess shown={shown} onRetry={() => follow(list())} />;
}

/** It belongs to the device and not to the rules, so it takes effect without Save. A browser has none. */
export function KeepClearCard() {
  const { calendar, exporter, notices } = useApp();
  const perform = usePerform();
  const isOn = useSelected(({ device }) => !!device.keepClear);
  const [wasRefused, setRefused] = useState(false);
  if (!calendar || !exporter) return null;

  const turnOn = () =>
    notices.attempt("The calendar could not be used", async () => {
      const isGranted = await calendar.hasPermission(true);
      setRefused(!isGranted);
      if (isGranted) perform(setKeepClear, true);
    });

  return (
    <Card title="Calendar">
      <SwitchRow
        label="Keep clear of my calendar"
        hint="Plan around your busy events"
        value={isOn}
        onChange={(wanted) => (wanted ? void turnOn() : perform(setKeepClear, false))}
      />
      {isOn ? <Calendars exporter={exporter} /> : wasRefused && <AccessRefused reason={REASON} />}
    </Card>
  );
}
