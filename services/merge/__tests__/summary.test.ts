import { fiveBlockWeek, planned } from "@/testing/plans";
import { mergeSummary } from "../summary";

test("several weeks that both sides planned are counted, not listed", () => {
  const twoWeeks = () => planned(fiveBlockWeek(), "2027-01-11");
  expect(mergeSummary(twoWeeks(), twoWeeks())).toContain(
    "Your plans stay for the 2 weeks that both sides planned. The file's are set aside, and their completions count.",
  );
});
