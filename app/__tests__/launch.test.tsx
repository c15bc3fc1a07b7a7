import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { installApp } from "@/testing/installedApp";
import { enter, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { MINUTE } from "@/testing/records";

const NAMES = ["Guitar", "Läsa 📚", "Run"];

/** Only iOS has a default one. */
const chooseCalendar = () => Platform.OS === "android" && tap("radio", /^Home/);

async function findEverything(winner) {
  expect(screen.getByLabelText(/wheel, 3 activities/)).toBeOnTheScreen();
  await tap("tab", "Activities");
  for (const name of NAMES) sees(name);
  await tap("tab", "Stats");
  expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
  expect(the("button", new RegExp(`^Delete completion: ${winner.name}`))).toBeOnTheScreen();
  await tap("tab", "Week");
  expect(the("button", /Friday 09:00 – 09:30/)).toBeOnTheScreen();
}

test("the app as it ships does the main job, and keeps everything through a backup and restarts", async () => {
  // Monday 07:00 in Tokyo, and still Sunday in UTC.
  const phone = await installApp({ now: "2027-01-03T22:00Z", timeZone: "Asia/Tokyo" });
  expect(phone.isSplashUp).toBe(false);

  await tap("tab", "Activities");
  await press("Type in a few");
  for (const name of NAMES) await enter("Quick add", name);

  await tap("tab", "Spin");
  await press("Pull the lever");
  await wait(4000);
  expect(phone.soundsPlayed).toBeGreaterThan(0);
  seesNo(/Haptics failed/);
  const { activities, spinEvents } = await phone.stored();
  const winner = activities.find(({ id }) => id === spinEvents[0].activityId);
  expect(screen.getByTestId("result-card")).toHaveTextContent(winner.name, { exact: false });

  await press("Start");
  await phone.restart(Date.now() + 20 * MINUTE);
  await press(new RegExp(`^Focus timer: ${winner.name}`), "Done");

  await tap("tab", "Week");
  await press("Set up Auto-Week", "Add window");
  await type("Start", "9");
  await type("End", "9:30");
  await press("Save window", "Generate", "Export to calendar", "Accept and export");
  await chooseCalendar();
  await press("Add to calendar", "Done");
  expect(phone.calendar.all().map(({ startDate }) => startDate)).toEqual(
    [4, 5, 6, 7, 8].map((day) => `2027-01-0${day}T00:00:00.000Z`),
  );

  await phone.restart();
  await findEverything(winner);
  sees("Your calendar is up to date");
  const before = await phone.stored();
  expect(before).toMatchObject({
    activities: NAMES.map((name) => ({ name })),
    completions: [{ activityId: winner.id, minutes: 20 }],
    plans: [{ weekStartDate: "2027-01-04", status: "accepted" }],
    settings: { timezone: "Asia/Tokyo" },
  });

  await tap("tab", "Settings");
  await press("Export JSON", "Delete all data");
  expect(phone.shared).toMatchObject([{ name: "random-task-picker-2027-01-04.json" }]);
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete all data");
  await phone.restart();
  sees("Add activities to spin");

  phone.fileToPick = phone.shared[0];
  await tap("tab", "Settings");
  await press("Import JSON", "Replace");
  sees("Backup imported");

  await phone.restart();
  await findEverything(winner);
  // A backup brings back neither the chosen calendar nor the ledger, yet the events are not made twice.
  const settings = { ...before.settings, calendarId: undefined };
  expect(await phone.stored()).toEqual({ ...before, settings, calendarExports: [] });
  await press("Export to calendar");
  await chooseCalendar();
  await press("Update calendar");
  sees("Your calendar matches the plan");
  expect([phone.calendar.all().length, phone.calendar.writes]).toEqual([5, 5]);
});
