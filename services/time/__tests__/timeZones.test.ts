import fc from "fast-check";
import { matchesZone, readOffsets, zoneKey } from "../timeZones";

function offsetsIn(zone, when) {
  setTimeZone(zone);
  return readOffsets(new Date(when).getTime());
}

test("a Date that follows the phone matches its zone, anywhere and on any day", () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const dates = fc.date({ min: new Date("2020-01-01"), max: new Date("2037-01-01"), noInvalidDate: true });
  const property = fc.property(zones, dates, (zone, when) => matchesZone(offsetsIn(zone, when), zone));
  fc.assert(property, { seed: 5, numRuns: 200 });
});

test.each([
  ["Europe/Berlin", "Europe/Paris", "2027-03-28", true],
  ["Asia/Calcutta", "Asia/Kolkata", "2027-01-04", true],
  ["Asia/Kolkata", "Asia/Kathmandu", "2027-01-04", false],
  ["Pacific/Honolulu", "Pacific/Kiritimati", "2027-01-04", false],
  ["America/Phoenix", "America/Denver", "2027-01-04", false],
  ["America/Phoenix", "America/Los_Angeles", "2027-07-04", false],
  ["Europe/Athens", "Africa/Cairo", "2027-04-10", false],
  ["Europe/Berlin", "GMT+05:30", "2027-01-04", false],
])("a Date left in %s matches %s on %s: %s", (home, away, day, matches) => {
  expect(matchesZone(offsetsIn(home, day), away)).toBe(matches);
});

test("summer time is no change of zone", () => {
  const berlin = zoneKey(offsetsIn("Europe/Berlin", "2027-03-27"));
  expect(zoneKey(offsetsIn("Europe/Berlin", "2027-03-29"))).toBe(berlin);
  expect(zoneKey(offsetsIn("Africa/Lagos", "2027-03-27"))).not.toBe(berlin);
});
