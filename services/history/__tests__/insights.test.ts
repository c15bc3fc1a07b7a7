import { timeOfMinutes } from "@/services/time/clockTime";
import { planned } from "@/testing/plans";
import { activity, completion, dataWith, DAY, MONDAY, NOW, rules, spins, windows } from "@/testing/records";
import { insightsOf } from "../insights";

const said = (more, today = MONDAY) =>
  insightsOf(dataWith(more), today, timeOfMinutes).map(({ text }) => text);

test.each([
  [9, 1, ["You turned down Run 9 of the last 10 times."]],
  [9, 0, []],
  [20, 3, []],
])("%i respins, then %i Dones", (respins, dones, texts) => {
  expect(
    said({ spinEvents: spins("run", [...Array(respins).fill("respun"), ...Array(dones).fill("done")]) }),
  ).toEqual(texts);
});

test("times of day are compared once each has ten blocks behind it", () => {
  const days = [1, 2, 3, 4, 5];
  const data = planned(
    dataWith({
      ruleSets: [
        rules({ availability: [...windows(days, "09:00", "10:00"), ...windows(days, "20:00", "21:00")] }),
      ],
    }),
  );
  const [early, late] = ["T09", "T20"].map((hour) => data.blocks.filter(({ start }) => start.includes(hour)));
  const done = [...early.slice(0, 8), ...late.slice(0, 3)];
  const blocks = data.blocks.map((block) => (done.includes(block) ? { ...block, status: "done" } : block));
  expect(said({ ...data, blocks }, "2027-01-09")).toEqual([
    "You do 8 in 10 morning blocks (8 of 10), and 3 in 10 blocks after 20:00 (3 of 10).",
  ]);
  expect(said({ ...data, blocks }, "2027-01-08")).toEqual([]);
  expect(said(data, "2027-01-09")).toEqual([]);
});

test.each([
  [{}, [43, 50, 60], ["Sketch has not been done for 6 weeks."]],
  [{}, [43, 50], []],
  [{}, [20, 50, 60], []],
  [{ everyDays: 30 }, [43, 50, 60], []],
  [{ archived: true }, [43, 50, 60], []],
])("a habit with %j, done %j days ago", (more, days, texts) => {
  expect(
    said({
      activities: [activity("Sketch", more)],
      completions: days.map((ago) => completion("sketch", NOW - ago * DAY)),
    }),
  ).toEqual(texts);
});
