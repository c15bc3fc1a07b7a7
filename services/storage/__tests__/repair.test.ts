import fc from "fast-check";
import fs from "node:fs";
import { DATA_KEYS, emptyData, LIST_KEYS } from "@/services/records/data";
import { makeBackup } from "@/testing/makeBackup.mjs";
import { activity, completion, dataWith, DAY, NOW, plain } from "@/testing/records";
import { createMapStore } from "@/testing/standIns/mapStore";
import { checkData } from "../checkData";
import { INDEX_KEY, PAGE_PREFIX } from "../pagedStore";
import { isRawData, repairRawData } from "../repair";

const rawOf = async (data) => JSON.parse(await createMapStore(data).dump());
const pagesOf = (raw, key) =>
  JSON.parse(raw[INDEX_KEY]).documents[key].pages.map(([page]) => PAGE_PREFIX + page);
const repair = async (raw) => plain(await repairRawData(plain(raw), NOW));

const { schemaVersion, exportedAt, ...records } = makeBackup({ activities: 12, weeks: 6 });
const USED = plain({
  ...emptyData("UTC"),
  ...records,
  activities: [
    ...records.activities,
    activity("Odd", { name: 'a},{"id":"x"}] \\', tags: ["{"], poolIds: [] }),
  ],
  calendarExports: records.blocks.slice(0, 3).map(({ id, planId }) => ({ id, planId, day: "2026-12-01" })),
  device: { poolId: records.pools[0].id },
});

const INDEX_DAMAGE = [
  (text) => text,
  () => undefined,
  (text) => text.slice(0, -200),
  () => ({ unreadable: "" }),
];

