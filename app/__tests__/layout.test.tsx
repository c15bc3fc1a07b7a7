// Every screen test runs the layout check. These add what it cannot know to expect.
import { act, render, screen } from "@testing-library/react-native";
import { Keyboard, Pressable, View } from "react-native";
import { frameOf, moveTo, takeLayoutFaults } from "@/testing/layout/checkLayout";
import { KEYBOARD_HEIGHT, TABLET, USUAL } from "@/testing/layout/devices";
import { openApp, press, sees, seesNo, tap, the, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, NOW } from "@/testing/records";
import { keyboard } from "@/testing/standIns/keyboard";
import { openWeek } from "@/testing/week";

const buttonFrame = (name) => frameOf(the("button", name));
const raiseKeyboard = () => act(() => keyboard.setState({ height: KEYBOARD_HEIGHT }));

test("the check finds a control that only a phone stretches, and one under the notch", async () => {
  await render(
    <View style={{ flex: 1 }}>
      <Pressable aria-label="Swollen" style={{ alignSelf: "center", maxHeight: 200 }}>
        <View style={{ flexGrow: 1, width: 58, height: 58 }} />
      </Pressable>
    </View>,
  );
  await wait();
  expect(takeLayoutFaults()).toEqual(
    expect.arrayContaining([
      "390×844: “Swollen” is 58×200 and should be 58×58",
      "390×844: “Swollen” is above the safe area",
    ]),
  );
});

test("round buttons are round, and the timer's pill and a dialog's buttons are one line tall", async () => {
  await openApp(dataWith({ activities: [activity("Read")] }));
  expect(await buttonFrame("Customize wheel")).toMatchObject({ width: 44, height: 47 });
  await press("Start", "Back");
  expect((await buttonFrame(/^Focus timer/)).height).toBe(47);
  await tap("tab", "Activities");
  expect(await buttonFrame("Add activity")).toMatchObject({ width: 58, height: 61 });
  await press("Pools", "New pool");
  expect((await buttonFrame("Cancel")).height).toBeCloseTo(51, 0);
});

test("the tab bar makes way for the keyboard, and no gap is left above it", async () => {
  await openApp(dataWith());
  await tap("tab", "Activities");
  await raiseKeyboard();
  expect(screen.queryByText("Settings")).toBeNull();
  await press("Add activity");
  expect((await buttonFrame("Save")).bottom).toBe(USUAL.height - KEYBOARD_HEIGHT - 8);
});

test("dragging a list or opening a sheet puts the keyboard away", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await openApp(dataWith());
  await tap("tab", "Activities");
  let list = screen.getByLabelText("Search activities");
  while (list.type !== "RCTScrollView") list = list.parent;
  expect(list).toHaveProp("keyboardDismissMode", "on-drag");
  await press("Options for Run");
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("under the banner of a failed save, the top inset counts once", async () => {
  const app = await openApp(dataWith({ activities: [activity("Read")] }));
  app.store.fault = new Error("the disk is full");
  await press("Done");
  const banner = await frameOf(the("button", "Retry").parent);
  expect(banner.top).toBe(USUAL.insets.top);
  expect((await frameOf(screen.getByText("What next?"))).top - banner.bottom).toBeCloseTo(16, 0);
});

describe("on a tablet", () => {
  async function tabletFrame(element) {
    await moveTo(TABLET);
    return frameOf(element, TABLET);
  }

  test.each([
    ["Week", 64],
    ["Stats", 64],
    ["Spin", 326],
    ["Activities", 326],
    ["Settings", 326],
  ])("%s starts %d points from the side", async (tab, left) => {
    await openApp(dataWith());
    await tap("tab", tab);
    expect(await tabletFrame(the("heading", tab))).toMatchObject({ left });
  });

  test("what floats keeps to the column", async () => {
    await openApp(dataWith());
    await tap("tab", "Activities");
    expect(await tabletFrame(the("button", "Add activity"))).toMatchObject({ right: 858 });
  });

  test("the week writes a name whole, which a phone's narrow column cuts", async () => {
    const name = "Water the tomato plants";
    await openWeek(fiveBlockWeek({ activities: [activity(name)] }));
    seesNo(name);
    await moveTo(TABLET);
    sees(name);
  });

  test("the charts stand side by side", async () => {
    await openApp(dataWith({ completions: [completion("run", NOW)] }));
    await tap("tab", "Stats");
    const bars = await tabletFrame(the("button", "Next period"));
    expect((await tabletFrame(the("heading", /^Time by/))).left).toBeGreaterThan(bars.right);
  });

  test("a sheet keeps to the column, and its scrim covers the window", async () => {
    await openApp(dataWith());
    await press("Customize wheel");
    const scrim = screen.getByTestId("scrim", { includeHiddenElements: true });
    expect(await tabletFrame(scrim)).toMatchObject({ left: 0, top: 0, right: 1180, bottom: 820 });
    expect(await tabletFrame(the("heading", "Customize wheel"))).toMatchObject({ left: 326 });
  });
});
