/** Props for what lies under a sheet or dialog. */
export const inertProps: object = { "aria-hidden": true };

/** The style of a screen that another one covers. On a phone the navigator hides it. */
export const hiddenStyle: object = {};
