const leaveToTheGesture = () => undefined;

/** On a phone, a gesture that has begun keeps the scroll view still by itself. */
export const useScrollLock = (): ((locked: boolean) => void) => leaveToTheGesture;
