import fs from "node:fs";
import { openingWeek } from "@/services/planner/weekView";
import { emptyData } from "@/services/records/data";
import { makeBackup } from "@/testing/makeBackup.mjs";
import { fiveBlockWeek, planned } from "@/testing/plans";
import {
  activity,
  completion,
  dataWith,
  fileOf,
  MONDAY,
  newId,
  NOW,
  plain,
  rules,
  windows,
} from "@/testing/records";
import { backupText } from "../format";
import { readBackup } from "../readBackup";
import { replaceWith } from "../restore";

const textOf = (path) => fs.readFileSync(`testing/files/${path}`, "utf8");
const read = (content) => readBackup(fileOf(content), NOW);
const exported = (data) => JSON.parse(backupText(data, NOW));

test.each(fs.readdirSync("testing/files/backups/opens"))(
  "%s gives the records of plain.json",
  async (name) => {
    const { schemaVersion, exportedAt, ...records } = JSON.parse(textOf("backups/opens/plain.json"));
    expect(plain(await read(textOf(`backups/opens/${name}`)))).toEqual({
      ...records,
      completions: records.completions.map((each) => ({ ...each, day: each.completedAt.slice(0, 10) })),
      spinEvents: [],
    });
  },
);

const withActivity = (more) => exported(dataWith({ activities: [activity("Run", more)] }));

test.each([
  "2027-01-04 08:00:00.000Z",
  "2027-01-04T09:00:00+0100",
  "2027-01-04T08:00:00.000000Z",
  "2027-01-04T08:00Z",
  "2027-01-04T13:30+05:30",
  "2027-01-04 08:00:00+00",
  "2027-01-03T23:00-09",
  "2027-01-04 09:00:00 +0100",
  "2027-01-04T08:00:00,000Z",
  "2027-01-04t08:00:00z",
  "20270104T080000Z",
])("the instant %s is read", async (createdAt) => {
  const { activities } = await read(withActivity({ createdAt }));
  expect(activities[0].createdAt).toBe("2027-01-04T08:00:00.000Z");
});

test.each([
  [{ weight: "3" }, 'weight must be a number, not the text "3"'],
  [{ weight: 2.5 }, "weight must be a whole number"],
  [{ weight: null }, "weight is missing"],
  [{ id: 7 }, "id must be text, not the number 7"],
  [{ id: undefined }, "id is missing"],
  [{ required: "true" }, 'required must be true or false, not the text "true"'],
  [{ tags: "quick" }, 'tags must be a list, not the text "quick"'],
  [{ tags: ["quick", " \u00A0"] }, "a tag can't be empty (tags[1])"],
  [{ poolIds: undefined }, "the list of pools is missing (poolIds)"],
  [{ createdAt: "2027-01-04T18:30:00" }, "creation time has no time zone; end it with Z"],
  [{ createdAt: "2027-01-04" }, "creation time must be written like 2027-01-04T18:30:00Z"],
  [{ createdAt: "04/01/2027 18:30" }, "creation time must be written like 2027-01-04T18:30:00Z"],
  [{ createdAt: "2027-01-04T25:00Z" }, "creation time must be a real date and time (createdAt)"],
  [{ createdAt: "0001-01-01T00:00:00Z" }, "creation time must be in the years 1000 to 2999"],
  [{ createdAt: "2999-12-31T23:30-01" }, "creation time must be in the years 1000 to 2999"],
])("an activity with %j is refused for that", (edits, cause) =>
  expect(read(withActivity(edits))).rejects.toThrow(`Activity 'Run': ${cause}`),
);

test("a file in another encoding is refused for that, and one cut inside a character as cut short", async () => {
  const text = JSON.stringify(withActivity({ name: "Révision", icon: "R" }));
  const utf8 = Buffer.from(text);
  expect((await read(utf8)).activities[0].name).toBe("Révision");
  await expect(read(Buffer.from(text, "latin1"))).rejects.toThrow("not text in UTF-8");
  await expect(read(Buffer.from(`\uFEFF${text}`, "utf16le"))).rejects.toThrow("not text in UTF-8");
  await expect(read(utf8.subarray(0, utf8.indexOf("é") + 1))).rejects.toThrow("cut short");
});

test.each(["9999-01-04", "2999-12-30", "0001-01-01"])(
  "a plan for the week of %s is kept, but is neither opened nor planned",
  async (weekStartDate) => {
    const file = exported(fiveBlockWeek());
    const data = replaceWith(
      emptyData("UTC"),
      await read({ ...file, plans: [{ ...file.plans[0], weekStartDate }], blocks: [] }),
    );
    expect([data.plans.length, openingWeek(data.plans, MONDAY, 1)]).toEqual([1, MONDAY]);
    expect(planned(data, weekStartDate)).toBe(data);
  },
);

