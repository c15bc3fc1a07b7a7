import fs from "node:fs";
import { makeBackup } from "@/testing/makeBackup.mjs";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith, fileOf, NOW, plain } from "@/testing/records";
import { backupText } from "../format";
import { readBackup } from "../readBackup";

const textOf = (path) => fs.readFileSync(`testing/files/${path}`, "utf8");
const read = (content) => readBackup(fileOf(content));
const exported = (data) => JSON.parse(backupText(data, NOW));

test.each(fs.readdirSync("testing/files/backups/opens"))(
  "%s gives the records of plain.json",
  async (name) => {
    const { schemaVersion, exportedAt, ...records } = JSON.parse(textOf("backups/opens/plain.json"));
    expect(plain(await read(textOf(`backups/opens/${name}`)))).toEqual({ ...records, spinEvents: [] });
  },
);

test.each(["2027-01-04 08:00:00.000Z", "2027-01-04T09:00:00+0100", "2027-01-04T08:00:00.000000Z"])(
  "the instant %s is read",
  async (createdAt) => {
    const { activities } = await read(exported(dataWith({ activities: [activity("Run", { createdAt })] })));
    expect(activities[0].createdAt).toBe("2027-01-04T08:00:00.000Z");
  },
);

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
  [{ pools: undefined }, "The file has no list of pools."],
  [{ activities: [null] }, "Activity 1: it is not a record"],
  [{ plans: [] }, "Block 1: its plan is not in the file"],
  [{ settings: {} }, "Settings: sound must be true or false"],
])("a file with %j is refused", (edits, message) =>
  expect(read({ ...exported(fiveBlockWeek()), ...edits })).rejects.toThrow(message),
);

test("a file over 50 MB is refused unread, and a long one reports progress", async () => {
  const [text, onProgress] = [jest.fn(), jest.fn()];
  await expect(readBackup({ size: 50_000_001, text })).rejects.toThrow("over 50 MB");
  expect(text).not.toHaveBeenCalled();
  await readBackup(fileOf(makeBackup({ weeks: 200 })), NOW, onProgress);
  expect(onProgress).toHaveBeenCalledTimes(2);
});
