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
      const writes = [...pages, index].map(([key, text]) => promisifyRequest(store.put(text, key)));
      // When a write fails, the transaction rejects with null; only the write has the cause.
      await Promise.all([...writes, promisifyRequest(store.transaction)]);
      otherTabs.postMessage("saved");
    }),
  watch(listener) {
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
};
