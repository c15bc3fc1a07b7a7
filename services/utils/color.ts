import { paint } from "@/constants/colors";

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Moves each channel `pull` of the way to `target`. */
function toward(hex: string, target: number, pull: number): string {
  const digits = channelsOf(hex).map((channel) =>
    Math.round(channel + (target - channel) * pull)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("").toUpperCase()}`;
}

/** A visibly different shade of a colour: lighter, unless it is pale already. `amount` is from 0 to 1. */
export const shaded = (hex: string, amount: number): string =>
  luminance(hex) > 0.6 ? toward(hex, 0, amount / 2) : toward(hex, 255, amount);

const LEAST_DISTANCE = 60;
const DARKENINGS = [0, 0.22, 0.44, 0.66];

const isAlike = (first: string, second: string) =>
  Math.hypot(...channelsOf(first).map((channel, at) => channel - channelsOf(second)[at]!)) < LEAST_DISTANCE;

/** Darkens each colour that looks like an earlier one, so that a legend can tell them apart. */
export function withDistinctColors<T extends { color: string }>(parts: readonly T[]): T[] {
  const distinct: T[] = [];
  for (const part of parts) {
    const shades = DARKENINGS.map((pull) => toward(part.color, 0, pull));
    const color = shades.find((shade) => !distinct.some((earlier) => isAlike(earlier.color, shade)));
    distinct.push({ ...part, color: color ?? part.color });
  }
  return distinct;
}

/** The WCAG contrast ratio of two #RRGGBB colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** A colour that reads on `fill`. Pure white or black covers the mid-tones where ink and cream both fail. */
export const legibleOn = (fill: string): string =>
  [paint.ink, paint.cream, paint.white].find((color) => contrast(color, fill) >= 4.5) ?? paint.black;
