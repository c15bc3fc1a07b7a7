import fc from "fast-check";
import fs from "node:fs";
import { eraseAll, replaceWith } from "@/services/backup/restore";
import { exportStatus } from "@/services/calendar/desiredEvents";
import { asyncStorageBackend } from "@/services/device/asyncStorageBackend";
import { finishActivity } from "@/services/done/finishActivity";
import { minutesSpent } from "@/services/focus/timer";
import { applyDiff } from "@/services/records/applyDiff";
import { emptyData } from "@/services/records/data";
import { causeOf } from "@/services/text/wording";
import { recordSpin } from "@/services/wheel/spinEvents";
import { makeBackup } from "@/testing/makeBackup.mjs";
import { activity, newId, plain, rules } from "@/testing/records";
import { createAsyncStorage } from "@/testing/standIns/asyncStorage";
import { createDatabase } from "../database";
import { createPagedStore } from "../pagedStore";

const storeOn = (storage) => createPagedStore(asyncStorageBackend(storage), newId);

async function launch(storage) {
  const database = createDatabase(storeOn(storage), emptyData("UTC"), () => ({
    now: 1.8e12,
    random: () => 0,
    newId,
  }));
  await database.open();
  return { ...database, now: () => database.state.getState() };
}

function recordsOf(options) {
  const { schemaVersion, exportedAt, ...records } = makeBackup(options);
  return records;
}

async function storageWith(records) {
  const storage = createAsyncStorage();
  const database = await launch(storage);
  database.perform(replaceWith, records);
  expect(await database.flush()).toBe(true);
  return storage;
}

test("ten years of data save and load where no value over 2 MB can be read, and a Done writes at most 256 KB", async () => {
  const records = recordsOf({ activities: 400, weeks: 520 });
  const storage = await storageWith(records);
  const database = await launch(storage);
  for (const key of Object.keys(records))
    expect(JSON.stringify(database.now().data[key])).toBe(JSON.stringify(records[key]));

  const [{ id: activityId, poolIds }] = records.activities;
  for (let done = 0; done < 300; done++) {
    const id = newId();
    storage.bytesWritten = 0;
    database.perform(recordSpin, { id, activityId, poolId: poolIds[0] });
    database.perform(finishActivity, { activityId, spinId: id });
    await database.flush();
    expect(storage.bytesWritten).toBeLessThanOrEqual(256_000);
  }
  expect((await launch(storage)).now().data.completions).toHaveLength(records.completions.length + 300);
});

// The two names shift the text by one code unit, so a cut falls inside a pair with one of them.
test.each(["Big", "Big!"])(
  "a single record over 2 MB is split without breaking an emoji: %s",
  async (name) => {
    const storage = createAsyncStorage();
    const [store, reopened] = [storeOn(storage), storeOn(storage)];
    const list = [{ name, text: "🎸".repeat(600_000) }];
    await store.open();
    await store.save("list", list);
    await reopened.open();
    expect((await reopened.load("list"))[0].text === list[0].text).toBe(true);
  },
);

const importing = (options) => (data) => replaceWith(data, recordsOf(options));
const released = (name) => JSON.parse(fs.readFileSync(`testing/files/released/${name}`, "utf8"));
const storageFrom = (dump) => createAsyncStorage(Object.entries(released(dump)));
const restart = async (storage) => (await launch(createAsyncStorage(storage.values))).now();

/** Few records on many pages, so that the index is too long for iOS's manifest. */
async function storageWithLongIndex() {
  const poolIds = Array.from({ length: 1100 }, newId);
  const templates = Array.from({ length: 50 }, (_, index) => ({
    id: newId(),
    name: `Template ${index}`,
    activities: [],
    ruleSet: rules({ poolIds }),
    createdAt: "2027-01-04T08:00:00.000Z",
  }));
  const storage = await storageWith({ templates });
  expect(storage.values.get("picker/index").trim().length).toBeGreaterThan(1024);
  return storage;
}

