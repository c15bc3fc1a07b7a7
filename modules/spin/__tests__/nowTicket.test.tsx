import { screen } from "@testing-library/react-native";
import { openApp, press, sees, tap, the, wait } from "@/testing/phone";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, dataWith, MINUTE, rules } from "@/testing/records";
import * as spinState from "../useSpinState";

const ticket = () => screen.queryByTestId("now-ticket");
const openAt = (time, data = fiveBlockWeek(), more = {}) =>
  openApp(data, { now: `2027-01-04T${time}Z`, ...more });

test("the current block can be finished, and that undone; its time follows the first frame", async () => {
  const data = fiveBlockWeek();
  const [{ id, activityId }] = data.blocks;
  const app = await openAt("18:10", data, { uses24Hours: false });
  sees("Now");
  await wait(300);
  expect(ticket()).toHaveTextContent(new RegExp(`Now · until 6:30 PM${activityId}`, "i"));
  await press("Done");
  expect(app.stored().completions).toMatchObject([{ activityId, planBlockId: id, source: "plan" }]);
  expect(ticket()).toBeNull();
  await press("Undo");
  expect(ticket()).toBeOnTheScreen();
});

test("Start times the block, and there is no ticket beside a timer", async () => {
  const data = fiveBlockWeek();
  const app = await openAt("18:00", data);
  await press("Start");
  expect(app.stored().device.timer).toMatchObject({ blockId: data.blocks[0].id, source: "plan" });
  await app.restart();
  expect(the("button", "Pull the lever")).toBeOnTheScreen();
  expect(ticket()).toBeNull();
});

test("a preview gives no ticket", async () => {
  const data = fiveBlockWeek();
  await openAt("18:10", { ...data, plans: [{ ...data.plans[0], status: "draft" }] });
  expect(ticket()).toBeNull();
});

test("the free minutes follow the clock without the wheel, and one tap filters by them", async () => {
  const activities = [activity("Run"), activity("Tea", { minutes: 1 }), activity("Stretch", { minutes: 2 })];
  const drawWheel = jest.spyOn(spinState, "useSpinState");
  await openAt("17:57", fiveBlockWeek({ activities }));
  await wait(5000);
  expect(ticket()).toHaveTextContent(/Next · at 18:00.*3 min/);
  drawWheel.mockClear();
  await wait(MINUTE);
  expect(drawWheel).not.toHaveBeenCalled();
  await press(/^2 min free/);
  expect(drawWheel).toHaveBeenCalled();
  sees("Up to 2 min");
  sees(/^2 on the wheel/);
  await wait(2 * MINUTE);
  expect(ticket()).toHaveTextContent(/Now · until 18:30/);
});

test("a double tap on Done, as one block gives way to the next, finishes only the first", async () => {
  const app = await openAt("09:29:55", planned(dataWith({ ruleSets: [rules()] })));
  await wait(300);
  jest.setSystemTime(new Date("2027-01-04T09:30:00Z"));
  await press("Done");
  expect(ticket()).toHaveTextContent(/until 10:00/);
  await tap("button", "Done", { inPlace: true });
  expect(app.stored().completions).toHaveLength(1);
});

test("the ticket makes way for a spin's result, and comes back", async () => {
  await openAt("18:10");
  await press("Pull the lever");
  await wait(8000);
  expect(screen.getByTestId("result-card")).toBeOnTheScreen();
  expect(ticket()).toBeNull();
  await press("Close");
  expect(ticket()).toBeOnTheScreen();
});

/** The next block is at 18:00, after two meetings in a row. */
async function openBesideMeetings(time, keepClear) {
  const app = await openAt(time, { ...fiveBlockWeek(), device: { keepClear } });
  await app.calendar.library.requestCalendarPermissionsAsync();
  app.calendar.add({ title: "Review", startDate: "2027-01-04T15:20Z", endDate: "2027-01-04T16:00Z" });
  app.calendar.add({ title: "Retro", startDate: "2027-01-04T16:00Z", endDate: "2027-01-04T16:45Z" });
  await tap("tab", "Stats");
  await tap("tab", "Spin");
  await wait(300);
}

test.each([
  ["15:00", true, "20 min"],
  ["16:45", true, "1 h 15 min"],
  ["15:00", false, "3 h"],
])("at %s, keeping clear of meetings: %s, the ticket offers %s", async (time, keepClear, free) => {
  await openBesideMeetings(time, keepClear);
  expect(the("button", `${free} free: show what fits`)).toBeOnTheScreen();
});

test("during meetings the ticket offers no time, and says when the last of them ends", async () => {
  await openBesideMeetings("15:30", true);
  expect(ticket()).toHaveTextContent(/Next · at 18:00.*Busyuntil 16:45/);
  expect(screen.queryByRole("button", { name: /free|Start/ })).toBeNull();
});
