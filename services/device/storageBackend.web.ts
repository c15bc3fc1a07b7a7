import { createStore, delMany, getMany, keys, promisifyRequest } from "idb-keyval";
import { type KeyValueBackend, OutdatedError } from "@/services/storage/store";

const table = createStore("random-task-picker", "documents");
const otherTabs = new BroadcastChannel("random-task-picker");

export const storageBackend: KeyValueBackend = {
  read: async (wanted) => (await getMany<string | undefined>(wanted, table)).map((text) => text ?? null),
  keys: () => keys<string>(table),
  remove: (unwanted) => delMany(unwanted, table),
  // One transaction checks the index and writes, so no other tab can come between.
  commit: ({ pages, index, expected }) =>
    table("readwrite", async (store) => {
      const current = await promisifyRequest<string | undefined>(store.get(index[0]));
      if ((current ?? null) !== expected) throw new OutdatedError();
      for (const [key, text] of [...pages, index]) store.put(text, key);
      await promisifyRequest(store.transaction);
      otherTabs.postMessage("saved");
    }),
  watch(listener) {
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
};
