import { seeded } from "../testing/makeBackup.mjs";
import { expect, test } from "./fixtures.mjs";
import { journeys } from "./walk/journeys.mjs";
import { startingData } from "./walk/startingData.mjs";
import { follow, wait } from "./walk/steps.mjs";
import { createWalker } from "./walk/walker.mjs";

const STEPS = Number(process.env.WALK_STEPS ?? 150);
const SEEDS = (process.env.WALK_SEEDS ?? "1,2").split(",").map(Number);
const ZONES = ["Pacific/Auckland", "America/Los_Angeles", "Asia/Kathmandu", "Europe/Berlin"];
const TEXTS = [
  "Piano",
  "study ",
  "",
  "20",
  "09:15",
  "22:00",
  "Tax 1h due Fri #desk",
  "👨‍👩‍👧 قراءة",
  "x".repeat(61),
  "- a\n- b",
  '"<b>;\\',
];
const BLIND_STEPS_BETWEEN_JOURNEYS = 5;
const CATCH_UP_TRIES = 6;
const HOUR = 60;

const UPSETS = [
  (walker) => walker.restart(),
  (walker) => walker.failWrites(true),
  (walker) => walker.failWrites(false),
  (walker) => walker.travelTo(walker.pick(ZONES)),
  wait(17 * HOUR),
];

async function wander(walker) {
  const { random, pick } = walker;
  for (let step = 0; step < BLIND_STEPS_BETWEEN_JOURNEYS; step++)
    await (random() < 0.08 ? pick(UPSETS)(walker) : walker.touch(/^/, { text: pick(TEXTS) }));
  await walker.failWrites(false);
  await wait(random() * 16 * HOUR)(walker);
}

// The walk sets the time zone itself, which Chromium allows only if Playwright has not.
test.use({ timezoneId: "", reducedMotion: "reduce" });

for (const seed of SEEDS) {
  test(`a random walk, seed ${seed}, visits every feature, keeps the data sound, and exports it whole @stand-in`, async ({
    app,
    page,
  }) => {
    test.setTimeout(240_000 + STEPS * 1500);
    const walker = await createWalker(app, seeded(seed));
    const visits = Object.fromEntries(Object.keys(journeys).map((name) => [name, 0]));
    const unvisited = () => Object.keys(visits).filter((name) => visits[name] === 0);
    async function visit(name) {
      if (await follow(walker, journeys[name])) visits[name]++;
      else await walker.restart("/");
    }
    async function startAfresh() {
      await app.load(startingData());
      await walker.fillCalendar();
    }

    await startAfresh();
    // Whole rounds, each with every journey in a new order.
    while (walker.trail.length < STEPS) {
      const round = new Set(Object.keys(journeys));
      while (round.size > 0) {
        const name = walker.pick([...round]);
        round.delete(name);
        await visit(name);
        await wander(walker);
      }
    }
    // A blind touch may have deleted what a journey needs, and a Sunday night has no block to come.
    for (let tries = 0; tries < CATCH_UP_TRIES && unvisited().length > 0; tries++) {
      if (tries > 0) await page.goto("/").then(startAfresh);
      await wait(24 * HOUR)(walker);
      for (const name of unvisited()) await visit(name);
    }
    test.info().annotations.push({ type: "visits", description: JSON.stringify(visits) });
    expect(unvisited()).toEqual([]);

    await page.goto("/");
    const before = await app.exported();
    await app.press("Delete all data");
    await app.field("Type DELETE to confirm").fill("DELETE");
    await app.press("Delete all data");
    await app.load(before);
    expect(await app.exported()).toEqual({
      ...before,
      // An import keeps the device's own calendar and time zone.
      settings: { ...before.settings, calendarId: undefined, timezone: expect.any(String) },
    });
  });
}
