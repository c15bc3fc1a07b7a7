import { deleteCompletion, setBlockStatus } from "@/services/done/editCompletions";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, at, dataWith, MINUTE, MONDAY, rules, windows } from "@/testing/records";
import { acceptDraft } from "../accept";
import { generateDraft } from "../generate";
import { layOutWeek } from "../gridLayout";
import { saveRules } from "../rules";
import { swapBlock, swapChoices } from "../swap";
import { acceptedBlocks } from "../weeks";

const markDone = (data, index) => setBlockStatus(data, { id: data.blocks[index].id, status: "done" }, at());
const withRules = (data, edits) =>
  saveRules(data, { rules: { ...data.ruleSets[0], ...edits }, keepMinutes: true }, at());

test("done blocks move to the new plan with their ids and true length, those done since Generate too", () => {
  let data = markDone(fiveBlockWeek(), 0);
  data = {
    ...data,
    blocks: data.blocks.map((block, index) => ({ ...block, calendarEventId: `event-${index}` })),
  };
  const old = data.blocks;
  data = generateDraft(withRules(data, { blockMinutes: 15 }), MONDAY, at());
  expect(data.blocks.slice(0, 5)).toEqual(old);

  data = acceptDraft(markDone(data, 1), undefined, at());
  const week = acceptedBlocks(data, MONDAY);
  expect(data.plans.map(({ status }) => status)).toEqual(["archived", "accepted"]);
  expect(week.map(({ from, to }) => (to - from) / MINUTE)).toEqual([30, 30, 30, 30, 30]);
  expect(week.slice(0, 2).map(({ block }) => block)).toMatchObject(
    old
      .slice(0, 2)
      .map(({ id, calendarEventId }) => ({ id, calendarEventId, status: "done", planId: data.plans[1].id })),
  );
});

test("done blocks count toward a draft's minimums, limits and cap", () => {
  const activities = [activity("Run", { required: true, minPerWeek: 1, dailyLimit: 1 }), activity("Read")];
  const first = markDone(
    planned(
      dataWith({
        activities,
        ruleSets: [rules({ availability: windows([1], "09:00", "12:00"), dailyCapBlocks: 3 })],
      }),
    ),
    0,
  );
  const data = planned(first);
  expect(acceptedBlocks(data, MONDAY).map(({ block }) => `${block.activityId} ${block.status}`)).toEqual([
    "run done",
    "read planned",
    "read planned",
  ]);
  expect(data.plans[1].unplacedRequired).toEqual([]);
});

test("after a change of week start, a new plan takes over only the days it shares", () => {
  const old = markDone(fiveBlockWeek(), 3);
  const data = planned(withRules(old, { weekStart: 4 }), "2027-01-07");
  const owners = acceptedBlocks(data, MONDAY, 10).map(({ block }) => [
    block.planId === old.plans[0].id,
    old.blocks.some(({ id }) => id === block.id),
  ]);
  expect(owners).toEqual([...Array(3).fill([true, true]), [false, true], ...Array(4).fill([false, false])]);
});

test("a done block has one completion, and is planned again without it", () => {
  const data = markDone(markDone(fiveBlockWeek(), 0), 0);
  const [{ id }] = data.blocks;
  expect(data.completions).toMatchObject([{ source: "plan", planBlockId: id, minutes: 30 }]);
  expect(deleteCompletion(data, data.completions[0].id, at()).blocks[0].status).toBe("planned");
  expect(setBlockStatus(data, { id, status: "planned" }, at()).completions).toEqual([]);
});

test("a swap picks another activity that fits the slot and the limits, or says why none does", () => {
  const base = planned(
    dataWith({
      activities: [activity("Run")],
      ruleSets: [rules({ availability: windows([1], "09:00", "10:00") })],
    }),
  );
  const adding = (...more) => ({ ...base, activities: [...base.activities, ...more] });
  const errorOf = (data) => swapChoices(data, { block: data.blocks[1], plan: data.plans[0] }, at()).error;
  const [long, once] = [activity("Film", { durationBlocks: 2 }), activity("Tea", { dailyLimit: 1 })];
  const swapped = swapBlock(adding(long, once), { blockId: base.blocks[0].id }, at());

  expect(swapped.blocks.map(({ activityId }) => activityId)).toEqual(["tea", "run"]);
  expect(errorOf(base)).toMatch("no other activity");
  expect(errorOf(adding(long))).toMatch("too long");
  expect(errorOf(swapped)).toMatch("at its limit");
});

test.each(["Pacific/Kiritimati", "Pacific/Honolulu"])(
  "after travel to %s every block is on the grid, and none hides another",
  (zone) => {
    const data = planned(
      dataWith({
        ruleSets: [
          rules({ availability: [...windows([1], "08:00", "09:00"), ...windows([0], "22:00", "24:00")] }),
        ],
      }),
    );
    setTimeZone(zone);
    const { days, cells, height } = layOutWeek(MONDAY, acceptedBlocks(data, MONDAY), 44);
    expect(days).toHaveLength(8);
    expect(new Set(cells.map(({ column, top }) => `${column} ${top}`)).size).toBe(6);
    expect(cells.every((cell) => cell.column >= 0 && cell.top + cell.height <= height)).toBe(true);
  },
);
