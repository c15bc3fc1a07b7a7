const CURSOR_WINDOW = 2 * 1024 * 1024;

const needsFile = (value) => value?.length > 1024;

/**
 * AsyncStorage with the worse side of each phone. Like Android it cannot read a value over 2 MB. It writes as iOS
 * does in RNCAsyncStorage.mm: a long value has a file, and the rest lie in a manifest of all keys, which is written
 * last. Each file is replaced atomically. After `stepsLeft` changes to the disk, the app counts as killed.
 */
export function createAsyncStorage(entries = []) {
  // iOS caches a value even if its file could not be written.
  const onlyCached = new Map();

  function step(write) {
    if (storage.stepsLeft-- <= 0) throw new Error("killed");
    write();
  }

  function deleteFile(key) {
    if (needsFile(storage.values.get(key))) step(() => storage.values.delete(key));
    onlyCached.delete(key);
  }

  const storage = {
    /** What the next start would find. */
    values: new Map(entries),
    stepsLeft: Infinity,
    /** The characters that the disk has room for. The manifest always fits. */
    capacity: Infinity,
    bytesWritten: 0,
    size: () => [...storage.values.values()].reduce((sum, value) => sum + (value?.length ?? 0), 0),
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) =>
      keys.map((key) => {
        const value = onlyCached.get(key) ?? storage.values.get(key) ?? null;
        if (Buffer.byteLength(value ?? "") > CURSOR_WINDOW)
          throw new Error("Row too big to fit into CursorWindow");
        return [key, value];
      }),
    async multiSet(pairs) {
      const [awaitingManifest, errors] = [new Map(), []];
      let room = storage.capacity - storage.size();
      for (const [key, text] of pairs) {
        // Going through bytes breaks a split surrogate pair, as the native side would.
        const value = Buffer.from(text).toString();
        const hasFile = needsFile(storage.values.get(key));
        storage.bytesWritten += Buffer.byteLength(value);
        if (!needsFile(value)) {
          deleteFile(key);
          awaitingManifest.set(key, value);
        } else if (value.length > room) {
          if (hasFile) onlyCached.set(key, value);
          errors.push(new Error("Failed to write value."));
        } else {
          step(() => (hasFile ? storage.values : awaitingManifest).set(key, value));
          onlyCached.delete(key);
          room -= value.length;
        }
      }
      if (awaitingManifest.size > 0)
        step(() => awaitingManifest.forEach((value, key) => storage.values.set(key, value)));
      // The library rejects with a list: one error for each key.
      if (errors.length > 0) throw errors;
    },
    setItem: (key, value) =>
      storage.multiSet([[key, value]]).catch((errors) => Promise.reject([errors].flat()[0])),
    async multiRemove(keys) {
      keys.forEach(deleteFile);
      step(() => keys.forEach((key) => storage.values.delete(key)));
    },
  };
  return storage;
}
