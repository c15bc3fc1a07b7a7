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
