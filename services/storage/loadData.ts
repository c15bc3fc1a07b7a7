import type * as z from "zod/mini";
import { type Data, DATA_KEYS, listSchemas } from "@/services/records/data";
import { deviceSchema } from "@/services/records/device";
import { settingsSchema } from "@/services/records/settings";
import { OutdatedError, type Store } from "./store";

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
  for (const record of value) checked(key, listSchemas[key], record);
  return value;
}

/** Reads and checks every document. One that was never saved comes from `blank`. */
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
