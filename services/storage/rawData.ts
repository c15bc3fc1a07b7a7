import { type Data, DATA_KEYS } from "@/services/records/data";
import { INDEX_KEY, PAGE_PREFIX, parseIndex } from "./pagedStore";
import { type Fields, isFields, salvage, type Salvaged } from "./salvage";
import { NewerFormatError } from "./store";

// Raw data is what `Store.dump` gives: each stored key with its text, or with why it could not be read.

export interface RawPage extends Salvaged {
  /** Known only from an index. */
  collection?: keyof Data;
  /** No index names it, so it may be left over from an earlier save. */
  isLoose: boolean;
  /** The index names a key that is not stored. */
  isMissing?: boolean;
}

const pageKeys = (raw: Fields) => Object.keys(raw).filter((key) => key.startsWith(PAGE_PREFIX));

const textAt = (raw: Fields, key: string) => (typeof raw[key] === "string" ? raw[key] : "");

export const isRawData = (parsedJson: unknown): parsedJson is Fields =>
  isFields(parsedJson) && (INDEX_KEY in parsedJson || pageKeys(parsedJson).length > 0);

export const hasReadablePage = (raw: Fields): boolean => pageKeys(raw).some((key) => textAt(raw, key));

function readIndex(raw: Fields) {
  try {
    return parseIndex(textAt(raw, INDEX_KEY));
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    return undefined;
  }
}

/** Groups keys into pages. A huge page runs on under the next numbers, in values that do not open a list. */
function joinValues(raw: Fields, keys: string[]): string[][] {
  const runOn = new Set(keys.filter((key) => /^(?!\[\{["}])./s.test(textAt(raw, key))));
  function from(key: string): string[] {
    const next = key.replace(/\d+$/, (number) => String(Number(number) + 1));
    return runOn.has(next) && salvage(textAt(raw, key)).gap && runOn.delete(next)
      ? [key, ...from(next)]
      : [key];
  }
  const pages = keys.filter((key) => !runOn.has(key)).map(from);
  return [...pages, ...[...runOn].map((key) => [key])];
}

/** The pages that the index names, in its order, and then the others. */
export function readPages(raw: Fields): { pages: RawPage[]; hasIndex: boolean } {
  const index = readIndex(raw);
  const read = (keys: string[]) => salvage(keys.map((key) => textAt(raw, key)).join(""));
  const unnamed = new Set(pageKeys(raw));

  const named = Object.entries(index ?? {}).flatMap(([name, { pages }]) =>
    pages.map((shortKeys): RawPage => {
      const keys = shortKeys.map((key) => PAGE_PREFIX + key);
      for (const key of keys) unnamed.delete(key);
      const collection = DATA_KEYS.find((key) => key === name);
      return { ...read(keys), collection, isLoose: false, isMissing: keys.some((key) => !(key in raw)) };
    }),
  );
  // What is left of a damaged index still tells which pages were in use.
  const others = joinValues(raw, [...unnamed]).map((keys) => ({
    ...read(keys),
    isLoose: !textAt(raw, INDEX_KEY).includes(`"${keys[0]!.slice(PAGE_PREFIX.length)}"`),
  }));
  return { pages: [...named, ...others], hasIndex: !!index };
}
