const insets = (top, bottom, side = 0) => ({ top, bottom, left: side, right: side });

const SMALL = { name: "320×568", width: 320, height: 568, insets: insets(20, 0) };

/** The phone that the screen tests run on. */
export const USUAL = { name: "390×844", width: 390, height: 844, insets: insets(47, 34) };

export const TABLET = { name: "a tablet", width: 1180, height: 820, insets: insets(24, 20, 48) };

export const KEYBOARD_HEIGHT = 336;

export const OTHERS = [
  SMALL,
  { ...SMALL, name: "320×568 with the keyboard", keyboard: 253 },
  TABLET,
  // Here even the middle column would reach into the side insets.
  { ...TABLET, name: "half a tablet", width: 590 },
  { ...USUAL, name: "390×844 with the keyboard", keyboard: KEYBOARD_HEIGHT },
  { ...USUAL, name: "390×844 right to left", isRTL: true },
];
