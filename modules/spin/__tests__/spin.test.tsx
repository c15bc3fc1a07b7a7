import { act, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { registerCSSKeyframes } from "react-native-reanimated/lib/module/css/native/proxy";
import { drag, openApp, press, sees, seesNo, tap, the, wait } from "@/testing/phone";
import { activity, completion, dataWith, MINUTE, NOW, pool } from "@/testing/records";

const card = () => screen.queryByTestId("result-card");
const outcomesOf = (app) => app.stored().spinEvents.map(({ outcome }) => outcome);

async function spin(button = "Pull the lever") {
  await press(button);
  await wait(4000);
}

/** A full drag is as long as the lever is tall. */
const pull = (part, options) =>
  drag("lever", { translationY: part * the("button", "Pull the lever").parent.props.style.height }, options);

test("the lever spins only when let go past 60%, where it gives a detent", async () => {
  const app = await openApp(dataWith());
  await pull(0.59);
  expect(app.feedback.vibrate).not.toHaveBeenCalledWith("detent");
  await pull(0.9, { cancelled: true });
  expect(outcomesOf(app)).toEqual([]);

  await pull(0.61);
  expect(app.feedback.vibrate).toHaveBeenCalledWith("detent");
  await press("Pull the lever");
  await wait(1800);
  expect(card()).toBeNull();
  await wait(2100);
  expect(card()).toBeOnTheScreen();
  expect(outcomesOf(app)).toHaveLength(1);
  expect(new Set(app.feedback.play.mock.calls.flat())).toEqual(new Set(["ratchet", "tick", "bell"]));
});

test("the UI thread is handed a whole spin, which ends where the disc then rests", async () => {
  await openApp(dataWith());
  await spin();
  const degreesOf = ([{ rotate }]) => parseFloat(rotate);
  const turn = registerCSSKeyframes.mock.calls
    .map(([, , { propKeyframes }]) => propKeyframes.transform)
    .find((frames) => frames && degreesOf(frames.at(-1).value) > 3 * 360);
  const { style } = screen.getByTestId("disc", { includeHiddenElements: true }).props;
  expect([turn[0].offset, turn.at(-1).offset]).toEqual([0, 1]);
  expect(degreesOf(turn.at(-1).value)).toBeCloseTo(degreesOf(StyleSheet.flatten(style).transform));
});

test("the card tells the pick; Done counts once on a double tap, bumps the streak, and can be undone", async () => {
  const activities = ["Guitar", "Sketch"].map((name) =>
    activity(name, { categoryId: "art", durationBlocks: 3 }),
  );
  const app = await openApp(
    dataWith({ activities, categories: [{ id: "art", name: "Art", color: "#E2604B" }] }),
  );
  expect(screen.getByLabelText("Evening wheel, 2 activities")).toBeOnTheScreen();
  await spin();
  const { id, name } = activities.find((each) => each.id === app.stored().spinEvents[0].activityId);
  expect(within(card()).getByText(name)).toBeOnTheScreen();
  sees("1 h 30 min · Art · 50% chance");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`The wheel says ${name}`);

  const { onClick } = the("button", "Done").props;
  await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  await wait();
  expect(app.stored().completions).toMatchObject([{ activityId: id, minutes: 90, source: "spin" }]);
  expect(screen.getByLabelText("1-day streak")).toBeOnTheScreen();
  await press("Undo");
  expect([app.stored().completions, outcomesOf(app)]).toEqual([[], ["dismissed"]]);
});

test("every spin stores its true outcome, and the third respin brings a nudge", async () => {
  const app = await openApp(dataWith());
  await spin();
  await press("Close");
  await spin();
  for (const respin of [1, 2, 3]) {
    await spin("Respin");
    (respin < 3 ? seesNo : sees)(/Try it for two minutes\?/);
  }
  await press("Done");
  await spin();
  await press("Start");
  expect(outcomesOf(app)).toEqual(["dismissed", "respun", "respun", "respun", "done", "started"]);
});

test("leaving mid-spin ends in that one result, on the segments of the pull", async () => {
  const app = await openApp(dataWith());
  await press("Pull the lever");
  const loser = dataWith().activities.find(({ id }) => id !== app.stored().spinEvents[0].activityId);
  await app.switchTo("background");
  await app.switchTo("active");
  await tap("tab", "Activities");
  await press(`Options for ${loser.name}`, "Archive");
  await tap("tab", "Spin");
  expect(screen.getByLabelText("Evening wheel, 3 activities")).toBeOnTheScreen();
  await press("Done");
  expect(screen.getByLabelText("Evening wheel, 2 activities")).toBeOnTheScreen();
  expect(outcomesOf(app)).toEqual(["done"]);
});

test("a blocked wheel says why, offers the last one left, and is back after midnight or a resume", async () => {
  const activities = ["Guitar", "Read", "Run"].map((name) => activity(name, { dailyLimit: 1 }));
  const completions = [completion("guitar", NOW), completion("read", NOW)];
  const app = await openApp(dataWith({ activities, completions }), { now: "2027-01-04T23:59:50Z" });
  sees("2 are done for today.");
  await press("Done");
  sees("3 are done for today.");
  await wait(11_000);
  await spin();
  await press("Done");
  sees("2 on the wheel · 1 is done for today");
  jest.setSystemTime(new Date("2027-01-06T07:00:00Z"));
  await app.switchTo("active");
  sees("3 on the wheel");
});

test("Customize wheel changes the odds, and what is on shows on the Spin screen", async () => {
  const activities = [activity("Film", { durationBlocks: 4 }), activity("Tea"), ...dataWith().activities];
  const app = await openApp(dataWith({ activities, completions: [completion("tea", NOW - MINUTE)] }));
  await press(/^Wheel filter/);
  await tap("radio", "60 min");
  await press("Show the wheel", "Customize wheel");
  for (const name of ["Exclude activities done today", "Sound"]) await tap("switch", name);
  await press("Odds", /^Guitar/, "Increase weight", /^Run/);
  await tap("switch", "Sit out for today");
  for (const text of ["57%", "43%", "Done today", "Longer than the time you have", "Sitting out for today"])
    sees(text);
  await app.pressBack();
  await tap("radio", "Equal");
  await app.pressBack();
  sees("Up to 60 min");
  sees("Not done today · Equal odds");
  await spin();
  sees(/50% chance/);
  expect(app.feedback.play).not.toHaveBeenCalled();
});

test("a respin can leave out what was just turned down", async () => {
  const app = await openApp(dataWith({ device: { respinSkipsDeclined: true } }));
  await app.setReduceMotion(true);
  await press("Pull the lever", ...Array(12).fill("Respin"));
  const picks = app.stored().spinEvents.map(({ activityId }) => activityId);
  expect(picks).toHaveLength(13);
  expect(picks.filter((id, index) => id === picks[index - 1])).toEqual([]);
});

test("a daily limit holds across pools, and the chosen pool is remembered", async () => {
  const activities = [
    activity("Read", { poolIds: ["evening", "study"], dailyLimit: 1 }),
    activity("Maths", { poolIds: ["study"] }),
  ];
  const app = await openApp(dataWith({ pools: [pool("Evening"), pool("Study", 1)], activities }));
  await press("Done");
  await tap("radio", "Study, 1 on the wheel");
  await app.restart();
  expect(the("radio", /^Study/)).toBeChecked();
});
