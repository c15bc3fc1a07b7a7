import {
  freeTimeKey,
  longestFirst,
  mayFit,
  mostAlone,
  type Order,
  type Requirement,
  tightestFirst,
} from "./capacity";
import { openingsFor } from "./conflicts";
import type { Placement, Schedule } from "./schedule";
import type { Slot } from "./timeline";

/** Placements that one search may try. It bounds the time, and unlike a clock it gives the same plan everywhere. */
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

/** Looks, depth first, for a way to place everything. Separate days are tried first. */
function searchBy(
  order: Order,
  prefer: "earliest" | "snuggest",
  schedule: Schedule,
  requirements: readonly Requirement[],
): Placement[] | undefined {
  let budget = SEARCH_BUDGET;
  // Many ways of placing the first activities leave the same free time for the rest.
  const tried = new Set<string>();

  function extend(left: readonly Requirement[], ruledOut: readonly number[]): Placement[] | undefined {
    const [requirement, ...others] = left;
    if (!requirement) return [];
    if (!mayFit(schedule, left)) return undefined;
    const { activity, count } = requirement;
    const onDay = (day: number) => schedule.countOn(day, activity.activityId);
    const looseness = (slot: Slot) => (prefer === "snuggest" ? schedule.freeFrom(slot) : 0);
    const openings = openingsFor(schedule, activity).filter(({ at }) => !ruledOut.includes(at));
    // An activity's blocks are alike, so an opening that failed for one is not tried for the next.
    const failed = [...ruledOut];
    for (const slot of openings.sort((a, b) => onDay(a.day) - onDay(b.day) || looseness(a) - looseness(b))) {
      if (budget-- <= 0) return undefined;
      schedule.place({ activity, slot });
      const rest =
        count > 1 ? extend([{ activity, count: count - 1 }, ...others], failed) : beginNext(others);
      if (rest) return [{ activity, slot }, ...rest];
      schedule.remove({ activity, slot });
      failed.push(slot.at);
    }
    return undefined;
  }

  function beginNext(left: readonly Requirement[]): Placement[] | undefined {
    const state = [...left.map(({ activity }) => activity.activityId).sort(), freeTimeKey(schedule)].join();
    if (tried.has(state)) return undefined;
    tried.add(state);
    return extend(order(left, schedule), []);
  }

  return beginNext(requirements);
}

/** Where one order loses its way, the other seldom does. */
const search = (schedule: Schedule, requirements: readonly Requirement[]) =>
  searchBy(tightestFirst, "earliest", schedule, requirements) ??
  searchBy(longestFirst, "snuggest", schedule, requirements);

/** The same requirement under the lowest daily limit that would do if it had the week to itself. */
function spreadOut(schedule: Schedule, { activity, count }: Requirement, dailyLimit = 1): Requirement {
  const limited = { activity: { ...activity, dailyLimit }, count };
  return mostAlone(schedule, limited) === count
    ? limited
    : spreadOut(schedule, { activity, count }, dailyLimit + 1);
}

/** Puts the required activities on the schedule. It searches only if earliest-first leaves one out, or doubles one up. */
export function placeRequired(schedule: Schedule, wanted: readonly Requirement[]): Placement[] {
  // What could not fit even alone must not keep the search from fitting the rest.
  const requirements = wanted
    .map((requirement) => ({ ...requirement, count: mostAlone(schedule, requirement) }))
    .filter(({ count }) => count > 0)
    // What is due soonest chooses first.
    .sort((a, b) => a.activity.due - b.activity.due || 0);

  const spread = requirements.map((requirement) => spreadOut(schedule, requirement));

  const earliest = placeEarliest(schedule, requirements);
  const isWhole = earliest.length === requirements.reduce((sum, { count }) => sum + count, 0);
  const limits = new Map(spread.map(({ activity }) => [activity.activityId, activity.dailyLimit]));
  const isSpread = earliest.every(
    ({ activity: { activityId }, slot }) => schedule.countOn(slot.day, activityId) <= limits.get(activityId)!,
  );
  if (isWhole && isSpread) return earliest;

  earliest.forEach(schedule.remove);
  const found = search(schedule, spread) ?? (isWhole ? undefined : search(schedule, requirements));
  if (!found) earliest.forEach(schedule.place);
  return found ?? earliest;
}
