// Opens the whole app on stand-ins, and uses it as a person would.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, BackHandler, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Root } from "@/app/Root";
import { start } from "@/app/start";
import { createAnalyticsQueue } from "@/services/device/analytics";
import { wrapCalendar } from "@/services/device/wrapCalendar";
import { seededRandom } from "@/services/utils/random";
import { checkLayout } from "./layout/checkLayout";
import { fileOf, newId, NOW } from "./records";
import { createCalendarStandIn } from "./standIns/expoCalendar";
import { createMapCopyStore } from "./standIns/mapCopyStore";
import { createMapStore } from "./standIns/mapStore";

/** Lets time pass, and holds what is then on screen to the layout check. */
export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await checkLayout();
}

export const the = (role, name) => screen.getByRole(role, { name });

let lastPlace = 0;

/** With `inPlace`, the finger comes down where it just was: the second half of a double tap. */
export async function tap(role, name, { inPlace } = {}) {
  const pageY = inPlace ? lastPlace : (lastPlace += 100);
  await fireEvent.press(the(role, name), { nativeEvent: { pageX: 0, pageY, timestamp: Date.now() } });
  await wait();
}

export async function press(...names) {
  for (const name of names) await tap("button", name);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function enter(label, text) {
  await type(label, text);
  await fireEvent(screen.getByLabelText(label), "submitEditing");
  await wait();
}

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

export async function drag(testID, translation, { cancelled } = {}) {
  const end = { ...translation, state: cancelled ? State.CANCELLED : State.END };
  await act(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      end,
    ]),
  );
  await wait();
}

/** Takes over a system event source. Returns a function that sends an event, newest listener first. */
function listenedTo(source) {
  const listeners = new Set();
  jest.spyOn(source, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (event) => {
    await act(() => [...listeners].reverse().some((listener) => listener(event) === true));
    await wait();
  };
}

export async function openApp(data, { now = NOW, uses24Hours = true, store = createMapStore(data) } = {}) {
  jest.setSystemTime(new Date(now));
  AppState.currentState = "active";
  const sendAppState = listenedTo(AppState);
  const calendar = createCalendarStandIn(Platform.OS);
  const openSettings = jest.fn(async () => {});
  const device = {
    store,
    copyStore: createMapCopyStore(),
    calendar: wrapCalendar(calendar.library, Platform.OS === "ios", openSettings),
    files: { share: jest.fn(async () => {}), pick: jest.fn(), clearCache: jest.fn(async () => {}) },
    clock: {
      now: () => Date.now(),
      conventions: () => ({
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        uses24Hours,
        firstWeekday: 1,
      }),
    },
    feedback: { vibrate: jest.fn(async () => {}), play: jest.fn(async () => {}) },
    analytics: createAnalyticsQueue(),
    random: seededRandom(7),
    newId,
  };

  async function launch() {
    await render(<Root services={start(device)} />);
    await wait();
  }

  const app = {
    ...device,
    calendar,
    openSettings,
    stored: () => store.contents(),
    lastShared: () => device.files.share.mock.lastCall[0],
    pressBack: listenedTo(BackHandler),
    setReduceMotion: listenedTo(AccessibilityInfo),
    switchTo: (state) => sendAppState((AppState.currentState = state)),
    async restart(later = Date.now()) {
      await screen.unmount();
      jest.setSystemTime(new Date(later));
      await launch();
    },
    async importFile(content) {
      device.files.pick.mockResolvedValueOnce(content.size ? content : fileOf(content));
      await tap("tab", "Settings");
      await press("Import JSON");
    },
  };
  await launch();
  return app;
}
