import { finishActivity } from "@/services/done/finishActivity";
import { createDatabase } from "@/services/storage/database";
import { at, completion, dataWith, DAY, MINUTE, NOW } from "@/testing/records";
import { createMapStore } from "@/testing/standIns/mapStore";
import { emptyData } from "../data";
import { upgrade } from "../upgrade";

const oldTimer = { activityId: "run", source: "spin", targetMinutes: 30, bankedMs: 10 * MINUTE };

test("a stored timer without a first start gets one, for good", async () => {
  const store = createMapStore(
    dataWith({ device: { timer: { ...oldTimer, runningSince: "2027-01-04T08:00:00.000Z" } } }),
  );
  const database = createDatabase(store, emptyData("UTC"), () => at(NOW + DAY));
  await database.open();
  expect(store.contents().device.timer.startedAt).toBe("2027-01-04T07:50:00.000Z");
  const { completions } = database.perform(finishActivity, { activityId: "run", minutes: 30 });
  expect(completions[0].completedAt).toBe("2027-01-04T08:20:00.000Z");
});

test("a paused one counts back from now, and today's data is left as it is", () => {
  const upgraded = upgrade(dataWith({ device: { timer: oldTimer } }), NOW);
  expect(upgraded.device.timer.startedAt).toBe("2027-01-04T07:50:00.000Z");
  expect(upgrade(upgraded, NOW + DAY)).toBe(upgraded);
});

test("a stored completion gets the local day of its instant once, and keeps it after travel", async () => {
  const store = createMapStore(
    dataWith({ completions: [completion("run", "2027-01-04T03:00Z", { day: undefined })] }),
  );
  for (const zone of ["America/New_York", "Europe/Berlin"]) {
    setTimeZone(zone);
    await createDatabase(store, emptyData("UTC"), at).open();
    expect(store.contents().completions[0].day).toBe("2027-01-03");
  }
});
