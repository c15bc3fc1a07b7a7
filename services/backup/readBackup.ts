import type { PickedFile } from "@/services/device/types";
import { NAME_LIMIT } from "@/services/records/fields";
import { listSchemas } from "@/services/records/listSchemas";
import { settingsSchema } from "@/services/records/settings";
import { upgrade } from "@/services/records/upgrade";
import { shorten } from "@/services/text/characters";
import { capitalized } from "@/services/text/wording";
import { yieldToUi } from "@/services/utils/yieldToUi";
import { type Backup, BACKUP_KEYS, BACKUP_LISTS, type BackupKey, SCHEMA_VERSION } from "./format";

const LARGEST_MB = 50;
const RECORDS_PER_BATCH = 4000;

type Fields = Record<string, unknown>;

function parseEnvelope(fileText: string): Fields {
  // Trimming also takes off a byte order mark.
  const text = fileText.trim();
  if (!text) throw new Error("The file is empty.");
  let file: Fields | null;
  try {
    file = JSON.parse(text);
  } catch (cause) {
    throw new Error(
      text.startsWith("{")
        ? "The file is cut short or damaged: it is not valid JSON."
        : "The file is not JSON text in UTF-8, so it is not a backup of this app.",
      { cause },
    );
  }
  if (file?.schemaVersion === undefined) throw new Error("The file is not a backup of this app.");
  if (Number(file.schemaVersion) > SCHEMA_VERSION)
    throw new Error("The file was made by a newer version of the app. Update the app to open it.");
  if (file.schemaVersion !== SCHEMA_VERSION)
    throw new Error(`The file's schemaVersion must be the number ${SCHEMA_VERSION}.`);
  return file;
}

function listIn(file: Fields, key: BackupKey): unknown[] {
  const list = file[key] ?? (key === "spinEvents" ? [] : undefined);
  if (!Array.isArray(list)) throw new Error(`The file has no list of ${BACKUP_LISTS[key][1]}.`);
  return list;
}

/** "Activity 'Cook': weight must be 1 to 5". A record without a name goes by its place in the list. */
function refusal(key: BackupKey, record: unknown, index: number, cause?: string): Error {
  const name = (record as Fields | null)?.name;
  const which = typeof name === "string" && name.trim() ? `'${shorten(name, NAME_LIMIT)}'` : index + 1;
  return new Error(`${capitalized(BACKUP_LISTS[key][0])} ${which}: ${cause}`);
}

/** Checks a whole file, and throws the first reason to refuse it. `onProgress` gets shares from 0 to 1. */
export async function readBackup(
  picked: PickedFile,
  now: number,
  onProgress?: (share: number) => void,
): Promise<Backup> {
  if (picked.size > LARGEST_MB * 1e6)
    throw new Error(`The file is over ${LARGEST_MB} MB, which is more than a backup can be.`);
  const file = parseEnvelope(await picked.text());
  const total = BACKUP_KEYS.reduce((sum, key) => sum + listIn(file, key).length, 0);
  const lists: Fields = {};
  let checked = 0;

  for (const key of BACKUP_KEYS) {
    const records = new Map<string, unknown>();
    for (const raw of listIn(file, key)) {
      const { data: record, error } = listSchemas[key].safeParse(raw);
      if (error) throw refusal(key, raw, records.size, error.issues[0]?.message);
      if (records.has(record.id))
        throw refusal(key, raw, records.size, `it shares its id with another ${BACKUP_LISTS[key][0]}`);
      records.set(record.id, record);
      if (++checked % RECORDS_PER_BATCH > 0) continue;
      onProgress?.(checked / total);
      await yieldToUi();
    }
    lists[key] = [...records.values()];
  }

  const backup = upgrade(lists as Backup, now);
  const planIds = new Set(backup.plans.map(({ id }) => id));
  const stray = backup.blocks.findIndex(({ planId }) => !planIds.has(planId));
  if (stray >= 0) throw refusal("blocks", null, stray, "its plan is not in the file");

  if (file.settings === undefined || file.settings === null) return backup;
  const { data: settings, error } = settingsSchema.safeParse(file.settings);
  if (error) throw new Error(`Settings: ${error.issues[0]?.message}`);
  return { ...backup, settings };
}