test.each([
  ["the first save", createAsyncStorage, importing({ weeks: 12 })],
  [
    "an import over other data",
    () => storageWith(recordsOf({ weeks: 12 })),
    importing({ weeks: 10, seed: 2 }),
  ],
  ["deleting all data", () => storageWith(recordsOf({ weeks: 12 })), eraseAll],
  ["a save that shrinks a long index", storageWithLongIndex, eraseAll],
  [
    "the first save over an earlier release's data",
    () => storageFrom("storage-v1.json"),
    importing({ weeks: 2 }),
  ],
])("killed at any write of %s, the app finds the old state or the new", async (_, prepare, change) => {
  const original = await prepare();
  const seen = new Set();
  for (let steps = 0, finished = false; !finished; steps++) {
    const storage = createAsyncStorage(original.values);
    const database = await launch(storage);
    storage.stepsLeft = steps;
    const states = [database.now().data, database.perform(change)].map((data) => JSON.stringify(data));
    await database.flush();
    finished = storage.stepsLeft >= 0;

    const { status, data } = await restart(storage);
    expect(status).toBe("ready");
    seen.add(states.indexOf(JSON.stringify(data)));
  }
  expect(seen).toEqual(new Set([0, 1]));
});

test("a save whose old pages cannot be removed still counts, so its Undo is saved too", async () => {
  const storage = await storageWith(recordsOf({ weeks: 2 }));
  const database = await launch(storage);
  jest.spyOn(storage, "multiRemove").mockRejectedValue([new Error("Failed to write manifest file.")]);
  const [before, after] = [database.now().data, database.perform((data) => ({ ...data, completions: [] }))];
  const isSaved = await database.flush();
  database.perform((data) => applyDiff(after, before, data));
  await database.flush();
  expect((await restart(storage)).data.completions).toHaveLength(before.completions.length);
  expect(isSaved).toBe(true);
});

test("deleted data that could not be removed is reported until a retry removes it", async () => {
  const storage = await storageWith(recordsOf({ weeks: 2 }));
  const database = await launch(storage);
  const removal = jest.spyOn(storage, "multiRemove").mockRejectedValue([new Error("database is locked")]);
  database.perform(eraseAll);
  await database.flush();
  expect(causeOf(database.now().saveError)).toBe("database is locked");
  removal.mockRestore();
  await database.flush();
  expect(database.now().saveError).toBeUndefined();
  expect([...storage.values.values()].join()).not.toContain("Guitar");
});

test("writing over damaged data succeeds though its pages cannot be removed at once", async () => {
  const storage = await storageWith(recordsOf({ weeks: 2 }));
  storage.values.delete("picker/index");
  const database = await launch(storage);
  jest.spyOn(storage, "multiRemove").mockRejectedValueOnce([new Error("database is locked")]);
  await database.overwrite(emptyData("UTC"));
  await database.open();
  expect(database.now()).toMatchObject({ status: "ready", saveError: undefined });
  expect([...storage.values.values()].join()).not.toContain("Guitar");
});

test("wherever the disk fills up, tries to save take no room, give one short cause and lose nothing", async () => {
  const original = await storageWith(recordsOf({ activities: 4, weeks: 1 }));
  const before = (await restart(original)).data;
  let failures = 0;
  // The steps are smaller than an index, so in one of them the pages fit and the index does not.
  for (let room = 0; ; room += 1000, failures++) {
    const storage = createAsyncStorage(original.values);
    const database = await launch(storage);
    storage.capacity = storage.size() + room;
    const after = database.perform(importing({ activities: 4, weeks: 2, seed: 2 }));
    await database.flush();
    if (await database.flush()) break;
    expect(storage.size()).toBe(original.size());
    expect(causeOf(database.now().saveError)).toBe("Failed to write value.");
    expect((await restart(storage)).data).toEqual(before);

    storage.capacity = Infinity;
    await database.flush();
    expect((await restart(storage)).data).toEqual(after);
  }
  expect(failures).toBeGreaterThan(10);
});

