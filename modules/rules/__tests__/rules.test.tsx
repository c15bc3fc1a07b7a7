import { screen } from "@testing-library/react-native";
import { openApp, press, sees, seesNo, tap, the, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith, rules, windows } from "@/testing/records";

async function openWeek(...args) {
  const app = await openApp(...args);
  await tap("tab", "Week");
  return app;
}

test.each([
  [{ pools: [], activities: [] }, /no pool to plan from/],
  [{ activities: [] }, /no activities to plan/],
  [{}, /no window to plan in/],
])("Generate says what is missing: %j", async (more, message) => {
  const app = await openWeek(dataWith(more));
  await press("Set up Auto-Week", "Generate");
  expect(the("alert", message)).toBeOnTheScreen();
  expect(app.stored().plans).toEqual([]);
});

test("a window is checked, snapped, and may end at midnight", async () => {
  const app = await openWeek(
    dataWith({ ruleSets: [rules({ availability: windows([1], "09:00", "11:00") })] }),
  );
  await press("Rules", "Add window");
  const faults = [
    ["22:00", "06:30", /split it in two at 24:00/],
    ["10", "12", /overlaps 09:00–11:00/],
    ["11:00", "10:00", /ends before it starts/],
    ["14", "14", /must end after it starts/],
    ["soon", "14", /Type a time/],
  ];
  for (const [start, end, fault] of [...faults, ["10:10 pm", "12 am"]]) {
    await type("Start", start);
    await type("End", end);
    await press("Save window");
    if (fault) sees(fault);
  }
  await press("Remove 09:00 – 11:00", "Save");
  expect(app.stored().ruleSets[0].availability).toEqual(windows([1, 2, 3, 4, 5], "22:00", "24:00"));
});

test.each([
  ["9", "5", "Read as the afternoon, it became 09:00 to 17:00."],
  ["8:30", "4:30", "Read as the afternoon, it became 08:30 to 16:30."],
  ["11", "1 am", "Split at midnight, it became 11:00 to 24:00, then 00:00 to 01:00."],
  ["11:00", "01:00", "Split at midnight, it became 11:00 to 24:00, then 00:00 to 01:00."],
  ["22", "1", "Split at midnight, it became 22:00 to 24:00, then 00:00 to 01:00."],
])("a window typed as %s to %s says how it was read", async (start, end, note) => {
  await openWeek(dataWith());
  await press("Set up Auto-Week", "Add window");
  await type("Start", start);
  await type("End", end);
  sees(note);
});

test("a second window starts clear of the first, so it saves as offered", async () => {
  const app = await openWeek(dataWith());
  await press("Set up Auto-Week", "Add window", "Save window", "Add window", "Save window", "Save");
  expect(app.stored().ruleSets[0].availability).toEqual([
    ...windows([1, 2, 3, 4, 5], "18:00", "20:00"),
    ...windows([1, 2, 3, 4, 5], "07:00", "08:00"),
  ]);
});

test("a new block size says what it does to lengths and the cap", async () => {
  const app = await openWeek(
    dataWith({
      activities: [activity("Run"), activity("Hike", { durationBlocks: 10 })],
      ruleSets: [rules({ dailyCapBlocks: 4 })],
    }),
  );
  await press("Rules");
  await tap("radio", "15 min");
  sees("Lengths stay the same, except: Hike (300 → 240 min). The daily cap will be 2 h.");
  await tap("switch", "Keep their minutes");
  sees("Every activity becomes half as long. The daily cap will be 1 h.");
  await press("Save");
  expect(app.stored()).toMatchObject({
    activities: [{ durationBlocks: 1 }, { durationBlocks: 10 }],
    ruleSets: [{ dailyCapBlocks: 4 }],
  });
});

test("closing a window with typed times asks first", async () => {
  await openWeek(fiveBlockWeek());
  await press("Rules", "Add window");
  await type("Start", "7");
  await press("Close");
  sees("Discard changes?");
});

test("a window into the small hours is split at midnight, and a snapped one says what it became", async () => {
  const app = await openWeek(dataWith());
  await press("Set up Auto-Week");
  for (const [start, end, note] of [
    ["22:00", "01:00", "Split at midnight, it became 22:00 to 24:00, then 00:00 to 01:00."],
    ["09:10", "09:50", "Widened to fit 30-minute blocks, it became 09:00 to 10:00."],
  ]) {
    await press("Add window");
    await type("Start", start);
    await type("End", end);
    sees(note);
    await press("Save window");
    sees(note);
  }
  await press("Remove 09:00 – 10:00");
  seesNo(/it became/);
  await press("Save");
  expect(app.stored().ruleSets[0].availability).toEqual([
    ...windows([1, 2, 3, 4, 5], "22:00", "24:00"),
    ...windows([2, 3, 4, 5, 6], "00:00", "01:00"),
  ]);
});

test("on a 12-hour clock, an end steps to midnight and back", async () => {
  await openWeek(dataWith(), { uses24Hours: false });
  await press("Set up Auto-Week", "Add window");
  await type("End", "11:30 PM");
  await press("End later");
  expect(screen.getByLabelText("End")).toHaveDisplayValue("12:00 AM");
  await press("End earlier");
  expect(screen.getByLabelText("End")).toHaveDisplayValue("11:30 PM");
});
