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
    dump: async () => JSON.stringify(store.contents()),
    watch: () => () => undefined,
  };
  return store;
}
