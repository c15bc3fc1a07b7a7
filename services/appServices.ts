import type { Exporter } from "@/services/calendar/exporter";
import type { DeviceServices } from "@/services/device/types";
import type { Database } from "@/services/storage/database";
import type { Notices } from "@/services/utils/notices";

export interface AppServices extends DeviceServices {
  database: Database;
  notices: Notices;
  /** A browser has none. */
  exporter?: Exporter;
}
