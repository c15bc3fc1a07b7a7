import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { CopyStore } from "@/services/storage/keptFiles";

const table = createStore("random-task-picker-safety-copies", "files");

export const copyStore: CopyStore = {
  names: () => keys<string>(table),
  async read(name) {
    const text = await get<string>(name, table);
    if (text === undefined) throw new Error("it is no longer there");
    return text;
  },
  write: (name, text) => set(name, text, table),
  remove: (name) => del(name, table),
  clear: () => clear(table),
};