test.each(["1.0.1", "1.1.0"])(
  "a backup of %s, with an exported week and replaced plans, opens whole",
  async (version) => {
    const text = textOf(`released/backup-${version}.json`);
    const { schemaVersion, exportedAt, settings, ...lists } = JSON.parse(text);
    const backup = await read(text);
    expect(backup.settings).toMatchObject(settings);
    expect(replaceWith(emptyData("UTC"), backup)).toMatchObject(lists);
  },
);

test("a raw-data file is repaired into a backup, without what belongs to its device", async () => {
  const { schemaVersion, exportedAt, completions, ...others } = JSON.parse(
    textOf("released/backup-1.0.1.json"),
  );
  const raw = JSON.parse(textOf("released/storage-1.0.1.json"));
  const page = Object.keys(raw).find((key) => raw[key].includes("completedAt"));
  const { repairReport, ...backup } = await read({ ...raw, [page]: raw[page].slice(0, -20) });
  expect(backup).toMatchObject({ ...others, completions: completions.slice(0, -1) });
  expect(Object.keys(backup).sort()).toEqual([...Object.keys(others), "completions"].sort());
  expect(repairReport.join()).toContain("could not be read");
  await expect(read({ "picker/index": "{" })).rejects.toThrow("nothing of use");
});

const REFUSALS = {
  "completed-on-30-february.json": "Completion 1: completion time must be a real date and time",
  "cut-short.json": "The file is cut short",
  "empty.json": "The file is empty.",
  "made-by-a-newer-version.json": "made by a newer version",
  "not-a-backup-of-this-app.json": "The file is not a backup of this app.",
  "two-activities-share-an-id.json": "Activity 'Read': it shares its id with another activity",
  "weight-of-cook-is-9.json": "Activity 'Cook': weight must be 1 to 5",
  "window-ends-before-it-starts.json": /Rule set 1: the Monday window .* ends before it starts/,
};

test.each(fs.readdirSync("testing/files/backups/refused"))("%s is refused with its cause", async (name) => {
  expect(REFUSALS).toHaveProperty([name]);
  await expect(read(textOf(`backups/refused/${name}`))).rejects.toThrow(REFUSALS[name]);
});

test.each([
  [{ schemaVersion: "1" }, "schemaVersion must be the number 1"],
  [{ pools: undefined }, "The file has no list of pools."],
  [{ activities: [null] }, "Activity 1: it is not a record"],
  [{ plans: [] }, "Block 1: its plan is not in the file"],
  [{ settings: {} }, "Settings: sound is missing (soundOn)"],
])("a file with %j is refused", (edits, message) =>
  expect(read({ ...exported(fiveBlockWeek()), ...edits })).rejects.toThrow(message),
);

test("a backup with a line above it is refused for that line", () =>
  expect(read(`// My backup\n${textOf("backups/opens/plain.json")}`)).rejects.toThrow(
    'starts with "// My backup',
  ));

test("ten heavy years are within the limit", async () => {
  let data = dataWith({
    activities: [1, 2].map((durationBlocks) =>
      activity(`Task ${durationBlocks}`, { id: newId(), durationBlocks }),
    ),
    ruleSets: [rules({ blockMinutes: 15, availability: windows([0, 1, 2, 3, 4, 5, 6], "08:00", "24:00") })],
  });
  for (let accepts = 0; accepts < 12; accepts++) data = planned(data);
  const done = data.blocks.filter(({ planId }) => planId === data.plans.at(-1).id);
  const completions = done.map(({ id, activityId, start }) =>
    completion(activityId, start, { planBlockId: id }),
  );
  const week = fileOf(backupText({ ...data, completions }, NOW));
  expect(done.length).toBeGreaterThan(280);
  expect((await readBackup({ ...week, size: week.size * 522 }, NOW)).completions).toHaveLength(done.length);
});

test("a file over 250 MB is refused unread, and a long one reports progress", async () => {
  const [arrayBuffer, onProgress] = [jest.fn(), jest.fn()];
  await expect(readBackup({ size: 250_000_001, arrayBuffer })).rejects.toThrow("over 250 MB");
  expect(arrayBuffer).not.toHaveBeenCalled();
  await readBackup(fileOf(makeBackup({ weeks: 200 })), NOW, onProgress);
  expect(onProgress).toHaveBeenCalledTimes(2);
});
