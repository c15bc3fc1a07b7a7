import { Directory, File, Paths } from "expo-file-system";
import type { CopyStore } from "@/services/storage/keptFiles";

const UNFINISHED = "unfinished";

const folder = () => new Directory(Paths.document, "safety-copies");
const file = (name: string) => new File(folder(), name);

async function remove(entry: File | Directory) {
  if (entry.exists) await entry.delete();
}

export const copyStore: CopyStore = {
  names: async () =>
    (folder().exists ? folder().list() : []).map(({ name }) => name).filter((name) => name !== UNFINISHED),
  read: (name) => file(name).text(),
  async write(name, text) {
    folder().create({ idempotent: true });
    try {
      // A kill can cut a write short, but not a rename.
      await file(UNFINISHED).write(text);
      file(UNFINISHED).rename(name);
    } finally {
      await remove(file(UNFINISHED));
    }
  },
  remove: (name) => remove(file(name)),
  clear: () => remove(folder()),
};
