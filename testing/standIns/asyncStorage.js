const CURSOR_WINDOW = 2 * 1024 * 1024;

/**
 * AsyncStorage with the worse side of each phone: like Android it cannot read a value over 2 MB, and like iOS it
 * writes the entries of a multiSet one by one. After `stepsLeft` single writes, the app counts as killed.
 */
export function createAsyncStorage(entries = []) {
  function step(write) {
    if (storage.stepsLeft-- <= 0) throw new Error("killed");
    write();
  }
  const storage = {
    values: new Map(entries),
    stepsLeft: Infinity,
    bytesWritten: 0,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) =>
      keys.map((key) => {
        const value = storage.values.get(key) ?? null;
        if (Buffer.byteLength(value ?? "") > CURSOR_WINDOW)
          throw new Error("Row too big to fit into CursorWindow");
        return [key, value];
      }),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        // Going through bytes breaks a split surrogate pair, as the native side would.
        step(() => storage.values.set(key, Buffer.from(value).toString()));
        storage.bytesWritten += Buffer.byteLength(value);
      }
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiRemove: async (keys) => keys.forEach((key) => step(() => storage.values.delete(key))),
  };
  return storage;
}
