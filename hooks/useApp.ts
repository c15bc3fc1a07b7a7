import { createContext, use } from "react";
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

export const AppServicesContext = createContext<AppServices | undefined>(undefined);

/** The device's services, the database and the notices. None of them changes while the app runs. */
export function useApp(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useApp needs the app's root above it.");
  return services;
}
