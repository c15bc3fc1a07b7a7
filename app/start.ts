import type { AppServices } from "@/services/appServices";
import { createExporter } from "@/services/calendar/exporter";
import type { DeviceServices } from "@/services/device/types";
import { emptyData } from "@/services/records/data";
import { createDatabase } from "@/services/storage/database";
import { copiesAmong, createKeptFiles } from "@/services/storage/keptFiles";
import { createRecovery } from "@/services/storage/recovery";
import { createSafetyCopies } from "@/services/storage/safetyCopies";
import { createNotices } from "@/services/utils/notices";

/** Builds what the app runs on from the device's services, and begins to load the data. */
export function start(device: DeviceServices): AppServices {
  const { store, copyStore, calendar, clock, random, newId, analytics } = device;
  const blank = emptyData("UTC");
  const now = () => clock.now();
  const notices = createNotices();
  const keptFiles = createKeptFiles(copyStore, now);
  const hasSafetyCopy = async () => copiesAmong(await keptFiles.list()).length > 0;
  const database = createDatabase(store, blank, () => ({ now: now(), random, newId }), hasSafetyCopy);
  const safetyCopies = createSafetyCopies(keptFiles, database, notices, now);
  database.state.subscribe(({ status, data }) =>
    analytics.setEnabled(status === "ready" && data.settings.analyticsOn),
  );
  database.watchOtherTabs();
  void database.open();
  return {
    ...device,
    database,
    keptFiles,
    safetyCopies,
    recovery: createRecovery({ store, database, keptFiles, safetyCopies, now }),
    notices,
    exporter: calendar && createExporter(calendar, database),
  };
}
