import type { Activity } from "@/services/records/activity";
import { pickWeighted, type Random } from "@/services/utils/random";
import { type ActivityOdds, makesAWheel, oddsWithout } from "./odds";
import { type Slice, sliceAtPointer, slicesOf, wrapped } from "./slices";

export type Segment = Slice & { activity: Activity; share: number };

export const segmentsOf = (odds: readonly ActivityOdds[]): Segment[] =>
  slicesOf(odds.map(({ activity, chance }) => ({ activity, color: activity.color, share: chance })));

/** One spin, whole before the wheel moves. Rotations are in degrees, clockwise. */
export interface Spin {
  segments: readonly Segment[];
  winner: Segment;
  /** Nothing else could win, so the winner's arc was not its chance. */
  wasCertain: boolean;
  from: number;
  to: number;
  durationMs: number;
}

/** The part of the winner's arc, at each edge, where the wheel never stops. */
const EDGE = 0.15;
/** The parts of a spin's time that go to the wind-up and to the settle. */
export const WIND_UP = 0.1;
const SETTLE = 0.1;
const WIND_UP_DEGREES = 14;

/** Picks the winner, unless one is `certain`, then works out a turn that ends on it. `force` is from 0 to 1. */
export function planSpin(
  segments: readonly Segment[],
  rotation: number,
  force: number,
  random: Random,
  certain?: Segment,
): Spin {
  const winner = certain ?? pickWeighted(segments, ({ share }) => share, random);
  if (!winner) throw new Error("An empty wheel cannot spin.");
  const stop = winner.from + (winner.to - winner.from) * (EDGE + (1 - 2 * EDGE) * random());
  const from = wrapped(rotation);
  const turns = 3 + Math.round(force * 3);
  return {
    segments,
    winner,
    wasCertain: !!certain,
    from,
    to: from + turns * 360 + wrapped(-stop - from),
    durationMs: 2200 + force * 1400,
  };
}

/** Where the wheel is when `progress` of the spin's time, from 0 to 1, has passed. */
export function rotationAt({ from, to, winner }: Spin, progress: number): number {
  // It overshoots by less than the edge, so the pointer never leaves the winner once it is there.
  const overshoot = Math.min(3, (winner.to - winner.from) * EDGE * 0.7);
  const eased = (part: number) => (1 - Math.cos(Math.PI * part)) / 2;
  if (progress < WIND_UP) return from - WIND_UP_DEGREES * eased(progress / WIND_UP);
  if (progress > 1 - SETTLE) return to + overshoot * eased((1 - progress) / SETTLE);
  const left = (1 - (progress - WIND_UP) / (1 - WIND_UP - SETTLE)) ** 2.6;
  return to + overshoot - (to + overshoot - from + WIND_UP_DEGREES) * left;
}

export interface PegHit {
  atMs: number;
  /** What the pointer is on after the peg. */
  segment: Segment;
}

/** Haptics and ticks that come faster than this blur into a buzz. */
export const SHORTEST_TICK_GAP_MS = 90;

/** When pegs pass the pointer, thinned out at speed. */
export function pegHits(spin: Spin): PegHit[] {
  const hits: PegHit[] = [];
  let shown = sliceAtPointer(spin.segments, spin.from);
  for (let atMs = Math.round(spin.durationMs * WIND_UP); atMs < spin.durationMs; atMs += 10) {
    if (atMs - (hits.at(-1)?.atMs ?? 0) < SHORTEST_TICK_GAP_MS) continue;
    const segment = sliceAtPointer(spin.segments, rotationAt(spin, atMs / spin.durationMs));
    if (segment && segment !== shown) hits.push({ atMs, segment });
    shown = segment;
  }
  return hits;
}

/**
 * The wheel without what was turned down, the latest first. It keeps two segments,
 * and if one of those was turned down too, the other is `certain` to win.
 */
export function wheelWithout(
  odds: readonly ActivityOdds[],
  declinedIds: readonly string[],
): { segments: Segment[]; certain?: Segment } {
  let kept = odds;
  for (const id of [...declinedIds].reverse()) {
    const others = oddsWithout(kept, id);
    if (!makesAWheel(others.length)) {
      const segments = segmentsOf(kept);
      return { segments, certain: segments.find(({ activity }) => activity.id !== id) };
    }
    kept = others;
  }
  return { segments: segmentsOf(kept) };
}
