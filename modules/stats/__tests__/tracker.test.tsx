import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, DAY, MINUTE, NOW, spins } from "@/testing/records";

const ranOn = (daysAgo) => daysAgo.map((ago) => completion("run", NOW - ago * DAY));
const twiceAWeek = [activity("Run", { required: true, minPerWeek: 2 })];
const streakIs = (days) => expect(screen.getByLabelText(`Current streak: ${days}`)).toBeOnTheScreen();

async function openStats(more, options) {
  const app = await openApp(dataWith(more), options);
  await tap("tab", "Stats");
  return app;
}

test("on Monday morning last week is one step away, with its targets", async () => {
  await openStats({ activities: twiceAWeek, completions: ranOn([1, 4, 9]) });
  sees("0 completions · the week before: 2");
  expect(the("button", "Next period")).toBeDisabled();
  expect(the("button", "Run, 0 of 2")).toBeOnTheScreen();
  await press("Previous period");
  for (const text of [
    "28 Dec – 3 Jan",
    "2 completions · 1 h · the week before: 1",
    "2 times · 1 h",
    "Time by activity",
  ])
    sees(text);
  expect(the("button", "Run, 2 of 2, Thursday, Sunday")).toBeOnTheScreen();
  await tap("radio", "Month");
  await press("Previous period");
  sees("December 2026");
});

test("an activity's page counts its weeks, and a day there logs, edits and deletes", async () => {
  await openStats({ activities: twiceAWeek, completions: ranOn([1, 8, 9]) });
  await press("Run, 0 of 2");
  for (const text of ["Yesterday", "3 times", "1 h 30 min", "0 weeks"]) sees(text);
  await press("5 January");
  sees("That day has not come yet");
  await press("2 January", "Log it");
  sees("2 weeks");
  await press("2 January, done 1 time", /30 min · Manual/);
  await enter("Minutes", "90");
  sees("3 h");
  await press("3 January, done 1 time", /Spin$/, "Delete");
  sees("2 Jan 2027");
});

test.each([
  ["Stats", [/^Run, 1 time/]],
  ["Stats", [/^Run, 4 Jan/, "See its history"]],
  ["Activities", ["Options for Run", "History"]],
])("the page opens from %s: %s", async (tab, buttons) => {
  await openStats({ completions: ranOn([0]) });
  await tap("tab", tab);
  await press(...buttons);
  sees("Last done");
});

test("an insight changes nothing until its offer is taken", async () => {
  const app = await openStats({
    completions: ranOn([0]),
    spinEvents: spins("read", Array(10).fill("respun")),
  });
  sees("You turned down Read 10 of the last 10 times.");
  await press("Lower its weight", "Archive");
  expect(app.stored().activities[1]).toMatchObject({ weight: 2, archived: true });
  seesNo(/turned down/);
});

test("rest weekdays, and a day off that is set afterwards, mend a streak", async () => {
  await openStats({ completions: ranOn([0, 3, 5]) });
  streakIs("1 day");
  await tap("tab", "Settings");
  for (const day of ["Saturday", "Sunday"]) await tap("checkbox", day);
  await press(/^Days off/, "Previous month", "31 December", "Close");
  await tap("tab", "Stats");
  streakIs("3 days");
  await press(/^Run, 1 time/);
  expect(the("button", "2 January, rest day")).toBeOnTheScreen();
});

test("until the day ends at 02:00, a Done, its limit and the flame belong to the day before", async () => {
  const app = await openApp(dataWith({ activities: [activity("Run", { dailyLimit: 1 })] }), {
    now: "2027-01-05T01:59:00Z",
  });
  await tap("tab", "Settings");
  await press("Increase my day ends at", "Increase my day ends at");
  await tap("tab", "Spin");
  await press("Done");
  sees("All done for today");
  expect(app.stored().completions[0].day).toBe("2027-01-04");
  await wait(2 * MINUTE);
  seesNo("All done for today");
  expect(screen.getByLabelText("1-day streak")).toBeOnTheScreen();
});

test("deleted activities do not top the list, and the history is filtered by typing", async () => {
  const gone = ["a", "b", "c", "a", "b", "c"].map((id) => completion(id, NOW));
  await openStats({ completions: [...gone, ...ranOn([0]), completion("read", NOW)] });
  seesNo(/^6 times/);
  await type("Search the history", "ru");
  expect(screen.getAllByLabelText(/^Delete completion/)).toEqual([the("button", /^Delete completion: Run/)]);
});

test("deleting the completion of a deleted activity's future block takes the block away", async () => {
  const app = await openApp(fiveBlockWeek({ activities: [activity("Run")] }));
  await tap("tab", "Week");
  await press(/Friday 18:00/, "Mark done");
  await tap("tab", "Activities");
  await press("Options for Run", "Delete");
  await tap("tab", "Stats");
  await press(/^Delete completion/);
  expect(app.stored().blocks).toEqual([]);
});

test("nearly two years of bars show months, years and a scale", async () => {
  await openStats({ completions: ranOn(Array.from({ length: 240 }, (_, index) => 3 * index)) });
  await tap("radio", "All");
  expect(screen.getByLabelText(/^January 2025: /)).toHaveTextContent(
    /^51015Jan2025AprJulOctJan2026AprJulOctJan2027$/,
  );
});
