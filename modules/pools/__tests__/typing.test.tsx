import { enter, openApp, press, sees, seesNo, tap, type } from "@/testing/phone";
import { dataWith, pool } from "@/testing/records";

const twoPools = () => dataWith({ pools: [pool("Evening"), pool("Study", 1)] });
const membershipsOf = (app) => app.stored().activities.map(({ poolIds }) => poolIds.join());
const addedTo = (app) => app.stored().activities.slice(3);

test("a pasted list is previewed, added, and taken back by one undo", async () => {
  const app = await openApp(twoPools());
  await press("Edit pools", /^Study,/, "Paste a list");
  await type("One activity a line", `- 10 push-ups\r\n- READ\r\n- ${"x".repeat(61)}\r\n- 10 Push-ups`);
  for (const text of ["1 new", "1 existing, joining this pool", /^1 too long/]) sees(text);
  await press("Close", "Keep editing", "Add 2 activities");
  expect(membershipsOf(app)).toEqual(["evening", "evening,study", "evening", "study"]);
  await press("Undo");
  expect(app.stored()).toEqual(twoPools());
});

test("quick add shows what it understood, keeps a line as typed, and offers a separate namesake", async () => {
  const app = await openApp(twoPools());
  await press("Edit pools", /^Study,/);
  await type("Quick add", "Essay");
  seesNo("Keep as typed");
  await type("Quick add", "Essay 10 min due tomorrow #desk");
  for (const text of ["10 min", /^Once, by/, "#desk"]) sees(text);
  await press("Add to pool");
  await type("Quick add", "Watch 60 Minutes");
  await press("Keep as typed", "Add to pool");
  await type("Quick add", "Read 45 min");
  sees(/“Read” is in Evening too/);
  await press("Add a separate one");
  expect(addedTo(app)).toMatchObject([
    { name: "Essay", minutes: 10, once: true, tags: ["desk"] },
    { name: "Watch 60 Minutes", durationBlocks: 1 },
    { name: "Read", minutes: 45, poolIds: ["study"] },
  ]);
  sees("due tomorrow");
  await enter("Quick add", "read");
  sees("“Read” is in this pool already");
});

test("a list in the one-line field opens the preview, where lines are put back, kept and made one-offs", async () => {
  const app = await openApp(twoPools());
  await press("Edit pools", /^Study,/);
  await type("Quick add", "- [x] Maths\n- [ ] Watch 60 Minutes\n- [ ] Essay 10 min");
  await press("Put back: Maths", "Keep as typed: Watch");
  await tap("switch", "Make them all one-offs");
  await press("Add 3 activities");
  expect(addedTo(app)).toMatchObject([
    { name: "Maths", once: true },
    { name: "Watch 60 Minutes", once: true },
    { name: "Essay", once: true, minutes: 10 },
  ]);
});
