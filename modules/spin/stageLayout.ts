import type { Box } from "@/components/art/geometry";

// In drawing units, down from the wheel's centre.
const TOP = -122;
/** The pointer's tip at the height of a jump. */
const JUMP_TOP = -131;
const FLOOR = { lowest: 132, highest: 176 };
/** The result card may cover the wheel from here down. */
const LOWER_RIM = 80;

/** `legsFrom` is the least unit that is worth having legs at. A shrug needs elbow room. */
const FRAMES = {
  spinning: { left: -112, width: 260, belowFloor: 10, bottomWithoutLegs: 104, legsFrom: 1 },
  lastOne: { left: -152, width: 304, belowFloor: 18, bottomWithoutLegs: 128, legsFrom: 0.68 },
  // Its hands hang as low as its shoes, with no chip to hold, so losing the legs would gain nothing.
  empty: { left: -152, width: 304, belowFloor: 18, bottomWithoutLegs: 150, legsFrom: 0 },
};
const SIGN_FROM = 0.9;
const LEAST_UNIT_BEHIND_CARD = 0.55;
/** In points: what the smallest wheel needs above a card. */
export const LEAST_ABOVE_CARD = LEAST_UNIT_BEHIND_CARD * (LOWER_RIM - TOP);

export interface StageLayout {
  /** Points to a drawing unit. */
  unit: number;
  stage: Box;
  /** Absent where there is no room for legs. */
  floor?: number;
  /** The points above the stage that the sign takes; 0 without one. */
  headroom: number;
}

/** Fits the character into its room. The legs shorten and go, then the sign goes, and only then is the wheel small. */
export function fitStage(
  room: { width: number; height: number },
  frame: keyof typeof FRAMES,
  signHeight: number,
): StageLayout {
  const { left, width, belowFloor, bottomWithoutLegs, legsFrom } = FRAMES[frame];
  function fitted(headroom: number, bottom: number): StageLayout {
    const top = headroom > 0 ? JUMP_TOP : TOP;
    const unit = Math.min(room.width / width, (room.height - headroom) / (bottom - top));
    return { unit, headroom, stage: [left, top, width, bottom - top] };
  }

  const headroom = frame === "spinning" ? signHeight : 0;
  const { unit, stage } = fitted(headroom, FLOOR.lowest + belowFloor);
  if (unit >= legsFrom) {
    const reach = Math.round((room.height - headroom) / unit + stage[1] - belowFloor);
    const floor = Math.min(FLOOR.highest, reach);
    return { ...fitted(headroom, floor + belowFloor), floor };
  }
  const legless = fitted(headroom, bottomWithoutLegs);
  return legless.unit >= SIGN_FROM ? legless : fitted(0, bottomWithoutLegs);
}

/** How a stage, centred in its room, rises and then shrinks to keep its wheel in the top `uncovered` points. */
export function clearOfCard({ unit, stage, headroom }: StageLayout, roomHeight: number, uncovered: number) {
  const middle = (roomHeight + headroom) / 2;
  const top = middle - (stage[3] * unit) / 2;
  const hub = top - stage[1] * unit;
  const shownUnit = Math.min(unit, Math.max(LEAST_UNIT_BEHIND_CARD, uncovered / (LOWER_RIM - TOP)));
  const shownHub = Math.min(hub, Math.max(-TOP * shownUnit, uncovered - LOWER_RIM * shownUnit));
  const scale = shownUnit / unit;
  return {
    scale,
    translateY: shownHub - hub + (hub - middle) * (1 - scale),
    keepsSign: Math.round(hub - shownHub) <= Math.round(top - headroom),
  };
}
