import type { ViewInstance } from "react-native";

/** Props for what lies under a sheet or dialog. */
export const inertProps: object = { "aria-hidden": true };

/** The style of a screen that another one covers. On a phone the navigator hides it. */
export const hiddenStyle: object = {};

/** The style of a tab that is out of sight: it keeps its layout, and is neither restyled nor painted. */
export const dormantStyle: object = {};

/** Has a dormant view take its present styles once, which ends the animations that it has dropped. */
export function restyleDormant(_view: ViewInstance | null) {}
