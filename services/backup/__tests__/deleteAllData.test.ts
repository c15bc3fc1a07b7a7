import { install } from "@/services/calendar/__tests__/world";
import { createAnalyticsQueue } from "@/services/device/analytics";
import { createNotices } from "@/services/utils/notices";
import { deleteAllData } from "../deleteAllData";

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function exportedApp() {
  const world = await install("ios");
  await world.exportWeek();
  return {
    ...world,
    files: { clearCache: jest.fn() },
    safetyCopies: { eraseBefore: async (erase) => erase() },
    recovery: { dismissReport() {} },
    notices: createNotices(),
    analytics: createAnalyticsQueue(),
  };
}

test.each([
  [true, 0],
  [false, 5],
])("deleting all data, with the events: %s, leaves %i events", async (withEvents, left) => {
  const app = await exportedApp();
  expect(await deleteAllData(app, withEvents)).toBeUndefined();
  expect([app.store.contents().activities, app.phone.all().length]).toEqual([[], left]);
  expect(app.files.clearCache).toHaveBeenCalled();
});

test("while its events cannot be removed, the data is kept", async () => {
  const app = await exportedApp();
  app.phone.granted = false;
  expect(await deleteAllData(app, true)).toMatch("calendar access is off");
  expect(app.store.contents().activities).toHaveLength(3);
});
