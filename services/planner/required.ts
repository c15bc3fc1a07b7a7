import { mayFit, mostAlone, type Requirement } from "./capacity";
import { openingsFor } from "./conflicts";
import type { Placement, Schedule } from "./schedule";

/** Placements that the search may try. It bounds the time, and unlike a clock it gives the same plan everywhere. */
const SEARCH_BUDGET = 2000;

/** Earliest slot first. The activities take turns, and none gets a second block on a day while another day is open. */
function placeEarliest(schedule: Schedule, requirements: readonly Requirement[]): Placement[] {
  const placements: Placement[] = [];
  let waiting = requirements.map((requirement) => ({ ...requirement }));
  for (let perDay = 1; waiting.length > 0;) {
    const placedBefore = placements.length;
    waiting = waiting.filter((requirement) => {
      const { activity } = requirement;
      const openings = openingsFor(schedule, activity);
      const slot = openings.find(({ day }) => schedule.countOn(day, activity.activityId) < perDay);
      if (!slot) return openings.length > 0;
      schedule.place({ activity, slot });
      placements.push({ activity, slot });
      return --requirement.count > 0;
    });
    if (placements.length === placedBefore) perDay++;
  }
  return placements;
}

/** Looks, depth first, for a way to place everything. Separate days and early slots are tried first. */
function search(schedule: Schedule, requirements: readonly Requirement[]): Placement[] | undefined {
  let budget = SEARCH_BUDGET;

  function extend(left: readonly Requirement[], ruledOut: readonly number[]): Placement[] | undefined {
    const [requirement, ...others] = left;
    if (!requirement) return [];
    if (!mayFit(schedule, left)) return undefined;
    const { activity, count } = requirement;
    const onDay = (day: number) => schedule.countOn(day, activity.activityId);
    const openings = openingsFor(schedule, activity).filter(({ at }) => !ruledOut.includes(at));
    // An activity's blocks are alike, so an opening that failed for one is not tried for the next.
    const failed = [...ruledOut];
    for (const slot of openings.sort((a, b) => onDay(a.day) - onDay(b.day))) {
      if (budget-- <= 0) return undefined;
      schedule.place({ activity, slot });
      const rest =
        count > 1 ? extend([{ activity, count: count - 1 }, ...others], failed) : extend(others, []);
      if (rest) return [{ activity, slot }, ...rest];
      schedule.remove({ activity, slot });
      failed.push(slot.at);
    }
    return undefined;
  }

  return extend(
    [...requirements].sort((a, b) => b.activity.length - a.activity.length),
    [],
  );
}

/** Puts the required activities on the schedule. Only if earliest-first leaves one out does it search. */
export function placeRequired(schedule: Schedule, wanted: readonly Requirement[]): Placement[] {
  // What could not fit even alone must not keep the search from fitting the rest.
  const requirements = wanted
    .map((requirement) => ({ ...requirement, count: mostAlone(schedule, requirement) }))
    .filter(({ count }) => count > 0)
    // What is due soonest chooses first.
    .sort((a, b) => a.activity.due - b.activity.due || 0);

  const earliest = placeEarliest(schedule, requirements);
  if (earliest.length === requirements.reduce((sum, { count }) => sum + count, 0)) return earliest;
  earliest.forEach(schedule.remove);
  const found = search(schedule, requirements);
  if (!found) earliest.forEach(schedule.place);
  return found ?? earliest;
}
