// A browser watches live regions and counts tabs by itself, and a stepper is worked by its buttons.
export const announce = () => undefined;

export const liveRegion = { "aria-live": "polite" } as const;

export const adjustable = () => ({});

export const tabPlace = () => ({});
