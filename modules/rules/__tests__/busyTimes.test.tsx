import { openApp, press, sees, tap, the, wait } from "@/testing/phone";
import { dataWith, rules, windows } from "@/testing/records";

/** Mondays are free from 9 to 10, but for a meeting at 9:10 this week and the next. */
async function openRules(options = {}) {
  const ruleSets = [rules({ availability: windows([1], "09:00", "10:00") })];
  const app = await openApp(dataWith({ ruleSets, device: { keepClear: true } }), options);
  await app.calendar.library.requestCalendarPermissionsAsync();
  for (const day of ["2027-01-04", "2027-01-11"])
    app.calendar.add({ title: "Stand-up", startDate: `${day}T09:10:00Z`, endDate: `${day}T09:20:00Z` });
  await tap("tab", "Week");
  await press("Rules");
  return { ...app, starts: () => app.stored().blocks.map(({ start }) => start.slice(5, 16)) };
}

test.each([
  ["2027-01-04T08:00Z", "01-04T09:30"],
  ["2027-01-06T08:00Z", "01-11T09:30"],
])("Generate at %s keeps clear of the meeting", async (now, start) => {
  const app = await openRules({ now });
  await press("Generate");
  expect(app.starts()).toEqual([start]);
});

test("Generate still plans when the calendar cannot be read", async () => {
  const app = await openRules();
  app.calendar.granted = false;
  await press("Generate");
  expect(app.starts()).toEqual(["01-04T09:00", "01-04T09:30"]);
  expect(the("button", "Accept")).toBeEnabled();
});

test("a slow calendar does not pull back someone who has left the rules", async () => {
  const app = await openRules();
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  app.calendar.interfere = () => answered;
  await press("Generate");
  sees("Planning…");
  await press("Back");
  await tap("tab", "Spin");
  answer();
  await wait();
  expect(app.starts()).toEqual(["01-04T09:30"]);
  expect(the("button", "Pull the lever")).toBeOnTheScreen();
});
