import type { Exporter } from "@/services/calendar/exporter";
import type { DeviceServices } from "@/services/device/types";
import type { Database } from "@/services/storage/database";
import type { KeptFiles } from "@/services/storage/keptFiles";
import type { Recovery } from "@/services/storage/recovery";
import type { SafetyCopies } from "@/services/storage/safetyCopies";
import type { Notices } from "@/services/utils/notices";

export interface AppServices extends DeviceServices {
  database: Database;
  keptFiles: KeptFiles;
  safetyCopies: SafetyCopies;
  recovery: Recovery;
  notices: Notices;
  /** A browser has none. */
  exporter?: Exporter;
}
