import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap, the, type } from "@/testing/phone";
import { activity, completion, dataWith, DAY, NOW, pool, rules } from "@/testing/records";

const twoPools = (more) => dataWith({ pools: [pool("Evening"), pool("Study", 1)], ...more });
const membershipsOf = (app) => app.stored().activities.map(({ poolIds }) => poolIds.join());

test("pools are created, renamed and reordered, in one order everywhere", async () => {
  await openApp(twoPools({ completions: [completion("run", NOW), completion("run", NOW - DAY)] }));
  await press("Edit pools");
  expect(the("button", "Evening, 3 of 3 can spin, 1 done this week")).toBeOnTheScreen();
  await press("New pool");
  await enter("Pool name", "study ");
  sees("There is already a pool named “Study”");
  await enter("Pool name", "Chores");
  await press("Options for Chores", "Move earlier", "Options for Study", "Rename");
  await enter("Pool name", "STUDY");
  await tap("tab", "Spin");
  expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel.split(",")[0])).toEqual([
    "Evening",
    "Chores",
    "STUDY",
  ]);
});

test("deleting a pool offers its activities another, leaves no reference, and can be undone", async () => {
  const data = twoPools({ ruleSets: [rules()], device: { poolId: "evening" } });
  const app = await openApp(data);
  await press("Edit pools", "Options for Evening", "Delete pool");
  sees(/3 activities would be in no pool/);
  await tap("checkbox", "Study");
  await press("Delete pool");
  expect([membershipsOf(app), app.stored().ruleSets[0].poolIds, app.stored().device]).toEqual([
    ["study", "study", "study"],
    ["study"],
    {},
  ]);
  await press("Undo");
  expect(app.stored()).toEqual(data);
});

test("quick add takes one name after another, and the pool can be spun", async () => {
  await openApp(twoPools());
  await press("Edit pools", /^Study,/);
  for (const name of ["Maths", "read", "maths"]) await enter("Quick add", name);
  sees("“Maths” is in this pool already");
  expect(screen.getAllByText("50%")).toHaveLength(2);
  await press("Spin this pool");
  expect(the("radio", "Study, 2 on the wheel")).toBeChecked();
});

test.each([
  [["Move to another pool", "Study"], { poolIds: ["study"] }],
  [["Add to another pool", "Study"], { poolIds: ["evening", "study"] }],
  [["Remove from this pool"], { poolIds: [] }],
  [["Archive"], { archived: true }],
])("many selected: %j", async (buttons, result) => {
  const app = await openApp(twoPools());
  await press("Edit pools", /^Evening,/, "Select", "All");
  await tap("checkbox", "Read");
  await press("Continue with 2 activities", ...buttons);
  expect(app.stored().activities).toMatchObject([result, activity("Read"), result]);
});

test("existing activities join from a checklist, and those in no pool are sorted from the notice", async () => {
  const app = await openApp(
    twoPools({ activities: ["Nap", "Tea"].map((name) => activity(name, { poolIds: [] })) }),
  );
  await press("Edit pools", /^Study,/, "Add existing");
  await type("Search", "na");
  await press("All", "Add 1 activity", "Back", /1 activity is in no pool/, "All", /^Continue/, "Evening");
  expect(membershipsOf(app)).toEqual(["study", "evening"]);
  seesNo(/in no pool/);
});

test("a search says when no pool matches, and does not hide a new one", async () => {
  await openApp(twoPools());
  await press("Edit pools", "Search");
  await type("Search pools", "zzz");
  sees("No pool matches that.");
  await press("New pool");
  await enter("Pool name", "Garden");
  expect(the("button", /^Garden,/)).toBeOnTheScreen();
});

test("a name that is typed but not entered is not lost to Back, and goes on the wheel", async () => {
  await openApp(twoPools());
  await press("Edit pools", /^Evening,/);
  await type("Quick add", "Nap");
  await press("Back", "Keep editing", "Spin this pool");
  sees("4 on the wheel");
});

test("of 200 pools only those near the screen are drawn, and a search finds the last", async () => {
  await openApp(
    dataWith({ pools: Array.from({ length: 200 }, (_, at) => pool(at ? `Pool ${at}` : "Evening", at)) }),
  );
  await tap("tab", "Activities");
  await press("Pools");
  expect(screen.getAllByText(/can spin$/).length).toBeLessThan(100);
  await press("Search");
  await type("Search pools", "199");
  expect(the("button", /^Pool 199,/)).toBeOnTheScreen();
});
