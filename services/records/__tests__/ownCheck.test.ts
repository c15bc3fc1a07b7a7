// Whatever the app takes in, and whatever it makes of that, must pass the check at the next start.
import fc from "fast-check";
import { backupText } from "@/services/backup/format";
import { readBackup } from "@/services/backup/readBackup";
import { replaceWith } from "@/services/backup/restore";
import { install } from "@/services/calendar/__tests__/world";
import { mergeWith } from "@/services/merge/merge";
import { addNamesToPool } from "@/services/pools/addNames";
import { createPool } from "@/services/pools/editPools";
import { inOrder } from "@/services/pools/order";
import { checkData } from "@/services/storage/checkData";
import { fiveBlockWeek, planned } from "@/testing/plans";
import { activity, at, dataWith, fileOf, NOW, plain, pool } from "@/testing/records";
import { activitySchema } from "../activity";
import { DATA_KEYS, emptyData } from "../data";

const backupOf = (data) => readBackup(fileOf(backupText(data, NOW)), NOW);
const imported = async (data) => replaceWith(emptyData("UTC"), await backupOf(data));
const expectToOpen = (data) => expect(checkData(plain(data), DATA_KEYS)).resolves.toBeUndefined();

test("pools that are merged or made after the largest safe sort index", async () => {
  const data = await imported(dataWith({ pools: [pool("Evening", Number.MAX_SAFE_INTEGER)] }));
  const merged = mergeWith(data, await backupOf(dataWith({ pools: [pool("Study")] })));
  const grown = createPool(merged, { id: "chores", name: "Chores" });
  await expectToOpen(grown);
  expect(inOrder((await imported(grown)).pools).map(({ name }) => name)).toEqual([
    "Evening",
    "Study",
    "Chores",
  ]);
});

test.each(["1900-01-01", "2899-12-31"])(
  "the regenerated week of %s, the farthest that imports",
  async (week) => {
    const data = fiveBlockWeek();
    const plans = [{ ...data.plans[0], weekStartDate: week }];
    await expectToOpen(planned(await imported({ ...data, plans, blocks: [] }), week));
  },
);

test("any name or tag that is taken, however much of it is blank", () => {
  const unit = fc.constantFrom(
    " ",
    "\t",
    "\u00A0",
    "\uFEFF",
    "\u200B",
    "\u200D",
    "\u0301",
    "\uD83C",
    "a".repeat(29),
    "🎸",
  );
  const property = fc.asyncProperty(fc.string({ unit, maxLength: 6 }), async (text) => {
    const taken = [{ name: text }, { tags: [text] }, { icon: text }].flatMap(
      (edits) => activitySchema.safeParse(activity("Run", edits)).data ?? [],
    );
    await expectToOpen(dataWith({ activities: taken }));
    await expectToOpen(addNamesToPool(dataWith(), { poolId: "evening", names: [text] }, at()));
  });
  return fc.assert(property, { seed: 1, numRuns: 100 });
});

test("the ledger entry of an event whose marker was lengthened in the calendar", async () => {
  const world = await install("android");
  await world.exportWeek();
  const event = world.phone.events.get(world.data().blocks[0].calendarEventId);
  event.notes = event.notes.replace("block=", `block=${"x".repeat(64)}`);
  const states = [];
  world.database.state.subscribe(({ data }) => states.push(data));
  await world.exportWeek();
  await expectToOpen(states.find(({ calendarExports }) => calendarExports.some(({ id }) => id.length > 64)));
});
