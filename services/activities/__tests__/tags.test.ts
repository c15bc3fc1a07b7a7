import { toggleFilterTag } from "@/services/wheel/filter";
import { activity, at, dataWith } from "@/testing/records";
import { saveActivity } from "../saveActivity";
import { addTypedTags } from "../tags";

test("typed tags join those there are, once each and without their hash", () => {
  expect(addTypedTags(["quick"], " #hills, QUICK,, Hills, at home").tags).toEqual([
    "quick",
    "hills",
    "at home",
  ]);
});

test("an eleventh tag is refused", () => {
  expect(addTypedTags(["a"], "b,c,d,e,f,g,h,i,j,k")).toEqual({ error: "there can be at most 10 tags" });
});

test("a hash after a space starts another tag", () => {
  expect(addTypedTags([], "#a #b, C# notes #A, \u200B").tags).toEqual(["a", "b", "C# notes"]);
});

const tagged = dataWith({ activities: [activity("Run", { tags: ["Quick"] })] });
const retagged = (data, name, tags) =>
  saveActivity(data, { id: activity(name).id, fields: activity(name, { tags }) }, at());

test("a tag is spelled as on other activities, and its only user may respell it", () => {
  expect(retagged(tagged, "Read", ["quick"]).activities[1].tags).toEqual(["Quick"]);
  expect(retagged(tagged, "Run", ["quick"]).activities[0].tags).toEqual(["quick"]);
});

test("a tag leaves the wheel's filter with its last use, and does not return", () => {
  const filtered = toggleFilterTag(tagged, "Quick", at());
  expect(retagged(filtered, "Run", ["Quick", "hills"]).device.wheelFilter.tags).toEqual(["Quick"]);
  expect(retagged(retagged(filtered, "Run", []), "Run", ["Quick"]).device.wheelFilter.tags).toEqual([]);
});
