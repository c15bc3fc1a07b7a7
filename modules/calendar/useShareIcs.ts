import { useApp } from "@/hooks/useApp";
import { icsText } from "@/services/calendar/icsFile";
import { recordShared, weekFile } from "@/services/calendar/sharedFiles";
import type { Day } from "@/services/time/days";

/** The props of a button that shares a week as a file. */
export function useShareIcs(firstDay: Day) {
  const { database, files, notices, clock, newId } = useApp();
  const share = async () => {
    const now = clock.now();
    const file = weekFile(database.state.getState().data, firstDay, now);
    if (file.events.length + file.cancelled.length === 0) throw new Error("this week has no blocks");
    const text = icsText(file, { now, newId });
    // First, as the app may be killed while the user is in their calendar.
    database.perform(recordShared, file);
    await files.share({ name: `week-${firstDay}.ics`, type: "ics", text });
  };
  return {
    label: "Share as .ics file",
    onPress: () => void notices.attempt("The file could not be shared", share),
  };
}
