import { timesFrom } from "@/services/calendar/__tests__/world";
import { TIME_LIMIT_MS } from "@/services/calendar/timeLimit";
import { openApp, press, sees, tap, the, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { dataWith } from "@/testing/records";

async function openExport() {
  const app = await openApp(fiveBlockWeek({ settings: { ...dataWith().settings, calendarId: "101" } }));
  await tap("tab", "Week");
  await press("Export to calendar");
  return app;
}

test("the preview offers to move the blocks of moved events, says where there is no room, and keeps a copy", async () => {
  const app = await openExport();
  await press("Add to calendar", "Done");
  const [monday, tuesday, wednesday, , { id, ...friday }] = app.calendar.all();
  Object.assign(monday, timesFrom("04T20:00"));
  Object.assign(tuesday, timesFrom("05T20:00"));
  Object.assign(wednesday, timesFrom("07T18:15"));
  app.calendar.add({ ...friday, ...timesFrom("09T18:00") });

  await press("Export to calendar");
  expect(the("checkbox", /to Mon 4 Jan, 20:00, From Mon 18:00. It runs outside your windows/)).toBeChecked();
  sees("On Thu 7 Jan, 18:15 it would overlap another block.");
  sees(/^1 copy that you made will stay/);
  await tap("checkbox", /to Tue 5 Jan, 20:00/);
  expect(the("img", "2 changed")).toBeOnTheScreen();
  await press("Update calendar", "Done");

  sees("Your calendar is up to date");
  const starts = ["04T20:00", "05T18:00", "06T18:00", "07T18:00", "08T18:00"];
  expect(
    app
      .stored()
      .blocks.map(({ start }) => start.slice(8, 16))
      .sort(),
  ).toEqual(starts);
  expect(app.calendar.all().map(({ startDate }) => startDate.slice(8, 16))).toEqual([...starts, "09T18:00"]);
});

test("a call that never answers ends with a message, and its late answer after Retry doubles nothing", async () => {
  const app = await openExport();
  let answer;
  app.calendar.interfere = (name) =>
    name === "createEventAsync" && !answer && new Promise((resolve) => (answer = resolve));
  await press("Add to calendar");
  await wait(TIME_LIMIT_MS);
  sees("5 events failed: the calendar did not answer");
  await press("Retry", "Done");
  answer();
  await wait();
  sees("Your calendar is up to date");
  expect(app.calendar.all()).toHaveLength(5);
});
