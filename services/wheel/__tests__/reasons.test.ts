import { whenText } from "@/services/time/days";
import { activity, MONDAY } from "@/testing/records";
import { comingBack } from "../reasons";

test.each([
  ["2027-01-04", "today"],
  ["2027-01-05", "tomorrow"],
  ["2027-01-10", "on Sunday"],
  ["2027-01-11", "on 11 Jan"],
  ["2027-02-03", "on 3 Feb"],
])("seen from Monday 4 January, %s is %s", (day, text) => {
  expect(whenText(day, MONDAY)).toBe(text);
});

test("what comes back is told by day, soonest first, and a crowd is counted", () => {
  const back = (backOn, ...names) => names.map((name) => ({ activity: activity(name), backOn }));
  const odds = [
    ...back("2027-01-08", "Laundry"),
    ...back(undefined, "Letter"),
    ...back("2027-01-05", "Run", "Read", "Cook", "Guitar"),
  ];
  expect(comingBack(odds, MONDAY)).toEqual([
    "Run, Read and 2 more are back tomorrow.",
    "Laundry is back on Friday.",
  ]);
});
