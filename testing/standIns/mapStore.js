import { asyncStorageBackend } from "@/services/device/asyncStorageBackend";
import { createPagedStore } from "@/services/storage/pagedStore";
import { createAsyncStorage } from "./asyncStorage";

/** The Store on a Map. While `fault` is set, every call fails with it. */
export function createMapStore(documents = {}) {
  const texts = new Map(Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]));
  const unlessFaulty =
    (call) =>
    async (...args) => {
      if (store.fault) throw store.fault;
      return call(...args);
    };
  const store = {
    fault: undefined,
    contents: () => Object.fromEntries([...texts].map(([key, text]) => [key, JSON.parse(text)])),
    open: unlessFaulty(() => undefined),
    load: unlessFaulty((key) => (texts.has(key) ? JSON.parse(texts.get(key)) : undefined)),
    save: (key, value) => store.saveTogether({ [key]: value }),
    saveTogether: unlessFaulty((changed) => {
      for (const [key, value] of Object.entries(changed)) texts.set(key, JSON.stringify(value));
    }),
    clear: unlessFaulty(() => texts.clear()),
    async replaceAll(all) {
      await store.clear();
      await store.saveTogether(all);
    },
    /** In pages, as Repair expects it. */
    async dump() {
      const paged = createPagedStore(asyncStorageBackend(createAsyncStorage()), () => "dump");
      await paged.replaceAll(store.fault ? {} : store.contents());
      return paged.dump();
    },
    watch: () => () => undefined,
  };
  return store;
}
