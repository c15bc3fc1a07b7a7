import { timesFrom } from "@/services/calendar/__tests__/world";
import { openApp, press, sees, seesNo, tap, the } from "@/testing/phone";
import { dataWith, rules, windows } from "@/testing/records";

const SWITCH = "Keep clear of my calendar";

async function openRules() {
  const app = await openApp(
    dataWith({ ruleSets: [rules({ availability: windows([1, 2, 3], "18:00", "18:30") })] }),
  );
  await tap("tab", "Week");
  await press("Rules");
  return app;
}

test("the switch asks for permission when turned on, and a refusal is explained and leaves it off", async () => {
  const app = await openRules();
  expect(app.calendar.timesAsked).toBe(0);
  app.calendar.granted = false;
  await tap("switch", SWITCH);
  expect(the("switch", SWITCH)).not.toBeChecked();
  sees(/needs permission to see when you are busy/);
  await press("Open settings");
  expect(app.openSettings).toHaveBeenCalled();

  app.calendar.granted = true;
  await tap("switch", SWITCH);
  expect(the("switch", SWITCH)).toBeChecked();
  seesNo("Calendar access is off");
  app.calendar.granted = false;
  await app.switchTo("active");
  sees("Calendar access is off");
});

test("it takes every calendar, and those left out stay out after a restart", async () => {
  const app = await openRules();
  await tap("switch", SWITCH);
  await press(/^Calendars that count, 3 of 3/);
  await tap("checkbox", /^Work/);
  await press("Done");
  await app.restart();
  await tap("tab", "Week");
  await press("Rules", /^Calendars that count, 2 of 3/);
  expect(the("checkbox", /^Work/)).not.toBeChecked();
});

test("a week is planned around a meeting, whose title is not stored", async () => {
  const app = await openRules();
  app.calendar.add({ title: "Dentist", ...timesFrom("05T18:20") });
  app.calendar.add({ title: "Called off", status: "canceled", ...timesFrom("06T18:00") });
  await tap("switch", SWITCH);
  await press("Generate", "Accept");
  expect(app.stored().blocks.map(({ start }) => start.slice(8, 16))).toEqual(["04T18:00", "06T18:00"]);
  expect(JSON.stringify(app.stored())).not.toContain("Dentist");
});
