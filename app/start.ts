import type { AppServices } from "@/services/appServices";
import { createExporter } from "@/services/calendar/exporter";
import type { DeviceServices } from "@/services/device/types";
import { emptyData } from "@/services/records/data";
import { createDatabase } from "@/services/storage/database";
import { createNotices } from "@/services/utils/notices";

/** Builds what the app runs on from the device's services, and begins to load the data. */
export function start(device: DeviceServices): AppServices {
  const { store, calendar, clock, random, newId, analytics } = device;
  const blank = emptyData("UTC");
  const database = createDatabase(store, blank, () => ({ now: clock.now(), random, newId }));
  database.state.subscribe(({ status, data }) =>
    analytics.setEnabled(status === "ready" && data.settings.analyticsOn),
  );
  database.watchOtherTabs();
  void database.open();
  return {
    ...device,
    database,
    notices: createNotices(),
    exporter: calendar && createExporter(calendar, database),
  };
}
