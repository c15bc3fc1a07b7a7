import fc from "fast-check";
import { paint, swatches } from "@/constants/colors";
import { contrast, legibleOn } from "@/services/utils/color";
import { seededRandom } from "@/services/utils/random";
import { activity, dataWith, MONDAY } from "@/testing/records";
import { hasRoomForLabel } from "../labels";
import { oddsByPool } from "../odds";
import { pegHits, planSpin, rotationAt, segmentsOf, wheelWithout } from "../spin";

function oddsOf(weights, wheelWeighting = "weighted") {
  const data = dataWith({ activities: weights.map((weight, index) => activity(`A${index}`, { weight })) });
  return oddsByPool({ ...data, settings: { ...data.settings, wheelWeighting } }, MONDAY).get("evening");
}

const wheelOf = (...args) => segmentsOf(oddsOf(...args));
const weight = fc.integer({ min: 1, max: 5 });
const weights = fc.oneof(
  { weight: 20, arbitrary: fc.array(weight, { minLength: 2, maxLength: 60 }) },
  { weight: 1, arbitrary: fc.array(weight, { minLength: 1000, maxLength: 1000 }) },
);
const draw = fc.oneof(
  fc.constantFrom(0, 1 - Number.EPSILON / 2),
  fc.nat(9999).map((n) => n / 10_000),
);

test("the segment under the pointer is the pick, clear of its edges, after a full spin of 2 to 4 s", () => {
  const angle = fc.double({ min: -5000, max: 5000, noNaN: true });
  const property = fc.property(weights, angle, draw, draw, draw, (list, rotation, force, first, second) => {
    const draws = [first, second];
    const spin = planSpin(wheelOf(list), rotation, force, () => draws.shift());
    // Worked out from the weights alone: how much of the total lies between the disc's top and the pointer.
    const total = list.reduce((sum, each) => sum + each);
    const passed = (1 - (rotationAt(spin, 1) % 360) / 360) * total;
    const index = spin.segments.indexOf(spin.winner);
    const within = (passed - list.slice(0, index).reduce((sum, each) => sum + each, 0)) / list[index];
    expect(Math.abs(within - 0.5)).toBeLessThan(0.36);
    expect(spin.winner.to - spin.winner.from).toBeCloseTo((360 * list[index]) / total);
    expect(spin.to - spin.from).toBeGreaterThanOrEqual(3 * 360);
    expect(Math.abs(spin.durationMs - 3000)).toBeLessThanOrEqual(1000);
    expect(pegHits(spin).at(-1).segment).toBe(spin.winner);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});

test.each([
  ["weighted", [1 / 15, 2 / 15, 3 / 15, 4 / 15, 5 / 15]],
  ["equal", [0.2, 0.2, 0.2, 0.2, 0.2]],
])("10,000 seeded spins match the %s odds", (weighting, odds) => {
  const [segments, random] = [wheelOf([1, 2, 3, 4, 5], weighting), seededRandom(3)];
  const wins = odds.map(() => 0);
  for (let spin = 0; spin < 10_000; spin++)
    wins[segments.indexOf(planSpin(segments, 0, 0.5, random).winner)]++;
  odds.forEach((share, index) => expect(Math.abs(wins[index] / 10_000 - share)).toBeLessThan(0.012));
});

test("a harder pull spins longer, and ticks are thinned out at speed", () => {
  const [soft, hard] = [0, 1].map((force) => planSpin(wheelOf(Array(200).fill(3)), 0, force, () => 0.5));
  expect(hard.durationMs).toBeGreaterThan(soft.durationMs);
  const times = pegHits(hard).map(({ atMs }) => atMs);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThanOrEqual(90);
});

test.each([2, 3, 7, 48])(
  "%i equal segments of one colour differ from their neighbours, and have labels",
  (count) => {
    const segments = wheelOf(Array(count).fill(3));
    segments.forEach(({ fill }, index) => expect(fill).not.toBe(segments.at(index - 1).fill));
    expect(segments.every(hasRoomForLabel)).toBe(true);
  },
);

test("labels hold 4.5:1 on any colour, and ink holds 4.9:1 on ours", () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
  fc.assert(
    fc.property(color, (fill) => contrast(legibleOn(fill), fill) >= 4.5),
    { seed: 1, numRuns: 2000 },
  );
  for (const swatch of swatches)
    expect(Number(contrast(swatch.color, paint.ink).toFixed(1))).toBeGreaterThanOrEqual(4.9);
});

test.each([
  [["a0"], ["a1", "a2", "a3"], undefined],
  [["a0", "a1"], ["a2", "a3"], undefined],
  [["a0", "a1", "a2"], ["a0", "a3"], "a3"],
  [["a0", "a1", "a2", "a3"], ["a0", "a1"], "a0"],
])("a respin after turning down %j shows %j, and is certain of %s", (declinedIds, shownIds, certainId) => {
  const { segments, certain } = wheelWithout(oddsOf([1, 1, 1, 3]), declinedIds);
  expect(segments.map((each) => each.activity.id)).toEqual(shownIds);
  expect(segments.reduce((sum, { share }) => sum + share, 0)).toBeCloseTo(1);
  expect(certain?.activity.id).toBe(certainId);
});
