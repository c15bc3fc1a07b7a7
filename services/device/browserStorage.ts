import type { BrowserStorage } from "./types";

/** A phone keeps an installed app and its data without being asked. */
export const browserStorage: BrowserStorage | undefined = undefined;
