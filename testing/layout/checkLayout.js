// Lays out whatever a screen test shows, as a phone would. setupPhone.js fails the test on a fault.
import { act, screen } from "@testing-library/react-native";
import { keyboard } from "../standIns/keyboard";
import { OTHERS, USUAL } from "./devices";
import { isControl, isField, movesItsChildren, nameOf, placeFaults, scrollerOf, sizeFaults } from "./faults";
import { layOut, PHONE_RULES, STANDARD_RULES } from "./layOut";
import { flattened, viewOf, wantsLayout } from "./nativeViews";

const MOST_PASSES = 6;
const faults = new Set();
const checkedScenes = new Set();
const reportedLayouts = new WeakMap();

export function takeLayoutFaults() {
  const found = [...faults];
  faults.clear();
  return found;
}

/** Tells the app its window, safe area and keyboard. */
export async function moveTo({ width, height, insets, keyboard: keyboardHeight = 0 }) {
  const window = { width, height, scale: 3, fontScale: 1 };
  const safeArea = screen.isDetached
    ? undefined
    : screen.root?.children.find(({ props }) => props.onInsetsChange);
  await act(() => {
    // Required late, since a test may have restarted the app with fresh modules.
    require("react-native").Dimensions.set({ window, screen: window });
    safeArea?.props.onInsetsChange({ nativeEvent: { insets, frame: { x: 0, y: 0, width, height } } });
    keyboard.setState({ height: keyboardHeight });
  });
}

/** Lays the screen out, and tells views their frames, until none changes. */
async function settle(device) {
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const root = viewOf(screen.root, device.insets);
    const frames = layOut(root, device, PHONE_RULES);
    const reports = [...frames].flatMap(([view, { x, y, width, height }]) => {
      const summary = [x, y, width, height].join();
      if (!wantsLayout(view) || reportedLayouts.get(view.element) === summary) return [];
      reportedLayouts.set(view.element, summary);
      return () => view.props.onLayout({ nativeEvent: { layout: { x, y, width, height } }, persist() {} });
    });
    if (reports.length === 0) return { root, frames };
    await act(() => reports.forEach((report) => report()));
  }
  throw new Error(`The layout does not come to rest on ${device.name}.`);
}

async function checkOn(device) {
  await moveTo(device);
  const { root, frames } = await settle(device);
  const standard = layOut(root, device, STANDARD_RULES);
  for (const control of [...frames.keys()].filter(isControl)) {
    const found = [
      ...sizeFaults(frames.get(control), standard.get(control)),
      ...placeFaults(control, frames, device),
    ];
    for (const fault of found) faults.add(`${device.name}: “${nameOf(control)}” ${fault}`);
  }
}

const shapeOf = (view) => (view.text ? "text" : `(${[...new Set(view.children.map(shapeOf))]})`);

/** Two screens are one scene if they are built alike, and differ only in the words and the number of what scrolls. */
function sceneOf(root, views) {
  const fixed = views.filter((view) => view.text && !view.isHidden && !scrollerOf(view));
  return shapeOf(root) + fixed.map(({ text }) => text.length >> 3);
}

const presentDevice = () => ({ ...USUAL, keyboard: keyboard.getState().height });

/** Checks what is on screen on every device, unless this test file has shown the same scene before. */
export async function checkLayout() {
  if (screen.isDetached || !screen.root) return;
  const root = viewOf(screen.root, USUAL.insets);
  const views = flattened(root);
  if (views.filter(movesItsChildren).length > 0)
    faults.add("A flattened view gave its children a new parent");

  const scene = sceneOf(root, views);
  if (checkedScenes.has(scene)) return;
  checkedScenes.add(scene);
  const canType = views.some(isField);
  for (const device of [...OTHERS.filter((each) => canType || !each.keyboard), presentDevice()])
    await checkOn(device);
}

/** Where an element is on the usual phone, or on the device that the test has moved to. */
export async function frameOf(element, device = presentDevice()) {
  const { frames } = await settle(device);
  return [...frames].find(([view]) => view.element === element)[1];
}
