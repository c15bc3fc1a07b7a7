import { screen } from "@testing-library/react-native";
import { openApp, press, sees, seesNo, tap, the, wait } from "@/testing/phone";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, dataWith, rules, windows } from "@/testing/records";

async function openWeek(...args) {
  const app = await openApp(...args);
  await tap("tab", "Week");
  return app;
}

test("regenerating asks first, leaves the plan until Accept, and keeps what is done", async () => {
  const app = await openWeek(fiveBlockWeek(), { uses24Hours: false });
  const statuses = () => app.stored().plans.map(({ status }) => status);
  await press(/Monday 6:00 PM – 6:30 PM, planned/, "Mark done", "Regenerate");
  sees("Regenerate this week?");
  await press("Regenerate", "Regenerate");
  expect(statuses()).toEqual(["accepted", "draft"]);
  await tap("radio", "Next week");
  sees("11 – 17 Jan");
  await press("Previous week", /A preview is waiting/);
  await tap("radio", "This week");
  await press("Accept");
  expect(statuses()).toEqual(["archived", "accepted"]);
  await press(/Monday .*, done/, "Mark not done");
  expect(app.stored().completions).toEqual([]);
});

test("the banner stays true after a skip, a swap and a delete", async () => {
  await openWeek(
    fiveBlockWeek({ activities: [activity("Run", { required: true, minPerWeek: 5 }), activity("Read")] }),
  );
  seesNo(/missing/);
  await press(/Run, Monday/, "Skip", /Run, Tuesday/, "Swap", "Close");
  sees("Run: 2 missing");
  await press(/Run, Monday/, "Unskip");
  sees("Run: 1 missing");
  await tap("tab", "Activities");
  await press("Options for Run", "Delete");
  await tap("tab", "Week");
  seesNo(/missing/);
  await press(/Read, Tuesday/, "Swap");
  sees("This plan's pools have no other activity");
});

test("the tab opens on the next accepted plan, steps through weeks, and lists a day", async () => {
  await openWeek(planned(dataWith({ ruleSets: [rules()] }), "2027-01-18"));
  expect(screen.getAllByTestId("block")).toHaveLength(20);
  await press("Tue 19 January");
  sees("10:30 – 11:00 · planned");
  await press("Previous week");
  sees("No plan for this week");
  await press("Set up Auto-Week", "Generate");
  sees("11 – 17 Jan");
  await press("Discard preview");
  sees("No plan for this week");
});

test("a change of time zone shifts what is shown, and not what is stored", async () => {
  const data = fiveBlockWeek();
  const app = await openWeek(data);
  setTimeZone("Asia/Tokyo");
  await app.switchTo("active");
  await wait(500);
  expect(the("button", /Saturday 03:00 – 03:30/)).toHaveStyle({ start: `${500 / 7}%` });
  expect(app.stored()).toMatchObject({ blocks: data.blocks, settings: { timezone: "Asia/Tokyo" } });
});

test("a plan made from the rules says that it replaces the accepted one, and that can be undone", async () => {
  const data = fiveBlockWeek();
  const app = await openWeek(data);
  await press("Rules", "Generate");
  sees(/^Replace the accepted plan\?/);
  await press("Accept", "Undo");
  expect(app.stored().plans).toMatchObject([data.plans[0], { status: "draft" }]);
});

test("an empty preview cannot take the place of a plan", async () => {
  await openWeek(fiveBlockWeek(), { now: "2027-01-09T08:00:00Z" });
  await press("Rules", "Generate");
  expect(the("button", "Accept")).toBeDisabled();
});

test("a preview accepted days later leaves out the days between, and a new week takes the screen", async () => {
  const app = await openWeek(dataWith({ ruleSets: [rules()] }));
  async function resumeOn(day) {
    jest.setSystemTime(new Date(day));
    await app.switchTo("active");
  }
  await press("Generate");
  await resumeOn("2027-01-07");
  await press("Accept");
  expect(app.stored().blocks[0].start).toBe("2027-01-07T09:00:00.000Z");
  await resumeOn("2027-01-11");
  sees("11 – 17 Jan");
});

test("a block ticked on a later day counts for its own, and any other for now", async () => {
  const app = await openWeek(fiveBlockWeek(), { now: "2027-01-05T07:00:00Z" });
  await press(/Monday 18:00/, "Mark done", /Friday 18:00/, "Mark done");
  expect(app.stored().completions.map(({ completedAt }) => completedAt.slice(0, 16))).toEqual([
    "2027-01-04T18:00",
    "2027-01-05T07:00",
  ]);
});

test("a week that a plan only reaches into after a change of week start can be planned", async () => {
  await openWeek(fiveBlockWeek());
  await press("Rules");
  await tap("radio", "Sun");
  await press("Save", "Next week", "Generate");
  sees("10 – 16 Jan");
});
