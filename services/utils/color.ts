import { paint } from "@/constants/colors";

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A visibly different shade of a colour: lighter, unless it is pale already. `amount` is from 0 to 1. */
export function shaded(hex: string, amount: number): string {
  const [target, pull] = luminance(hex) > 0.6 ? [0, amount / 2] : [255, amount];
  const digits = channelsOf(hex).map((channel) =>
    Math.round(channel + (target - channel) * pull)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("").toUpperCase()}`;
}

/** The WCAG contrast ratio of two #RRGGBB colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** A colour that reads on `fill`. Pure white or black covers the mid-tones where ink and cream both fail. */
export const legibleOn = (fill: string): string =>
  [paint.ink, paint.cream, paint.white].find((color) => contrast(color, fill) >= 4.5) ?? paint.black;
