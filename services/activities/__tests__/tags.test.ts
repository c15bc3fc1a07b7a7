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
