/**
 * Lets a finger scroll a browser's page from a gesture's view. It goes into the gesture's config as well as on its
 * detector, because gesture-handler 3.3 forgets the detector's whenever it applies the config.
 */
export const KEEPS_VERTICAL_SCROLL = { touchAction: "pan-y" } as const;
