import fc from "fast-check";
import { addDays } from "@/services/time/days";
import { completion, dataWith, MONDAY, NOW } from "@/testing/records";
import { newBestStreak } from "../streaks";

const day = (offset) => addDays(MONDAY, offset);
const doneOn = (offsets, celebratedOn) =>
  dataWith({
    completions: offsets.map((offset) => completion("read", NOW, { day: day(offset) })),
    device: { celebratedOn },
  });
const bestBy = (earlier, added, celebratedOn, today = MONDAY) =>
  newBestStreak(doneOn(earlier, celebratedOn), doneOn([...earlier, added], celebratedOn), today);

const THREE = { days: 3, beaten: 2 };

test.each([
  ["passing a broken best", [-6, -5, -2, -1], 0, undefined, THREE],
  ["passing it by a forgotten day", [-6, -5, -2, 0], -1, undefined, THREE],
  ["passing one that was celebrated itself", [-6, -5, -2, -1], 0, day(-5), THREE],
  ["passing it after a wrong clock", [-6, -5, -2, -1], 0, day(400), THREE],
  ["passing it again in the same streak", [-6, -5, -2, -1], 0, day(-2), undefined],
  ["a first streak", [-2, -1], 0, undefined, undefined],
  ["drawing level", [-6, -5, -1], 0, undefined, undefined],
  ["a streak that is ahead already", [-6, -2, -1], 0, undefined, undefined],
  ["mending the best streak's gap", [-9, -4, -3, -2, 0], -1, undefined, undefined],
])("%s", (_, earlier, added, celebratedOn, expected) => {
  expect(bestBy(earlier, added, celebratedOn)).toEqual(expected);
});

test("each run that is longer than all before it is celebrated once, on the day that it passes them", () => {
  const check = (runs) => {
    const earlier = [];
    let celebratedOn;
    runs.forEach((length, run) => {
      const toBeat = Math.max(0, ...runs.slice(0, run));
      for (let days = 1; days <= length; days++) {
        const today = earlier.length + run;
        const best = bestBy(earlier, today, celebratedOn, day(today));
        expect(best).toEqual(run > 0 && days === toBeat + 1 ? { days, beaten: toBeat } : undefined);
        if (best) celebratedOn = day(today);
        earlier.push(today);
      }
    });
  };
  fc.assert(fc.property(fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 5 }), check), {
    seed: 1,
    numRuns: 60,
  });
});
