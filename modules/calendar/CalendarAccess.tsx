import { Warning } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LiveText } from "@/components/ui/LiveText";
import { unreadText } from "@/services/calendar/target";
import { capitalized } from "@/services/text/wording";
import { AccessRefused } from "./AccessRefused";
import { CalendarChoices } from "./CalendarChoices";
import type { Stage } from "./useCalendarJob";

/** The stages before a calendar can be used, which the export and Settings share. */
export function CalendarAccess({
  shown,
  onRetry,
  onChosen,
}: {
  shown: Stage;
  onRetry: () => void;
  onChosen?: () => void;
}) {
  switch (shown.stage) {
    case "looking":
      return (
        <LiveText role="status" tone="muted" center>
          Checking your calendar…
        </LiveText>
      );
    case "refused":
      return (
        <AccessRefused
          kind="main"
          reason="The app needs permission to add your week and to find its own events again. It changes no other event, and sends your calendar nowhere. The events it adds sync with the calendar you choose."
        />
      );
    case "failed":
      return (
        <>
          <Warning title="The calendar could not be used" lines={[capitalized(shown.cause)]} />
          <Button kind="main" label="Retry" onPress={onRetry} />
        </>
      );
    case "unreadable":
      return (
        <>
          <Warning
            title={unreadText(shown.target)}
            lines={[
              "Nothing was written, since it could double your events. Retry, or choose another calendar.",
              `Cause: ${shown.target.cause}`,
            ]}
          />
          <Button label="Retry" onPress={onRetry} />
          <CalendarChoices calendars={shown.calendars} onChosen={onChosen} />
        </>
      );
    case "choose":
      return <CalendarChoices calendars={shown.calendars} onChosen={onChosen} />;
    default:
      return null;
  }
}
