import { charactersOf } from "@/services/text/characters";

// In drawing units, where the wheel's radius is 100.
const HUB_EDGE = 30;
const RIM_EDGE = 83;
const LARGEST_ICON = 17;
const LARGEST_FONT = 11;
const SMALLEST_FONT = 6.5;
const NARROWEST_DEGREES = 7;
/** A character's width as a part of the font size, erring on the wide side. The last class is CJK and emoji. */
const WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,:'!]/, 0.3],
  [/[mwMW]/, 0.95],
  [/[A-Z]/, 0.7],
  [/[\u2190-\uFFFF]/, 1.15],
];
const USUAL_WIDTH = 0.57;

const widthOf = (text: string) =>
  charactersOf(text).reduce(
    (sum, each) => sum + (WIDTHS.find(([kind]) => kind.test(each))?.[1] ?? USUAL_WIDTH),
    0,
  );

export const hasRoomForLabel = ({ from, to }: { from: number; to: number }) => to - from >= NARROWEST_DEGREES;

/** Where a segment's icon and name go, and how large. Only its own arc and name count. */
export function labelLayout(degrees: number, name: string) {
  const radians = (degrees * Math.PI) / 180;
  const iconSize = Math.min(LARGEST_ICON, radians * 70);
  const nameTo = RIM_EDGE - iconSize - 1;
  const length = nameTo - HUB_EDGE;
  const words = name.split(" ");
  const width = widthOf(name);

  const fitOnOneLine = length / width;
  const lines = fitOnOneLine < 8.5 && words.length > 1 && radians * 36 > 2 * SMALLEST_FONT ? 2 : 1;
  const longestLine = lines === 1 ? width : Math.max(width * 0.6, ...words.map(widthOf));
  const fitting = Math.min(LARGEST_FONT, length / longestLine, (radians * 42) / lines);
  const fontSize = Math.max(SMALLEST_FONT, fitting);
  // A narrow segment is too thin for text near the hub.
  const nameFrom = Math.max(HUB_EDGE, (fontSize * 0.85) / radians);

  return { iconSize, iconRadius: RIM_EDGE - iconSize / 2, fontSize, lines, nameFrom, nameTo };
}
