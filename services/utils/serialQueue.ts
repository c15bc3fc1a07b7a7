export type Enqueue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs pieces of work one at a time, in order. A failure goes to its own caller and does not hold up the next. */
export function createSerialQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(work: () => Promise<T>) => {
    const done = last.then(work, work);
    last = done;
    return done;
  };
}
