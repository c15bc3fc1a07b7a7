/** A browser counts the clicks itself, at the speed that the user has set. A key press may come with no event. */
export const isDoubleTap = (_first?: UIEvent, second?: UIEvent): boolean => !!second && second.detail > 1;
