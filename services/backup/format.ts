import type { Data } from "@/services/records/data";
import { counted } from "@/services/text/wording";
import { toInstant } from "@/services/time/days";

export const SCHEMA_VERSION = 1;

/** The lists of a backup, in the file's order, with what one and many of their records are called. */
export const BACKUP_LISTS = {
  activities: ["activity", "activities"],
  categories: ["category", "categories"],
  pools: ["pool", "pools"],
  ruleSets: ["rule set", "rule sets"],
  templates: ["template", "templates"],
  plans: ["plan", "plans"],
  blocks: ["block", "blocks"],
  completions: ["completion", "completions"],
  spinEvents: ["spin", "spins"],
} as const;

export type BackupKey = keyof typeof BACKUP_LISTS;
export const BACKUP_KEYS = Object.keys(BACKUP_LISTS) as BackupKey[];

export type Backup = Pick<Data, BackupKey> &
  Partial<Pick<Data, "settings">> & {
    /** Set if the file was raw data: what its repair kept and left out. */
    repairReport?: string[];
  };

export const backupText = (data: Data, now: number): string =>
  JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: toInstant(now),
    ...Object.fromEntries(BACKUP_KEYS.map((key) => [key, data[key]])),
    settings: data.settings,
  });

/** "12 activities, 4 pools", or "nothing". */
export function contentsText(lists: Record<BackupKey, readonly unknown[]>): string {
  const parts = BACKUP_KEYS.flatMap((key) => {
    const [one, many] = BACKUP_LISTS[key];
    return lists[key].length > 0 ? counted(lists[key].length, one, many) : [];
  });
  return parts.join(", ") || "nothing";
}
