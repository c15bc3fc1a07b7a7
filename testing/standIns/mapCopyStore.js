/** The CopyStore on a Map. `beforeWrite` runs before each change, and can throw or hold it up. */
export function createMapCopyStore(entries = []) {
  const writing =
    (change) =>
    async (...args) => {
      await copyStore.beforeWrite();
      change(...args);
    };
  const texts = new Map(entries);
  const copyStore = {
    texts,
    beforeWrite() {},
    names: async () => [...texts.keys()],
    read: async (name) => texts.get(name),
    write: writing((name, text) => texts.set(name, text)),
    remove: writing((name) => texts.delete(name)),
    clear: writing(() => texts.clear()),
  };
  return copyStore;
}
