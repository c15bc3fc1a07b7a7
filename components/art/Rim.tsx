import { Circle, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { dotPath, pointAt } from "./geometry";

/** The radius of the painted face inside the rim. */
export const DISC_RADIUS = 87;

const BULBS = Array.from({ length: 20 }, (_, bulb) => 9 + bulb * 18);

const bulbsUntil = (degrees: number) =>
  BULBS.filter((at) => at < degrees)
    .map((at) => dotPath(pointAt(at, 93), 2.6))
    .join("");

const ALL_BULBS = bulbsUntil(360);

interface Props {
  bulbs?: boolean;
  line?: number;
  /** The bulbs are out from the top to this many degrees. */
  darkUntil?: number;
}

/** The red ring of bulbs, drawn over the segments' edge. */
export function Rim({ bulbs = true, line = 2.4, darkUntil = 0 }: Props) {
  const dark = bulbsUntil(darkUntil);
  const [inner, outer] = [DISC_RADIUS, 100 - line / 2];
  return (
    <>
      <Circle r={(inner + outer) / 2} stroke={paint.red} strokeWidth={outer - inner} />
      <Circle r={outer} strokeWidth={line} />
      <Circle r={inner} strokeWidth={line} />
      {bulbs && <Path d={ALL_BULBS} fill={paint.cream} strokeWidth={1.1} />}
      {dark !== "" && <Path d={dark} fill={paint.leather} strokeWidth={1.1} />}
    </>
  );
}
