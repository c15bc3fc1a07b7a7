import { createStore } from "zustand/vanilla";
import { dropTimer } from "@/services/records/data";
import type { Database } from "./database";
import { type KeptFile, type KeptFiles, ofKind, type SafetyCopy } from "./keptFiles";
import { hasReadablePage } from "./rawData";
import { repairRawData } from "./repair";
import type { SafetyCopies } from "./safetyCopies";
import type { Store } from "./store";

export const rawDataFile = (text: string) =>
  ({ name: "random-task-picker-raw-data.json", type: "json", text }) as const;

interface Parts {
  store: Store;
  database: Database;
  keptFiles: KeptFiles;
  safetyCopies: SafetyCopies;
  now: () => number;
}

export type Recovery = ReturnType<typeof createRecovery>;

/** The ways out of data that does not open. Each keeps the damaged original before it writes over it. */
export function createRecovery({ store, database, keptFiles, safetyCopies, now }: Parts) {
  /** The report of a repair that the user has yet to put away. */
  const state = createStore<{ report?: string[] }>(() => ({}));
  const dismissReport = () => state.setState({ report: undefined });

  async function rawData(): Promise<string> {
    const text = await store.dump();
    if (hasReadablePage(JSON.parse(text))) return text;
    throw new Error("no stored value can be read, so the file would hold nothing of use");
  }

  async function keepOriginal(text: string) {
    const [latest] = ofKind(await keptFiles.list(), "damaged");
    // Trying again on a full disk must not pile up originals.
    if (!latest || (await keptFiles.read(latest.name)) !== text) await keptFiles.add("damaged", text);
  }

  /** The report also marks the data as just repaired, so it must be kept before that data is saved. */
  const keepReport = (report: string[]) => keptFiles.replace("repair-report", JSON.stringify(report));

  async function repair() {
    const original = await store.dump();
    const { data, report } = await repairRawData(JSON.parse(original), now());
    await keepOriginal(original);
    await keepReport(report);
    await database.overwrite(data);
    state.setState({ report });
    await database.open();
  }

  async function restore(copy: SafetyCopy) {
    const data = dropTimer(await safetyCopies.read(copy));
    const original = await store.dump();
    if (hasReadablePage(JSON.parse(original))) await keepOriginal(original);
    await keptFiles.remove(ofKind(await keptFiles.list(), "repair-report"));
    await database.overwrite(data);
    await database.open();
  }

  const readReport = async (name: string): Promise<string[]> => JSON.parse(await keptFiles.read(name));

  /** The report goes with the last original. */
  async function removeOriginal(original: KeptFile) {
    const files = await keptFiles.list();
    const isLast = ofKind(files, "damaged").length === 1;
    await keptFiles.remove([...(isLast ? ofKind(files, "repair-report") : []), original]);
    if (isLast) dismissReport();
  }

  return { state, dismissReport, rawData, keepReport, repair, restore, readReport, removeOriginal };
}
