import { completedWithin, countByActivity } from "@/services/history/completions";
import { weeklyMinimum } from "@/services/records/activity";
import { currentBlockMinutes, type Data } from "@/services/records/data";
import type { WeekPlan } from "@/services/records/plan";
import type { RuleSet } from "@/services/records/ruleSet";
import { spanOf } from "@/services/time/days";
import { type Board, createBoard, type Piece, type Taken } from "./board";

export type PlannerData = Pick<Data, "activities" | "ruleSets" | "plans" | "blocks" | "completions">;
export type PlanFrame = Pick<WeekPlan, "weekStartDate" | "ruleSetSnapshot">;

/** The activities that these rules may plan. One in several of the pools comes once. */
export function piecesFor(data: Pick<Data, "activities" | "ruleSets">, rules: RuleSet): Piece[] {
  const scale = currentBlockMinutes(data) / rules.blockMinutes;
  return data.activities
    .filter(({ archived, poolIds }) => !archived && poolIds.some((id) => rules.poolIds.includes(id)))
    .map((activity) => ({
      activityId: activity.id,
      length: Math.ceil(activity.durationBlocks * scale),
      weight: activity.weight,
      minimum: weeklyMinimum(activity),
      dailyLimit: activity.dailyLimit || Infinity,
    }));
}

/** How far each required activity falls short, given the blocks that count. */
export function shortfallOf(pieces: readonly Piece[], blocks: readonly { activityId: string }[]) {
  const counts = countByActivity(blocks);
  return pieces
    .map((piece) => ({ piece, count: piece.minimum - (counts.get(piece.activityId) ?? 0) }))
    .filter(({ count }) => count > 0);
}

/** The same, as a plan stores it. A skipped block does not count. */
export function unplacedIn(
  data: Pick<Data, "activities" | "ruleSets">,
  rules: RuleSet,
  blocks: readonly { activityId: string; status: string }[],
): WeekPlan["unplacedRequired"] {
  const counting = blocks.filter(({ status }) => status !== "skipped");
  return shortfallOf(piecesFor(data, rules), counting).map(({ piece, count }) => ({
    activityId: piece.activityId,
    missing: count,
  }));
}

/** A board with `taken` on it. What was done outside the plan counts toward that day's limits too. */
export function boardAround(
  data: PlannerData,
  frame: PlanFrame,
  taken: readonly Taken[],
  notBefore = -Infinity,
): Board {
  const board = createBoard(frame.ruleSetSnapshot, frame.weekStartDate, notBefore);
  taken.forEach(board.reserve);
  for (const { activityId, completedAt, planBlockId } of completedWithin(
    data.completions,
    spanOf(frame.weekStartDate, 7),
  )) {
    const at = Date.parse(completedAt);
    if (!planBlockId) board.reserve({ activityId, from: at, to: at });
  }
  return board;
}
