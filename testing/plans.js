import { acceptDraft } from "@/services/planner/accept";
import { generateDraft } from "@/services/planner/generate";
import { minutesOfTime, timeOfMinutes } from "@/services/time/clockTime";
import { at, dataWith, MONDAY, rules, windows } from "./records";

export const planned = (data, week = MONDAY, context = at()) =>
  acceptDraft(generateDraft(data, week, context), undefined, context);

/** An accepted week of five blocks: Monday to Friday, 18:00 to 18:30. */
export const fiveBlockWeek = (more) =>
  planned(
    dataWith({ ruleSets: [rules({ availability: windows([1, 2, 3, 4, 5], "18:00", "18:30") })], ...more }),
  );

/** Plans a five-block week again an hour earlier, so that no block comes out the same. */
export function plannedAnew(data, week = MONDAY) {
  const start = minutesOfTime(data.ruleSets[0].availability[0].start) - 60;
  const availability = windows([1, 2, 3, 4, 5], timeOfMinutes(start), timeOfMinutes(start + 30));
  return planned({ ...data, ruleSets: [{ ...data.ruleSets[0], availability }] }, week);
}
