import { createStore } from "zustand/vanilla";
import { applyDiff } from "@/services/records/applyDiff";
import { type Change, type ChangeContext, type Data, DATA_KEYS } from "@/services/records/data";
import { upgrade } from "@/services/records/upgrade";
import { createSerialQueue } from "@/services/utils/serialQueue";
import { checkData, GROWING_COLLECTIONS, SMALL_COLLECTIONS } from "./checkData";
import { loadData } from "./loadData";
import { CleanupError, EmptiedStoreError, OutdatedError, type Store } from "./store";

export interface DatabaseState {
  status: "loading" | "ready" | "unreadable";
  data: Data;
  /** Why the data is unreadable. */
  loadError?: unknown;
  /** Why the latest changes are only in memory; or a `CleanupError`. */
  saveError?: unknown;
}

export type Database = ReturnType<typeof createDatabase>;

/** The one in-memory state. Changes apply at once, and reach the Store in order, one write at a time. */
export function createDatabase(
  store: Store,
  blank: Data,
  context: () => ChangeContext,
  hasSafetyCopy = async () => false,
) {
  const state = createStore<DatabaseState>(() => ({ status: "loading", data: blank }));
  let saved = blank;
  let behindOtherTab = false;
  const enqueue = createSerialQueue();

  const markUnreadable = (loadError: unknown) => state.setState({ status: "unreadable", loadError });

  async function load(prepare?: () => Promise<void>) {
    await enqueue(async () => {
      try {
        await prepare?.();
        saved = await loadData(store, blank);
        const holdsNothing = DATA_KEYS.every((key) => saved[key] === blank[key]);
        if (holdsNothing && (await hasSafetyCopy())) throw new EmptiedStoreError();
        const data = upgrade(saved, context().now);
        state.setState({ status: "ready", data, loadError: undefined });
        // The screen does not wait for the check, but every write waits for this part of it.
        await checkData(data, SMALL_COLLECTIONS);
      } catch (error) {
        markUnreadable(error);
      }
    });
    if (state.getState().status === "ready")
      await checkData(state.getState().data, GROWING_COLLECTIONS).catch(markUnreadable);
    // What the upgrade worked out is stored, so that it is worked out only once.
    await flush();
  }

  async function catchUp() {
    const theirs = await loadData(store, blank);
    state.setState(({ data }) => ({ data: upgrade(applyDiff(saved, data, theirs), context().now) }));
    [saved, behindOtherTab] = [theirs, false];
  }

  async function writeChanges(): Promise<boolean> {
    try {
      if (behindOtherTab) await catchUp();
      const { data, saveError } = state.getState();
      const changed = DATA_KEYS.filter((key) => data[key] !== saved[key]);
      if (changed.length > 0 || saveError instanceof CleanupError)
        await store
          .saveTogether(Object.fromEntries(changed.map((key) => [key, data[key]])))
          .catch((error) => {
            if (error instanceof CleanupError) saved = data;
            throw error;
          });
      saved = data;
      if (saveError) state.setState({ saveError: undefined });
      return true;
    } catch (saveError) {
      if (saveError instanceof OutdatedError) {
        behindOtherTab = true;
        return writeChanges();
      }
      state.setState({ saveError });
      return saveError instanceof CleanupError;
    }
  }

  /** Resolves to whether everything in memory is now stored. A failure is also in `saveError`. */
  const flush = () => enqueue(async () => state.getState().status === "ready" && writeChanges());

  function perform<Input>(change: Change<Input>, input: Input): Data {
    const { status, data } = state.getState();
    if (status !== "ready") throw new Error("The data has not been loaded, so it cannot be changed.");
    const changed = change(data, input, context());
    if (changed !== data) {
      state.setState({ data: changed });
      void flush();
    }
    return changed;
  }

  /** Keeps this state in step with other browser tabs. Returns a function that stops. */
  const watchOtherTabs = () =>
    store.watch(() => {
      void enqueue(async () => (behindOtherTab = true));
      void flush();
    });

  const startAgain = () =>
    load(async () => {
      await store.clear();
      // With something stored, the next start does not offer a safety copy again.
      await store.save("settings", blank.settings);
    });

  /** Writes `data` over stored data that does not open. Open it afterwards. */
  const overwrite = (data: Data) =>
    enqueue(() => store.replaceAll(data)).catch((saveError) => {
      if (!(saveError instanceof CleanupError)) throw saveError;
      state.setState({ saveError });
    });

  return {
    state,
    open: () => load(),
    overwrite,
    startAgain,
    perform,
    flush,
    watchOtherTabs,
  };
}
