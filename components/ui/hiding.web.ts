import type { ViewInstance } from "react-native";

export const inertProps: object = { "aria-hidden": true, inert: true };

export const hiddenStyle: object = { visibility: "hidden" };

export const dormantStyle: object = { contentVisibility: "hidden" };

export function restyleDormant(view: ViewInstance | null) {
  view?.getBoundingClientRect();
}
