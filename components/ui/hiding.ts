/** Props for what lies under a sheet or dialog. */
export const inertProps: object = { "aria-hidden": true };

/** The style of a screen that another one covers. On a phone the navigator hides it. */
export const hiddenStyle: object = {};

/** Spares a tab restyling and painting while the next one opens. If it stayed, the tab's animations would not end. */
export const leavingStyle: object = {};
