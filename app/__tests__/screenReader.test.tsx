import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { openApp, press, tap, the, type, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith, rules } from "@/testing/records";

/** What was announced since the last time of asking. */
function heard() {
  const { announceForAccessibility: atOnce, announceForAccessibilityWithOptions: queued } = AccessibilityInfo;
  const texts = [...atOnce.mock.calls, ...queued.mock.calls].map(([text]) => text);
  for (const mock of [atOnce, queued]) mock.mockClear();
  // Android would read a live region out a second time.
  const isLive = ({ props }) => !!(props["aria-live"] ?? props.accessibilityLiveRegion);
  expect(screen.container.queryAll(isLive)).toHaveLength(0);
  return texts;
}

async function openEditor() {
  const app = await openApp(dataWith());
  await tap("tab", "Activities");
  await press("Add activity");
  return app;
}

async function adjust(name, actionName) {
  await fireEvent(the("adjustable", name), "accessibilityAction", { nativeEvent: { actionName } });
  await wait();
}

test("a field's error and its note are announced, once each", async () => {
  await openEditor();
  expect(heard()).toEqual([]);
  await press("Save");
  expect(heard()).toEqual(["Name can't be empty"]);
  await type("Name", "Run");
  await press("Change icon", "Close");
  expect(heard()).toEqual(["You already have an activity named “Run”."]);
});

test("a warning is announced with its lines, and not again on the way back to it", async () => {
  const activities = [activity("Run", { required: true, minPerWeek: 7, dailyLimit: 1 })];
  await openApp(dataWith({ activities, ruleSets: [rules()] }));
  await tap("tab", "Week");
  await press("Generate");
  for (const tab of ["Spin", "Week"]) await tap("tab", tab);
  expect(heard()).toEqual(["Required activities fall short. Run: 2 missing"]);
});

test("a notice is announced once, though its bar follows to other tabs and sheets", async () => {
  await openApp(dataWith());
  await tap("tab", "Activities");
  await press("Options for Run", "Mark done", "Options for Run", "Mark done");
  await tap("tab", "Spin");
  expect(heard()).toEqual(["Done: Run, 30 min", "Done: Run, 30 min"]);
});

test("the end of an export is announced", async () => {
  await openApp(fiveBlockWeek());
  await tap("tab", "Week");
  await press("Export to calendar");
  if (Platform.OS === "android") await tap("radio", /^Home/);
  await press("Add to calendar");
  expect(heard().at(-1)).toBe(the("status").props.children);
});

test("what a new block size does is announced", async () => {
  await openApp(dataWith({ ruleSets: [rules()] }));
  await tap("tab", "Week");
  await press("Set up Auto-Week");
  await tap("radio", "15 min");
  await tap("switch", "Keep their minutes");
  expect(heard()).toEqual([
    "Lengths stay the same. There is no daily cap.",
    "Every activity becomes half as long. There is no daily cap.",
  ]);
});

test("a stepper's buttons announce its value, and a swipe adjusts it within its limits", async () => {
  const app = await openEditor();
  await press("Increase weight");
  expect(heard()).toEqual(["Weight, 4"]);

  for (const action of ["increment", "increment", "decrement", "decrement", "decrement"])
    await adjust("Weight", action);
  expect(the("adjustable", "Weight")).toHaveAccessibilityValue({ text: "2" });
  // The system reads out the control that is being adjusted.
  expect(heard()).toEqual([]);
  await type("Name", "Cook");
  await press("Save");
  expect(app.stored().activities.at(-1)).toMatchObject({ name: "Cook", weight: 2 });
});

test("each tab says which of how many it is, and keeps its name", async () => {
  await openApp();
  for (const [index, name] of ["Spin", "Week", "Activities", "Stats", "Settings"].entries()) {
    const place = `${index + 1} of 5`;
    if (Platform.OS === "ios") expect(the("tab", name)).toHaveAccessibilityValue({ text: `tab, ${place}` });
    else expect(screen.getByHintText(place)).toBe(the("tab", name));
  }
});
