import { changeSettings } from "@/services/records/data";
import { plannedAnew } from "@/testing/plans";
import { MONDAY, plain } from "@/testing/records";
import { install, timesFrom } from "./world";

describe.each(["ios", "android"])("a copy of one of our events on %s", (os) => {
  async function copiedTo(start) {
    const world = await install(os);
    await world.exportWeek();
    const [{ title, notes }] = world.phone.all();
    const own = {
      location: "Attic",
      alarms: [{ relativeOffset: -45, method: "email" }],
      notes: `Encore\n${notes}`,
    };
    const id = world.phone.add({ title, ...own, ...timesFrom(start) });
    const released = { ...plain(world.phone.events.get(id)), notes: "Encore" };
    return { world, released };
  }

  const histories = {
    "nothing else changed": () => undefined,
    "its block is gone": (world) => world.change(plannedAnew, MONDAY),
    "the week moves to another calendar": (world) => world.change(changeSettings, { calendarId: "102" }),
    "its block and the original are gone"(world) {
      world.phone.events.delete(world.phone.all()[0].id);
      world.change(plannedAnew, MONDAY);
    },
  };

  test.each(Object.entries(histories))(
    "on another day stays and loses the marker, when %s, whichever call fails",
    async (_, history) => {
      for (let moment = 0, wasHit = true; wasHit; moment++) {
        const { world, released } = await copiedTo("09T18:00");
        history(world);
        wasHit = await world.exportUntil(moment, "failed");
        await world.exportWeek();
        expect(world.phone.events.get(released.id)).toEqual(released);
        world.expectMatch({ strangers: [released.id] });
      }
    },
  );

  test("outlives the removal of the week", async () => {
    const { world, released } = await copiedTo("09T18:00");
    await world.exporter.removeWeek(MONDAY);
    expect(world.phone.all()).toEqual([released]);
  });

  test.each([
    ["the time last written", "04T18:00"],
    ["the block's time", "04T20:00"],
  ])("at %s is a double, and is deleted", async (_, start) => {
    const { world } = await copiedTo(start);
    world.moveBlock(world.data().blocks[0], Date.parse("2027-01-04T20:00Z"));
    expect(await world.previewed()).toEqual({ changed: 1, removed: 1, same: 4 });
    await world.exportWeek();
    world.expectMatch();
  });
});
