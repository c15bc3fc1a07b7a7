import { start } from "@/app/start";
import { deleteAllData } from "@/services/backup/deleteAllData";
import { createAnalyticsQueue } from "@/services/device/analytics";
import { asyncStorageBackend } from "@/services/device/asyncStorageBackend";
import { emptyData } from "@/services/records/data";
import { activity, completion, dataWith, DAY, newId, NOW, plain } from "@/testing/records";
import { createAsyncStorage } from "@/testing/standIns/asyncStorage";
import { createMapCopyStore } from "@/testing/standIns/mapCopyStore";
import { createPagedStore, INDEX_KEY } from "../pagedStore";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function settled(work) {
  await Promise.allSettled([work, jest.advanceTimersByTimeAsync(100)]);
  return work;
}

const storeOn = ({ storage }) => createPagedStore(asyncStorageBackend(storage), newId);

async function launch(disk) {
  const device = { clock: Date, analytics: createAnalyticsQueue(), files: { clearCache() {} }, newId };
  const app = await settled(start({ ...device, store: storeOn(disk), copyStore: disk.copyStore }));
  return {
    ...app,
    now: () => app.database.state.getState(),
    change: (edits) => app.database.perform((data) => ({ ...data, ...edits })),
    /** The names of the activities in each file of a kind. */
    kept: (kind) =>
      [...disk.copyStore.texts]
        .filter(([name]) => name.startsWith(kind))
        .map(([, text]) =>
          JSON.parse(text)
            .activities.map(({ name }) => name)
            .join(),
        ),
    async useOnDay(day) {
      jest.setSystemTime(NOW + day * DAY);
      const stop = app.safetyCopies.keepFresh();
      await jest.advanceTimersByTimeAsync(6000);
      stop();
    },
  };
}

async function diskWith(data) {
  const disk = { storage: createAsyncStorage(), copyStore: createMapCopyStore() };
  await storeOn(disk).replaceAll(data);
  return disk;
}

const only = (name, more) => ({ activities: [activity(name, more)] });

test("the daily copy is made after the start, at most daily, and never from empty or unsound data", async () => {
  const app = await launch(await diskWith(dataWith(only("Run"))));
  expect(app.kept("daily")).toEqual([]);
  await app.useOnDay(0);
  app.change(only("Read"));
  await app.useOnDay(0.9);
  expect(app.kept("daily")).toEqual(["Run"]);
  await app.useOnDay(1.1);
  expect(app.kept("daily")).toEqual(["Read"]);

  app.change(emptyData("UTC"));
  await app.useOnDay(3);
  await settled(app.safetyCopies.keepBeforeImport());
  app.change(only("Cook", { weight: 9 }));
  await app.useOnDay(5);
  expect(app.kept("")).toEqual(["Read"]);
});

test("a copy that cannot be written is reported, and the earlier one stays", async () => {
  const app = await launch(await diskWith(dataWith(only("Run"))));
  await app.useOnDay(0);
  await settled(app.safetyCopies.keepBeforeImport());
  app.change(only("Read"));
  app.copyStore.beforeWrite = () => Promise.reject(new Error("the disk is full"));
  await expect(settled(app.safetyCopies.keepBeforeImport())).rejects.toThrow("the disk is full");
  await app.useOnDay(2);
  expect(app.notices.state.getState().notice.text).toMatch(/safety copy could not be made: the disk is full/);
  expect(await settled(deleteAllData(app, false))).toMatch(/so your data was kept/);
  expect([app.kept(""), app.now().data.activities]).toEqual([["Run", "Run"], [activity("Read")]]);
});

test("for a week, repaired data replaces no copy", async () => {
  const disk = await diskWith(dataWith());
  const before = await launch(disk);
  await before.useOnDay(0);
  await settled(before.safetyCopies.keepBeforeImport());
  await settled(before.change({ activities: [activity("Read"), activity("Run", { weight: 9 })] }));
  await settled((await launch(disk)).recovery.repair());

  const app = await launch(disk);
  await app.useOnDay(6);
  await settled(app.safetyCopies.keepBeforeImport());
  expect([app.kept("daily"), app.kept("before")]).toEqual([["Guitar,Read,Run"], ["Guitar,Read,Run"]]);
  await app.useOnDay(8);
  expect(app.kept("daily")).toEqual(["Read"]);
});

test.each([
  ["a bad record", () => {}],
  ["no index either", (values) => values.delete(INDEX_KEY)],
])("killed at any write, a repair of %s can be repeated and loses nothing", async (_, damage) => {
  const sound = plain(
    dataWith({ completions: Array.from({ length: 600 }, (_, at) => completion("run", NOW + at)) }),
  );
  const { storage } = await diskWith({
    ...sound,
    activities: [...sound.activities, activity("Bad", { weight: 9 })],
  });
  damage(storage.values);
  const original = await storeOn({ storage }).dump();

  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    const disk = { storage: createAsyncStorage(storage.values), copyStore: createMapCopyStore() };
    const killed = await launch(disk);
    disk.storage.stepsLeft = steps;
    disk.copyStore.beforeWrite = () => disk.storage.stepsLeft-- <= 0 && Promise.reject(new Error("killed"));
    await Promise.allSettled([settled(killed.recovery.repair())]);
    wasKilled = disk.storage.stepsLeft < 0;

    const app = await launch({
      storage: createAsyncStorage(disk.storage.values),
      copyStore: createMapCopyStore(disk.copyStore.texts),
    });
    if (wasKilled && app.now().status === "unreadable") await settled(app.recovery.repair());
    expect(app.now()).toMatchObject({ status: "ready", data: sound });
    expect([...app.copyStore.texts.values()]).toContain(original);
  }
});

test("a damaged copy is refused, and changes nothing", async () => {
  const app = await launch(await diskWith(dataWith()));
  await app.useOnDay(0);
  const [copy] = await app.keptFiles.list();
  const text = app.copyStore.texts.get(copy.name);
  for (const damaged of [text.slice(0, 99), text.replace('"weight":3', '"weight":9'), "{}"]) {
    app.copyStore.texts.set(copy.name, damaged);
    await expect(settled(app.safetyCopies.restore(copy))).rejects.toThrow("is damaged");
  }
  expect(app.now().data).toEqual(dataWith());
});

test("an emptied store beside a copy is offered until the user answers, and the copy outlives a no", async () => {
  const disk = await diskWith(dataWith(only("Run")));
  await (await launch(disk)).useOnDay(0);
  disk.storage.values.clear();
  await (await launch(disk)).useOnDay(2);
  const asked = await launch(disk);
  expect([asked.now().loadError.message, disk.storage.values.size]).toEqual(["the stored data is gone", 0]);
  await settled(asked.database.startAgain());
  const app = await launch(disk);
  expect([app.now().status, app.kept("daily")]).toEqual(["ready", ["Run"]]);
});

test("Delete all data leaves no copy, even one that was being written", async () => {
  const disk = await diskWith(dataWith());
  const app = await launch(disk);
  let finishWrite;
  const writing = new Promise((resolve) => (finishWrite = resolve));
  disk.copyStore.beforeWrite = () => writing;
  await app.useOnDay(0);
  const deleting = deleteAllData(app, false);
  await app.useOnDay(2);
  finishWrite();
  await settled(deleting);
  expect(disk.copyStore.texts.size).toBe(0);
  expect((await launch(disk)).now()).toMatchObject({ status: "ready", data: emptyData("UTC") });
});
