import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import plainBackup from "@/testing/files/backups/opens/plain.json";
import { enter, openApp, press, tap, the, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, DAY, NOW, pool } from "@/testing/records";

const onAndroid = Platform.OS === "android" ? describe : describe.skip;

const data = fiveBlockWeek({
  pools: ["Evening", "Study"].map(pool),
  activities: [activity("Run"), activity("Read", { poolIds: ["study"] }), activity("Cook", { poolIds: [] })],
  categories: [{ id: "home", name: "Home", color: "#62B3A6" }],
  completions: [completion("run", NOW)],
});

// A way is a list of steps: the name of a button to press, or something else to do.
const tab = (name) => () => tap("tab", name);
const ACTIVITIES = [tab("Activities")];
const WEEK = [tab("Week")];
const SETTINGS = [tab("Settings")];
const POOL = ["Edit pools", /^Evening,/];
const SELECTION = [...POOL, "Select", "All", /^Continue/];
const NEW_TEMPLATE = [...ACTIVITIES, "Quick load", "Save current as template", /^Continue/];
const TEMPLATE = [...NEW_TEMPLATE, () => enter("Template name", "Routine")];
const EXPORTED = [...WEEK, "Export to calendar", () => tap("radio", /^Home/), "Add to calendar"];

async function follow(way) {
  const app = await openApp(data);
  for (const step of way) await (typeof step === "function" ? step(app) : press(step));
  return app;
}

/** The titles of the open sheets and dialogs, lowest first. */
const layers = () =>
  screen.container.queryAll(({ props }) => props.role === "dialog").map(({ props }) => props["aria-label"]);

const LAYERS = [
  ["Customize wheel > Odds", ["Customize wheel", "Odds"]],
  [
    "What fits now?",
    [
      "Add activities",
      "Add existing",
      () => tap("checkbox", /^Cook/),
      /^Add 1/,
      "Spin this pool",
      /^Wheel filter/,
    ],
  ],
  ["A timer is running", ["Start", "Back", () => tap("radio", /^Study/), "Start"]],
  ["Was the timer left running?", ["Start", (app) => app.restart(NOW + DAY), /^Focus timer/, "Done"]],
  ["Run", [...ACTIVITIES, "Options for Run"]],
  ["Categories > New category", [...ACTIVITIES, "Categories", "New category"]],
  ["Icon", [...ACTIVITIES, /^Run,/, "Change icon"]],
  ["New pool", ["Edit pools", "New pool"]],
  ["Evening", ["Edit pools", "Options for Evening"]],
  ["Rename pool", ["Edit pools", "Options for Evening", "Rename"]],
  ["Delete Evening?", ["Edit pools", "Options for Evening", "Delete pool"]],
  ["Paste a list", [...POOL, "Paste a list"]],
  ["Add existing", [...POOL, "Add existing"]],
  ["Select activities > 1 activity", SELECTION],
  ["Select activities > Move 1 activity to > New pool", [...SELECTION, "Move to another pool", "New pool"]],
  ["What goes in? > New template", NEW_TEMPLATE],
  ["Routine", [...TEMPLATE, "Options for Routine"]],
  ["Rename template", [...TEMPLATE, "Options for Routine", "Rename"]],
  ["Routine", [...TEMPLATE, /^Routine,.*Load$/]],
  ["Template loaded", [...TEMPLATE, /^Routine,.*Load$/, "Load"]],
  ["Monday 18:00 – 18:30", [...WEEK, /Monday 18:00/]],
  ["Move the block", [...WEEK, /Monday 18:00/, "Move"]],
  ["Add at Mon 18:30", [...WEEK, /^Mon 4/, "Add at 18:30"]],
  ["New window", [...WEEK, "Rules", "Add window"]],
  ["Regenerate this week?", [...WEEK, "Regenerate"]],
  ["Accept this plan first?", [...WEEK, "Next week", "Generate", "Export to calendar"]],
  ["Export to calendar", EXPORTED],
  [
    "Export to calendar > Remove this week from the calendar?",
    [...EXPORTED, "Done", "Export to calendar", /^Remove this week/],
  ],
  ["Source", [tab("Stats"), /^Source filter/]],
  ["Calendar", [...SETTINGS, /^Calendar to export to/]],
  ["Import this backup?", [(app) => app.importFile(plainBackup)]],
  ["Delete all data?", [...SETTINGS, "Delete all data"]],
];

/** A field, the way to its form, and a button of the screen below. */
const FORMS = [
  ["Name", [...ACTIVITIES, /^Run,/], "Add activity"],
  ["Tags", [...ACTIVITIES, "Add activity"], "Add activity"],
  ["Quick add", POOL, "New pool"],
  ["One activity a line", [...POOL, "Paste a list"], "Paste a list"],
  ["Start", [...WEEK, "Rules", "Add window"], "Add window"],
];

/** A screen, the way to it, and a button of the screen below. */
const SCREENS = [
  ["the timer", ["Start"], "Pull the lever"],
  ["the editor", [...ACTIVITIES, /^Run,/], "Add activity"],
  ["Pools", [...ACTIVITIES, "Pools"], "Add activity"],
  ["a pool", POOL, "New pool"],
  ["Templates", [...ACTIVITIES, "Quick load"], "Add activity"],
  ["the rules", [...WEEK, "Rules"], "Next week"],
];

onAndroid("Android's Back", () => {
  test.each(LAYERS)("closes %s from the top, on the same screen, and changes nothing", async (path, way) => {
    const app = await follow(way);
    const screens = () => screen.container.queryAll(({ type }) => type === "RNSScreen").length;
    const before = [screens(), app.stored()];
    expect(screens()).toBeGreaterThan(0);
    for (const titles = path.split(" > "); titles.length > 0; titles.pop()) {
      expect(layers()).toEqual(titles);
      await app.pressBack();
    }
    expect([layers(), screens(), app.stored()]).toEqual([[], ...before]);
  });

  test.each(FORMS)("asks before it drops what was typed in %s", async (label, way, below) => {
    const app = await follow(way);
    await type(label, "9");
    await app.pressBack();
    expect(layers().at(-1)).toBe("Discard changes?");
    await app.pressBack();
    expect(screen.getByLabelText(label)).toHaveDisplayValue("9");
    await app.pressBack();
    await press("Discard");
    expect(the("button", below)).toBeOnTheScreen();
    expect(app.stored()).toEqual(data);
  });

  test("asks before it drops changed rules", async () => {
    const app = await follow([...WEEK, "Rules", "Increase breaks"]);
    await app.pressBack();
    await press("Discard");
    expect(the("button", "Next week")).toBeOnTheScreen();
    expect(app.stored()).toEqual(data);
  });

  test.each(SCREENS)("leaves %s at once while nothing is changed", async (_, way, below) => {
    const app = await follow(way);
    expect(screen.queryByRole("button", { name: below })).toBeNull();
    await app.pressBack();
    expect(the("button", below)).toBeOnTheScreen();
  });
});
