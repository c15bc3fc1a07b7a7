import { openApp, press, sees, seesNo, tap, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { dataWith } from "@/testing/records";

async function openWeek() {
  const app = await openApp(fiveBlockWeek({ settings: { ...dataWith().settings, calendarId: "101" } }));
  await tap("tab", "Week");
  return app;
}

/** Fails every search that includes one calendar, on either platform. Returns the way back. */
function breakSearch({ library }, calendarId) {
  const searches = { getEventsAsync: library.getEventsAsync, listEvents: library.listEvents };
  for (const [name, search] of Object.entries(searches))
    library[name] = (ids, ...range) =>
      ids.includes(calendarId) ? Promise.reject(new Error("bad rule")) : search(ids, ...range);
  return () => Object.assign(library, searches);
}

test("an unreadable target stops the export; another calendar takes it, and the preview names the first", async () => {
  const app = await openWeek();
  breakSearch(app.calendar, "101");
  await press("Export to calendar", "Retry");
  for (const text of ["“Home” could not be read", /^Nothing was written/, /bad rule/]) sees(text);
  seesNo("Add to calendar");
  await tap("radio", /^Work/);
  for (const text of ["“Home” could not be read", /not checked for clashes/]) sees(text);
  await press("Add to calendar", "Done");
  sees("Your calendar is up to date");
  expect(app.calendar.all().map(({ calendarId }) => calendarId)).toEqual(Array(5).fill("102"));
});

test("neither Remove this week nor Delete all data claims an event that it could not see", async () => {
  const app = await openWeek();
  await press("Export to calendar", "Add to calendar", "Done");
  const [{ id, ...moved }] = app.calendar.all();
  app.calendar.events.delete(id);
  app.calendar.add({ ...moved, calendarId: "102" });
  const enforceInvariants = breakSearch(app.calendar, "102");

  await press("Export to calendar", "Remove this week from the calendar", "Remove");
  for (const text of ["“Work” could not be read", "1 earlier event could not be found"]) sees(text);
  seesNo("This week is out of your calendar");
  await press("Close");
  sees("Your calendar is out of date");

  await tap("tab", "Settings");
  await press("Delete all data");
  await type("Type DELETE to confirm", "DELETE");
  await tap("switch", /remove this app's calendar events/);
  await press("Delete all data");
  sees(/“Work” could not be read\), so your data was kept/);
  enforceInvariants();
  await press("Delete all data");
  expect([app.calendar.all(), app.stored().blocks]).toEqual([[], []]);
});
