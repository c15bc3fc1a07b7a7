import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { KeyValueBackend } from "@/services/storage/store";

type KeyValues = Pick<AsyncStorageStatic, "multiGet" | "multiSet" | "multiRemove" | "setItem" | "getAllKeys">;

/** A phone runs one copy of the app, so there is no other writer to check for or listen to. */
export const asyncStorageBackend = (storage: KeyValues): KeyValueBackend => ({
  async read(keys) {
    const found = new Map(await storage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  keys: () => storage.getAllKeys(),
  remove: (keys) => storage.multiRemove(keys),
  async commit({ pages, index }) {
    // multiSet is not atomic on iOS, so the index gets a write of its own.
    if (pages.length > 0) await storage.multiSet(pages);
    await storage.setItem(...index);
  },
  watch: () => () => undefined,
});
