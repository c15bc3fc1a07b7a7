import { screen } from "@testing-library/react-native";
import { openApp, press, sees, seesNo, the, wait } from "@/testing/phone";
import { activity, completion, dataWith, DAY, MONDAY, NOW } from "@/testing/records";

const picksOf = (app) => app.stored().spinEvents.map(({ activityId }) => activityId);

async function openStill(data) {
  const app = await openApp(data);
  await app.setReduceMotion(true);
  return app;
}

test("Not today sits the pick out until the day ends, and spins again while two are left", async () => {
  const app = await openStill(dataWith());
  await press("Pull the lever", "Not today");
  sees("2 on the wheel · 1 is sitting out");
  sees("30 min · 50% chance");
  await press("Not today");
  expect(screen.queryByTestId("result-card")).toBeNull();
  sees("2 are sitting out.");
  expect(app.stored().device.sittingOut.activityIds).toEqual(picksOf(app));
  expect(app.stored().spinEvents.map(({ outcome }) => outcome)).toEqual(["respun", "dismissed"]);
  await app.restart(NOW + DAY);
  sees("3 on the wheel");
});

test("Not today can be undone while the wheel still turns", async () => {
  await openApp(dataWith());
  await press("Pull the lever");
  await wait(4000);
  await press("Not today", "Undo");
  await wait(4000);
  await press("Close");
  sees("3 on the wheel");
});

test("with two left, a respin that leaves out the refusal offers the other one, and tells no chance", async () => {
  const activities = [activity("Guitar", { weight: 5 }), activity("Read", { weight: 1 })];
  const app = await openStill(dataWith({ activities, device: { respinSkipsDeclined: true } }));
  await press("Pull the lever");
  sees(/% chance/);
  await press(...Array(5).fill("Respin"));
  expect(picksOf(app).join(" ")).toMatch(/^(read )?guitar read guitar read guitar( read)?$/);
  sees("30 min · the other one");
  seesNo(/% chance/);
});

test("a finished pool says so, with what comes back when, above the way to add more", async () => {
  const activities = ["Guitar", "Read"].map((name) => activity(name, { dailyLimit: 1 }));
  await openApp(dataWith({ activities, completions: [completion("guitar", NOW)] }));
  seesNo("All done for today");
  await press("Done");
  expect(the("heading", "All done for today")).toBeOnTheScreen();
  sees("Guitar and Read are back tomorrow.");
  sees("Add activities to spin");
  await press("Add activities");
  expect(screen.getByLabelText("Quick add")).toBeOnTheScreen();
});

test.each([
  ["an activity that was then archived", "letter", sees],
  ["an activity that then sat out", "run", sees],
  ["another pool's activity", "maths", seesNo],
])("whether an empty wheel is all done, after a Done on %s", async (_, doneId, check) => {
  await openApp(
    dataWith({
      activities: [
        activity("Run"),
        activity("Letter", { archived: true }),
        activity("Maths", { poolIds: [] }),
      ],
      completions: [completion(doneId, NOW)],
      device: { sittingOut: { day: MONDAY, activityIds: ["run"] } },
    }),
  );
  sees("Add activities to spin");
  check("All done for today");
  check("Run is back tomorrow.");
});

test("the card says when an errand is due, before it is turned down", async () => {
  const errands = ["Tax", "Parcel"].map((name) => activity(name, { once: true, dueDay: MONDAY }));
  await openStill(dataWith({ activities: errands }));
  await press("Pull the lever");
  sees("30 min · due today · 50% chance");
});
