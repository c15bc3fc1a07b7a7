import { screen } from "@testing-library/react-native";
import { openApp, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, dataWith, rules, windows } from "@/testing/records";

async function openWeek(...args) {
  const app = await openApp(...args);
  await tap("tab", "Week");
  return app;
}

test.each([
  [{ pools: [], activities: [] }, /no pool to plan from/],
  [{ activities: [] }, /no activities to plan/],
  [{}, /no window to plan in/],
])("Generate says what is missing: %j", async (more, message) => {
  const app = await openWeek(dataWith(more));
  await press("Set up Auto-Week", "Generate");
  expect(the("alert", message)).toBeOnTheScreen();
  expect(app.stored().plans).toEqual([]);
});

test("a window is checked, snapped, and may end at midnight", async () => {
  const app = await openWeek(
    dataWith({ ruleSets: [rules({ availability: windows([1], "09:00", "11:00") })] }),
  );
  await press("Rules", "Add window");
  const faults = [
    ["22:00", "01:00", /split it in two at 24:00/],
    ["10", "12", /overlaps 09:00–11:00/],
    ["14", "14", /must end after it starts/],
    ["soon", "14", /Type a time/],
  ];
  for (const [start, end, fault] of [...faults, ["10:10 pm", "12 am"]]) {
    await type("Start", start);
    await type("End", end);
    await press("Save window");
    if (fault) sees(fault);
  }
  await press("Remove 09:00 – 11:00", "Save");
  expect(app.stored().ruleSets[0].availability).toEqual(windows([1, 2, 3, 4, 5], "22:00", "24:00"));
});

test("a new block size says what it does to lengths and the cap", async () => {
  const app = await openWeek(
    dataWith({
      activities: [activity("Run"), activity("Hike", { durationBlocks: 10 })],
      ruleSets: [rules({ dailyCapBlocks: 4 })],
    }),
  );
  await press("Rules");
  await tap("radio", "15 min");
  sees("Lengths stay the same, except: Hike (300 → 240 min). The daily cap will be 2 h.");
  await tap("switch", "Keep their minutes");
  sees("Every activity becomes half as long. The daily cap will be 1 h.");
  await press("Save");
  expect(app.stored()).toMatchObject({
    activities: [{ durationBlocks: 1 }, { durationBlocks: 10 }],
    ruleSets: [{ dailyCapBlocks: 4 }],
  });
});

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

test("closing a window with typed times asks first", async () => {
  await openWeek(fiveBlockWeek());
  await press("Rules", "Add window");
  await type("Start", "7");
  await press("Close");
  sees("Discard changes?");
});
