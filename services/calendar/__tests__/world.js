import { wrapCalendar } from "@/services/device/wrapCalendar";
import { placeBlock, verdictsAt } from "@/services/planner/placeBlock";
import { acceptedBlocks } from "@/services/planner/weeks";
import { changeSettings, emptyData } from "@/services/records/data";
import { createDatabase } from "@/services/storage/database";
import { fiveBlockWeek } from "@/testing/plans";
import { at, MINUTE, MONDAY } from "@/testing/records";
import { createCalendarStandIn } from "@/testing/standIns/expoCalendar";
import { createMapStore } from "@/testing/standIns/mapStore";
import { readBusyTimes } from "../busyTimes";
import { createExporter } from "../exporter";
import { outlookOf } from "../outlook";

/** An event's times, from a day of January 2027 and a time in UTC such as "04T18:00". */
export function timesFrom(start, minutes = 30) {
  const from = Date.parse(`2027-01-${start}Z`);
  return {
    startDate: new Date(from).toISOString(),
    endDate: new Date(from + minutes * MINUTE).toISOString(),
  };
}

/** One install of the app, below its screens, on a phone's calendar. */
export async function install(os, data = fiveBlockWeek(), phone = createCalendarStandIn(os)) {
  const store = createMapStore(changeSettings(data, { calendarId: "101" }));
  const context = at();
  await phone.library.requestCalendarPermissionsAsync();

  const world = {
    phone,
    store,
    data: () => world.database.state.getState().data,
    change: (change, input) => world.database.perform(change, input),
    exportWeek: (week = MONDAY) => world.exporter.exportWeek(week),
    /** Moves a block as the Week tab does, unless that is refused. */
    moveBlock({ id: blockId, activityId }, from) {
      const [place, activity] = [
        { blockId, activityId, from },
        world.data().activities.find(({ id }) => id === activityId),
      ];
      if (activity && !verdictsAt(world.data(), place, context)(activity).refusal)
        world.change(placeBlock, place);
    },
    busyTimes: () => readBusyTimes(world.calendar, world.data(), { firstDay: MONDAY, days: 7 }),
    outlook: () =>
      world.exporter.preview(MONDAY, false).then((seen) => outlookOf(world.data(), seen, [], context)),
    async launch() {
      world.database = createDatabase(store, emptyData("UTC"), () => context);
      world.calendar = wrapCalendar(phone.library, os === "ios");
      world.exporter = createExporter(world.calendar, world.database);
      await world.database.open();
    },
    async previewed() {
      const { steps } = await world.exporter.preview(MONDAY, false);
      return steps.reduce((counts, { kind }) => ({ ...counts, [kind]: (counts[kind] ?? 0) + 1 }), {});
    },
    /** Exports, and is killed or fails just before or after one call. Resolves to whether it got that far. */
    async exportUntil(moment, mishap) {
      let left = moment;
      await world.database.flush();
      // A killed app's timers must die with it.
      jest.useFakeTimers();
      await new Promise((resolve) => {
        phone.interfere = () => {
          if (left-- !== 0) return undefined;
          return mishap === "killed"
            ? new Promise(() => resolve())
            : Promise.reject(new Error("the calendar is busy"));
        };
        world.exportWeek().then(resolve, resolve);
      });
      jest.clearAllTimers();
      jest.useRealTimers();
      phone.interfere = () => undefined;
      if (mishap === "killed" && left < 0) await world.launch();
      return left < 0;
    },
    /** The plan's weeks and the calendar without `strangers`, as lines that can be compared. */
    expectMatch({ strangers = [], days = 7 } = {}) {
      const { activities, settings } = world.data();
      const events = phone.all().filter(({ id }) => !strangers.includes(id));
      const desired = acceptedBlocks(world.data(), MONDAY, days).map(({ block, to }) => {
        const activity = activities.find(({ id }) => id === block.activityId);
        const title = activity
          ? `${activity.icon} ${activity.name}`
          : phone.events.get(block.calendarEventId)?.title;
        const availability = block.status === "skipped" ? "free" : "busy";
        return [
          block.calendarEventId,
          settings.calendarId,
          title,
          block.start,
          new Date(to).toISOString(),
          availability,
        ].join();
      });
      const actual = events.map((event) =>
        [event.id, event.calendarId, event.title, event.startDate, event.endDate, event.availability].join(),
      );
      expect(actual.sort()).toEqual(desired.sort());
    },
  };
  await world.launch();
  return world;
}
