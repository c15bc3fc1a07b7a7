import fc from "fast-check";
import { overlap } from "@/services/time/days";
import { planned } from "@/testing/plans";
import { at, dataWith, MINUTE, MONDAY, NOW, rules, windows } from "@/testing/records";
import { layOutDay } from "../dayLayout";
import { gridLabels } from "../gridLayout";
import { acceptedBlocks } from "../weeks";

test("a name's second line starts where it differs from the others", () => {
  const names = ["Write the report", "Write the memo", "Walk the dog", "Call", "Call home"];
  expect([...gridLabels(names).values()]).toEqual([
    ["Write", "report"],
    ["Write", "memo"],
    ["Walk", "the dog"],
    ["Call"],
    ["Call", "home"],
  ]);
});

test("a day's gaps cover exactly the steps that are free and not over", () => {
  const meeting = fc.tuple(fc.integer({ min: -700, max: 1000 }), fc.integer({ min: 1, max: 400 }));
  fc.assert(
    fc.property(fc.array(meeting, { maxLength: 6 }), fc.nat(600), (meetings, later) => {
      const data = planned(dataWith({ ruleSets: [rules({ breakBlocks: 1 })] }), MONDAY, at(NOW, later));
      const blocks = acceptedBlocks(data, MONDAY);
      const now = NOW + later * MINUTE;
      const busy = meetings.map(([start, length]) => ({
        title: "Meeting",
        from: NOW + start * MINUTE,
        to: NOW + (start + length) * MINUTE,
      }));
      const { steps, gaps } = layOutDay(MONDAY, blocks, 52, { rules: rules(), busy, now, unfolded: [] });
      for (const step of steps) {
        const time = { from: step.instant, to: step.instant + 30 * MINUTE };
        const isFree = time.to > now && ![...blocks, ...busy].some((other) => overlap(other, time));
        expect(gaps.filter((gap) => overlap(gap, step))).toHaveLength(Number(isFree));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test("no block can be dropped in the hour that the clocks skip", () => {
  setTimeZone("Europe/Berlin");
  const night = rules({ availability: windows([0], "01:00", "04:00") });
  const { steps } = layOutDay("2027-03-28", [], 52, { rules: night, busy: [], now: NOW, unfolded: [] });
  expect(steps.map(({ from }) => from / 60)).toEqual([1, 1.5, 3, 3.5]);
});
