import { type Data, emptyData } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import type { Settings } from "@/services/records/settings";
import type { Backup } from "./format";

/** The calendar and the time zone belong to this device, and no file switches analytics back on. */
export function settingsFrom(backup: Backup, data: Data): Settings {
  const { calendarId, timezone, analyticsOn } = data.settings;
  const { settings = data.settings } = backup;
  return { ...settings, calendarId, timezone, analyticsOn: analyticsOn && settings.analyticsOn };
}

export function replaceWith(data: Data, backup: Backup): Data {
  const { repairReport, ...records } = backup;
  return enforceInvariants({ ...data, ...records, settings: settingsFrom(backup, data) });
}

/** Leaves nothing but an analytics opt-out. */
export function eraseAll({ settings: { timezone, analyticsOn } }: Data): Data {
  const blank = emptyData(timezone);
  return { ...blank, settings: { ...blank.settings, analyticsOn } };
}
