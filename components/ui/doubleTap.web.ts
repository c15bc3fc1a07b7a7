/** A browser counts the clicks itself, at the speed that the user has set. A key press may come with no event. */
export const atDoubleTapSpeed = (first?: UIEvent, second?: UIEvent): boolean =>
  !!first && !!second && second.detail > 1;
