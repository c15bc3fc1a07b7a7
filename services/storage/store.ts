import { causeOf } from "@/services/text/wording";

/** One JSON document per collection. */
export interface Store {
  /** Starts from what is stored now. Call it before loading or saving, and again after `OutdatedError`. */
  open(): Promise<void>;
  /** Undefined only if the document was never saved; a document that cannot be read is an error. */
  load(key: string): Promise<unknown>;
  save(key: string, value: unknown): Promise<void>;
  /** Saves all of the documents or none. After a `CleanupError` they are saved; after any other error they are not. */
  saveTogether(documents: Record<string, unknown>): Promise<void>;
  /** Puts these documents in place of whatever is stored, readable or not: all of them, or nothing changes. */
  replaceAll(documents: Record<string, unknown>): Promise<void>;
  clear(): Promise<void>;
  /** Everything stored, unchecked, for rescuing data that does not load. */
  dump(): Promise<string>;
  /** Tells when another browser tab has saved. Returns a function that stops listening. */
  watch(listener: () => void): () => void;
}

export type Entry = [key: string, text: string];

/** The device's key-value storage, beneath the Store. */
export interface KeyValueBackend {
  read(keys: string[]): Promise<(string | null)[]>;
  keys(): Promise<readonly string[]>;
  remove(keys: string[]): Promise<void>;
  /** Writes `pages`, then `index`. A backend with other writers throws `OutdatedError` unless the index is still `expected`. */
  commit(change: { pages: Entry[]; index: Entry; expected: string | null }): Promise<void>;
  watch(listener: () => void): () => void;
}

/** Another browser tab saved first. */
export class OutdatedError extends Error {
  constructor() {
    super("another tab changed the data");
  }
}

/** A save succeeded, but what it replaced is still on the device. The next save tries to remove it again. */
export class CleanupError extends Error {
  constructor(cause: unknown) {
    super(causeOf(cause), { cause });
  }
}

export class NewerFormatError extends Error {
  constructor() {
    super("it was saved by a newer version of the app");
  }
}

/** Nothing is stored, yet a safety copy shows that something was. Android deletes a database that fails to open. */
export class EmptiedStoreError extends Error {
  constructor() {
    super("the stored data is gone");
  }
}
