import { fiveBlockWeek, planned } from "@/testing/plans";
import { at, dataWith, MONDAY, rules } from "@/testing/records";
import { generateDraft } from "../generate";
import { describeWeek, openingWeek } from "../weekView";

test.each([
  [[], MONDAY],
  [["2026-12-28"], MONDAY],
  [["2027-01-25", "2027-01-18"], "2027-01-18"],
  [["2027-01-11", MONDAY], MONDAY],
])("with plans for %j, the week of %s opens", (weeks, opening) => {
  const { plans } = weeks.reduce((data, week) => planned(data, week), dataWith({ ruleSets: [rules()] }));
  expect(openingWeek(plans, MONDAY, 1)).toBe(opening);
});

test("a week holds its accepted blocks, and a preview the past ones with its own for the days to come", () => {
  const data = generateDraft(fiveBlockWeek(), MONDAY, at());
  const on = (today, preview) => describeWeek(data, MONDAY, MONDAY, Date.parse(today), preview);
  expect(on("2027-01-07").timedBlocks).toHaveLength(5);
  expect(on("2027-01-07", data.plans[1])).toMatchObject({
    replacesPlan: true,
    canAccept: true,
    timedBlocks: [0, 0, 0, 1, 1].map((index) => ({ plan: data.plans[index] })),
  });
  expect(on("2027-01-09", data.plans[1]).canAccept).toBe(false);
});
