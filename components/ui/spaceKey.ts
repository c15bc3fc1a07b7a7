/** Phones activate every control from a keyboard by themselves. */
export const onSpaceKey = (_press: () => void): object => ({});
