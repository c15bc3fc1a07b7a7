import { changeSettings } from "@/services/records/data";
import { plannedAnew } from "@/testing/plans";
import { MONDAY } from "@/testing/records";
import { setKeepClear } from "../busyTimes";
import { exportStatus } from "../desiredEvents";
import { TIME_LIMIT_MS } from "../timeLimit";
import { install } from "./world";

afterEach(() => jest.useRealTimers());

/** Starts the work, and lets the time limit pass once. */
async function pastTheLimit(work) {
  jest.useFakeTimers();
  const result = work().catch((error) => ({ error }));
  await jest.advanceTimersByTimeAsync(TIME_LIMIT_MS);
  jest.useRealTimers();
  return result;
}

/** Exports while one call hangs. Resolves to what the user was told, and a function that lets the call go on. */
async function exportHanging(world, hangs) {
  let resume;
  world.phone.interfere = (...call) =>
    !resume && hangs(...call) && new Promise((resolve) => (resume = resolve));
  const result = await pastTheLimit(world.exportWeek);
  world.phone.interfere = () => undefined;
  async function answer() {
    resume();
    await new Promise(setImmediate);
  }
  const { error } = result.outcomes?.find((outcome) => outcome.error) ?? result;
  return { message: error?.message, answer: resume && answer };
}

describe.each(["ios", "android"])("a calendar that does not answer on %s", (os) => {
  const histories = [
    () => undefined,
    (world) => world.exportWeek().then(() => world.change(plannedAnew, MONDAY)),
    (world) => world.exportWeek().then(() => world.change(changeSettings, { calendarId: "102" })),
  ];

  test.each(["before", "amid", "after"])(
    "any call ends with a message, and an answer %s the retry doubles nothing",
    async (when) => {
      for (const history of histories) {
        for (let moment = 0; ; moment++) {
          const world = await install(os);
          await history(world);
          let left = moment;
          const { message, answer } = await exportHanging(world, () => left-- === 0);
          if (!answer) break;
          expect(message).toBe("the calendar did not answer");
          if (when === "before") await answer();
          if (when === "amid") world.phone.interfere = (name) => /^(create|delete)/.test(name) && answer();
          await world.exportWeek();
          await answer();
          world.phone.interfere = () => undefined;
          await world.previewed();
          world.expectMatch();
        }
      }
    },
  );

  test("once it is silent, no more writes are tried", async () => {
    const world = await install(os);
    world.phone.interfere = (name) => name === "createEventAsync" && new Promise(() => undefined);
    const { outcomes } = await pastTheLimit(world.exportWeek);
    expect(outcomes.map(({ error }) => error.message)).toEqual(Array(5).fill("the calendar did not answer"));
  });

  test("a late update that undoes a newer one leaves the week out of date, and is not taken for the user's move", async () => {
    const world = await install(os);
    await world.exportWeek();
    const [block] = world.data().blocks;
    world.moveBlock(block, Date.parse("2027-01-04T20:00Z"));
    const { answer } = await exportHanging(world, (name) => name === "updateEventAsync");
    world.moveBlock(block, Date.parse("2027-01-04T21:00Z"));
    await world.exportWeek();
    await answer();
    expect([exportStatus(world.data(), MONDAY), (await world.outlook()).offers]).toEqual(["behind", []]);
  });

  test("busy times say so", async () => {
    const world = await install(os);
    world.change(setKeepClear, true);
    world.phone.interfere = (name) => /Events/.test(name) && new Promise(() => undefined);
    expect((await pastTheLimit(world.busyTimes)).error).toBe(
      "Your calendar could not be read: the calendar did not answer.",
    );
  });

  test("the user may take their time over the permission prompt, which holds up no other job", async () => {
    const { phone, exporter } = await install(os);
    let allow;
    phone.granted = false;
    phone.library.requestCalendarPermissionsAsync = () => new Promise((resolve) => (allow = resolve));
    jest.useFakeTimers();
    const preview = exporter.preview(MONDAY, true);
    await jest.advanceTimersByTimeAsync(10 * TIME_LIMIT_MS);
    expect(await exporter.listCalendars(false)).toEqual({ stage: "refused" });
    allow({ granted: (phone.granted = true) });
    expect(await preview).toMatchObject({ stage: "preview" });
  });
});
