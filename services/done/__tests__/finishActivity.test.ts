import fc from "fast-check";
import { checkpointTimer, togglePause } from "@/services/focus/timer";
import { bestStreak, currentStreak } from "@/services/history/streaks";
import { swapBlock } from "@/services/planner/swap";
import { undoChange } from "@/services/records/applyDiff";
import { addDays, dayOf } from "@/services/time/days";
import { planned } from "@/testing/plans";
import { activity, at, dataWith, DAY, MINUTE, MONDAY, NOW, rules, windows } from "@/testing/records";
import { editCompletion, setBlockStatus } from "../editCompletions";
import { finishActivity } from "../finishActivity";
import { startActivity } from "../startActivity";

const RUN = { activityId: "run" };
const mornings = ["09:00", "09:30"];
/** Run at 09:00 and at 18:00, on Monday and on Tuesday. */
const fourRuns = () =>
  planned(
    dataWith({
      activities: [activity("Run")],
      ruleSets: [
        rules({ availability: [...windows([1, 2], ...mornings), ...windows([1, 2], "18:00", "18:30")] }),
      ],
    }),
  );
const ticked = ({ blocks }) => blocks.flatMap(({ status }, index) => (status === "done" ? index : []));

test("a Done ticks the nearest open block of its day, and none of another day", () => {
  const doneAtFive = (data) => finishActivity(data, RUN, at("2027-01-04T17:00Z"));
  const once = doneAtFive(fourRuns());
  expect([ticked(once), ticked(doneAtFive(doneAtFive(once)))]).toEqual([[1], [0, 1]]);
});

test("a timer ticks the block that it was started from", () => {
  const data = fourRuns();
  const started = startActivity(data, { ...RUN, blockId: data.blocks[3].id }, at());
  const done = finishActivity(started, RUN, at(NOW + 12 * MINUTE));
  expect([ticked(done), done.completions]).toMatchObject([
    [3],
    [{ day: MONDAY, minutes: 12, source: "plan" }],
  ]);
});

test("ticking yesterday's block leaves today's timer running", () => {
  const started = startActivity(fourRuns(), RUN, at(NOW + DAY));
  const done = setBlockStatus(started, { id: started.blocks[0].id, status: "done" }, at(NOW + DAY + MINUTE));
  expect([done.device, done.completions]).toMatchObject([started.device, [{ day: MONDAY, minutes: 30 }]]);
});

test("un-ticking a block only unlinks a completion that was made elsewhere", () => {
  const done = finishActivity(fourRuns(), RUN, at());
  const open = setBlockStatus(done, { id: done.blocks[0].id, status: "planned" }, at());
  expect([ticked(open), open.completions]).toEqual([
    [],
    [{ ...done.completions[0], planBlockId: undefined }],
  ]);
});

test("a completion's new day opens its block again, and a future day is refused", () => {
  const done = finishActivity(fourRuns(), RUN, at(NOW + DAY));
  const moveTo = (day) =>
    editCompletion(done, { id: done.completions[0].id, day, minutes: 5 }, at(NOW + DAY));
  expect(["2027-01-05", MONDAY, "2027-01-03"].map((day) => ticked(moveTo(day)))).toEqual([[2], [1], []]);
  expect(() => moveTo("2027-01-06")).toThrow("has not come yet");
});

test("over any Dones, timers, ticks, undos, midnights and flights, blocks, days and streaks stay true", () => {
  const ZONES = ["America/New_York", "Europe/Berlin", "Pacific/Kiritimati", "Pacific/Pago_Pago"];
  const originOf = (data, n) => {
    const block = data.blocks[n % data.blocks.length];
    return n % 3
      ? { activityId: data.activities[n % 2].id }
      : { activityId: block.activityId, blockId: block.id };
  };
  const changes = {
    done: (data, n, context) => finishActivity(data, originOf(data, n), context),
    start: (data, n, context) => startActivity(data, originOf(data, n), context),
    pause: (data, n, context) => togglePause(checkpointTimer(data, context.now, context), undefined, context),
    tick: (data, n, context) =>
      setBlockStatus(
        data,
        { id: data.blocks[n % 8].id, status: ["done", "planned", "skipped"][n % 3] },
        context,
      ),
    swap: (data, n, context) => swapBlock(data, { blockId: data.blocks[n % 8].id }, context),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(changes), "done", "undo", "wait", "wait", "fly"),
    fc.nat(30),
  );

  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 50 }), (steps) => {
    setTimeZone("UTC");
    let [data, now, undos] = [planned(dataWith({ ruleSets: [rules()] })), NOW, []];
    const streaks = () => [currentStreak, bestStreak].map((streak) => streak(data.completions, dayOf(now)));
    const days = new Map();
    for (const [name, n] of steps) {
      const [before, [wasCurrent, wasBest]] = [data, streaks()];
      if (name === "wait") now += n * 47 * MINUTE;
      else if (name === "fly") setTimeZone(ZONES[n % 4]);
      else if (name === "undo") data = undos.length > 0 ? undoChange(data, undos.pop()) : data;
      else undos.push({ before, after: (data = changes[name](data, n, at(now, n))) });

      for (const { id, status } of data.blocks)
        if (
          data.completions.filter(({ planBlockId }) => planBlockId === id).length !==
          Number(status === "done")
        )
          return false;
      for (const { id, day } of data.completions)
        if (days.set(id, days.get(id) ?? day).get(id) !== day) return false;
      if (data.completions.length < before.completions.length) continue;
      const [current, best] = streaks();
      const missedADay =
        (name === "wait" || name === "fly") &&
        [-1, -2].some((ago) => !data.completions.some(({ day }) => day === addDays(dayOf(now), ago)));
      if (best < wasBest || (current < wasCurrent && !missedADay)) return false;
    }
    return true;
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});
