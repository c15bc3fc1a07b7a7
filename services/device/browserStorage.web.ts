import { createStore } from "zustand/vanilla";
import type { BrowserStorage } from "./types";

const state: BrowserStorage["state"] = createStore(() => ({}));

/** A page on plain http has neither call, which counts as a refusal too. */
async function ask(key: "refusedApp" | "refusedData", request: () => Promise<unknown>) {
  const isGranted = await request().then(Boolean, () => false);
  state.setState({ [key]: !isGranted });
}

export const browserStorage: BrowserStorage | undefined = {
  state,
  // Expo's development server has no service worker.
  keepApp: () =>
    ask("refusedApp", async () => !__DEV__ && navigator.serviceWorker.register("/service-worker.js")),
  keepData: () => ask("refusedData", async () => navigator.storage.persist()),
};
