import { execFileSync } from "node:child_process";
import fs from "node:fs";

const output = execFileSync(
  process.execPath,
  ["scripts/expo.mjs", "config", "--type", "introspect", "--json"],
  { stdio: "pipe" },
);
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;

test("iOS asks for the calendar, with a reason, and nothing else, and backs the data up", () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsUsageDescription: expect.stringContaining("add the week you planned"),
    NSCalendarsFullAccessUsageDescription: expect.stringContaining("add the week you planned"),
  });
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android asks for the calendar and no microphone, storage or overlay, and has room for the data", () => {
  const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const named = (removed) =>
    permissions
      .filter((each) => (each["tools:node"] === "remove") === removed)
      .map((each) => each["android:name"].split(".").at(-1))
      .sort();
  expect(named(false)).toEqual([
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "READ_CALENDAR",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
  expect(named(true)).toEqual([
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test("Android backs the data up too, as Settings says", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("true");
});

test("the reason for calendar access says that events sync with their calendar", () => {
  expect(ios.infoPlist.NSCalendarsFullAccessUsageDescription).toMatch(/sync with the calendar you choose\.$/);
});

test("the splash has its picture", () => {
  const [, { image }] = config.plugins.find(([name]) => name === "expo-splash-screen");
  expect(fs.readFileSync(image).readUInt32BE(16)).toBe(768);
});

test("the icons are 1024 pixels wide", () => {
  const { foregroundImage, backgroundImage } = config.android.adaptiveIcon;
  expect(
    [config.icon, foregroundImage, backgroundImage].map((file) => fs.readFileSync(file).readUInt32BE(16)),
  ).toEqual([1024, 1024, 1024]);
});
