import fc from "fast-check";
import { backupText } from "@/services/backup/format";
import { readBackup } from "@/services/backup/readBackup";
import { replaceWith } from "@/services/backup/restore";
import { changeSettings, emptyData } from "@/services/records/data";
import { fiveBlockWeek, planned, plannedAnew } from "@/testing/plans";
import { dataWith, fileOf, MONDAY, NOW } from "@/testing/records";
import { createCalendarStandIn } from "@/testing/standIns/expoCalendar";
import { exportStatus } from "../desiredEvents";
import { install } from "./world";

const [HOME, WORK, HOLIDAYS] = ["101", "102", "103"];
const backupOf = (data) => readBackup(fileOf(backupText(data, NOW)));
const eventOn = (day) => ({ title: "Stand-up", startDate: `${day}T09:00:00Z`, endDate: `${day}T09:15:00Z` });
const unparsable = (calendarId, day = "2027-01-06") => ({
  ...eventOn(day),
  calendarId,
  rrule: "FREQ=YEARLY;",
});
const titlesOf = (unread) => unread.map(({ title }) => title);

let world, phone;
const status = () => exportStatus(world.data(), MONDAY);

/** Android moves an event by making it anew, under another id. */
function moveTo(calendarId, { id, ...event }) {
  phone.events.delete(id);
  phone.add({ ...event, calendarId });
}

async function exportOnce() {
  world = await install("android");
  ({ phone } = world);
  await world.exportWeek();
  phone.writes = 0;
}
beforeEach(exportOnce);

test("another calendar that cannot be read is named, and the export goes on", async () => {
  const strangers = [phone.add(unparsable(WORK)), phone.add(unparsable(HOLIDAYS))];
  world.change(planned, MONDAY);
  const { unread, unseen } = await world.exportWeek();
  expect([titlesOf(unread), unseen, status()]).toEqual([["Work", "Holidays"], [], "current"]);
  world.expectMatch({ strangers });
});

test("a target that cannot be read gets nothing; choosing another takes the events out of it", async () => {
  const strangers = [phone.add(unparsable(HOME))];
  world.change(planned, MONDAY);
  expect(await world.exportWeek()).toMatchObject({
    stage: "unreadable",
    target: { title: "Home", cause: "an event there may have a faulty repeat rule" },
  });
  expect(phone.writes).toBe(0);
  world.change(changeSettings, { calendarId: WORK });
  await world.exportWeek();
  world.expectMatch({ strangers });
});

test("a bad rule months away in the target matters only while one of our events is missing", async () => {
  phone.add(unparsable(HOME, "2027-08-01"));
  world.change(plannedAnew, MONDAY);
  await world.previewed();
  expect(await world.exportWeek()).toMatchObject({ stage: "summary", unread: [] });
  phone.events.delete(phone.all().at(-1).id);
  expect([(await world.exportWeek()).stage, status()]).toEqual(["unreadable", "behind"]);
});

test("a week that may have a double is not up to date, and the double goes once it can be seen", async () => {
  moveTo(WORK, phone.all()[0]);
  const blocker = phone.add(unparsable(WORK));
  await world.exportWeek();
  expect([await world.previewed(), status()]).toEqual([{ same: 5 }, "behind"]);
  phone.events.delete(blocker);
  await world.exportWeek();
  expect(status()).toBe("current");
  world.expectMatch();
});

test.each(["removeWeek", "removeAll"])(
  "%s remembers what it could not see, even past an import",
  async (job) => {
    moveTo(WORK, phone.all()[0]);
    const blocker = phone.add(unparsable(WORK));
    await world.exporter[job](MONDAY);
    world.change(replaceWith, await backupOf(dataWith()));
    expect((await world.exporter[job](MONDAY)).unseen).toHaveLength(1);
    expect([phone.all().length, status()]).toEqual([2, "behind"]);
    phone.events.delete(blocker);
    await world.exporter[job](MONDAY);
    expect([phone.all(), status()]).toEqual([[], "never"]);
  },
);

test("an event deleted beside an unreadable read-only calendar is simply put back", async () => {
  phone.events.delete(phone.all()[0].id);
  phone.add(unparsable(HOLIDAYS));
  expect([(await world.exportWeek()).unseen, status()]).toEqual([[], "current"]);
});

test("on another phone, where our id is an unreadable event's, the synced events are adopted", async () => {
  const other = createCalendarStandIn("android");
  const strangers = [other.add({ ...unparsable(WORK), id: phone.all()[0].id })];
  for (const { id, ...synced } of phone.all()) other.add({ ...synced, id: `${id}00` });
  const restored = await install(
    "android",
    replaceWith(emptyData("UTC"), await backupOf(world.data())),
    other,
  );
  expect([(await restored.exportWeek()).unseen, other.writes]).toEqual([[], 0]);
  restored.expectMatch({ strangers });
});

test.each(["exportWeek", "removeWeek"])(
  "permission revoked amid the search of %s is told as such",
  async (job) => {
    phone.interfere = (name) => (phone.granted &&= name !== "listEvents");
    expect(await world.exporter[job](MONDAY)).toEqual({ stage: "refused" });
  },
);

test("the year-wide search leaves read-only calendars out", async () => {
  for (let count = 0; count < 100; count++) phone.add({ ...eventOn("2027-06-01"), calendarId: HOLIDAYS });
  phone.events.delete(phone.all()[0].id);
  phone.eventsRead = 0;
  expect(await world.previewed()).toEqual({ new: 1, same: 4 });
  expect(phone.eventsRead).toBe(2 * 4);
});

test("whatever is done while calendars cannot be read, no event of ours is forgotten", () => {
  const steps = fc.array(fc.tuple(fc.nat(8), fc.nat(9)), { minLength: 6, maxLength: 20 });
  const property = fc.asyncProperty(steps, async (history) => {
    await exportOnce();
    const either = (n) => (n % 2 ? HOME : WORK);
    const ours = () => phone.all().filter(({ rrule }) => !rrule);
    const enforceInvariants = () => phone.all().forEach(({ id, rrule }) => rrule && phone.events.delete(id));
    const actions = [
      async () => {
        const { stage } = await world.exportWeek();
        if (stage === "summary" && status() === "current") expect(ours()).toHaveLength(5);
      },
      async () => {
        const { unseen } = await world.exporter.removeWeek(MONDAY);
        if (unseen.length === 0) expect(ours()).toEqual([]);
      },
      () => world.exporter.preview(MONDAY, false),
      (n) => phone.add(unparsable(either(n))),
      (n) => ours().length > 0 && moveTo(either(n), ours()[n % ours().length]),
      (n) => world.change(changeSettings, { calendarId: either(n) }),
      () => world.change(planned, MONDAY),
      async () => world.change(replaceWith, await backupOf(fiveBlockWeek())),
      enforceInvariants,
    ];
    for (const [action, n] of history) await actions[action](n);
    enforceInvariants();
    await world.exportWeek();
    world.expectMatch();
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
});
