import { createStore } from "zustand/vanilla";

/** Named texts outside the main store, where its loss or damage does not reach them. */
export interface CopyStore {
  names(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** The name appears only once the whole text is there. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

const COPY_KINDS = ["daily", "before-import", "before-restore"] as const;
const KINDS = [...COPY_KINDS, "damaged", "repair-report"] as const;

export type CopyKind = (typeof COPY_KINDS)[number];
type Kind = (typeof KINDS)[number];

export interface KeptFile<K extends Kind = Kind> {
  name: string;
  kind: K;
  /** When it was written. */
  at: number;
}

export type SafetyCopy = KeptFile<CopyKind>;

export const ofKind = <K extends Kind>(files: readonly KeptFile[], ...kinds: K[]) =>
  files.filter((file): file is KeptFile<K> => kinds.some((kind) => kind === file.kind));

export const copiesAmong = (files: readonly KeptFile[]): SafetyCopy[] => ofKind(files, ...COPY_KINDS);

function parseName(name: string): KeptFile[] {
  const [, prefix, at] = /^(.+)-(\d+)\.json$/.exec(name) ?? [];
  const kind = KINDS.find((known) => known === prefix);
  return kind ? [{ name, kind, at: Number(at) }] : [];
}

export type KeptFiles = ReturnType<typeof createKeptFiles>;

/** A file's name holds its kind and its time, so listing reads none of them, and a new one overwrites no old one. */
export function createKeptFiles(copyStore: CopyStore, now: () => number) {
  /** The files as they were last listed. */
  const state = createStore<{ files: KeptFile[] }>(() => ({ files: [] }));

  /** The newest first. */
  async function list(): Promise<KeptFile[]> {
    const files = (await copyStore.names()).flatMap(parseName).sort((a, b) => b.at - a.at);
    state.setState({ files });
    return files;
  }

  async function add(kind: Kind, text: string) {
    const taken = ofKind(await list(), kind).map((file) => file.at);
    let at = now();
    while (taken.includes(at)) at++;
    await copyStore.write(`${kind}-${at}.json`, text);
    await list();
  }

  async function remove(files: readonly KeptFile[]) {
    for (const { name } of files) await copyStore.remove(name);
    await list();
  }

  /** The earlier files of the kind go only once the new one is there. */
  async function replace(kind: Kind, text: string) {
    const earlier = ofKind(await list(), kind);
    await add(kind, text);
    await remove(earlier);
  }

  async function clear() {
    await copyStore.clear();
    await list();
  }

  return { state, list, add, replace, remove, clear, read: copyStore.read };
}
