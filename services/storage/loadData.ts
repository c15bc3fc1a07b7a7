import type { z } from "zod/mini";
import { breathe } from "@/services/async/turns";
import { type Data, DATA_KEYS, type ListKey, listSchemas } from "@/services/records/data";
import { deviceSchema } from "@/services/records/device";
import { settingsSchema } from "@/services/records/settings";
import { OutdatedError, type Store } from "./store";

/** The lists that grow with the years. */
const HISTORY: readonly ListKey[] = ["completions", "spinEvents", "plans", "blocks", "calendarExports"];
const RECORDS_PER_BREATH = 400;

function checked(key: string, schema: z.ZodMiniType, value: unknown) {
  const result = schema.safeParse(value);
  if (!result.success)
    throw new Error(`a record in the ${key} is damaged: ${result.error.issues[0]?.message}`);
  return result.data;
}

function checkDocument(key: keyof Data, value: unknown) {
  if (key === "settings") return checked(key, settingsSchema, value);
  if (key === "device") return checked(key, deviceSchema, value);
  if (!Array.isArray(value)) throw new Error(`the list of ${key} is damaged`);
  // The Store knows an unchanged page by the identity of its records, so they are checked and not copied.
  if (!HISTORY.includes(key)) for (const record of value) checked(key, listSchemas[key], record);
  return value;
}

/** Reads every document, and checks all but the records of the history. One never saved comes from `blank`. */
export async function loadData(store: Store, blank: Data): Promise<Data> {
  try {
    await store.open();
    const documents = await Promise.all(
      DATA_KEYS.map(async (key) => {
        const value = await store.load(key);
        return [key, value === undefined ? blank[key] : checkDocument(key, value)];
      }),
    );
    return Object.fromEntries(documents);
  } catch (error) {
    if (error instanceof OutdatedError) return loadData(store, blank);
    throw error;
  }
}

/** Checks the history a little at a time. It takes longer than all the rest of loading, so the wheel does not wait. */
export async function checkHistory(data: Data) {
  let count = 0;
  for (const key of HISTORY) {
    for (const record of data[key]) {
      if (count++ % RECORDS_PER_BREATH === 0) await breathe();
      checked(key, listSchemas[key], record);
    }
  }
}
