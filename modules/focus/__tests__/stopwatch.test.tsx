import { screen } from "@testing-library/react-native";
import * as character from "@/components/art/Character";
import { wedgePath } from "@/components/art/geometry";
import { DISC_RADIUS } from "@/components/art/Rim";
import { openApp, press, sees, wait } from "@/testing/phone";
import { activity, dataWith, MINUTE, NOW } from "@/testing/records";

const drawn = (testID) => screen.getByTestId(testID, { includeHiddenElements: true });
const expectDial = (from, to) => expect(drawn("dial").props.d).toBe(wedgePath(from, to, DISC_RADIUS));

const loops = () =>
  drawn(/^stopwatch/).queryAll(({ props }) =>
    [props.jestInlineStyle].flat(9).some((style) => style?.animationName),
  );

async function startTimer(options) {
  const app = await openApp(dataWith({ activities: [activity("Read")] }), options);
  await press("Start");
  return app;
}

async function skipTo(ms) {
  jest.setSystemTime(NOW + ms);
  await wait(1000);
}

test("it walks while the timer runs, sits while paused, and rings at the end", async () => {
  const app = await startTimer();
  expectDial(0, 360);
  await skipTo(10 * MINUTE);
  expect(drawn("stopwatch-walking")).toBeTruthy();
  sees("of 30 min · ends at 08:30");
  expectDial(120, 360);

  await press("Pause");
  await skipTo(25 * MINUTE);
  expect(drawn("stopwatch-sitting")).toBeTruthy();
  sees("of 30 min · paused");
  expectDial(120, 360);

  await press("Resume");
  sees("of 30 min · ends at 08:45");
  await skipTo(45 * MINUTE - 3000);
  expect(drawn("stopwatch-walking")).toBeTruthy();
  await wait(4000);
  expect(drawn("stopwatch-ringing")).toBeTruthy();
  expect(app.feedback.play.mock.calls).toEqual([["bell"]]);
  sees("past 30 min · time's up");
  await skipTo(50 * MINUTE);
  expectDial(0, 60);
});

test("the end follows the device's 12-hour clock", async () => {
  await startTimer({ uses24Hours: false });
  sees(/^of 30 min · ends at 8:30\sam$/i);
});

test("it stands still under Reduce Motion, and while the app is out of sight", async () => {
  const app = await startTimer();
  expect(loops()).not.toHaveLength(0);
  await app.switchTo("background");
  expect(loops()).toHaveLength(0);
  await app.switchTo("active");
  await app.setReduceMotion(true);
  expect(loops()).toHaveLength(0);
  await skipTo(31 * MINUTE);
  expect(loops()).toHaveLength(0);
});

test("the seconds move the dial and the countdown, and do not redraw the character", async () => {
  const draws = jest.spyOn(character, "Character");
  await startTimer();
  expect(draws.mock.calls.map(([{ mood }]) => mood)).toContain("walking");
  draws.mockClear();
  for (let second = 0; second < 6; second++) await wait(1000);
  sees("29:54");
  expectDial(1, 360);
  expect(draws).not.toHaveBeenCalled();
});