/** Each gives the damaged page, and the stretch of the old text that it cost. */
const PAGE_DAMAGE = {
  cutShort: (text, at) => [text.slice(0, at), at, Infinity],
  garbled: (text, at) => [`${text.slice(0, at)}\0"\0${text.slice(at + 3)}`, at, at + 3],
  gone: () => [undefined, 0, Infinity],
  unreadable: () => [{ unreadable: "Row too big" }, 0, Infinity],
  badValue(text, at) {
    const place = Math.max(text.lastIndexOf('"id":"', at) + 6, text.indexOf('":"') + 3);
    return [text.slice(0, place - 1) + text.slice(place).replace(/[^"]*"/, "7"), place, place + 1];
  },
};

test("after any one page or record is damaged, with or without an index, Repair keeps every other record", async () => {
  const sound = await rawOf(USED);
  const pages = DATA_KEYS.flatMap((key) => pagesOf(sound, key));
  const cases = [pages, Object.keys(PAGE_DAMAGE), INDEX_DAMAGE].map((choices) => fc.constantFrom(...choices));
  const property = fc.asyncProperty(...cases, fc.nat(), async (page, damage, damageIndex, place) => {
    const [text, from, to] = PAGE_DAMAGE[damage](sound[page], place % sound[page].length);
    const { data, report } = await repair({
      ...sound,
      [page]: text,
      [INDEX_KEY]: damageIndex(sound[INDEX_KEY]),
    });
    function isHit(record) {
      const json = JSON.stringify(record);
      const start = sound[page].indexOf(json);
      return start >= 0 && start < to && start + json.length > from;
    }
    for (const key of LIST_KEYS) {
      const kept = new Map(data[key].map((record) => [record.id, record]));
      const others = USED[key].filter((record) => !isHit(record));
      expect(others.map(({ id }) => kept.get(id))).toEqual(others);
      for (const { id } of USED[key]) kept.delete(id);
      expect([...kept.values()]).toEqual([]);
    }
    if (!isHit(USED.settings)) expect(data.settings).toEqual(USED.settings);
    if (JSON.parse(sound[page]).some(isHit)) expect(report.join()).toContain("could not be read");
    await checkData(data, DATA_KEYS);
  });
  await fc.assert(property, { seed: 14, numRuns: 100 });
});

test("the report says how much was lost, and from when", async () => {
  const completions = Array.from({ length: 2000 }, (_, at) =>
    completion("run", Date.UTC(2026, 0, 1) + (at * DAY) / 10),
  );
  const raw = await rawOf(
    dataWith({ completions, activities: [activity("Run"), activity("Cook", { weight: 9 })] }),
  );
  const page = pagesOf(raw, "completions")[2];
  const { data, report } = await repair({ ...raw, [page]: raw[page].slice(0, raw[page].length / 3) });
  expect(data.completions).toHaveLength(1833);
  expect(report).toEqual([
    "Kept 1 activity; 1 (Cook) could not be read.",
    "Kept 1,833 completions; about 170 from February 2026 to March 2026 could not be read.",
    "Kept 1 pool.",
  ]);
});

test("a lost plan, pool or category is rebuilt for the records that name it", async () => {
  const { data, report } = await repair(
    await rawOf({ ...USED, plans: [null], pools: [7], categories: [{}] }),
  );
  const weeks = ({ plans }) => plans.map((plan) => `${plan.weekStartDate} ${plan.status} ${plan.id}`).sort();
  expect(weeks(data)).toEqual(weeks(USED));
  expect([data.blocks, data.activities]).toEqual([USED.blocks, USED.activities]);
  expect(report.join(" ")).toMatch(/Rebuilt 6 plans.*now in Recovered pool, Recovered pool 2/);
});

describe("pages left over from an earlier save", () => {
  const renamed = activity("Run", { name: "Jog", updatedAt: "2027-01-01T00:00:00.000Z" });
  const leftOver = { [`${PAGE_PREFIX}old.0`]: JSON.stringify([activity("Run"), activity("Deleted")]) };

  test("bring nothing back while there is an index", async () => {
    const raw = await rawOf(dataWith({ activities: [renamed, null] }));
    expect((await repair({ ...leftOver, ...raw })).data.activities).toEqual([renamed]);
  });

  test("give way to later versions without one, in either order, and the report warns of them", async () => {
    const raw = { ...(await rawOf(dataWith({ activities: [renamed] }))), [INDEX_KEY]: undefined };
    for (const both of [
      { ...leftOver, ...raw },
      { ...raw, ...leftOver },
    ]) {
      const { data, report } = await repair(both);
      expect(data.activities.map(({ name }) => name).sort()).toEqual(["Deleted", "Jog"]);
      expect(report.at(-1)).toContain("may be back as it was");
    }
  });
});

test("a record that fills several values is found without an index", async () => {
  const { id, ...fields } = activity("Run");
  const template = {
    id: "big",
    name: "Big",
    activities: Array(5000).fill(fields),
    createdAt: fields.createdAt,
  };
  const raw = await rawOf(dataWith({ templates: [template] }));
  expect(JSON.parse(raw[INDEX_KEY]).documents.templates.pages[0]).toHaveLength(3);
  const { data } = await repair({ ...raw, [INDEX_KEY]: undefined });
  expect(data.templates.map(({ activities }) => activities.length)).toEqual([5000]);
});

test("a bad setting costs only itself, and lost settings leave analytics off", async () => {
  const settings = { ...dataWith().settings, soundOn: false };
  const raw = await rawOf(dataWith({ settings: { ...settings, wheelWeighting: 3 } }));
  expect((await repair(raw)).data.settings).toEqual(settings);
  expect((await repair({ ...raw, [pagesOf(raw, "settings")[0]]: "[{" })).data.settings.analyticsOn).toBe(
    false,
  );
});

test("what an earlier release stored is brought up to date, and not taken for damage", async () => {
  const released = JSON.parse(fs.readFileSync("testing/files/released/storage-v1.json", "utf8"));
  expect((await repair(released)).report).toEqual([expect.stringMatching(/^Kept [^;]+$/)]);
  const timer = { activityId: "run", source: "spin", targetMinutes: 30, bankedMs: 0 };
  const { data } = await repair(await rawOf(dataWith({ device: { timer } })));
  expect(data.device.timer).toEqual({ ...timer, startedAt: new Date(NOW).toISOString(), day: "2027-01-04" });
});

test("raw data is told from a backup, and is refused if it is newer or holds nothing", async () => {
  expect([await rawOf(USED), USED, null, [], "picker/index"].map(isRawData)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
  const unreadable = { unreadable: "the disk failed" };
  await expect(repair({ [INDEX_KEY]: unreadable, [`${PAGE_PREFIX}a.0`]: unreadable })).rejects.toThrow(
    "nothing of use",
  );
  await expect(repair({ ...(await rawOf(USED)), [INDEX_KEY]: '{"format":2}' })).rejects.toThrow(
    "newer version",
  );
});
