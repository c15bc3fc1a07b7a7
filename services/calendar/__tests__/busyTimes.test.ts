import { setKeepClear, toggleIgnoredCalendar } from "../busyTimes";
import { install, timesFrom } from "./world";

const [WORK, READ_ONLY] = ["102", "103"];
const titlesOf = (events) => events.map(({ title }) => title);

async function keepingClear(os) {
  const world = await install(os);
  world.change(setKeepClear, true);
  return world;
}

describe.each(["ios", "android"])("busy times on %s", (os) => {
  test("busy times and clashes go by one rule: not ours, cancelled or all day, and free only where read-only", async () => {
    const world = await keepingClear(os);
    await world.exportWeek();
    for (const event of [
      { title: "Meeting" },
      { title: "Maybe", availability: "tentative" },
      { title: "Partner's", notes: "[random-task-picker plan=a block=b]" },
      { title: "Called off", status: "canceled" },
      { title: "Reminder", availability: "free" },
      { title: "Lesson", availability: "free", calendarId: READ_ONLY },
      { title: "No lesson", status: "canceled", calendarId: READ_ONLY },
    ])
      world.phone.add({ ...timesFrom("05T18:10", 7), ...event });
    world.phone.addAllDay("Birthday", "2027-01-05");

    const [{ busy }, { clashes }] = [await world.busyTimes(), await world.outlook()];
    expect(titlesOf(busy)).toEqual(["Meeting", "Maybe", "Partner's", "Lesson"]);
    expect(busy[0]).toMatchObject({
      from: Date.parse("2027-01-05T18:10Z"),
      to: Date.parse("2027-01-05T18:17Z"),
    });
    expect(clashes.map(({ events }) => titlesOf(events))).toEqual([titlesOf(busy)]);
  });

  test.each(["America/Los_Angeles", "Pacific/Auckland"])(
    "an all-day event is on its own days in %s",
    async (zone) => {
      setTimeZone(zone);
      const { phone, busyTimes } = await keepingClear(os);
      phone.addAllDay("Holiday", "2026-12-19", "2027-01-05");
      for (const day of ["03", "10", "11"]) phone.addAllDay("Birthday", `2027-01-${day}`);
      expect((await busyTimes()).allDay).toEqual([
        { day: "2027-01-04", title: "Holiday" },
        { day: "2027-01-05", title: "Holiday" },
        { day: "2027-01-10", title: "Birthday" },
      ]);
    },
  );

  test("a calendar that is left out neither blocks nor clashes, until the switch is turned on anew", async () => {
    const world = await keepingClear(os);
    world.phone.add({ title: "Meeting", calendarId: WORK, ...timesFrom("05T18:00") });
    world.change(toggleIgnoredCalendar, WORK);
    expect([(await world.busyTimes()).busy, (await world.outlook()).clashes]).toEqual([[], []]);
    world.change(setKeepClear, true);
    expect(titlesOf((await world.busyTimes()).busy)).toEqual(["Meeting"]);
  });

  test("with the switch off, nothing is asked of the calendar", async () => {
    const { phone, busyTimes } = await install(os);
    phone.interfere = jest.fn();
    expect(await busyTimes()).toEqual({ busy: [], allDay: [] });
    expect(phone.interfere).not.toHaveBeenCalled();
  });

  test("revoked permission is told, and not asked for again", async () => {
    const { phone, busyTimes } = await keepingClear(os);
    phone.granted = false;
    expect([(await busyTimes()).error, phone.timesAsked]).toEqual([
      expect.stringMatching(/access is off/),
      1,
    ]);
  });
});

test("an unreadable calendar is named, and the others still count", async () => {
  const { phone, busyTimes } = await keepingClear("android");
  phone.add({ title: "Stand-up", calendarId: WORK, rrule: "FREQ=WEEKLY;", ...timesFrom("05T09:00") });
  phone.add({ title: "Dentist", ...timesFrom("06T09:00") });
  expect(await busyTimes()).toMatchObject({
    busy: [{ title: "Dentist" }],
    error: "“Work” could not be read: an event there may have a faulty repeat rule.",
  });
});

test("Expo Go's search on Android still finds a trip that outlasts the week", async () => {
  const { phone, busyTimes } = await keepingClear("android");
  delete phone.library.listEvents;
  phone.add({ title: "Trip", startDate: "2026-12-20T08:00:00Z", endDate: "2027-01-20T08:00:00Z" });
  expect(titlesOf((await busyTimes()).busy)).toEqual(["Trip"]);
});