test("any edits to a list load back as saved, and leave no page behind", () => {
  const edit = fc.record({ at: fc.nat(400), remove: fc.nat(150), add: fc.nat(150) });
  const property = fc.asyncProperty(fc.array(edit, { minLength: 1 }), async (edits) => {
    const storage = createAsyncStorage();
    const [store, reopened] = [storeOn(storage), storeOn(storage)];
    const list = [];
    await store.open();
    for (const { at, remove, add } of edits) {
      list.splice(
        at,
        remove,
        ...Array.from({ length: add }, () => ({ id: newId(), filler: "x".repeat(700) })),
      );
      await store.save("list", [...list]);
    }
    await reopened.open();
    expect(await reopened.load("list")).toEqual(list);
    expect([...storage.values.values()].join().split("filler")).toHaveLength(list.length + 1);
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
});

const anyPage = (values) => [...values.keys()].findLast((key) => values.get(key).includes("completedAt"));

test.each([
  ["a page is cut short", (values) => values.set(anyPage(values), '[{"id":'), /completions is damaged/],
  ["a page is missing", (values) => values.delete(anyPage(values)), /completions is missing/],
  [
    "a record is not valid",
    (values) => values.set(anyPage(values), '[{"id":"a"}]'),
    /completions is damaged/,
  ],
  ["a page cannot be read", (values) => values.set(anyPage(values), "x".repeat(3e6)), /CursorWindow/],
  ["the index is garbled", (values) => values.set("picker/index", "{}"), /index of the data is damaged/],
  [
    "the index lists nothing valid",
    (values) => values.set("picker/index", '{"format":1,"documents":[]}'),
    /index of the data is damaged/,
  ],
  ["a record is null", (values) => values.set(anyPage(values), "[null]"), /completions is damaged/],
  ["the index is missing", (values) => values.delete("picker/index"), /index of the data is missing/],
  ["the format is newer", (values) => values.set("picker/index", '{"format":2}'), /newer version/],
])("when %s, nothing is saved over the data", async (_, damage, cause) => {
  const storage = await storageWith(recordsOf({ weeks: 2 }));
  damage(storage.values);
  const damaged = new Map(storage.values);
  const database = await launch(storage);
  expect(database.now().loadError.message).toMatch(cause);
  expect(() => database.perform(eraseAll)).toThrow("has not been loaded");
  expect(await database.flush()).toBe(false);
  expect(storage.values).toEqual(damaged);
  expect(await storeOn(storage).dump()).toContain("Water the plants");

  await database.startAgain();
  expect((await launch(storage)).now()).toMatchObject({ status: "ready", data: emptyData("UTC") });
});

test("a change made before damage is noticed is not saved", async () => {
  const storage = await storageWith({ activities: [activity("Run", { weight: "heavy", poolIds: [] })] });
  const damaged = new Map(storage.values);
  const database = createDatabase(storeOn(storage), emptyData("UTC"), () => ({}));
  const stop = database.state.subscribe(() => {
    stop();
    database.perform(eraseAll);
  });
  await database.open();
  expect(await database.flush()).toBe(false);
  expect(storage.values).toEqual(damaged);
});

test("deleting all data leaves none of it in storage", async () => {
  const storage = await storageWith(recordsOf({ weeks: 2 }));
  const database = await launch(storage);
  database.perform(eraseAll);
  await database.flush();
  expect([...storage.values.values()].join()).not.toMatch(/"id"|Guitar/);
});

test("a version 1 storage dump opens whole", async () => {
  const { schemaVersion, exportedAt, ...records } = released("backup-v1.json");
  const { status, data } = (await launch(storageFrom("storage-v1.json"))).now();
  expect(status).toBe("ready");
  expect(plain(data)).toMatchObject(records);
  expect(data.device).toMatchObject({
    poolId: "evening",
    timer: { activityId: "read" },
    reminderMinutes: 15,
  });
  expect(data.calendarExports).toHaveLength(records.blocks.filter((block) => block.calendarEventId).length);
});

test("a storage dump of 1.0.1 opens whole, with its timer running and its week exported", async () => {
  const { schemaVersion, exportedAt, ...records } = released("backup-1.0.1.json");
  const { status, data } = (await launch(storageFrom("storage-1.0.1.json"))).now();
  expect(status).toBe("ready");
  expect(data).toMatchObject(records);
  expect(data.device.timer.startedAt).toBe("2027-01-05T19:09:00.000Z");
  expect(minutesSpent(data.device.timer, Date.parse("2027-01-05T19:25:00Z"))).toBe(15);
  expect([data.calendarExports.length, exportStatus(data, "2027-01-04")]).toEqual([8, "current"]);
});

test("a storage dump of 1.1.0 opens whole, with its filter, its timer and its week exported both ways", async () => {
  const { schemaVersion, exportedAt, ...records } = released("backup-1.1.0.json");
  const { status, data } = (await launch(storageFrom("storage-1.1.0.json"))).now();
  expect(status).toBe("ready");
  expect(data).toMatchObject(records);
  const today = { day: "2027-01-04" };
  expect(data.device).toMatchObject({
    wheelFilter: { ...today, minutes: 90 },
    sittingOut: today,
    timer: today,
    lastExportedOn: today.day,
  });
  expect(data.device.sharedFiles.events).toHaveLength(12);
  expect([data.calendarExports.length, exportStatus(data, today.day)]).toEqual([12, "current"]);
});
