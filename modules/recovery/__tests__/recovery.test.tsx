import * as streaks from "@/services/history/streaks";
import { NewerFormatError } from "@/services/storage/store";
import { openApp, press, sees, seesNo, tap } from "@/testing/phone";
import { activity, dataWith } from "@/testing/records";
import { createMapStore } from "@/testing/standIns/mapStore";

test("a failed write is shown, keeps the change in memory, and Retry saves it", async () => {
  const app = await openApp(dataWith({ activities: [activity("Run", { dailyLimit: 1 })] }));
  app.store.fault = new Error("the disk is full");
  await press("Done");
  for (const text of ["Your changes are not saved yet", "The disk is full", "1 is done for today."])
    sees(text);
  app.store.fault = undefined;
  await press("Retry");
  seesNo("Your changes are not saved yet");
  expect(app.stored().completions).toHaveLength(1);
});

test("a failed read can be retried, and data of a newer format cannot be erased", async () => {
  const store = Object.assign(createMapStore(dataWith()), { fault: new NewerFormatError() });
  await openApp(undefined, { store });
  sees(/saved by a newer version/);
  seesNo("Start again");
  seesNo("Repair");
  store.fault = undefined;
  await press("Retry");
  sees("3 on the wheel");
});

test("garbled data can be saved to a file, and is erased only after a question", async () => {
  const data = dataWith({ activities: [activity("Run", { weight: "heavy" })] });
  const app = await openApp(data);
  sees(/activities is damaged: weight must be a number/);
  await press("Save the raw data to a file", "Start again");
  expect([app.lastShared().text, app.stored()]).toEqual([expect.stringContaining("heavy"), data]);
  await press("Erase and start again");
  sees("Add activities to spin");
});

test("a screen that crashes leaves the data alone", async () => {
  const app = await openApp(dataWith());
  const broken = jest.spyOn(streaks, "bestStreak").mockImplementation(() => {
    throw new Error("a loose screw");
  });
  await tap("tab", "Stats");
  sees(/This screen failed: a loose screw/);
  broken.mockRestore();
  await press("Export JSON", "Try again");
  sees("3 on the wheel");
  expect([app.stored(), JSON.parse(app.lastShared().text).activities]).toEqual([
    dataWith({ device: { lastExportedOn: "2027-01-04" } }),
    dataWith().activities,
  ]);
  // React has logged the crash.
  jest.clearAllMocks();
});
