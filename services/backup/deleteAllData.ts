import type { AppServices } from "@/services/appServices";
import { type Exporter, isComplete } from "@/services/calendar/exporter";
import { unreadText } from "@/services/calendar/target";
import { causeOf } from "@/services/text/wording";
import { eraseAll } from "./restore";

/** Resolves to why some events may still be there, if any may. */
async function removeEvents(exporter: Exporter): Promise<string | undefined> {
  const result = await exporter.removeAll();
  if (result.stage !== "summary") return "calendar access is off";
  if (isComplete(result)) return undefined;
  const failed = result.outcomes.find(({ error }) => error);
  if (failed) return causeOf(failed.error);
  return result.unread.map(unreadText).join(", ") || "an event could not be read";
}

/** Erases everything, and with `withEvents` our calendar events first. Resolves to why the data was kept, if it was. */
export async function deleteAllData(
  { database, safetyCopies, recovery, exporter, files, notices, analytics }: AppServices,
  withEvents: boolean,
): Promise<string | undefined> {
  // Once the data is gone, nothing could tell those events from a stranger's.
  const cause = withEvents && exporter && (await removeEvents(exporter).catch(causeOf));
  if (cause) return `Not every event could be removed (${cause}), so your data was kept.`;

  try {
    await safetyCopies.eraseBefore(() => {
      notices.dismiss();
      recovery.dismissReport();
      // Switching off empties the queue; the change below switches it back to the user's choice.
      analytics.setEnabled(false);
      database.perform(eraseAll, undefined);
    });
  } catch (error) {
    return `The safety copies could not be erased (${causeOf(error)}), so your data was kept.`;
  }
  const isClean = await notices.attempt("Exported copies are still in the cache", files.clearCache);
  if ((await database.flush()) && isClean) notices.show({ text: "All data deleted" });
  return undefined;
}
