// A phone draws a tab when it is opened: a screen that is still hidden would be blank under a swipe back.
import type { ComponentType } from "react";

export const useDrawAheadOptions = () => ({ lazy: true });

export const drawnAhead = (Screen: ComponentType) => Screen;
