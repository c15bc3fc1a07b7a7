import fc from "fast-check";
import { deleteActivity, updateActivities } from "@/services/activities/editActivities";
import { backupText } from "@/services/backup/format";
import { readBackup } from "@/services/backup/readBackup";
import { replaceWith } from "@/services/backup/restore";
import { setBlockStatus } from "@/services/done/editCompletions";
import { swapBlock } from "@/services/planner/swap";
import { acceptedBlocks } from "@/services/planner/weeks";
import { changeDevice, changeSettings, emptyData } from "@/services/records/data";
import { fiveBlockWeek, planned, plannedAnew } from "@/testing/plans";
import { dataWith, DAY, fileOf, MONDAY, NOW, plain } from "@/testing/records";
import { createCalendarStandIn } from "@/testing/standIns/expoCalendar";
import { exportStatus } from "../desiredEvents";
import { install, timesFrom } from "./world";

const DENTIST = {
  title: "Dentist",
  startDate: "2027-01-07T18:15:00.000Z",
  endDate: "2027-01-07T19:00:00.000Z",
};
const backupOf = (data) => readBackup(fileOf(backupText(data, NOW)));
const renameAll = (world, name) =>
  world.change(updateActivities, { ids: ["guitar", "read", "run"], edits: { name } });

function moveBy(event, days) {
  for (const key of ["startDate", "endDate"])
    event[key] = new Date(Date.parse(event[key]) + days * DAY).toISOString();
}

