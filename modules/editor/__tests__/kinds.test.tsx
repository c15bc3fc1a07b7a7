import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap, the, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, DAY, NOW } from "@/testing/records";

const FRIDAY = NOW + 4 * DAY;

async function editRun(more) {
  const app = await openApp(dataWith({ activities: [activity("Run", more)] }));
  await tap("tab", "Activities");
  await press(/^Run,/);
  return () => app.stored().activities[0];
}

test("a five-minute errand is due, crossed off by its Done, and brought back from its pool's page", async () => {
  const app = await openApp(dataWith({ activities: [] }));
  await tap("tab", "Activities");
  await press("Add activity");
  await type("Name", "Parcel");
  for (const choice of ["5 min", "Once", "Another day"]) await tap("radio", choice);
  await press("8 January", "Save");
  expect(the("button", "Parcel, Once · 5 min, due Friday")).toBeOnTheScreen();

  await app.restart(FRIDAY + DAY);
  await press("Edit pools", /^Evening,/);
  sees("overdue");
  await press("Spin this pool", "Done", "Undo", "Start");
  sees(/of 5 min/);
  await press("Done");
  sees("All done for today");
  await press("Add activities", "Crossed off · 1", "Bring back Parcel");
  expect(the("button", "Parcel, Once · 5 min, 100% chance")).toBeOnTheScreen();
});

test("an activity that is shorter than its block is told what it takes in a plan", async () => {
  await editRun();
  seesNo(/in a plan/);
  await tap("radio", "5 min");
  sees(/30 min in a plan$/);
});

test("the pool's page says why each kind is off the wheel, and when it is back", async () => {
  const activities = [
    activity("Mop", { everyDays: 3 }),
    activity("Bins", { weekdays: [2] }),
    activity("Run", { maxPerWeek: 2 }),
  ];
  const completions = [completion("mop", FRIDAY), completion("run", NOW), completion("run", NOW + DAY)];
  const app = await openApp(dataWith({ activities, completions }), { now: FRIDAY });
  await press("Add activities");
  for (const text of [
    "Every 3 days · back on Monday",
    "Tuesdays only · back on Tuesday",
    "2 of 2 this week · back on Monday",
  ])
    sees(text);
  await app.restart(FRIDAY + 3 * DAY);
  expect(screen.getByLabelText("Evening wheel, 2 activities")).toBeOnTheScreen();
});

test("a new kind takes the place of the old, and weekdays cannot be none", async () => {
  const stored = await editRun({ once: true, dueDay: "2027-02-01" });
  await tap("radio", "Some weekdays");
  await tap("checkbox", "Monday");
  await press("Save");
  sees("Choose at least one weekday");
  await tap("radio", "Every few days");
  await press("Increase days between", "Other length");
  await enter("Minutes", "70");
  await press("Save");
  expect(stored()).toEqual(
    activity("Run", { everyDays: 4, minutes: 70, durationBlocks: 3, updatedAt: expect.any(String) }),
  );
});

test("the minimum outlives Required being switched off, and the maximum never lies below it", async () => {
  const stored = await editRun({ required: true, minPerWeek: 4 });
  for (let times = 0; times < 2; times++) await tap("switch", "Required");
  await press("Increase maximum per week", "Increase minimum per week", "Save");
  expect(stored()).toMatchObject({ minPerWeek: 5, maxPerWeek: 5 });
});

test("archiving takes an activity's future blocks out of the week", async () => {
  await openApp(fiveBlockWeek({ activities: [activity("Run")] }), { now: NOW + DAY });
  await tap("tab", "Activities");
  await press("Options for Run", "Archive");
  await tap("tab", "Week");
  expect(screen.getAllByTestId("block")).toHaveLength(1);
  seesNo(/missing/);
});
