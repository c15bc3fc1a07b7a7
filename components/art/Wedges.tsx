import { Path } from "react-native-svg";
import type { Slice } from "@/services/wheel/slices";
import { pathPoint, wedgePath } from "./geometry";

/** Slices of a circle, as one path for each colour and one for the lines between them, however many there are. */
export function Wedges({ slices, radius, line }: { slices: readonly Slice[]; radius: number; line: number }) {
  const byFill = new Map<string, string>();
  for (const { fill, from, to } of slices)
    byFill.set(fill, (byFill.get(fill) ?? "") + wedgePath(from, to, radius));
  const dividers = slices.map(({ from }) => `M0 0L${pathPoint(from, radius)}`).join("");
  // Lines thin out as slices do, or a crowded wheel would be all ink.
  const lineWidth = Math.min(line, (radius * 0.6) / slices.length);
  return (
    <>
      {[...byFill].map(([fill, d]) => (
        <Path key={fill} d={d} fill={fill} stroke="none" />
      ))}
      {slices.length > 1 && <Path d={dividers} strokeWidth={lineWidth} />}
    </>
  );
}
