import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, DAY, MINUTE, NOW } from "@/testing/records";

const guitarWeek = (more) => fiveBlockWeek({ activities: [activity("Guitar", more)] });
const twoOnceADay = () =>
  dataWith({ activities: ["Guitar", "Read"].map((name) => activity(name, { dailyLimit: 1 })) });
const card = () => screen.queryByTestId("result-card");

async function moveClock(minutes) {
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  await wait(1000);
}

/** Resolves to the winner's name. */
async function spin(app) {
  await app.setReduceMotion(true);
  await press("Pull the lever");
  const { activities, spinEvents } = app.stored();
  return activities.find(({ id }) => id === spinEvents.at(-1).activityId).name;
}

test("a streak kept in New York, some days late, is as long in Berlin", async () => {
  setTimeZone("America/New_York");
  const hours = [9, 22, 9, 22, 9, 9, 9];
  const completions = hours.map((hour, index) =>
    completion("run", new Date(2027, 0, 4 + index, hour), { day: undefined }),
  );
  const app = await openApp(dataWith({ completions }), { now: "2027-01-10T15:00Z" });
  setTimeZone("Europe/Berlin");
  await app.restart("2027-01-11T07:00Z");
  await tap("tab", "Stats");
  expect(screen.getByLabelText("Current streak: 7 days")).toBeOnTheScreen();
});

test.each([
  [[], "2027-01-04"],
  [["Pause", "Resume"], "2027-01-05"],
])("a timer from 23:50 to 00:20, then %j, counts for %s", async (buttons, day) => {
  const app = await openApp(guitarWeek(), { now: "2027-01-04T23:50Z" });
  await press("Start");
  await moveClock(30);
  await press(...buttons, "Done");
  expect(app.stored().completions).toMatchObject([
    { day, minutes: 30, completedAt: expect.stringContaining("01-05T00:20") },
  ]);
});

describe.each([
  ["row", "Activities", ["Options for Guitar", "Mark done"]],
  ["block", "Week", [/Monday 18:00/, "Mark done"]],
  ["card", "Spin", ["Done"]],
])("Done on the activity's %s", (_, tab, buttons) => {
  async function finishAfter(minutes) {
    const app = await openApp(guitarWeek());
    await press("Start", "Back");
    await moveClock(minutes);
    await tap("tab", tab);
    await press(...buttons);
    return app;
  }

  test("records the timer's minutes and ticks this evening's block, which Undo opens again", async () => {
    const app = await finishAfter(12);
    const { blocks, completions, device } = app.stored();
    expect([completions, blocks[0].status, device.timer]).toMatchObject([
      [{ minutes: 12, planBlockId: blocks[0].id }],
      "done",
      undefined,
    ]);
    await press("Undo");
    expect([app.stored().completions, app.stored().blocks[0].status]).toEqual([[], "planned"]);
  });

  test("asks about a forgotten timer, and takes the real minutes", async () => {
    const app = await finishAfter(300);
    await enter("Real minutes", "4o");
    sees("Type whole minutes, from 1 to 1440");
    await enter("Real minutes", "40");
    expect(app.stored().completions).toMatchObject([{ minutes: 40 }]);
  });
});

test("Friday's block ticked on Wednesday uses up Wednesday's limit", async () => {
  await openApp(guitarWeek({ dailyLimit: 1 }), { now: NOW + 2 * DAY });
  await tap("tab", "Week");
  await press(/Friday 18:00/, "Mark done", "Regenerate", "Regenerate");
  expect(screen.queryByLabelText(/Wednesday 18:00/)).toBeNull();
  expect(the("button", /Thursday 18:00/)).toBeOnTheScreen();
});

test.each(["Mark done", "Archive"])("an open card is gone after %s on another tab", async (action) => {
  const winner = await spin(await openApp(twoOnceADay()));
  await tap("tab", "Activities");
  await press(`Options for ${winner}`, action);
  await tap("tab", "Spin");
  expect(card()).toBeNull();
});

test("a paused timer goes on when its activity is started again, and keeps its time when the clock is set back", async () => {
  const app = await openApp(guitarWeek());
  await press("Start");
  await moveClock(7);
  await press("Pause", "Back", "Start");
  for (const minutes of [5, -60, 3]) await moveClock(minutes);
  await press("Done");
  expect(app.stored().completions).toMatchObject([{ minutes: 15 }]);
});

test("a timer keeps its time when the clock is set back while the app is closed, and Stop for now records it", async () => {
  const app = await openApp(guitarWeek());
  await press("Start");
  await moveClock(12);
  await app.restart(Date.now() - 60 * MINUTE);
  await moveClock(2);
  await press(/^Focus timer/, "Stop for now", "Record 14 min");
  expect(app.stored().completions).toMatchObject([{ minutes: 14 }]);
});

test.each([
  ["Record it and start", [{ activityId: "read", minutes: 9 }]],
  ["Discard it and start", []],
])("starting beside another timer: %s", async (answer, completions) => {
  const timer = { activityId: "read", source: "spin", targetMinutes: 30, bankedMs: 9 * MINUTE };
  const app = await openApp(
    dataWith({ activities: [activity("Guitar"), activity("Read", { poolIds: [] })], device: { timer } }),
  );
  await press("Start", answer);
  expect(app.stored()).toMatchObject({
    completions,
    device: { timer: { activityId: "guitar", bankedMs: 0 } },
  });
});

test("today follows a change of date within a minute", async () => {
  await openApp({ ...twoOnceADay(), completions: [completion("read", NOW)] });
  seesNo("2 on the wheel");
  jest.setSystemTime(NOW + 3 * DAY);
  await wait(MINUTE);
  sees("2 on the wheel");
});

test("the last two count when done at once, and a double tap counts once", async () => {
  const app = await openApp(twoOnceADay());
  await spin(app);
  await press("Done", "Done");
  expect(app.stored().completions).toHaveLength(2);

  await screen.unmount();
  const endless = await openApp(dataWith({ activities: [activity("Guitar")] }));
  await press("Done");
  await tap("button", "Done", { inPlace: true });
  expect(endless.stored().completions).toHaveLength(1);
});

test("a forgotten Done is logged from the activity's menu, and edited in the history", async () => {
  const app = await openApp(guitarWeek(), { now: NOW + DAY });
  await tap("tab", "Activities");
  await press("Options for Guitar", "Log an earlier Done");
  await enter("Minutes", "50");
  expect(app.stored().completions).toMatchObject([
    { day: "2027-01-04", minutes: 50, planBlockId: app.stored().blocks[0].id },
  ]);

  await tap("tab", "Stats");
  await press(/^Guitar, 4 Jan 2027/);
  await tap("radio", "Another day");
  await press("6 January");
  expect(the("alert", "That day has not come yet")).toBeOnTheScreen();
  await press("Previous month", "31 December");
  await type("Minutes", "20");
  await press("Save");
  expect([app.stored().completions, app.stored().blocks[0].status]).toMatchObject([
    [{ day: "2026-12-31", minutes: 20 }],
    "planned",
  ]);
});

test("a Done logged from the history mends a streak", async () => {
  await openApp(dataWith({ completions: [completion("run", NOW - 2 * DAY), completion("run", NOW)] }));
  await tap("tab", "Stats");
  await press("Log a Done", "Read", "Log it");
  expect(screen.getByLabelText("Current streak: 3 days")).toBeOnTheScreen();
});
