import { screen } from "@testing-library/react-native";
import { drag, openApp, press, sees, seesNo, tap, the } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith, rules, windows } from "@/testing/records";
import { openWeek, shownBlocks } from "@/testing/week";
import { useBlockLook } from "../useBlockLook";

// Every block calls this as it is drawn.
jest.mock("../useBlockLook", () => ({
  useBlockLook: jest.fn(jest.requireActual("../useBlockLook").useBlockLook),
}));

const HALF_HOUR = 52;

/** Run from 18:00 to 18:30, Monday to Friday. */
const runs = () =>
  fiveBlockWeek({ activities: [activity("Run", { required: true, minPerWeek: 5 }), activity("Read")] });

async function openKeepingClear(data) {
  const app = await openApp({ ...data, device: { ...data.device, keepClear: true } });
  await app.calendar.library.requestCalendarPermissionsAsync();
  await tap("tab", "Week");
  return app;
}

const meet = (app, title, from, to, more) =>
  app.calendar.add({
    title,
    startDate: `2027-01-${from}:00.000Z`,
    endDate: `2027-01-${to}:00.000Z`,
    ...more,
  });

describe("a day's view", () => {
  test("a checkbox records a Done and takes it back", async () => {
    const app = await openWeek(runs());
    await press(/^Mon 4/);
    await tap("checkbox", "Run at 18:00");
    expect(app.stored().completions).toMatchObject([{ activityId: "run", source: "plan" }]);
    expect(the("checkbox", "Run at 18:00")).toBeChecked();
    await tap("checkbox", "Run at 18:00");
    expect(app.stored().completions).toEqual([]);
  });

  test("a block is added in a gap; a drag snaps, is refused on another block, and can be undone", async () => {
    const data = runs();
    await openWeek(data);
    const dragRun = (translationY, how) => drag(`drag-${data.blocks[0].id}`, { translationY }, how);
    await press(
      /^Mon 4/,
      "Add at 18:30",
      /^Read, 30 min · runs outside your windows/,
      /^19:00 – 24:00 folded/,
    );
    const before = ["Run, 18:00 – 18:30, planned", "Read, 18:30 – 19:00, planned, pinned"];

    useBlockLook.mockClear();
    await dragRun(4 * HALF_HOUR, { cancelled: true });
    expect(new Set(useBlockLook.mock.calls.map(([{ activityId }]) => activityId))).toEqual(new Set(["run"]));
    await dragRun(HALF_HOUR);
    sees("Run would overlap another block");
    expect(shownBlocks()).toEqual(before);

    await dragRun(3.4 * HALF_HOUR);
    sees("Moved Run to Mon 19:30. It runs outside your windows.");
    expect(shownBlocks(/Run/)).toEqual(["Run, 19:30 – 20:00, planned, pinned"]);
    await press("Undo");
    expect(shownBlocks()).toEqual(before);
  });

  test("a day off loses its open blocks and shows on the grid", async () => {
    const app = await openWeek(runs());
    await press(/^Tue 5/, "Take the day off", "Show the whole week");
    sees("Day off");
    expect(shownBlocks()).toHaveLength(4);
    await press("Tue 5 January, day off", "Put the day back");
    expect(app.stored().settings.daysOff).toEqual([]);
  });

  test("a past day in a week with no plan can be taken off", async () => {
    const app = await openWeek(dataWith());
    await press("Previous week", /^Thu 31/, "Take the day off");
    expect(app.stored().settings.daysOff).toEqual(["2026-12-31"]);
  });
});

