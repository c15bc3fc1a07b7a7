import { acceptDraft } from "@/services/planner/accept";
import { generateDraft } from "@/services/planner/generate";
import { at, dataWith, MONDAY, rules, windows } from "./records";

export const planned = (data, week = MONDAY, context = at()) =>
  acceptDraft(generateDraft(data, week, context), undefined, context);

/** An accepted week of five blocks: Monday to Friday, 18:00 to 18:30. */
export const fiveBlockWeek = (more) =>
  planned(
    dataWith({ ruleSets: [rules({ availability: windows([1, 2, 3, 4, 5], "18:00", "18:30") })], ...more }),
  );
