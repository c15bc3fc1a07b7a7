import { backupText } from "@/services/backup/format";
import { changeDevice } from "@/services/records/data";
import { dayOf } from "@/services/time/days";
import { useApp } from "./useApp";

export function useExportBackup() {
  const { database, files, clock, notices, analytics } = useApp();
  return () =>
    notices.attempt("The backup could not be exported", async () => {
      const today = dayOf(clock.now());
      const text = backupText(database.state.getState().data, clock.now());
      await files.share({ name: `random-task-picker-${today}.json`, type: "json", text });
      database.perform(changeDevice, { lastExportedOn: today });
      analytics.track("backup_exported");
    });
}
