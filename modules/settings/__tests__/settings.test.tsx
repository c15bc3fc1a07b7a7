import { makeBackup } from "@/testing/makeBackup.mjs";
import { enter, openApp, press, sees, seesNo, tap, the, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { completion, dataWith, NOW } from "@/testing/records";

test("an import says what the file holds and what Replace would discard, and Merge keeps both", async () => {
  const app = await openApp(dataWith());
  await app.importFile(makeBackup({ activities: 4, weeks: 0 }));
  sees("The file holds 4 activities, 4 categories, 4 pools, 1 rule set.");
  sees(/discards what is here: 3 activities, 1 pool\./);
  sees("It adds 3 activities, 4 categories, 3 pools, 1 rule set.");
  sees("It joins with yours: the activity Guitar; the pool Evening.");
  await press("Merge");
  expect([app.stored().activities.length, app.stored().pools.length]).toEqual([6, 4]);
});

test.each(["Merge", "Replace"])("%s can be undone", async (button) => {
  const data = fiveBlockWeek();
  const app = await openApp(data);
  await app.importFile(makeBackup({ activities: 4, weeks: 2 }));
  await press(button);
  sees("Backup imported");
  await press("Undo");
  expect(app.stored()).toEqual(data);
});

test("after Delete all data, every tab starts afresh", async () => {
  await openApp(dataWith({ completions: [completion("run", NOW)] }));
  await press("Edit pools", /^Evening,/);
  await tap("tab", "Stats");
  await press("Source filter: Any");
  await tap("radio", "Spin");
  await tap("tab", "Settings");
  await press("Delete all data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete all data");
  for (const text of ["All data deleted", "Backstage"]) sees(text);
  await tap("tab", "Activities");
  await press("Type in a few");
  await enter("Quick add", "Nap");
  await press("Spin this pool", "Done");
  await tap("tab", "Stats");
  expect(the("button", /^Delete completion: Nap/)).toBeOnTheScreen();
});

test("a share sheet that fails is reported", async () => {
  const app = await openApp(dataWith());
  app.files.share.mockRejectedValue(new Error("no space left"));
  await tap("tab", "Settings");
  await press("Export JSON");
  sees("The backup could not be exported: no space left");
});

test("opting out empties the analytics queue and stops it, and haptics can be switched off", async () => {
  const app = await openApp(dataWith());
  await tap("tab", "Settings");
  await press("Export JSON");
  expect(app.analytics.queued()).toEqual(["backup_exported"]);
  for (const name of ["Analytics", "Haptics"]) await tap("switch", name);
  app.feedback.vibrate.mockClear();
  await press("Export JSON");
  expect(app.analytics.queued()).toEqual([]);
  expect(app.feedback.vibrate).not.toHaveBeenCalled();
});

test("Delete all data needs DELETE, can take our events along, and leaves only the opt-out", async () => {
  const blank = dataWith({ pools: [], activities: [] });
  const device = { timer: { activityId: "run", source: "spin", targetMinutes: 30, bankedMs: 0 } };
  const app = await openApp(
    fiveBlockWeek({
      device,
      settings: { ...blank.settings, analyticsOn: false, soundOn: false, calendarId: "101" },
    }),
  );
  await tap("tab", "Week");
  await press("Export to calendar", "Add to calendar", "Done", /Monday 18:00/, "Skip");
  await tap("tab", "Settings");
  await press("Delete all data", "Export a backup first");
  expect(JSON.parse(app.lastShared().text).blocks).toHaveLength(5);
  await type("Type DELETE to confirm", "delete");
  expect(the("button", "Delete all data")).toBeDisabled();
  await type("Type DELETE to confirm", "DELETE");
  await tap("switch", /remove this app's calendar events/);

  app.calendar.granted = false;
  await press("Delete all data");
  sees(/calendar access is off\), so your data was kept/);
  app.calendar.granted = true;
  await press("Delete all data");
  expect(app.stored()).toEqual({ ...blank, settings: { ...blank.settings, analyticsOn: false } });
  expect(app.calendar.all()).toEqual([]);
  expect(app.files.clearCache).toHaveBeenCalled();
  seesNo("Undo");
});
