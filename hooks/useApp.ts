import { createContext, use } from "react";
import type { AppServices } from "@/services/appServices";

export const AppServicesContext = createContext<AppServices | undefined>(undefined);

/** The device's services, the database and the notices. None of them changes while the app runs. */
export function useApp(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useApp needs the app's root above it.");
  return services;
}
