/** How far the hard shadow falls straight down. It has no blur. */
export const drop = { control: 3, card: 4, raised: 6 } as const;
