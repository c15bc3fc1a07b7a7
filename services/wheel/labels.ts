import { displayWidth } from "@/services/text/displayWidth";

// In drawing units, where the wheel's radius is 100.
const HUB_EDGE = 30;
const RIM_EDGE = 83;
const ICON = { alone: 28, across: 20, along: 17, givingWay: 11 };
const FONT = { across: 21, along: 13, smallest: 6.5, step: 0.5 };
export const LINE_HEIGHT = 1.15;

/** The degrees that a segment needs to hold each of these. */
const NEEDS = { icon: 7, shortenedName: 26, nameAcross: 89 };

interface Arc {
  from: number;
  to: number;
}

/** Each `radius` is how far the middle of that part is from the hub. */
interface LabelLayout {
  icon: { radius: number; size: number };
  name?: { radius: number; width: number; fontSize: number; lines: number };
}

type Arrange = (
  radians: number,
  fontSize: number,
  lines: number,
  largestIcon?: number,
) => Required<LabelLayout>;

export const hasRoomForLabel = ({ from, to }: Arc) => to - from >= NEEDS.icon;

/** A wide segment has more room from side to side than from hub to rim. */
export const readsAcross = (degrees: number) => degrees >= NEEDS.nameAcross;

const atRim = (size: number) => ({ size, radius: RIM_EDGE - size / 2 });

const along: Arrange = (radians, fontSize, lines, largestIcon = ICON.along) => {
  const icon = atRim(Math.min(largestIcon, radians * 58));
  // A narrow segment is too thin for text near the hub.
  const from = Math.max(HUB_EDGE, (fontSize * (lines * LINE_HEIGHT - 0.25)) / radians);
  const to = RIM_EDGE - icon.size - 1;
  return { icon, name: { radius: (from + to) / 2, width: to - from, fontSize, lines } };
};

const across: Arrange = (radians, fontSize, lines) => {
  const icon = atRim(ICON.across);
  const height = fontSize * lines * LINE_HEIGHT;
  const outer = RIM_EDGE - icon.size - 2;
  const inner = outer - height;
  const toRim = Math.sqrt(RIM_EDGE ** 2 - outer ** 2);
  const toEdge = radians < Math.PI ? inner * Math.tan(radians / 2) - 3 : toRim;
  const width = inner < HUB_EDGE ? 0 : 2 * Math.min(toRim, toEdge);
  return { icon, name: { radius: outer - height / 2, width, fontSize, lines } };
};

/** The largest circle that the segment holds. */
function iconAlone(radians: number): LabelLayout {
  const sine = Math.sin(radians / 2);
  return { icon: atRim(Math.min(ICON.alone, (2 * RIM_EDGE * sine) / (1 + sine))) };
}

/** The longer line, with the break at the best space. */
function widthOnTwoLines(name: string): number {
  const words = name.split(" ");
  const widthOf = (line: string[]) => displayWidth(line.join(" "));
  return Math.min(...words.map((_, at) => Math.max(widthOf(words.slice(0, at)), widthOf(words.slice(at)))));
}

/**
 * Where a segment's icon and name go. The name is as large as it can be whole.
 * If it cannot be, a roomy segment shortens it, and a thin one shows a larger icon alone.
 */
export function labelLayout(degrees: number, name: string): LabelLayout {
  const radians = (degrees * Math.PI) / 180;
  const isRoomy = degrees >= NEEDS.shortenedName;
  const [arrange, tallest] = readsAcross(degrees)
    ? [across, FONT.across]
    : [along, Math.min(FONT.along, Math.floor(radians * 40))];
  const widths = [displayWidth(name), widthOnTwoLines(name)];
  const whole = (fontSize: number, largestIcon?: number) =>
    widths.flatMap((width, at) => {
      // Two lines are set smaller, so that they weigh about as much as one.
      const size = at === 0 ? fontSize : Math.max(FONT.smallest, fontSize * 0.8);
      const layout = arrange(radians, size, at + 1, largestIcon);
      return width * size <= layout.name.width ? [layout] : [];
    })[0];

  for (let fontSize = tallest; fontSize >= FONT.smallest; fontSize -= FONT.step) {
    const layout = whole(fontSize);
    if (layout) return layout;
  }
  return (
    whole(FONT.smallest, ICON.givingWay) ??
    (isRoomy ? arrange(radians, FONT.smallest, name.includes(" ") ? 2 : 1) : iconAlone(radians))
  );
}
