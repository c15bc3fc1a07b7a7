/** Lets the screen draw and listen in the middle of long work. */
export const yieldToUi = () => new Promise<void>((resolve) => setTimeout(resolve));
