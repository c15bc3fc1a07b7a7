import { causeOf } from "@/services/text/wording";
import { cutIntoValues, type Page, paginate } from "./paging";
import {
  CleanupError,
  type Entry,
  type KeyValueBackend,
  NewerFormatError,
  OutdatedError,
  type Store,
} from "./store";

const STORAGE_FORMAT = 1;
export const INDEX_KEY = "picker/index";
export const PAGE_PREFIX = "picker/page/";
// iOS replaces a value over 1,024 characters in one step. If it gets shorter, it is deleted before it is written.
const SHORTEST_INDEX = 1025;

interface IndexEntry {
  isList: boolean;
  pages: string[][];
}
type Documents = Record<string, IndexEntry>;

// Checked without zod, which is not loaded until the first frame is up.
const isIndexEntry = (entry?: Partial<IndexEntry>) =>
  typeof entry?.isList === "boolean" && Array.isArray(entry.pages) && entry.pages.every(Array.isArray);

export function parseStored(text: string, what: string) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${what} is damaged`, { cause });
  }
}

export function parseIndex(text: string): Documents {
  const stored = parseStored(text, "the index of the data");
  if (stored?.format > STORAGE_FORMAT) throw new NewerFormatError();
  const documents: Documents | undefined = stored?.format === STORAGE_FORMAT ? stored.documents : undefined;
  if (documents?.constructor !== Object || !Object.values(documents).every(isIndexEntry)) {
    throw new Error("the index of the data is damaged");
  }
  return documents;
}

const isPageKey = (key: string) => key.startsWith(PAGE_PREFIX);

/**
 * A Store that survives being killed at any write: it puts changed pages under new keys, switches one small
 * index, and only then removes the pages that the index no longer names. Calls that write must not overlap.
 */
export function createPagedStore(backend: KeyValueBackend, newId: () => string): Store {
  let indexText: string | null = null;
  let documents: Documents | undefined;
  let knownPages: Record<string, Page[]> = {};

  const readIndex = async () => (await backend.read([INDEX_KEY]))[0] ?? null;

  function opened(): Documents {
    if (!documents) throw new Error("the stored data has not been opened");
    return documents;
  }

  async function switchTo(next: Documents, pages: Entry[]) {
    const text = JSON.stringify({ format: STORAGE_FORMAT, documents: next }).padStart(SHORTEST_INDEX);
    await backend.commit({ pages, index: [INDEX_KEY, text], expected: indexText });
    [indexText, documents] = [text, next];
  }

  async function removeUnusedPages() {
    // The keys are listed before the index is read, so pages that another tab adds meanwhile are safe.
    const keys = (await backend.keys()).filter(isPageKey);
    if ((await readIndex()) !== indexText) return;
    const used = new Set(Object.values(opened()).flatMap(({ pages }) => pages.flat()));
    const unused = keys.filter((key) => !used.has(key.slice(PAGE_PREFIX.length)));
    if (unused.length > 0) await backend.remove(unused);
  }

  async function open() {
    [documents, knownPages] = [undefined, {}];
    indexText = await readIndex();
    if (indexText === null && (await backend.keys()).some(isPageKey)) {
      if ((await readIndex()) !== null) throw new OutdatedError();
      throw new Error("the index of the data is missing");
    }
    documents = indexText === null ? {} : parseIndex(indexText);
  }

  async function load(key: string) {
    const document = opened()[key];
    if (!document) return undefined;
    const pageKeys = document.pages.flat().map((pageKey) => PAGE_PREFIX + pageKey);
    const values = pageKeys.length > 0 ? await backend.read(pageKeys) : [];
    if (values.includes(null)) {
      if ((await readIndex()) !== indexText) throw new OutdatedError();
      throw new Error(`a part of the ${key} is missing`);
    }
    const pages = document.pages.map((keys): Page => {
      const json = values.splice(0, keys.length).join("");
      const records: unknown = parseStored(json, `a part of the ${key}`);
      if (!Array.isArray(records) || records.length === 0) throw new Error(`a part of the ${key} is damaged`);
      return { keys, records, size: json.length };
    });
    knownPages[key] = pages;
    const records = ([] as unknown[]).concat(...pages.map((page) => page.records));
    return document.isList ? records : records[0];
  }

  async function saveTogether(changed: Record<string, unknown>) {
    const stored = opened();
    // An index comes before any page, so pages without one are known to be damage. An earlier release's short
    // index is first padded as it is, because on iOS that one write can fail and still take effect.
    if ((indexText ?? "").length < SHORTEST_INDEX) await switchTo(stored, []);
    await saveOnto(stored, changed);
  }

  async function replaceAll(all: Record<string, unknown>) {
    [documents, knownPages] = [undefined, {}];
    // An index that cannot even be read is written over like one that is missing.
    indexText = await readIndex().catch(() => null);
    await saveOnto({}, all);
  }

  async function saveOnto(stored: Documents, changed: Record<string, unknown>) {
    const [next, nextPages] = [{ ...stored }, { ...knownPages }];
    const stamp = newId().replaceAll("-", "").slice(-12);
    const entries: Entry[] = [];
    const write = (json: string) =>
      cutIntoValues(json).map((value) => {
        const key = `${stamp}.${entries.length}`;
        entries.push([PAGE_PREFIX + key, value]);
        return key;
      });
    for (const [key, value] of Object.entries(changed)) {
      const isList = Array.isArray(value);
      const pages = paginate(isList ? value : [value], knownPages[key] ?? [], write);
      nextPages[key] = pages;
      next[key] = { isList, pages: pages.map((page) => page.keys) };
    }
    try {
      await switchTo(next, entries);
    } catch (error) {
      // A full disk gets its room back. If even that fails, the next save removes these pages as unused.
      if (entries.length > 0) await Promise.allSettled([backend.remove(entries.map(([key]) => key))]);
      throw error;
    }
    knownPages = nextPages;
    await removeUnusedPages().catch((cause) => Promise.reject(new CleanupError(cause)));
  }

  async function clear() {
    // Without the index, pages count as damage; so a clear that is cut short can simply be repeated.
    await backend.remove([INDEX_KEY]);
    indexText = null;
    await switchTo({}, []);
    knownPages = {};
    await removeUnusedPages();
  }

  async function dump() {
    const readOrExplain = (key: string) =>
      backend.read([key]).then(
        ([text]) => [key, text],
        (error) => [key, { unreadable: causeOf(error) }],
      );
    return JSON.stringify(Object.fromEntries(await Promise.all((await backend.keys()).map(readOrExplain))));
  }

  const save = (key: string, value: unknown) => saveTogether({ [key]: value });
  return { open, load, save, saveTogether, replaceAll, clear, dump, watch: backend.watch };
}
