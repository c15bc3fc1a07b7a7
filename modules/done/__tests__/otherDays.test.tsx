// A Done that meets a timer or a record of another day.
import { openApp, press, sees, tap, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, DAY, MINUTE, MONDAY, NOW } from "@/testing/records";

const WEDNESDAY = "2027-01-06";

/** Times Guitar for three minutes on Monday, does `last`, and comes back at `later`. */
async function leaveTimer(last, later) {
  const app = await openApp(fiveBlockWeek({ activities: [activity("Guitar")] }));
  await press("Start");
  jest.setSystemTime(NOW + 3 * MINUTE);
  await wait();
  await press(...last);
  await app.restart(later);
  return app;
}

test.each([
  ["paused", ["Pause"]],
  ["running", []],
])("a timer left %s on Monday does not take the Done of Wednesday's block", async (_, last) => {
  const app = await leaveTimer(last, NOW + 2 * DAY);
  await tap("tab", "Week");
  await press(/Wednesday 18:00/, "Mark done");
  expect(app.stored()).toMatchObject({
    completions: [{ day: WEDNESDAY, minutes: 30, planBlockId: app.stored().blocks[2].id }],
    device: { timer: { day: MONDAY } },
  });
});

test("a timer paused on Monday does not take the Done of Wednesday's spin", async () => {
  const timer = { activityId: "guitar", source: "spin", targetMinutes: 30, bankedMs: 3 * MINUTE };
  const started = { startedAt: new Date(NOW).toISOString(), day: MONDAY };
  const activities = [activity("Guitar", { weight: 5 }), activity("Read", { weight: 1 })];
  const app = await openApp(dataWith({ activities, device: { timer: { ...timer, ...started } } }), {
    now: NOW + 2 * DAY,
  });
  await app.setReduceMotion(true);
  await press("Pull the lever", "Done");
  expect(app.stored().completions).toMatchObject([{ activityId: "guitar", day: WEDNESDAY, minutes: 30 }]);
});

test("a Done that goes to its timer's earlier day says so", async () => {
  const app = await leaveTimer(["Pause"], NOW + 2 * DAY);
  await press(/^Focus timer/, "Done");
  sees("Done: Guitar, 3 min, for Mon 4 Jan");
  expect(app.stored().completions).toMatchObject([{ day: MONDAY }]);
});

test("logging an earlier Done of today leaves the timer its time", async () => {
  const app = await leaveTimer([], NOW + 12 * MINUTE);
  await tap("tab", "Activities");
  await press("Options for Guitar", "Log an earlier Done");
  await tap("radio", "Today");
  await press("Log it", /^Focus timer/, "Done");
  expect(app.stored().completions).toMatchObject([{ minutes: 30 }, { minutes: 12 }]);
});

test.each([0, 1500])(
  "a completion of %i minutes can get a new day, which is not dropped unasked",
  async (minutes) => {
    const app = await openApp(dataWith({ completions: [completion("run", NOW, { minutes })] }));
    await tap("tab", "Stats");
    await press(/^Run, 4 Jan 2027/);
    await tap("radio", "Yesterday");
    await press("Close");
    sees("Discard changes?");
    await press("Keep editing", "Save");
    expect(app.stored().completions).toMatchObject([{ day: "2027-01-03", minutes }]);
  },
);
