export const outOfReach: object = { "aria-hidden": true, inert: true };

export const outOfSight: object = { visibility: "hidden" };
