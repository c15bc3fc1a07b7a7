import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openApp, press, sees, tap, wait } from "@/testing/phone";
import { activity, dataWith, MINUTE, NOW } from "@/testing/records";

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
  sees("20 min gone of 30 min");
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

test("the pill ticks on other tabs, and giving up records nothing", async () => {
  const app = await startTimer();
  await press("Back");
  await tap("tab", "Stats");
  await wait(3000);
  sees("29:57");
  await press("Focus timer: Read", "Give up");
  expect([app.stored().completions, app.stored().device]).toEqual([[], {}]);
});
