import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openApp, press, sees, tap, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith, MINUTE, NOW, pool, rules } from "@/testing/records";

async function startTimer() {
  const app = await openApp(dataWith({ activities: [activity("Read")] }));
  await press("Start");
  return app;
}

async function reopenAfter(app, minutes) {
  await app.restart(NOW + minutes * MINUTE + 500);
  await press(/^Focus timer: Read/);
}

test("the timer survives a kill, pauses, counts on, and records the minutes spent", async () => {
  const app = await startTimer();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await reopenAfter(app, 20);
  sees("10:00");
  await press("Pause");
  await reopenAfter(app, 60);
  await press("Resume");
  await reopenAfter(app, 75);
  sees(/^\+5:0\d$/);
  await press("Done");
  expect(app.stored()).toMatchObject({ completions: [{ activityId: "read", minutes: 35 }] });
  expect(app.stored().device).toEqual({});
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(activateKeepAwakeAsync.mock.calls.length);
});

test("a forgotten timer asks what to record", async () => {
  const app = await startTimer();
  await reopenAfter(app, 600);
  await press("Done");
  sees("It ran for 10 h, and you planned 30 min.");
  await press("Record 30 min");
  expect(app.stored().completions).toMatchObject([{ minutes: 30 }]);
});

test("the pill ticks on other tabs, and stopping at once records nothing", async () => {
  const app = await startTimer();
  await press("Back");
  await tap("tab", "Stats");
  await wait(3000);
  sees("29:57");
  await press(/^Focus timer: Read/, "Stop for now");
  expect([app.stored().completions, app.stored().device]).toEqual([[], {}]);
});

test.each([
  ["Stop for now", [/^Focus timer/, "Stop for now", "Record 40 min"]],
  ["starting another", ["Start", "Record it and start", "Back"]],
])("an errand that is left by %s has its time recorded, and is still to do", async (_, presses) => {
  const tax = activity("Tax", { once: true, dueDay: "2027-01-08", poolIds: ["errands"] });
  const timer = { activityId: "tax", source: "spin", targetMinutes: 120, bankedMs: 40 * MINUTE };
  const data = fiveBlockWeek({
    pools: [pool("Evening"), pool("Errands", 1)],
    activities: [tax, activity("Read")],
    ruleSets: [rules({ poolIds: ["errands"] })],
    device: { timer },
  });
  const app = await openApp(data);
  await press(...presses);
  expect(app.stored()).toMatchObject({
    completions: [{ activityId: "tax", minutes: 40 }],
    activities: [{ archived: false, dueDay: "2027-01-08" }, {}],
    blocks: [{ activityId: "tax", status: "planned" }],
  });
  sees("Recorded: Tax, 40 min");
});

test("a timer forgotten overnight counts for the day that it was started", async () => {
  const app = await startTimer();
  await reopenAfter(app, 24 * 60);
  await press("Pause", "Done", "Record 30 min");
  expect(app.stored().completions).toMatchObject([{ completedAt: "2027-01-04T08:30:00.050Z" }]);
});

test("a double tap neither pauses a timer that it starts nor undoes its Done", async () => {
  const app = await startTimer();
  await tap("button", "Pause", { inPlace: true });
  sees("of 30 min · ends at 08:30");
  await press("Done");
  await tap("button", "Undo", { inPlace: true });
  expect(app.stored().completions).toHaveLength(1);
});

test("Done outside the timer ends it, so the activity counts once", async () => {
  const app = await startTimer();
  await press("Back", "Done");
  expect([app.stored().completions.length, app.stored().device]).toEqual([1, {}]);
});

test("the bell rings on any tab", async () => {
  const app = await startTimer();
  await app.restart(NOW + 30 * MINUTE - 2000);
  expect(app.feedback.play).not.toHaveBeenCalled();
  await wait(3000);
  expect(app.feedback.play.mock.calls).toEqual([["bell"]]);
});
