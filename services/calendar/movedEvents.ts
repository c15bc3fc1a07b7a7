// An event that the user moved in the calendar takes its block along.
import { placeBlock, type Verdict, verdictsAt } from "@/services/planner/placeBlock";
import type { Activity } from "@/services/records/activity";
import type { ChangeContext, Data } from "@/services/records/data";
import { byId, notIn } from "@/services/utils/lists";
import type { Step } from "./compare";
import { type DesiredEvent, writtenStarts } from "./desiredEvents";
import type { OwnEvent } from "./ownership";

interface Move {
  /** The block's. */
  id: string;
  activity: Activity;
  desired: DesiredEvent;
  event: OwnEvent;
}

export type MoveOffer = Move & Verdict;

/** The open blocks that are still where they were last written, while their events are not. */
function movesAmong(data: Data, steps: readonly Step[]): Move[] {
  return steps.flatMap(({ desired, event }) => {
    if (!event?.isDisplaced || event.allDay || desired?.block.status !== "planned") return [];
    const entry = data.calendarExports.findLast(({ id }) => id === desired.block.id);
    const activity = data.activities.find(({ id }) => id === desired.activityId);
    const hasStayed = writtenStarts(entry).at(-1) === desired.from;
    return activity && hasStayed ? { id: desired.block.id, activity, desired, event } : [];
  });
}

/** All are lifted out before any is put down, so that two can trade places. One without room stays, in the others' way. */
function moveTogether(
  data: Data,
  moves: readonly Move[],
  context: ChangeContext,
): { data: Data; offers: MoveOffer[] } {
  let current: Data = moves.length > 0 ? { ...data, blocks: notIn(data.blocks, moves) } : data;
  const offers: MoveOffer[] = [];
  for (const move of moves) {
    const place = { blockId: move.id, activityId: move.activity.id, from: move.event.from };
    current = { ...current, blocks: [...current.blocks, move.desired.block] };
    const offer = { ...move, ...verdictsAt(current, place, context)(move.activity) };
    if (offer.refusal) {
      const rest = moveTogether(data, notIn(moves, [move]), context);
      return { ...rest, offers: [...rest.offers, offer] };
    }
    offers.push(offer);
    current = placeBlock(current, place, context);
  }
  return { data: current, offers };
}

/** The data once blocks have followed their events, but for `declinedIds`; and every such block, in order. */
export function followMovedEvents(
  data: Data,
  steps: readonly Step[],
  declinedIds: readonly string[],
  context: ChangeContext,
) {
  const moves = movesAmong(data, steps);
  const moved = moveTogether(
    data,
    moves.filter(({ id }) => !declinedIds.includes(id)),
    context,
  );
  const judged = byId(moved.offers);
  return { data: moved.data, offers: moves.map((move): MoveOffer => judged.get(move.id) ?? move) };
}
