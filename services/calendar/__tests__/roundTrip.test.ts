import { acceptDraft } from "@/services/planner/accept";
import { removeBlock } from "@/services/planner/editBlocks";
import { generateDraft } from "@/services/planner/generate";
import { around } from "@/services/planner/plannable";
import { swapBlock } from "@/services/planner/swap";
import { acceptedBlocks } from "@/services/planner/weeks";
import { dataWith, MONDAY, plain, rules, windows } from "@/testing/records";
import { setKeepClear } from "../busyTimes";
import { install, timesFrom } from "./world";

const DIARY = [
  { title: "Dentist", ...timesFrom("04T17:30", 60) },
  { title: "Board meeting", calendarId: "102", ...timesFrom("05T18:29", 2) },
  { title: "Lecture", calendarId: "103", availability: "free", ...timesFrom("06T18:30") },
  { title: "Called off", status: "canceled", ...timesFrom("07T18:00", 60) },
  { title: "Parcel", availability: "free", ...timesFrom("08T18:00", 60) },
];

test.each(["ios", "android"])(
  "on %s: plan around events, export, edit on both sides, and export again",
  async (os) => {
    const availability = windows([1, 2, 3, 4, 5], "18:00", "19:00");
    const world = await install(os, dataWith({ ruleSets: [rules({ availability })] }));
    const { phone } = world;
    const blocks = () => acceptedBlocks(world.data(), MONDAY).map(({ block }) => block);
    const starts = () => blocks().map(({ start }) => start.slice(8, 16));
    const eventOf = (block) => phone.events.get(block.calendarEventId);
    async function planAndExport() {
      const { busy } = await world.busyTimes();
      world.change(around(busy, generateDraft), MONDAY);
      world.change(around(busy, acceptDraft));
      await world.exportWeek();
    }
    const strangers = [...DIARY.map(phone.add), phone.addAllDay("Birthday", "2027-01-07")];
    const diary = plain(phone.all());

    world.change(setKeepClear, true);
    await planAndExport();
    expect(starts()).toEqual(["04T18:30", "06T18:00", "07T18:00", "07T18:30", "08T18:00", "08T18:30"]);
    world.expectMatch({ strangers });

    const [movedThere, movedInBoth, copied, deleted, swapped, removed] = blocks();
    Object.assign(eventOf(movedThere), timesFrom("09T10:00"));
    Object.assign(eventOf(movedInBoth), timesFrom("09T12:00"));
    const { id, ...content } = eventOf(copied);
    strangers.push(phone.add({ ...content, ...timesFrom("04T18:30") }));
    phone.events.delete(deleted.calendarEventId);
    world.moveBlock(movedInBoth, Date.parse("2027-01-10T09:00Z"));
    world.change(swapBlock, { blockId: swapped.id });
    world.change(removeBlock, { blockId: removed.id });
    await world.exportWeek();
    expect(starts()).toEqual(["07T18:00", "07T18:30", "08T18:00", "09T10:00", "10T09:00"]);
    world.expectMatch({ strangers });

    // Our own events block nothing, while the copy on Monday is now the user's, and does.
    await planAndExport();
    expect(starts()).toEqual([
      "06T18:00",
      "07T18:00",
      "07T18:30",
      "08T18:00",
      "08T18:30",
      "09T10:00",
      "10T09:00",
    ]);
    world.expectMatch({ strangers });
    expect(phone.all().slice(0, diary.length)).toEqual(diary);
    expect(phone.events.get(strangers.at(-1))).toMatchObject({ ...timesFrom("04T18:30"), notes: "" });
    await world.database.flush();
    for (const { title } of diary) expect(JSON.stringify(world.store.contents())).not.toContain(title);
  },
);
