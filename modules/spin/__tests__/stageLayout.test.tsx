import fc from "fast-check";
import { moods } from "@/components/art/moods";
import { clearOfCard, fitStage } from "../stageLayout";
import { SIGN_HEIGHT } from "../WheelSign";

const POINTER_TOP = -117;
const rooms = fc.record({
  width: fc.integer({ min: 320, max: 560 }),
  height: fc.integer({ min: 170, max: 900 }),
});
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

test("as room runs short the legs go first, then the sign", () => {
  const partsAt = (height) => {
    const { floor, headroom } = fitStage({ width: 320, height }, "spinning", SIGN_HEIGHT);
    return [floor && "legs", headroom && "sign"].filter(Boolean);
  };
  expect([400, 290, 210].map(partsAt)).toEqual([["legs", "sign"], ["sign"], []]);
});

test("the stage stays inside its room, and stands still without a card", () => {
  holds(rooms, fc.constantFrom("spinning", "lastOne", "empty"), (room, frame) => {
    const layout = fitStage(room, frame, SIGN_HEIGHT);
    expect(layout.stage[2] * layout.unit).toBeLessThan(room.width + 0.01);
    expect(layout.stage[3] * layout.unit + layout.headroom).toBeLessThan(room.height + 0.01);
    expect(clearOfCard(layout, room.height, Infinity)).toEqual({ scale: 1, translateY: 0, keepsSign: true });
  });
});

test("the highest jump stays below the sign", () => {
  const dip = Math.min(...Object.values(moods).map(({ beat }) => beat.dip));
  const { stage } = fitStage({ width: 390, height: 540 }, "spinning", SIGN_HEIGHT);
  expect(POINTER_TOP * (1 - dip / 150) + 2 * dip).toBeGreaterThanOrEqual(stage[1]);
});

test("above a card, the pointer and nine tenths of the wheel stay in sight", () => {
  holds(rooms, fc.integer({ min: 112, max: 900 }), (room, uncovered) => {
    const layout = fitStage(room, "spinning", SIGN_HEIGHT);
    const { unit, stage, headroom } = layout;
    const { scale, translateY } = clearOfCard(layout, room.height, uncovered);
    const shownAt = (y) =>
      (room.height + headroom) / 2 + (y - stage[1] - stage[3] / 2) * unit * scale + translateY;
    expect(shownAt(POINTER_TOP)).toBeGreaterThan(0);
    expect(shownAt(80)).toBeLessThan(uncovered + 0.01);
  });
});
