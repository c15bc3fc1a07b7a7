import { Warning } from "@/components/ui/Banner";
import type { Unchecked } from "@/services/calendar/scanCalendar";
import { unreadText } from "@/services/calendar/target";
import { counted } from "@/services/text/wording";

export function UncheckedWarnings({ unread, unseen }: Unchecked) {
  return (
    <>
      {unread.map((calendar) => (
        <Warning
          key={calendar.id}
          title={unreadText(calendar)}
          lines={["It was not checked for clashes or doubles.", `Cause: ${calendar.cause}`]}
        />
      ))}
      {unseen.length > 0 && (
        <Warning
          title={`${counted(unseen.length, "earlier event")} could not be found`}
          lines={["A copy may be left where the app could not read. It will look again next time."]}
        />
      )}
    </>
  );
}
