import type { Board, Piece, Placement } from "./board";

export interface Need {
  piece: Piece;
  count: number;
}

/** Placements that the search may try. It bounds the time, and unlike a clock it gives the same plan everywhere. */
const SEARCH_BUDGET = 2000;

/** Earliest slot first. The activities take turns, and none gets a second block on a day while another day is open. */
function placeEarliest(board: Board, needs: readonly Need[]): Placement[] {
  const placements: Placement[] = [];
  let waiting = needs.map((need) => ({ ...need }));
  for (let perDay = 1; waiting.length > 0;) {
    const placedBefore = placements.length;
    waiting = waiting.filter((need) => {
      const { piece } = need;
      const openings = board.openingsFor(piece);
      const slot = openings.find(({ day }) => board.countOn(day, piece.activityId) < perDay);
      if (!slot) return openings.length > 0;
      board.place({ piece, slot });
      placements.push({ piece, slot });
      return --need.count > 0;
    });
    if (placements.length === placedBefore) perDay++;
  }
  return placements;
}

/** Upper bounds on what the free time can still hold. */
function capacityOf(board: Board) {
  const gap = board.breakBlocks;
  const roomsByDay: number[][] = [[], [], [], [], [], [], []];
  for (const slot of board.openings()) roomsByDay[slot.day]?.push(board.roomAt(slot));
  const overWeek = (ofRoom: (room: number) => number, most: (day: number) => number) =>
    roomsByDay.reduce(
      (total, rooms, day) =>
        total +
        Math.max(
          0,
          Math.min(
            most(day),
            rooms.reduce((sum, room) => sum + ofRoom(room), 0),
          ),
        ),
      0,
    );

  return {
    /** How many blocks of this length or longer. */
    count: (length: number, allowedOn = (_day: number) => Infinity) =>
      overWeek(
        (room) => Math.floor((room + gap) / (length + gap)),
        (day) => Math.min(allowedOn(day), Math.floor(board.capLeftOn(day) / length)),
      ),
    /** How many slots for such blocks, each with its break. */
    slots: (length: number) =>
      overWeek(
        (room) => (room >= length ? room + gap : 0),
        (day) => board.capLeftOn(day) * (1 + gap / length),
      ),
  };
}

const mostAlone = (board: Board, piece: Piece, capacity: ReturnType<typeof capacityOf>) =>
  capacity.count(piece.length, (day) => piece.dailyLimit - board.countOn(day, piece.activityId));

/** False if `needs`, longest first, plainly cannot all fit. */
function mayFit(board: Board, needs: readonly Need[]): boolean {
  const capacity = capacityOf(board);
  let [blocks, slots] = [0, 0];
  return needs.every(({ piece, count }) => {
    blocks += count;
    slots += count * (piece.length + board.breakBlocks);
    return (
      count <= mostAlone(board, piece, capacity) &&
      blocks <= capacity.count(piece.length) &&
      slots <= capacity.slots(piece.length)
    );
  });
}

/** Looks, depth first, for a way to place everything. Separate days and early slots are tried first. */
function search(board: Board, needs: readonly Need[]): Placement[] | undefined {
  let budget = SEARCH_BUDGET;

  function extend(left: readonly Need[], ruledOut: readonly number[]): Placement[] | undefined {
    const [need, ...others] = left;
    if (!need) return [];
    if (!mayFit(board, left)) return undefined;
    const { piece, count } = need;
    const onDay = (day: number) => board.countOn(day, piece.activityId);
    const openings = board.openingsFor(piece).filter(({ at }) => !ruledOut.includes(at));
    // An activity's blocks are alike, so an opening that failed for one is not tried for the next.
    const failed = [...ruledOut];
    for (const slot of openings.sort((a, b) => onDay(a.day) - onDay(b.day))) {
      if (budget-- <= 0) return undefined;
      board.place({ piece, slot });
      const rest = count > 1 ? extend([{ piece, count: count - 1 }, ...others], failed) : extend(others, []);
      if (rest) return [{ piece, slot }, ...rest];
      board.lift({ piece, slot });
      failed.push(slot.at);
    }
    return undefined;
  }

  return extend(
    [...needs].sort((a, b) => b.piece.length - a.piece.length),
    [],
  );
}

/** Puts the required activities on the board. Only if earliest-first leaves one out does it search. */
export function placeRequired(board: Board, wanted: readonly Need[]): Placement[] {
  // What could not fit even alone must not keep the search from fitting the rest.
  const capacity = capacityOf(board);
  const needs = wanted
    .map(({ piece, count }) => ({ piece, count: Math.min(count, mostAlone(board, piece, capacity)) }))
    .filter(({ count }) => count > 0);

  const earliest = placeEarliest(board, needs);
  if (earliest.length === needs.reduce((sum, { count }) => sum + count, 0)) return earliest;
  earliest.forEach(board.lift);
  const found = search(board, needs);
  if (!found) earliest.forEach(board.place);
  return found ?? earliest;
}
