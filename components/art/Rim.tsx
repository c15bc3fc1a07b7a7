import { Circle, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { dotPath, pointAt } from "./geometry";

/** The radius of the painted face inside the rim. */
export const DISC_RADIUS = 87;

const BULBS = Array.from({ length: 20 }, (_, bulb) => dotPath(pointAt(9 + bulb * 18, 93), 2.6)).join("");

/** The red ring of bulbs, drawn over the segments' edge. */
export function Rim({ bulbs = true, line = 2.4 }: { bulbs?: boolean; line?: number }) {
  const [inner, outer] = [DISC_RADIUS, 100 - line / 2];
  return (
    <>
      <Circle r={(inner + outer) / 2} stroke={paint.red} strokeWidth={outer - inner} />
      <Circle r={outer} strokeWidth={line} />
      <Circle r={inner} strokeWidth={line} />
      {bulbs && <Path d={BULBS} fill={paint.cream} strokeWidth={1.1} />}
    </>
  );
}
