import { backupText } from "@/services/backup/format";
import { dayOf } from "@/services/time/days";
import { useApp } from "./useApp";

export function useExportBackup() {
  const { database, files, clock, notices, analytics } = useApp();
  return () =>
    notices.attempt("The backup could not be exported", async () => {
      const text = backupText(database.state.getState().data, clock.now());
      await files.share({ name: `random-task-picker-${dayOf(clock.now())}.json`, type: "json", text });
      analytics.track("backup_exported");
    });
}
