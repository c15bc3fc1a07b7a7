import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, tap, the, type } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, dataWith } from "@/testing/records";

async function selectAll(data) {
  const app = await openApp(data);
  await tap("tab", "Activities");
  await press("Select", "All");
  return app;
}

test("eight activities get their two lengths in 15 taps or fewer", async () => {
  const [short, long] = [
    ["Dust", "Mop", "Bins", "Post"],
    ["Cook", "Iron", "Shop", "Weed"],
  ];
  const app = await openApp(dataWith({ activities: [...short, ...long].map((name) => activity(name)) }));
  await press("Edit pools", /^Evening,/);
  const giving = (names, length) => [
    ...names.map((name) => ["checkbox", new RegExp(`^${name}`)]),
    ["button", "Length"],
    ["radio", length],
  ];
  const taps = [
    ["button", "Select"],
    ...giving(short, "10 min"),
    ...giving(long, "45 min"),
    ["button", "Close"],
  ];
  for (const [role, name] of taps) await tap(role, name);
  expect(taps.length).toBeLessThanOrEqual(15);
  expect(app.stored().activities).toMatchObject([
    ...short.map((name) => ({ name, minutes: 10, durationBlocks: 1 })),
    ...long.map((name) => ({ name, minutes: 45, durationBlocks: 2 })),
  ]);
});

test("how often replaces any other kind, a category is set, and each has one Undo", async () => {
  const data = dataWith({
    activities: [activity("Post", { once: true, dueDay: "2027-01-08" }), activity("Bins", { weekdays: [2] })],
    categories: [{ id: "home", name: "Home", color: "#62B3A6" }],
  });
  const app = await selectAll(data);
  await press("How often");
  await tap("radio", "Every few days");
  await press("Save", "All", "Category");
  await tap("radio", "Home");
  const edits = { everyDays: 3, categoryId: "home", updatedAt: expect.any(String) };
  expect(app.stored().activities).toEqual([activity("Post", edits), activity("Bins", edits)]);
  await press("Undo", "Undo");
  expect(app.stored()).toEqual(data);
});

test("tags are added and removed for all or for none, and other tags stay", async () => {
  const full = [..."abcdefghij"];
  const data = dataWith({
    activities: [activity("Run", { tags: ["A", "Quick"] }), activity("Read", { tags: full })],
  });
  const app = await selectAll(data);
  await press("Tags");
  await type("Tags to add", "quick");
  await press("Save");
  sees("For “Read”, there can be at most 10 tags");
  expect(app.stored()).toEqual(data);
  await tap("checkbox", /^a$/i);
  await press("Save");
  expect(app.stored().activities.map(({ tags }) => tags)).toEqual([["Quick"], [...full.slice(1), "Quick"]]);
  await press("Undo");
  expect(app.stored()).toEqual(data);
});

test("many are deleted with their planned blocks, and one Undo brings all back", async () => {
  const data = fiveBlockWeek();
  const app = await selectAll(data);
  await press(/^Continue/, "Delete");
  expect(app.stored()).toMatchObject({ activities: [], blocks: [] });
  await press("Undo");
  expect(app.stored()).toEqual(data);
});

test("a search finds archived activities and marks them, and Select brings them back", async () => {
  const app = await selectAll(dataWith());
  await press(/^Continue/, "Archive");
  await enter("Search activities", "ru");
  expect(the("button", /^Run,.*archived$/)).toBeOnTheScreen();
  await press("Select", "All", /^Continue/, "Bring back");
  expect(app.stored().activities.map(({ archived }) => archived)).toEqual([true, true, false]);
});

test("a tag is one in any case, and its filter goes for good with its last use", async () => {
  await openApp(
    dataWith({
      activities: [
        activity("Run", { tags: ["Quick"] }),
        activity("Read", { tags: ["quick"] }),
        activity("Cook"),
      ],
    }),
  );
  await tap("tab", "Activities");
  await tap("checkbox", /^#quick$/i);
  await press("Select", "All", "Continue with 2 activities", "Delete", "Undo");
  expect(the("checkbox", "#Quick")).not.toBeChecked();
  expect(the("button", /^Cook,/)).toBeOnTheScreen();
});

test("the editor offers the tags in use that fit what is typed", async () => {
  const app = await openApp(
    dataWith({ activities: [activity("Run", { tags: ["Quick", "hills"] }), activity("Cook")] }),
  );
  await tap("tab", "Activities");
  await press(/^Cook,/);
  await type("Tags", "#home #qu");
  expect(screen.queryByRole("button", { name: "Add tag hills" })).toBeNull();
  await press("Add tag Quick", "Save");
  expect(app.stored().activities[1].tags).toEqual(["Quick", "home"]);
});
