export const inertProps: object = { "aria-hidden": true, inert: true };

export const hiddenStyle: object = { visibility: "hidden" };

export const leavingStyle: object = { contentVisibility: "hidden" };
