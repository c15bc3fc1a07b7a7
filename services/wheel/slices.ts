import { shaded } from "@/services/utils/color";

/** An arc in degrees, clockwise from the top of a wheel that has not turned. */
export interface Slice {
  from: number;
  to: number;
  fill: string;
}

/** Lays parts around a circle, each arc in proportion to its share. No slice has its neighbour's fill. */
export function slicesOf<T extends { color: string; share: number }>(parts: readonly T[]): (T & Slice)[] {
  const total = parts.reduce((sum, { share }) => sum + share, 0);
  const slices: (T & Slice)[] = [];
  let passed = 0;
  for (const part of parts) {
    const isLast = slices.length === parts.length - 1;
    const neighbours = [slices.at(-1)?.fill, isLast ? slices[0]?.fill : undefined];
    let fill = part.color.toUpperCase();
    for (let step = 1; neighbours.includes(fill); step++) fill = shaded(part.color, step * 0.28);
    passed += part.share;
    slices.push({ ...part, fill, from: slices.at(-1)?.to ?? 0, to: isLast ? 360 : (360 * passed) / total });
  }
  return slices;
}

/** The same angle, from 0 up to 360. */
export const wrapped = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The slice under the pointer, which is at the top, when the wheel has turned clockwise by `rotation` degrees. */
export function sliceAtPointer<T extends Slice>(slices: readonly T[], rotation: number): T | undefined {
  const angle = wrapped(-rotation);
  return slices.find(({ to }) => angle < to);
}
