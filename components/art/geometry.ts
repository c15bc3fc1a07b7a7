const round = (value: number) => Math.round(value * 100) / 100;

/** The point at `degrees` clockwise from the top of a circle around the origin. */
export function pointAt(degrees: number, radius: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: round(radius * Math.sin(radians)), y: round(-radius * Math.cos(radians)) };
}

export function pathPoint(degrees: number, radius: number): string {
  const { x, y } = pointAt(degrees, radius);
  return `${x} ${y}`;
}

/** A slice of that circle. It is two arcs, so that a whole circle is drawn too. */
export function wedgePath(from: number, to: number, radius: number): string {
  const arcTo = (degrees: number) => `A${radius} ${radius} 0 0 1 ${pathPoint(degrees, radius)}`;
  const start = to - from >= 360 ? "M" : "M0 0L";
  return `${start}${pathPoint(from, radius)}${arcTo((from + to) / 2)}${arcTo(to)}Z`;
}

export function dotPath({ x, y }: { x: number; y: number }, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 0 0`;
  return `M${round(x - radius)} ${y}${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0Z`;
}

/** A rectangle in drawing units: x, y, width, height. The wheel's centre is the origin and its radius is 100. */
export type Box = readonly [x: number, y: number, width: number, height: number];

/** Places a box inside a parent box, with `unit` points to a drawing unit. */
export const place = ([x, y, width, height]: Box, [left, top]: Box, unit: number) =>
  ({
    position: "absolute",
    left: (x - left) * unit,
    top: (y - top) * unit,
    width: width * unit,
    height: height * unit,
  }) as const;

export const squareAround = (radius: number): Box => [-radius, -radius, 2 * radius, 2 * radius];

export const WHEEL = squareAround(100);
