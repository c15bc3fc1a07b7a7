export const TIME_LIMIT_MS = 15_000;

/** A native call cannot be called off, so it may still take effect. `answer` settles if it ever does. */
export class NoAnswerError extends Error {
  answer: Promise<unknown>;

  constructor(answer: Promise<unknown>) {
    super("the calendar did not answer");
    this.answer = answer;
  }
}

/** The same call, which throws `NoAnswerError` when it takes too long. */
export const withTimeLimit =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  (...args: Args) =>
    new Promise<Result>((resolve, reject) => {
      const answer = call(...args);
      const timer = setTimeout(() => reject(new NoAnswerError(answer)), TIME_LIMIT_MS);
      answer.finally(() => clearTimeout(timer)).then(resolve, reject);
    });

/** For loops that go on after a failure: once the calendar is silent, each further call would wait as long. */
export function throwIfNoAnswer(error: unknown): void {
  if (error instanceof NoAnswerError) throw error;
}
