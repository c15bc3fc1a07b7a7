import { z } from "zod/mini";
import type { PickedFile } from "@/services/device/types";
import { NAME_LIMIT } from "@/services/records/fields";
import { listSchemas } from "@/services/records/listSchemas";
import { settingsSchema } from "@/services/records/settings";
import { upgrade } from "@/services/records/upgrade";
import { isRawData, repairRawData } from "@/services/storage/repair";
import { shorten } from "@/services/text/characters";
import { capitalized, causeOf } from "@/services/text/wording";
import { yieldToUi } from "@/services/utils/yieldToUi";
import { type Backup, BACKUP_KEYS, BACKUP_LISTS, type BackupKey, SCHEMA_VERSION } from "./format";

// Just under the longest text that Hermes can hold. plugins/withStorageLimit.js makes room for it on Android.
const LARGEST_MB = 250;
const RECORDS_PER_BATCH = 4000;

type Fields = Record<string, unknown>;

function decode(bytes: ArrayBuffer): string {
  try {
    // As a stream, a file that ends inside a character is found to be cut short, and not in another encoding.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    if ((cause as Error).name !== "TypeError") throw cause;
    throw new Error(
      "The file is not text in UTF-8. If it is a backup, save it again with the encoding UTF-8.",
      { cause },
    );
  }
}

function parseJson(text: string): unknown {
  if (!text) throw new Error("The file is empty.");
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(
      text.startsWith("{")
        ? `The file is cut short or damaged: it is not valid JSON. (${shorten(causeOf(cause), 100)})`
        : `The file is not JSON. A backup starts with {, and this starts with "${shorten(text, 20)}".`,
      { cause },
    );
  }
}

function ofKnownVersion(file: Fields | null): Fields {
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

/** Adds the field's name in the file, where the message calls it something else or it lies deeper. */
function firstCause({ issues }: z.core.$ZodError): string {
  const { message, path } = issues[0]!;
  const field = z.core.toDotPath(path);
  return message.startsWith(field) ? message : `${message} (${field})`;
}

/** "Activity 'Cook': weight must be 1 to 5". A record without a name goes by its place in the list. */
function refusal(key: BackupKey, record: unknown, index: number, cause: string): Error {
  const name = (record as Fields | null)?.name;
  const which = typeof name === "string" && name.trim() ? `'${shorten(name, NAME_LIMIT)}'` : index + 1;
  return new Error(`${capitalized(BACKUP_LISTS[key][0])} ${which}: ${cause}`);
}

/** The trouble page's file is expected to be damaged, so it is repaired where a backup would be refused. */
async function readRawData(file: Fields, now: number): Promise<Backup> {
  const { data, report } = await repairRawData(file, now);
  const { device, calendarExports, ...backup } = data;
  return { ...backup, repairReport: report };
}

/** Checks a whole file, and throws the first reason to refuse it. `onProgress` gets shares from 0 to 1. */
export async function readBackup(
  picked: PickedFile,
  now: number,
  onProgress?: (share: number) => void,
): Promise<Backup> {
  if (picked.size > LARGEST_MB * 1e6)
    throw new Error(`The file is over ${LARGEST_MB} MB, which is more than a backup can be.`);
  const parsed = parseJson(decode(await picked.arrayBuffer()).trim());
  if (isRawData(parsed)) return readRawData(parsed, now);
  const file = ofKnownVersion(parsed as Fields | null);
  const total = BACKUP_KEYS.reduce((sum, key) => sum + listIn(file, key).length, 0);
  const lists: Fields = {};
  let checked = 0;

  for (const key of BACKUP_KEYS) {
    const records = new Map<string, unknown>();
    for (const raw of listIn(file, key)) {
      const { data: record, error } = listSchemas[key].safeParse(raw);
      if (error) throw refusal(key, raw, records.size, firstCause(error));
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
  if (error) throw new Error(`Settings: ${firstCause(error)}`);
  return { ...backup, settings };
}
