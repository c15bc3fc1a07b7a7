// What happens while a finger is still down, and what a browser's mouse cannot do.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { inOrder } from "@/services/pools/order";
import { drag, openApp, press, sees, tap, the, wait } from "@/testing/phone";
import { activity, dataWith, pool } from "@/testing/records";

async function putFingerOn(testID) {
  const gesture = createGestureController(testID);
  let place = { translationX: 0, translationY: 0 };
  async function send(step) {
    await act(() => gesture[step](place));
    await wait();
  }
  await send("begin");
  await send("activate");
  return {
    moveTo(translationX, translationY) {
      place = { translationX, translationY };
      return send("update");
    },
    lift: () => send("end"),
    /** The system takes the touch away, as for a call. */
    lose: () => send("cancel"),
  };
}

const closest = (node, matches) => (matches(node.props) ? node : closest(node.parent, matches));
const movingPartOf = (node) => closest(node, (props) => props.jestAnimatedStyle);
const hapticsOf = (app) => app.feedback.vibrate.mock.calls.flat().filter((haptic) => haptic !== "tap");

describe("the lever", () => {
  const travel = () => the("button", "Pull the lever").parent.props.style.height;

  test("ratchets on its way down only, and eased back it does not spin", async () => {
    const app = await openApp(dataWith());
    const finger = await putFingerOn("lever");
    for (const part of [-0.5, 0.15, 0.16, 0.35, 0.65, 0.75, 0.3]) await finger.moveTo(0, part * travel());
    await finger.lift();
    expect(hapticsOf(app)).toEqual(["tick", "tick", "detent", "tick"]);
    expect(app.stored().spinEvents).toEqual([]);
  });

  test("spins longer for a longer pull, and takes no pull while the wheel turns", async () => {
    const app = await openApp(dataWith());
    await drag("lever", { translationY: 0.62 * travel() });
    await wait(2600);
    expect(screen.getByTestId("result-card")).toBeOnTheScreen();

    await drag("lever", { translationY: 3 * travel() });
    await wait(2600);
    expect(screen.queryByTestId("result-card")).toBeNull();
    await drag("lever", { translationY: travel() });
    await wait(1300);
    expect(screen.getByTestId("result-card")).toBeOnTheScreen();
    expect(app.stored().spinEvents).toMatchObject([{ outcome: "respun" }, {}]);
  });
});

describe("a row", () => {
  const data = dataWith({ activities: [activity("Run")] });
  const labels = () => screen.getByText("Archive", { includeHiddenElements: true }).parent;
  const offset = () => getAnimatedStyle(movingPartOf(the("button", /^Run,/))).transform[0].translateX;

  async function openList() {
    const app = await openApp(data);
    await tap("tab", "Activities");
    return app;
  }

  test.each([
    ["ltr", 150],
    ["ltr", -150],
    ["rtl", 150],
    ["rtl", -150],
  ])("on an %s phone, swiped by %d, does what it uncovers", async (phoneDirection, translationX) => {
    await openList();
    const finger = await putFingerOn("swipe Run");
    await finger.moveTo(translationX, 0);
    const { direction = phoneDirection } = StyleSheet.flatten(labels().props.style);
    const words = within(labels()).getAllByText(/^\w+$/, { includeHiddenElements: true });
    const [left, right] = direction === "rtl" ? words.reverse() : words;
    const uncovered = (translationX > 0 ? left : right).props.children;
    await finger.lift();
    sees(`${uncovered}d Run`);
  });

  test("follows the finger, marks the threshold both ways, and springs back", async () => {
    const app = await openList();
    const finger = await putFingerOn("swipe Run");
    for (const x of [-50, -100, -140, -60]) {
      await finger.moveTo(x, 0);
      expect(offset()).toBe(x);
    }
    await finger.lift();
    await wait(2000);
    expect([offset(), hapticsOf(app), app.stored()]).toEqual([0, ["detent", "detent"], data]);
  });

  test("is not deleted by a touch that is lost past the threshold", async () => {
    const app = await openList();
    await drag("swipe Run", { translationX: -150 }, { cancelled: true });
    await wait(2000);
    expect([offset(), app.stored()]).toEqual([0, data]);
  });
});

describe("a pool's tile", () => {
  const NAMES = ["Evening", "Study", "Chores", "Fitness", "Work"];
  const [WIDTH, HEIGHT] = [180, 200];
  const orderOf = (app) => inOrder(app.stored().pools).map(({ name }) => name);
  const cellOf = (name) => closest(the("button", `Options for ${name}`), (props) => props.onLayout);
  const shiftOf = (name) => StyleSheet.flatten(cellOf(name).props.style).transform.flatMap(Object.values);

  async function openGrid() {
    // In large text the grid has one column.
    Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });
    const app = await openApp(dataWith({ pools: NAMES.map(pool) }));
    await press("Edit pools");
    const layout = { x: 0, y: 0, width: WIDTH, height: HEIGHT };
    for (const name of NAMES) await fireEvent(cellOf(name), "layout", { nativeEvent: { layout } });
    return app;
  }

  test("has the others make room, with a tick a place, and lands where it is let go", async () => {
    const app = await openGrid();
    const finger = await putFingerOn("grip Evening");
    await finger.moveTo(WIDTH - 30, 0);
    await finger.moveTo(WIDTH, 20);
    await finger.moveTo(10, HEIGHT);
    expect(NAMES.slice(1, 4).map(shiftOf)).toEqual([
      [-WIDTH, 0],
      [WIDTH, -HEIGHT],
      [0, 0],
    ]);
    expect([hapticsOf(app), orderOf(app)]).toEqual([["tick", "tick"], NAMES]);

    await finger.lift();
    expect(orderOf(app)).toEqual(["Study", "Chores", "Evening", "Fitness", "Work"]);
    expect(shiftOf("Study")).toEqual([0, 0]);
  });

  test("takes the nearest place from beyond the grid", async () => {
    const app = await openGrid();
    await drag("grip Fitness", { translationX: -900, translationY: -900 });
    expect(orderOf(app)).toEqual(["Fitness", "Evening", "Study", "Chores", "Work"]);
  });

  test("stays where it was when the touch is lost", async () => {
    const app = await openGrid();
    const finger = await putFingerOn("grip Evening");
    await finger.moveTo(WIDTH, HEIGHT);
    await finger.lose();
    expect([orderOf(app), shiftOf("Study")]).toEqual([NAMES, [0, 0]]);
  });
});
