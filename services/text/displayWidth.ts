import { charactersOf } from "./characters";

/** A character's width as a part of the font size, erring on the wide side. The last class is CJK and emoji. */
const WIDTHS: [RegExp, number][] = [
  [/[ ijl.,:'!]/, 0.28],
  [/[cfrstzI1]/, 0.44],
  [/[mw]/, 0.8],
  [/[MW]/, 0.95],
  [/[A-Z]/, 0.68],
  [/[\u2190-\uFFFF]/, 1.15],
];
const USUAL_WIDTH = 0.56;

/** About how wide a line is in the display font, in font sizes. */
export const displayWidth = (text: string): number =>
  charactersOf(text).reduce(
    (sum, each) => sum + (WIDTHS.find(([kind]) => kind.test(each))?.[1] ?? USUAL_WIDTH),
    0,
  );
