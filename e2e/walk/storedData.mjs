/** A collection is not in the store until it first changes. */
const UNWRITTEN = {
  ...Object.fromEntries(
    ["activities", "pools", "ruleSets", "plans", "blocks", "completions", "spinEvents"].map((name) => [
      name,
      [],
    ]),
  ),
  settings: {},
  device: {},
};

/** Runs in the page: the JSON of each collection's pages, read in one transaction. */
async function readPages() {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open("random-task-picker"));
  const store = database.transaction("documents").objectStore("documents");
  database.close();
  const { documents } = JSON.parse(await done(store.get("picker/index")));
  const readPage = async (keys) =>
    (await Promise.all(keys.map((key) => done(store.get(`picker/page/${key}`))))).join("");
  return Promise.all(
    Object.entries(documents).map(async ([name, { isList, pages }]) => ({
      name,
      isList,
      pages: await Promise.all(pages.map(readPage)),
    })),
  );
}

/** What the app would open with if it were killed now. */
export async function storedData(page) {
  const data = { ...UNWRITTEN };
  for (const { name, isList, pages } of await page.evaluate(readPages)) {
    const records = pages.flatMap((json) => JSON.parse(json));
    data[name] = isList ? records : records[0];
  }
  return data;
}
