import { screen } from "@testing-library/react-native";
import { generateDraft } from "@/services/planner/generate";
import { press, sees, seesNo, tap, the, wait } from "@/testing/phone";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, at, dataWith, MONDAY, plain, rules, windows } from "@/testing/records";
import { openWeek, shownBlocks } from "@/testing/week";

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

test("an errand that has no block is named with its due day, and not with a count", async () => {
  const errand = (name, dueDay) => activity(name, { once: true, dueDay, durationBlocks: 2 });
  await openWeek(
    fiveBlockWeek({
      activities: [errand("Tax", "2027-01-01"), errand("Parcel", "2027-01-08"), activity("Read")],
    }),
  );
  sees("Tax: overdue, and not planned");
  sees("Parcel: due Friday, and not planned");
});

test("the tab opens on the next accepted plan, steps through weeks, and opens a day", async () => {
  await openWeek(planned(dataWith({ ruleSets: [rules()] }), "2027-01-18"));
  expect(screen.getAllByTestId("block")).toHaveLength(20);
  await press("Tue 19 January");
  expect(screen.getAllByTestId("block")).toHaveLength(4);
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
  expect(app.stored().plans).toMatchObject([plain(data.plans[0]), { status: "draft" }]);
});

test("an empty preview cannot take the place of a plan", async () => {
  await openWeek(fiveBlockWeek(), { now: "2027-01-09T08:00:00Z" });
  await press("Rules", "Generate");
  expect(the("button", "Accept")).toBeDisabled();
  sees("This week's windows have all passed.");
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

test("the lack of a window is said on this tab alone, until there is one", async () => {
  await openWeek(dataWith({ ruleSets: [rules({ availability: [] })] }));
  await press("Generate");
  sees(/^There is no window to plan in/);
  await tap("tab", "Spin");
  seesNo(/no window/);
  await tap("tab", "Week");
  await press("Rules", "Add window", "Save window", "Save");
  seesNo(/no window/);
});

test("a preview is made again when the rules have changed", async () => {
  const data = generateDraft(dataWith({ ruleSets: [rules()] }), MONDAY, at());
  await openWeek({ ...data, ruleSets: [rules({ availability: windows([6], "12:00", "12:30") })] });
  expect(shownBlocks()).toEqual([expect.stringMatching(/Saturday 12:00 – 12:30/)]);
});

test("a preview offers to repeat last week's pinned blocks, where there are some", async () => {
  await openWeek(fiveBlockWeek());
  await press(/Tuesday 18:00/, "Pin", "Close", "Next week", "Generate", /^Last week had 1 pinned block/);
  seesNo(/^Last week had/);
  expect(shownBlocks(/pinned/)).toEqual([expect.stringMatching(/Tuesday 18:00/)]);
  await tap("radio", "This week");
  seesNo(/^Last week had/);
});

test("the grid marks now, folded hours and missed blocks, and tells like names apart", async () => {
  const availability = [...windows([1], "09:00", "10:00"), ...windows([1], "18:00", "18:30")];
  const activities = ["call", "report", "emails"].map((word) =>
    activity(`Client ${word}`, { dailyLimit: 1 }),
  );
  await openWeek(planned(dataWith({ activities, ruleSets: [rules({ availability })] })), {
    now: "2027-01-04T09:40Z",
  });
  ["call", "report", "emails", "10:00 – 18:00 folded"].forEach(sees);
  expect(screen.getByLabelText("Now, 09:40")).toBeOnTheScreen();
  expect(shownBlocks(/missed/)).toEqual([expect.stringMatching(/09:00 – 09:30/)]);
});
