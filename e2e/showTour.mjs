import { wheelOf } from "./drive.mjs";

const NAMES = ["Guitar", "Water the plants", "Meditation", "Run", "Answer the oldest letter", "Call home"];

/** Labels in more and less room. */
export async function show(app, stop, { activities }) {
  for (const count of [2, 3, 7, 27]) {
    const name = (at) => (at < NAMES.length ? { name: NAMES.at((at + count) % NAMES.length) } : {});
    await app.load(wheelOf(count, (at) => ({ weight: 3, color: activities[at % 9].color, ...name(at) })));
    await stop(`show-labels-${count}`);
  }
}