describe("a block's sheet", () => {
  test.each([
    [["Remove"], []],
    [["Pin", "Close"], ["Run, Monday 18:00 – 18:30, planned, pinned"]],
    [["Swap", "Close"], ["Read, Monday 18:00 – 18:30, planned"]],
    [["Choose", /^Read/], ["Read, Monday 18:00 – 18:30, planned, pinned"]],
  ])("%j can be undone", async (steps, expected) => {
    await openWeek(runs());
    await press(/Monday 18:00/, ...steps);
    expect(shownBlocks(/Monday/)).toEqual(expected);
    await press("Undo");
    expect(shownBlocks(/Monday/)).toEqual(["Run, Monday 18:00 – 18:30, planned"]);
  });

  test("Start times the block", async () => {
    const data = runs();
    const app = await openWeek(data);
    await press(/Monday 18:00/, "Start");
    expect(app.stored().device.timer.blockId).toBe(data.blocks[0].id);
  });

  test("a missed block takes the next free slot in one tap", async () => {
    await openWeek(runs(), { now: "2027-01-05T08:00Z" });
    await press(/Thursday 18:00/, "Remove", /Monday .* missed/, "Move to the next free slot");
    expect(shownBlocks(/Monday|Thursday/)).toEqual(["Run, Thursday 18:00 – 18:30, planned, pinned"]);
  });

  test("a full week leads to Move, which refuses an overlap and names a broken rule", async () => {
    await openWeek(runs(), { now: "2027-01-05T08:00Z" });
    await press(/Monday .* missed/, "Move to the next free slot");
    sees(/^No free slot is left/);
    sees("Run would overlap another block");
    expect(the("button", "Move to Tue 18:00")).toBeDisabled();
    await tap("radio", /^Sat/);
    await press("Decrease hour", "Increase minutes");
    sees(/^Run runs outside your windows/);
    await press("Move to Sat 17:30");
    expect(shownBlocks(/Monday|Saturday/)).toEqual(["Run, Saturday 17:30 – 18:00, planned, pinned"]);
  });

  test("a preview edits a kept block but not a past one, and leaves the accepted plan alone", async () => {
    const app = await openWeek(runs(), { now: "2027-01-05T08:00Z" });
    await press(/Friday 18:00/, "Pin", "Close");
    const { blocks } = app.stored();
    await press("Regenerate", "Regenerate", /Monday 18:00/);
    seesNo(/^(Move|Remove|Mark done)/);
    await press("Close", /Friday 18:00/, "Swap", "Close");
    expect(app.stored().blocks).toEqual(expect.arrayContaining(blocks));
    await press("Accept");
    expect(shownBlocks(/Friday/)).toEqual(["Read, Friday 18:00 – 18:30, planned, pinned"]);
  });
});

describe("keeping clear of the calendar", () => {
  const unplanned = () => dataWith({ ruleSets: [rules({ availability: windows([1], "09:00", "10:00") })] });

  test("Generate reads it afresh, and says when it leaves no room", async () => {
    const app = await openKeepingClear(unplanned());
    meet(app, "Stand-up", "04T09:10", "04T09:25");
    await press("Generate");
    expect(shownBlocks()).toEqual([expect.stringMatching(/09:30 – 10:00/)]);
    meet(app, "Review", "04T09:30", "04T10:00");
    await press("Regenerate");
    await app.switchTo("background");
    await app.switchTo("active");
    sees("Your calendar is busy in every window that is left.");
  });

  test("Swap and Choose read it afresh", async () => {
    const app = await openKeepingClear(runs());
    meet(app, "Dentist", "04T18:10", "04T19:15");
    await press(/Monday 18:00/, "Swap");
    sees(/^Your calendar has taken this time/);
    await press("Choose", /^Read/);
    sees("Read would overlap your calendar");
  });

  test("a later meeting is drawn and marks its block, and no title is stored", async () => {
    const app = await openKeepingClear(runs());
    await app.switchTo("background");
    meet(app, "Dentist", "04T18:10", "04T19:15");
    meet(app, "Street fair", "04T00:00", "05T00:00", { allDay: true });
    await app.switchTo("active");
    expect(screen.getAllByTestId("busy")).toHaveLength(1);
    expect(shownBlocks(/overlaps/)).toEqual(["Run, Monday 18:00 – 18:30, overlaps Dentist"]);
    await press(/^Mon 4/);
    expect(screen.getByLabelText("Busy: Dentist · 18:10 – 19:15")).toBeOnTheScreen();
    sees("All day: Street fair");
    await press(/^Wed 6/, "Take the day off");
    seesNo(/Street fair/);
    expect(JSON.stringify(app.stored())).not.toMatch(/Dentist|Street fair/);
  });

  test("one that cannot be read is named, and the week is planned all the same", async () => {
    const app = await openKeepingClear(unplanned());
    app.calendar.granted = false;
    await press("Generate");
    sees(/^Your calendar could not be read/);
    expect(shownBlocks()).toHaveLength(2);
  });
});

test("the now line is drawn before a day's blocks, so that it strikes no name through", async () => {
  await openWeek(runs(), { now: "2027-01-04T18:15Z" });
  await press(/today$/);
  const drawn = screen
    .getAllByLabelText(/^Now, |^Run, /)
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
  expect(drawn).toEqual(["Now, 18:15", expect.stringMatching(/^Run, /)]);
});
