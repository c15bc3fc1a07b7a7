export const fonts = { display: "LilitaOne", regular: "Outfit-Regular", strong: "Outfit-SemiBold" } as const;

/** `maxScale` caps the system's text size: type that is large already, or sits in fixed chrome, grows less. */
export const typeScale = {
  countdown: { fontFamily: fonts.display, fontSize: 68, lineHeight: 78, maxScale: 1 },
  title: { fontFamily: fonts.display, fontSize: 34, lineHeight: 40, maxScale: 1.25 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 29, maxScale: 1.5 },
  subheading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 24, maxScale: 1.75 },
  button: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22, maxScale: 1.75 },
  sign: { fontFamily: fonts.display, fontSize: 19, lineHeight: 24, maxScale: 1.15 },
  signSmall: { fontFamily: fonts.display, fontSize: 15, lineHeight: 17, maxScale: 1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, maxScale: 2 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19, maxScale: 2 },
  numeral: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19, maxScale: 1.3 },
  cell: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 16, maxScale: 1.3 },
  eyebrow: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, maxScale: 1.5 },
  tiny: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14, maxScale: 1.1 },
} as const;

export type TypeVariant = keyof typeof typeScale;
