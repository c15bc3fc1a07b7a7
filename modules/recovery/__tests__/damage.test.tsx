import { installApp } from "@/testing/installedApp";
import { openApp, press, sees, seesNo, tap, type, wait } from "@/testing/phone";
import { activity, dataWith, DAY, NOW } from "@/testing/records";

const COPY_MADE_MS = 6000;

test("Repair opens the rest on one press, and its report and the original stay until they are removed", async () => {
  const app = await openApp(
    dataWith({ activities: [activity("Run", { weight: "heavy" }), activity("Read"), activity("Cook")] }),
  );
  const loss = "Kept 2 activities; 1 (Run) could not be read.";
  await press("Repair");
  await wait(COPY_MADE_MS);
  for (const text of ["2 on the wheel", loss]) sees(text);

  await app.restart();
  await tap("tab", "Settings");
  sees(loss);
  await press("Save to a file", "Remove", "Remove the original");
  expect(app.lastShared().text).toContain("heavy");
  seesNo(loss);
  expect([...app.copyStore.texts.values()].join()).not.toContain("heavy");
});

test("when no value can be read, the page says that the raw data is of no use, and a copy can be restored", async () => {
  const app = await openApp(dataWith());
  await wait(COPY_MADE_MS);
  await app.store.save("activities", 7);
  app.store.fault = new Error("the disk failed");
  await app.restart();
  await press("Save the raw data to a file");
  sees(/the file would hold nothing of use/);
  expect(app.files.share).not.toHaveBeenCalled();
  app.store.fault = undefined;
  await press("4 Jan 2027, 08:00, Daily copy, Restore");
  sees("3 on the wheel");
  seesNo(/nothing of use/);
});

test("Settings restores a copy after a question, and can go back; Delete all data takes the copies along", async () => {
  const app = await openApp(dataWith({ activities: [activity("Run")] }));
  await wait(COPY_MADE_MS);
  await press("Done");
  await tap("tab", "Settings");
  await press(/Daily copy/);
  expect(app.stored().completions).toHaveLength(1);
  await press("Restore");
  expect(app.stored().completions).toHaveLength(0);
  await press(/Before a restore/, "Restore");
  expect(app.stored().completions).toHaveLength(1);

  await press("Delete all data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete all data");
  await wait(COPY_MADE_MS);
  expect(await app.copyStore.names()).toEqual([]);
});

test("as shipped, a store that the phone emptied is an offer to restore, and nothing is saved until it is answered", async () => {
  const phone = await installApp({ timeZone: "Europe/Berlin" });
  phone.fileToPick = { name: "backup.json", text: JSON.stringify({ schemaVersion: 1, ...dataWith() }) };
  await tap("tab", "Settings");
  await press("Import JSON", "Replace");
  await wait(COPY_MADE_MS);
  phone.storage.values.clear();

  await phone.restart(NOW + 2 * DAY);
  await wait(COPY_MADE_MS);
  sees("Your data is missing");
  expect(phone.storage.values.size).toBe(0);
  await press("4 Jan 2027, 09:00, Daily copy, Restore");
  sees("3 on the wheel");
  expect((await phone.stored()).activities).toEqual(dataWith().activities);
});
