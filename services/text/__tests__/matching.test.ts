import { enforceInvariants } from "@/services/records/invariants";
import { uniqueNameError } from "@/services/records/names";
import { dataWith, pool } from "@/testing/records";
import { nameKey } from "../matching";

test.each(["Study\u200B", "\u2060Stu\u00ADdy", "Stu\u200Ddy\u200C", "Study \u200B "])(
  "%j is no new name",
  (name) => {
    expect(uniqueNameError("pool", [pool("Study")], name)).toBe("there is already a pool named “Study”");
  },
);

test.each([
  ["👩\u200D🍳", "👩🍳"],
  ["🏳\uFE0F\u200D🌈", "🏳\uFE0F🌈"],
  ["🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}", "🏴"],
  ["نامه\u200Cای", "نامهای"],
])("%s and %s look different, and stay so", (first, second) => {
  expect(nameKey(first)).not.toBe(nameKey(second));
});

test("stored pools that differ by a zero-width space stay apart", () => {
  const pools = [pool("Evening"), pool("Evening\u200B", 1)];
  expect(enforceInvariants(dataWith({ pools })).pools).toEqual(pools);
});