describe.each(["ios", "android"])("exporting again on %s", (os) => {
  let world, phone;
  beforeEach(async () => {
    world = await install(os);
    ({ phone } = world);
    await world.exportWeek();
    phone.writes = 0;
  });

  test("nothing changed: no write", async () => {
    await world.exportWeek();
    expect([phone.writes, phone.all().length, exportStatus(world.data(), MONDAY)]).toEqual([0, 5, "current"]);
    expect(phone.all().flatMap(({ alarms }) => alarms)).toEqual([]);
  });

  test("Export is tapped twice: no duplicate", async () => {
    const fresh = await install(os);
    await Promise.all([fresh.exportWeek(), fresh.exportWeek()]);
    expect(fresh.phone.writes).toBe(5);
  });

  test("a block swapped, an activity renamed: updated, with the user's alarms, location and notes kept", async () => {
    const [event] = phone.all();
    const own = {
      alarms: [{ relativeOffset: -45, method: "email" }],
      location: "Attic",
      notes: `Bring $& strings\n${event.notes}\nand a pick`,
    };
    Object.assign(event, own);
    world.change(swapBlock, { blockId: world.data().blocks[0].id });
    expect(exportStatus(world.data(), MONDAY)).toBe("behind");
    await world.exportWeek();
    expect(phone.writes).toBe(1);
    renameAll(world, "Practice");
    await world.exportWeek();
    expect(phone.events.get(event.id)).toMatchObject(own);
    world.expectMatch();
  });

  test("a plan regenerated, an activity deleted: old events go, done blocks keep theirs, other weeks are untouched", async () => {
    world.change(planned, "2027-01-11");
    await world.exportWeek("2027-01-11");
    const [doneEvent, , , , , ...nextWeek] = plain(phone.all());
    world.change(setBlockStatus, { id: world.data().blocks[0].id, status: "done" });
    world.change(plannedAnew, MONDAY);
    expect(await world.previewed()).toEqual({ same: 1, new: 5, removed: 4 });
    await world.exportWeek();
    world.change(deleteActivity, acceptedBlocks(world.data(), MONDAY)[4].activityId);
    await world.exportWeek();
    expect(phone.all()).toEqual(expect.arrayContaining([doneEvent, ...nextWeek]));
    world.expectMatch({ strangers: nextWeek.map(({ id }) => id) });
  });

  test("the user deleted 1 of 5: 5 again", async () => {
    phone.events.delete(phone.all()[2].id);
    await world.exportWeek();
    expect(phone.writes).toBe(1);
    world.expectMatch();
  });

  test.each([1, 9, 900])("the user moved one by %i days, where there is no room: put back", async (days) => {
    moveBy(phone.all()[0], days);
    expect(await world.previewed()).toEqual({ changed: 1, same: 4 });
    await world.exporter.removeWeek("2027-01-11");
    await world.exportWeek();
    expect(phone.writes).toBe(1);
    world.expectMatch();
  });

  test("another calendar chosen: all in the new one, with what the user added", async () => {
    phone.all()[0].location = "Attic";
    world.change(changeSettings, { calendarId: "102" });
    await world.exportWeek();
    expect(phone.all()[0].location).toBe("Attic");
    world.expectMatch();
  });

  test("an older backup replaced the data: reconciled, not doubled", async () => {
    world.change(replaceWith, await backupOf(fiveBlockWeek()));
    expect(await world.previewed()).toEqual({ new: 5, removed: 5 });
    await world.exportWeek();
    world.expectMatch();
  });

  test.each(["killed", "failed"])(
    "%s at any point: the next export ends with one event per block",
    async (mishap) => {
      const histories = [
        () => undefined,
        async (each) => each.exportWeek().then(() => each.change(plannedAnew, MONDAY)),
        async (each) => each.exportWeek().then(() => each.change(changeSettings, { calendarId: "102" })),
        async (each) => each.exportWeek().then(() => moveBy(each.phone.all()[0], 900)),
      ];
      for (const history of histories) {
        for (let moment = 0, wasHit = true; wasHit; moment++) {
          const each = await install(os);
          await history(each);
          wasHit = await each.exportUntil(moment, mishap);
          await each.exportWeek();
          each.expectMatch();
        }
      }
    },
  );

  test("a backup restored on another phone, where our id is the dentist's: adopted, and Dentist untouched", async () => {
    const other = createCalendarStandIn(os);
    const dentistId = other.add({ ...DENTIST, id: phone.all()[0].id });
    for (const { id, ...synced } of phone.all()) other.add({ ...synced, id: `${id}00` });
    const restored = await install(os, replaceWith(emptyData("UTC"), await backupOf(world.data())), other);
    await restored.exportWeek();
    expect(other.writes).toBe(0);
    restored.expectMatch({ strangers: [dentistId] });
  });

  test("a backup from the other kind of phone: its ids do no harm", async () => {
    const restored = await install(
      os === "ios" ? "android" : "ios",
      replaceWith(emptyData("UTC"), await backupOf(world.data())),
    );
    await restored.exportWeek();
    restored.expectMatch();
  });

  test("a partner exports to the same calendar: their events are untouched", async () => {
    const mine = plain(phone.all());
    const partner = await install(os, fiveBlockWeek(), phone);
    await partner.exportWeek();
    partner.expectMatch({ strangers: mine.map(({ id }) => id) });
    await partner.exporter.removeAll();
    expect(phone.all()).toEqual(mine);
  });

  test("permission revoked, before or amid an export: the explanation, and nothing forgotten", async () => {
    const eventIds = () => [
      ...world.data().calendarExports.map(({ eventId }) => eventId),
      ...world.data().blocks.map((block) => block.calendarEventId),
    ];
    const before = eventIds();
    renameAll(world, "Practice");
    phone.interfere = () => (phone.granted = phone.writes < 2);
    expect([await world.exportWeek(), await world.exportWeek()]).toEqual([
      { stage: "refused" },
      { stage: "refused" },
    ]);
    expect(eventIds()).toEqual(before);
  });

  test("a skipped block keeps its event, free and noted, until the skip is taken back", async () => {
    const [{ id }] = world.data().blocks;
    const [original] = plain(phone.all());
    world.change(setBlockStatus, { id, status: "skipped" });
    await world.exportWeek();
    expect(phone.all()[0]).toMatchObject({
      id: original.id,
      availability: "free",
      notes: `Skipped. ${original.notes}`,
    });
    world.change(setBlockStatus, { id, status: "planned" });
    await world.exportWeek();
    expect(phone.all()[0]).toMatchObject({ availability: "busy", notes: original.notes });
  });

  test("a change of reminder replaces ours and keeps the user's", async () => {
    phone.all()[0].alarms.push({ relativeOffset: -45 });
    for (const [reminderMinutes, offsets] of [
      [5, [-45, -5]],
      [30, [-45, -30]],
      [undefined, [-45]],
    ]) {
      world.change(changeDevice, { reminderMinutes });
      await world.exportWeek();
      expect(phone.all()[0].alarms.map(({ relativeOffset }) => relativeOffset)).toEqual(offsets);
    }
  });

  test("removing a week leaves the others; removing all reaches years apart and past an import", async () => {
    world.change(planned, "2031-01-06");
    await world.exportWeek("2031-01-06");
    await world.exporter.removeWeek(MONDAY);
    expect([phone.all().length, exportStatus(world.data(), MONDAY)]).toEqual([5, "never"]);
    await world.exportWeek();
    world.change(replaceWith, await backupOf(dataWith()));
    await world.exporter.removeAll();
    expect(phone.all()).toEqual([]);
  });

  test("nothing is written while the app cannot save what it would write", async () => {
    world.store.fault = new Error("disk full");
    world.change(plannedAnew, MONDAY);
    await expect(world.exportWeek()).rejects.toThrow("cannot save its own data");
    expect(phone.writes).toBe(0);
  });

  test("after any plan edits, calendar edits and failures, one good export matches the plan and spares the rest", () => {
    const step = fc.tuple(fc.nat(15), fc.nat(30));
    const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 20 }), async (steps) => {
      const each = await install(os);
      const strangers = [];
      const backups = [await backupOf(each.data())];
      const ourEvent = (n) =>
        each.phone.all().filter(({ id }) => !strangers.some((other) => other.id === id))[n % 5] ?? {
          ...DENTIST,
        };
      const block = (n) => acceptedBlocks(each.data(), MONDAY)[n % 5]?.block;
      /** The copy starts at a minute of its own, and is the user's from the next export on. */
      async function copyOne(n) {
        await each.exportWeek();
        const original = each.phone.events.get(block(n)?.calendarEventId);
        if (!original) return;
        const { id, ...content } = original;
        const copy = {
          ...content,
          location: "Attic",
          ...timesFrom(`0${4 + (n % 6)}T05:${31 + strangers.length}`),
        };
        strangers.push({ ...plain(copy), id: each.phone.add(copy), notes: "" });
        if (n % 2) await each.exportUntil(n, "killed");
        await each.exportWeek();
      }
      const blockId = (n) => block(n)?.id;
      const actions = [
        () => each.exportWeek(),
        (n) => each.exportUntil(n, "killed"),
        (n) => each.exportUntil(n, "failed"),
        () => each.change(planned, MONDAY),
        (n) => each.change(swapBlock, { blockId: blockId(n) }),
        (n) => each.change(setBlockStatus, { id: blockId(n), status: ["done", "skipped", "planned"][n % 3] }),
        (n) => (n % 2 ? renameAll(each, `Name ${n}`) : each.change(deleteActivity, "run")),
        (n) => each.change(changeSettings, { calendarId: n % 2 ? "101" : "102" }),
        (n) => each.phone.events.delete(ourEvent(n).id),
        (n) => moveBy(ourEvent(n), n - 15),
        (n) => moveBy(ourEvent(n), (n - 15) / 32),
        (n) => block(n) && each.moveBlock(block(n), Date.parse(block(n).start) + ((n - 15) * DAY) / 16),
        () => each.exporter.exportWeek(MONDAY, undefined, [0, 1, 2, 3, 4].map(blockId)),
        copyOne,
        (n) =>
          strangers.push(
            plain(
              each.phone.events.get(
                each.phone.add({ ...DENTIST, notes: n % 2 ? "[random-task-picker plan=a block=b]" : "" }),
              ),
            ),
          ),
        async (n) =>
          n % 2
            ? each.change(replaceWith, backups[n % backups.length])
            : backups.push(await backupOf(each.data())),
      ];
      for (const [action, n] of steps) await actions[action](n);

      await each.exportWeek();
      each.expectMatch({ strangers: strangers.map(({ id }) => id) });
      expect(each.phone.all()).toEqual(expect.arrayContaining(strangers));
      each.phone.writes = 0;
      await each.exportWeek();
      expect(each.phone.writes).toBe(0);
    });
    return fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

test("a calendar since hidden on Android gets nothing; choosing another takes the events out of it", async () => {
  const world = await install("android");
  await world.exportWeek();
  world.phone.calendars[0].isVisible = false;
  expect(await world.exportWeek()).toMatchObject({ stage: "choose" });
  expect(world.phone.writes).toBe(5);
  world.change(changeSettings, { calendarId: "102" });
  await world.exportWeek();
  world.expectMatch();
});

test("events keep their instants across a clock change", async () => {
  setTimeZone("America/New_York");
  const data = fiveBlockWeek();
  const availability = [6, 0].map((weekday) => ({ weekday, start: "09:00", end: "09:30" }));
  const world = await install(
    "ios",
    planned({ ...data, ruleSets: [{ ...data.ruleSets[0], availability }] }, "2027-03-08"),
  );
  await world.exportWeek("2027-03-08");
  expect(world.phone.all().map(({ startDate }) => startDate)).toEqual([
    "2027-03-13T14:00:00.000Z",
    "2027-03-14T13:00:00.000Z",
  ]);
});
