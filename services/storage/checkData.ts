import { type Data, DATA_KEYS } from "@/services/records/data";
import { deviceSchema } from "@/services/records/device";
import { listSchemas } from "@/services/records/listSchemas";
import { settingsSchema } from "@/services/records/settings";
import { yieldToUi } from "@/services/utils/yieldToUi";

/** The lists that grow with the years, and the documents that stay small. */
export const GROWING_COLLECTIONS: readonly (keyof Data)[] = [
  "completions",
  "spinEvents",
  "plans",
  "blocks",
  "calendarExports",
];
export const SMALL_COLLECTIONS = DATA_KEYS.filter((key) => !GROWING_COLLECTIONS.includes(key));

const RECORDS_PER_BATCH = 400;

/** Data is never mutated, so the daily copy need not check again what the start has. */
const passed = new WeakSet<object>();

/** The schema of a document, or of one record in a list. */
export const schemaOf = (key: keyof Data) =>
  key === "settings" ? settingsSchema : key === "device" ? deviceSchema : listSchemas[key];

/** Holds loaded documents to their schemas, a little at a time, and throws at the first damaged record. */
export async function checkData(data: Data, keys: readonly (keyof Data)[]) {
  // Setting up the schemas is slow, so the first frame goes first.
  await yieldToUi();
  let count = 0;
  for (const key of keys) {
    if (passed.has(data[key])) continue;
    for (const record of [data[key]].flat()) {
      const { error } = schemaOf(key).safeParse(record);
      if (error) throw new Error(`a record in the ${key} is damaged: ${error.issues[0]?.message}`);
      if (++count % RECORDS_PER_BATCH === 0) await yieldToUi();
    }
    passed.add(data[key]);
  }
}
