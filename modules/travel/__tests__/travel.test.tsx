import { installApp } from "@/testing/installedApp";
import { press, sees, seesNo, tap, wait } from "@/testing/phone";
import { MINUTE } from "@/testing/records";

const WARNING = "New time zone";

/** It is Sunday evening in Berlin, and Monday in Tokyo. */
async function openIn(timeZone) {
  const phone = await installApp({ now: "2027-01-03T20:00Z", timeZone });
  await wait(500);
  return phone;
}

async function fly(phone, timeZone) {
  await phone.switchTo("background");
  phone.timeZone = timeZone;
  await phone.switchTo("active");
  await wait(500);
}

test("where Date stays behind after a flight, one tap restarts the app in the new zone", async () => {
  const phone = await openIn("Europe/Berlin");
  await tap("tab", "Week");
  await fly(phone, "Asia/Tokyo");
  sees("28 Dec – 3 Jan");
  sees(WARNING);
  await press("Restart");
  expect(phone.reload).toHaveBeenCalledTimes(1);

  await phone.restart();
  await wait(500);
  seesNo(WARNING);
  await tap("tab", "Week");
  sees("4 – 10 Jan");
});

test("only a zone whose clocks differ from Date's is mentioned", async () => {
  const phone = await openIn("Europe/Berlin");
  await fly(phone, "Europe/Paris");
  seesNo(WARNING);
  expect((await phone.stored()).settings.timezone).toBe("Europe/Paris");

  // The same time today, but no summer time.
  await fly(phone, "Africa/Lagos");
  sees(WARNING);
  await fly(phone, "Europe/Berlin");
  seesNo(WARNING);

  // Hermes can catch up by itself, and then be left behind on the way home.
  setTimeZone("Asia/Tokyo");
  await fly(phone, "Asia/Tokyo");
  seesNo(WARNING);
  await fly(phone, "Europe/Berlin");
  sees(WARNING);
});

test("a change with the app open is noticed, and no restart loses what is not saved yet", async () => {
  const phone = await openIn("Europe/Berlin");
  phone.timeZone = "Asia/Tokyo";
  await wait(MINUTE);
  await wait(500);

  await tap("tab", "Settings");
  let fail;
  jest.spyOn(phone.storage, "multiSet").mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await tap("switch", /^Sound/);
  await press("Restart");
  fail(new Error("the disk is full"));
  await wait();
  expect(phone.reload).not.toHaveBeenCalled();
  seesNo(WARNING);

  phone.storage.multiSet.mockRestore();
  await press("Retry", "Restart");
  expect(phone.reload).toHaveBeenCalledTimes(1);
  expect((await phone.stored()).settings.soundOn).toBe(false);
});
