import { drag, openApp, press, tap, wait } from "@/testing/phone";
import { dataWith, MINUTE, pool } from "@/testing/records";

const kindsOf = (mock) => [...new Set(mock.mock.calls.flat())];

async function pullAndWatch() {
  await drag("lever", { translationY: 1000 });
  await wait(4000);
}

async function runOutTheTimer(app) {
  await app.restart(Date.now() + 30 * MINUTE - 1000);
  await wait(2000);
}

/** One sitting, in order: what is done, and its sounds and haptics when both are on. */
const STEPS = [
  ["a spin", pullAndWatch, ["ratchet", "tick", "bell"], ["detent", "tick", "success"]],
  ["a button", () => press("Start"), [], ["tap"]],
  ["the timer's end", runOutTheTimer, ["bell"], ["success"]],
  ["Done", () => press(/^Focus timer/, "Done"), ["fanfare"], ["tap", "success"]],
  ["a tab", () => tap("tab", "Activities"), [], ["tap"]],
  ["a swipe", () => drag("swipe Run", { translationX: 150 }), [], ["detent"]],
  ["a round button", () => press("Pools"), [], ["tap"]],
  ["a tile's drag", () => drag("grip Study", { translationX: -150 }), [], ["tick"]],
];

test.each([[[]], [["Sound"]], [["Haptics"]], [["Sound", "Haptics"]]])(
  "with %j switched off, every cue follows the settings, also after a restart",
  async (off) => {
    const app = await openApp(dataWith({ pools: ["Evening", "Study"].map(pool) }));
    const { play, vibrate } = app.feedback;
    await tap("tab", "Settings");
    for (const name of off) await tap("switch", name);
    await tap("tab", "Spin");

    for (const [step, take, sounds, haptics] of STEPS) {
      for (const mock of [play, vibrate]) mock.mockClear();
      await take(app);
      expect({ step, sounds: kindsOf(play), haptics: kindsOf(vibrate) }).toEqual({
        step,
        sounds: off.includes("Sound") ? [] : sounds,
        haptics: off.includes("Haptics") ? [] : haptics,
      });
    }
  },
);
