import { setBlockStatus } from "@/services/done/editCompletions";
import { planned } from "@/testing/plans";
import { MONDAY } from "@/testing/records";
import { exportStatus } from "../desiredEvents";
import { install, timesFrom } from "./world";

const NEXT_MONDAY = "2027-01-11";

describe.each(["ios", "android"])("an event moved in the calendar on %s", (os) => {
  let world, phone, monday, tuesday;
  const moveEvent = (block, start) =>
    Object.assign(phone.events.get(block.calendarEventId), timesFrom(start));
  const stored = (block) => world.data().blocks.find(({ id }) => id === block.id);
  const startOf = (block) => stored(block).start.slice(8, 16);

  beforeEach(async () => {
    world = await install(os);
    ({ phone } = world);
    await world.exportWeek();
    [monday, tuesday] = world.data().blocks;
    phone.writes = 0;
  });

  test("takes its block along, to the minute, on export and not before", async () => {
    moveEvent(monday, "09T10:05");
    expect((await world.outlook()).offers).toMatchObject([
      { id: monday.id, brokenRule: "runs outside your windows" },
    ]);
    expect(startOf(monday)).toBe("04T18:00");
    await world.exportWeek();
    expect([startOf(monday), stored(monday).pinned, phone.writes]).toEqual(["09T10:05", true, 0]);
    expect(exportStatus(world.data(), MONDAY)).toBe("current");
    world.expectMatch();
  });

  test("is noticed after an export by version 1.0 too", async () => {
    world.change((data) => ({
      ...data,
      calendarExports: data.calendarExports.map(({ starts, ...entry }) => entry),
    }));
    moveEvent(monday, "04T20:00");
    await world.previewed();
    await world.exportWeek();
    expect(startOf(monday)).toBe("04T20:00");
  });

  test("is put back if the user declines", async () => {
    moveEvent(monday, "04T20:00");
    await world.exporter.exportWeek(MONDAY, undefined, [monday.id]);
    expect(startOf(monday)).toBe("04T18:00");
    world.expectMatch();
  });

  test.each([
    ["was moved too", "04T07:00", () => world.moveBlock(monday, Date.parse("2027-01-04T07:00Z"))],
    ["is done", "04T18:00", () => world.change(setBlockStatus, { id: monday.id, status: "done" })],
  ])("gives way to a block that %s", async (_, start, edit) => {
    moveEvent(monday, "04T20:00");
    edit();
    expect((await world.outlook()).offers).toEqual([]);
    await world.exportWeek();
    expect(startOf(monday)).toBe(start);
    world.expectMatch();
  });

  test("can trade places with another", async () => {
    moveEvent(monday, "05T18:00");
    moveEvent(tuesday, "04T18:00");
    await world.exportWeek();
    expect([startOf(monday), startOf(tuesday), phone.writes]).toEqual(["05T18:00", "04T18:00", 0]);
  });

  test("cannot take the place of one that has to stay", async () => {
    moveEvent(monday, "05T18:00");
    moveEvent(tuesday, "06T18:15");
    expect((await world.outlook()).offers.map(({ refusal }) => refusal)).toEqual(
      Array(2).fill("would overlap another block"),
    );
    await world.exportWeek();
    expect([startOf(monday), startOf(tuesday)]).toEqual(["04T18:00", "05T18:00"]);
    world.expectMatch();
  });

  test.each([
    ["the event", () => moveEvent(monday, "12T07:00")],
    ["its block", () => world.moveBlock(monday, Date.parse("2027-01-12T07:00Z"))],
  ])("stays the one event when %s goes to next week", async (_, move) => {
    world.change(planned, NEXT_MONDAY);
    move();
    await world.exportWeek();
    expect(phone.events.get(monday.calendarEventId)).toMatchObject(timesFrom("12T07:00"));
    expect([startOf(monday), exportStatus(world.data(), MONDAY)]).toEqual(["12T07:00", "current"]);
    await world.exportWeek(NEXT_MONDAY);
    world.expectMatch({ days: 14 });
  });
});
