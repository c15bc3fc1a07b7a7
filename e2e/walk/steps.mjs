// The steps that journeys are made of. A step resolves to false where the walk's state does not allow it.

const LOOKS_BEFORE_GIVING_UP = 12;
const DEEPEST_STACK = 8;

/** Screens load, and saves land, a moment after a touch. */
async function soon(walker, attempt) {
  for (let looks = 0; looks < LOOKS_BEFORE_GIVING_UP; looks++) {
    if (await attempt()) return true;
    await walker.look();
  }
  return false;
}

export const tap = (name, options) => (walker) => {
  // One roll however many looks it takes, or a slow machine would walk another way.
  const roll = walker.random();
  return soon(walker, () => walker.touch(name, { ...options, roll }));
};

export const type = (name, text, options) => tap(name, { text, ...options });

export const inSheet = (name) => tap(name, { within: '[role="dialog"]' });

/** Touches these in turn, for as long as they are there. */
export const ifThere =
  (...names) =>
  async (walker) => {
    for (const name of names) if (!(await walker.touch(name))) return;
  };

export const sees = (text) => (walker) =>
  soon(walker, async () => (await walker.app.page.getByText(text).filter({ visible: true }).count()) > 0);

export const wait = (minutes) => (walker) => walker.moveClockTo(walker.now + minutes * 60_000);

async function backOut(walker) {
  for (let depth = 0; depth < DEEPEST_STACK; depth++) {
    if (!(await walker.touch("Discard")) && !(await walker.touch(/^(Close|Cancel|Back|Retry)$/))) return;
  }
}

/** Leaves whatever is open, for a tab's first screen. */
export const tab = (name) => async (walker) => {
  await backOut(walker);
  if (!(await tap(name, { within: '[role="tablist"]' })(walker))) return false;
  await backOut(walker);
};

/** True if the journey got to its end and had its effect; then what it promises is checked. */
export async function follow(walker, { steps, effect = () => true, promise }) {
  let before;
  for (const [at, step] of steps.entries()) {
    // Lets the save of the step before land.
    if (at === steps.length - 1) await walker.look();
    before = walker.data;
    if ((await (typeof step === "function" ? step : tap(step))(walker)) === false) return false;
  }
  if (!(await soon(walker, () => effect(before, walker.data)))) return false;
  await promise?.(effect(before, walker.data), { before, after: walker.data, walker });
  return true;
}
