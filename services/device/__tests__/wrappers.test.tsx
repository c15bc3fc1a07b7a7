// These run the libraries' own JavaScript, with only the native side replaced.
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { deviceCalendar } from "../calendar";
import { deviceFiles } from "../files";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const calendar = {
    getCalendarPermissionsAsync: async () => ({ granted: false }),
    requestCalendarPermissionsAsync: async () => ({ granted: true }),
    getCalendarsAsync: jest.fn(async () => []),
    getEventsAsync: jest.fn(),
    saveEventAsync: jest.fn(async () => "42"),
  };
  const root = {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    listEvents: jest.fn(),
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    requireNativeModule: (name) =>
      ({ ExpoCalendar: calendar, CalendarNext: root })[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("the calendar reaches the native module, which the package's root would refuse to do", async () => {
  const native = requireNativeModule("ExpoCalendar");
  const content = {
    title: "🎸 Guitar",
    from: 0,
    to: 1_800_000,
    allDay: false,
    free: false,
    notes: "",
    alarms: [],
  };
  expect([
    await deviceCalendar.hasPermission(true),
    await deviceCalendar.calendars(),
    await deviceCalendar.create("1", content),
  ]).toEqual([true, [], "42"]);
  expect(native.getCalendarsAsync).toHaveBeenCalledWith("event");
  expect(native.saveEventAsync.mock.lastCall[0]).toMatchObject({
    calendarId: "1",
    endDate: "1970-01-01T00:30:00.000Z",
    availability: "busy",
  });
});

test("a search goes to the native call that tells a cancelled event", async () => {
  const search =
    Platform.OS === "ios"
      ? requireNativeModule("ExpoCalendar").getEventsAsync
      : requireNativeModule("CalendarNext").listEvents;
  search.mockResolvedValue([
    {
      id: "7",
      startDate: "2027-01-04T09:00:00.000Z",
      endDate: "2027-01-04T10:00:00.000Z",
      status: "canceled",
    },
  ]);
  expect(await deviceCalendar.search("1", 0, 1)).toMatchObject([{ id: "7", cancelled: true }]);
});

const textOf = async (picked) => new TextDecoder().decode(await picked.arrayBuffer());

test("a shared file is written first, can be picked and read, and leaves with the cache", async () => {
  await deviceFiles.share({ name: "backup.json", type: "json", text: '{"icon":"🎸"}' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: "application/json" });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "backup.json" }] });
  const picked = await deviceFiles.pick();
  expect([picked.size, await textOf(picked)]).toEqual([15, '{"icon":"🎸"}']);
  await deviceFiles.clearCache();
  expect(new File(uri).exists).toBe(false);
});

test("a picked file can be read in Expo Go: the copy on iOS, and the document itself on Android", async () => {
  const isIos = Platform.OS === "ios";
  const copy = "file:///host/cache/DocumentPicker/1.json";
  const original = isIos
    ? "file:///iCloud/backup.json"
    : "content://com.android.externalstorage.documents/document/primary%3ADownload%2Fbackup.json";
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => ({
    assets: [{ uri: copyToCacheDirectory ? copy : original, name: "backup.json" }],
  }));
  jest.spyOn(File.prototype, "bytes").mockImplementationOnce(async function () {
    if (this.uri !== (isIos ? copy : original))
      throw new Error("Missing 'READ' permission for accessing the file.");
    return new TextEncoder().encode("{}");
  });
  expect(await textOf(await deviceFiles.pick())).toBe("{}");
});
