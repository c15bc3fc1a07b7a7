import type { AppServices } from "@/services/appServices";
import { undoChange } from "@/services/records/applyDiff";
import type { Change } from "@/services/records/data";
import { causeOf } from "@/services/text/wording";
import type { Backup } from "./format";

/** Replaces or merges, as one change that can be undone. It throws, and changes nothing, without a safety copy. */
export async function importBackup(
  { database, safetyCopies, recovery, notices, analytics }: AppServices,
  change: Change<Backup>,
  backup: Backup,
) {
  await safetyCopies.keepBeforeImport().catch((cause) => {
    throw new Error(`A safety copy of your data could not be made first: ${causeOf(cause)}`, { cause });
  });
  if (backup.repairReport) await recovery.keepReport(backup.repairReport);
  // An undo from before would apply to data that is no longer there.
  notices.dismiss();
  const before = database.state.getState().data;
  const after = database.perform(change, backup);
  analytics.track("backup_imported");
  if (await database.flush())
    notices.offerUndo("Backup imported", () => database.perform(undoChange, { before, after }));
}
