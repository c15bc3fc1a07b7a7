// Starts the app as it ships, from app/Launch.tsx. Only Expo's modules and AsyncStorage are replaced.
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { asyncStorageBackend } from "@/services/device/asyncStorageBackend";
import { emptyData } from "@/services/records/data";
import { loadData } from "@/services/storage/loadData";
import { createPagedStore } from "@/services/storage/pagedStore";
import { wait } from "./phone";
import { newId, NOW } from "./records";
import { createAsyncStorage } from "./standIns/asyncStorage";
import { createCalendarStandIn } from "./standIns/expoCalendar";
import { expoModulesOn } from "./standIns/expoModules";

/** The test drives the app through these, so both must hold the same copy. */
const SHARED_WITH_THE_TEST = ["react", "react-native-keyboard-controller"];

/** Returns the phone that the app runs on. Its storage, files and calendar outlive a restart; its modules do not. */
export async function installApp({ now = NOW, timeZone = "UTC" } = {}) {
  const appStateListeners = new Set();

  const phone = {
    /** What expo-localization reports. As on Hermes, `Date` takes it up only at the next start. */
    timeZone,
    storage: createAsyncStorage(),
    calendar: createCalendarStandIn(Platform.OS),
    /** expo-file-system, on its own in-memory disk. */
    fileSystem: require("expo-file-system"),
    /** The `{ name, text }` of each file that left through the share sheet. */
    shared: [],
    /** The `{ name, text }` that the user chooses in the picker. Without one, they cancel. */
    fileToPick: undefined,
    isSplashUp: false,
    soundsPlayed: 0,
    /** Called when the app asks for a new runtime. The test then calls `restart`. */
    reload: jest.fn(async () => {}),

    stored: () => loadData(createPagedStore(asyncStorageBackend(phone.storage), newId), emptyData("UTC")),
    async switchTo(state) {
      require("react-native").AppState.currentState = state;
      await act(() => [...appStateListeners].forEach((listener) => listener(state)));
      await wait();
    },
    async restart(later = Date.now()) {
      await screen.unmount();
      await launch(later);
    },
  };

  const outsideTheApp = {
    ...expoModulesOn(phone),
    "@react-native-async-storage/async-storage": () => phone.storage,
  };

  async function launch(time) {
    const window = require("react-native").Dimensions.get("window");
    const kept = SHARED_WITH_THE_TEST.map((name) => [name, require(name)]);
    jest.resetModules();
    for (const [name, library] of kept) jest.doMock(name, () => library);
    for (const [name, factory] of Object.entries(outsideTheApp)) jest.doMock(name, factory);

    jest.clearAllTimers();
    jest.setSystemTime(new Date(time));
    setTimeZone(phone.timeZone);
    phone.isSplashUp = true;

    const { AppState, Dimensions } = require("react-native");
    Dimensions.set({ window, screen: window });
    AppState.currentState = "active";
    appStateListeners.clear();
    AppState.addEventListener.mockImplementation((_, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });

    const { Launch } = require("@/app/Launch");
    await render(<Launch />);
    await wait();
  }

  // The tests of a file share one disk, and a new install has no safety copies.
  for (const entry of phone.fileSystem.Paths.document.list()) await entry.delete();
  await launch(now);
  return phone;
}
