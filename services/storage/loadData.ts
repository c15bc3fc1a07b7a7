import { type Data, DATA_KEYS } from "@/services/records/data";
import { OutdatedError, type Store } from "./store";

const isRecord = (value: unknown) => typeof value === "object" && value !== null;

/** Reads every document, and checks only that it holds records. One that was never saved comes from `blank`. */
export async function loadData(store: Store, blank: Data): Promise<Data> {
  async function loadDocument(key: keyof Data) {
    const value = await store.load(key);
    if (value === undefined) return [key, blank[key]];
    const holdsRecords = Array.isArray(blank[key])
      ? Array.isArray(value) && value.every(isRecord)
      : isRecord(value);
    if (!holdsRecords) throw new Error(`a part of the ${key} is damaged`);
    return [key, value];
  }

  try {
    await store.open();
    return Object.fromEntries(await Promise.all(DATA_KEYS.map(loadDocument)));
  } catch (error) {
    if (error instanceof OutdatedError) return loadData(store, blank);
    throw error;
  }
}
