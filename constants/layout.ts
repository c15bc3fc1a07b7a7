export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const radius = { sm: 10, md: 14, card: 20, sheet: 28, pill: 999 } as const;
export const stroke = { thin: 1.5, regular: 2.5, bold: 3 } as const;

/** The smallest thing a thumb can hit. */
export const TOUCH = 44;
/** A wider window centres a column this wide. */
export const COLUMN = 560;
/** A window at least this wide is laid out as a tablet's. */
export const TABLET = 720;
/** A window lower than this packs its cards. */
export const SHORT = 700;
