import { useApp } from "@/hooks/useApp";
import { desiredEvents } from "@/services/calendar/desiredEvents";
import { icsText } from "@/services/calendar/icsFile";
import type { Day } from "@/services/time/days";

/** The props of a button that shares a week as a file. */
export function useShareIcs(firstDay: Day) {
  const { database, files, notices, clock, newId } = useApp();
  const share = async () => {
    const events = desiredEvents(database.state.getState().data, { firstDay, days: 7 });
    if (events.length === 0) throw new Error("this week has no blocks");
    await files.share({
      name: `week-${firstDay}.ics`,
      type: "ics",
      text: icsText(events, { now: clock.now(), newId }),
    });
  };
  return {
    label: "Share as .ics file",
    onPress: () => void notices.attempt("The file could not be shared", share),
  };
}
