import { openApp, press, sees, seesNo, tap, the, type } from "@/testing/phone";
import { activity, dataWith, plain, pool, rules, windows } from "@/testing/records";

const forWork = (...times) => windows(...times).map((window) => ({ ...window, poolIds: ["work"] }));

async function openRules(ruleFields, more = {}) {
  const app = await openApp(
    dataWith({
      pools: [pool("Evening"), pool("Work", 1)],
      activities: [activity("Guitar"), activity("Email", { poolIds: ["work"] })],
      ruleSets: [rules(ruleFields)],
      ...more,
    }),
  );
  await tap("tab", "Week");
  await press("Rules");
  return app;
}

test("naming a pool in a window chooses it, and each pool is planned in its own hours", async () => {
  const app = await openRules({ availability: windows([1], "18:00", "18:30") });
  await press("Add window");
  await type("Start", "9");
  await type("End", "9:30");
  await tap("checkbox", "Work");
  await press("Save window");
  sees("Work · Mon, Tue, Wed, Thu, Fri");
  sees("Other pools · Mon");
  expect(the("checkbox", "Work")).toBeChecked();
  await press("Generate");
  const placed = app.stored().blocks.map(({ activityId, start }) => `${activityId} ${start.slice(11, 16)}`);
  expect(new Set(placed)).toEqual(new Set(["email 09:00", "guitar 18:00"]));
});

test("rows part by their pools, and a pool that is left out leaves its windows", async () => {
  const app = await openRules({
    poolIds: ["evening", "work"],
    availability: [...forWork([1], "09:00", "11:00"), ...windows([6], "09:00", "11:00")],
  });
  sees("Work · Mon");
  await tap("checkbox", "Work");
  sees("Mon, Sat");
  await press("Save");
  expect(plain(app.stored().ruleSets)).toEqual([rules({ availability: windows([1, 6], "09:00", "11:00") })]);
});

test("a chosen pool with no window is named, until it has one", async () => {
  await openRules({ poolIds: ["evening", "work"], availability: forWork([1], "09:00", "11:00") });
  sees("No window for Evening");
  await press(/^09:00 – 11:00/);
  await tap("checkbox", "Evening");
  await press("Save window");
  sees("Evening, Work · Mon");
  seesNo(/No window for/);
});

test("a lone pool is offered only by a window that still names it", async () => {
  await openRules(
    { poolIds: ["work"], availability: forWork([1], "09:00", "11:00") },
    { pools: [pool("Work")], activities: [] },
  );
  await press("Add window");
  seesNo("Only for these pools");
  await press("Save window");
  sees(/^No pool is left for it/);
  await press(/^09:00 – 11:00/);
  await tap("checkbox", "Work");
  await press("Save window");
  seesNo(/^No pool is left for it/);
});

test("a quarter of an hour that larger blocks give to another pool is named as it goes", async () => {
  await openRules({
    blockMinutes: 15,
    poolIds: ["evening", "work"],
    availability: [
      ...forWork([1, 2], "09:00", "09:15"),
      ...windows([1, 2, 3], "09:15", "09:30"),
      ...windows([1], "18:00", "18:15"),
    ],
  });
  await tap("radio", "30 min");
  expect(the("alert")).toHaveTextContent(
    /No 30-minute block is left for 09:15 – 09:30 \(Mon, Tue\), so that time went to the pool beside it\./,
  );
  await tap("radio", "15 min");
  seesNo(/block is left/);
});
