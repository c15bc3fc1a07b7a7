import { useRef, useState } from "react";
import { useFeedback } from "@/hooks/useFeedback";
import { usePerform } from "@/hooks/usePerform";
import { movePool, orderAfterMove } from "@/services/pools/order";
import type { Pool } from "@/services/records/activity";

export interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** Reorders a grid of pools by drag. While a tile is held, the others shift to show where it would land. */
export function useTileDrag(pools: readonly Pool[], columns: number) {
  const perform = usePerform();
  const cue = useFeedback();
  const sizes = useRef(new Map<string, Size>());
  const [held, setHeld] = useState<{ poolId: string; to: number; shifts: Map<string, Point> }>();

  /** Where each place of the grid is. A browser reports new sizes but not new positions, so they are added up. */
  function places(heldId: string): Point[] {
    let y = 0;
    return pools.map(({ id }, index) => {
      // A tile that the list has never drawn is taken to be like the held one.
      const size = sizes.current.get(id) ?? sizes.current.get(heldId) ?? { width: 0, height: 0 };
      const place = { x: (index % columns) * size.width, y };
      if (index % columns === columns - 1) y += size.height;
      return place;
    });
  }

  function landing(poolId: string, moved: Point) {
    const all = places(poolId);
    const homeOf = (id: string) => all[pools.findIndex((pool) => pool.id === id)] ?? ORIGIN;
    const home = homeOf(poolId);
    const distances = all.map(({ x, y }) => Math.hypot(home.x + moved.x - x, home.y + moved.y - y));
    const to = distances.indexOf(Math.min(...distances));
    const shifts = orderAfterMove(pools, poolId, to).map((id, index): [string, Point] => {
      const [from, place] = [homeOf(id), all[index] ?? ORIGIN];
      return [id, id === poolId ? ORIGIN : { x: place.x - from.x, y: place.y - from.y }];
    });
    return { poolId, to, shifts: new Map(shifts) };
  }

  return {
    held,
    measure: (poolId: string, size: Size) => void sizes.current.set(poolId, size),
    hover(poolId: string, moved: Point) {
      const next = landing(poolId, moved);
      if (next.to === held?.to) return;
      cue("tick");
      setHeld(next);
    },
    /** Without `moved`, the drag was cancelled. */
    drop(poolId: string, moved?: Point) {
      setHeld(undefined);
      const pool = pools.find(({ id }) => id === poolId);
      if (pool && moved) perform(movePool, landing(poolId, moved), `Moved ${pool.name}`);
    },
  };
}

export type TileDrag = ReturnType<typeof useTileDrag>;
