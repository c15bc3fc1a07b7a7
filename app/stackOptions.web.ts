/**
 * Keeps the screen below laid out. A browser would otherwise give its rows no height, so its list would draw
 * every one of them, and lose its scroll position.
 */
export const stackOptions = { headerShown: false, presentation: "transparentModal" } as const;
