import { act, screen } from "@testing-library/react-native";
import { drag, enter, openApp, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { fiveBlockWeek } from "@/testing/plans";
import { activity, completion, dataWith, NOW, pool } from "@/testing/records";

const listed = () =>
  screen.queryAllByLabelText(/^Options for/).map(({ props }) => props.accessibilityLabel.slice(12));

test("a name is enough, and the first activity gets a pool", async () => {
  const app = await openApp();
  await press("Add activities", "Add activity", "Save");
  expect(the("alert", "Name can't be empty")).toBeOnTheScreen();
  await enter("Name", "x".repeat(61));
  sees("Name must be at most 60 characters");
  await enter("Name", "  guitar practice ");
  const { activities, pools } = app.stored();
  expect(pools).toMatchObject([{ name: "My wheel" }]);
  expect(activities).toMatchObject([
    { name: "guitar practice", icon: "🎸", weight: 3, poolIds: [pools[0].id] },
  ]);
  expect(listed()).toEqual(["guitar practice"]);
});

test("the editor saves every field, with a new pool and category", async () => {
  const app = await openApp(dataWith());
  await tap("tab", "Activities");
  await press(/^Run,/, "Change icon");
  await type("Search icons", "hik");
  await tap("radio", "hike");
  await tap("radio", "Sky");
  await press("New pool");
  await enter("Pool name", "Outdoors");
  await press("New category");
  await enter("Category name", "Body");
  await enter("Tags", "a,b,c,d,e,f,g,h,i,j,k");
  sees("There can be at most 10 tags");
  await enter("Tags", "#hills, Hills");
  await type("Tags", "not entered");
  await tap("switch", "Required");
  await press("Increase duration", "Decrease weight", "Increase daily limit", "Increase minimum per week");
  sees("2 blocks · 60 min");
  await press("Save");

  const { activities, pools, categories } = app.stored();
  expect(activities[2]).toMatchObject({
    icon: "🥾",
    color: "#7FA6D1",
    poolIds: ["evening", pools[1].id],
    categoryId: categories[0].id,
    tags: ["hills", "not entered"],
    durationBlocks: 2,
    weight: 2,
    dailyLimit: 1,
    required: true,
    minPerWeek: 2,
  });
  await press(/^Run,/);
  await tap("radio", "None");
  expect(the("radio", "None")).toBeChecked();
  await press("Save");
  expect(app.stored().activities[2]).not.toHaveProperty("categoryId");
});

test("leaving an edited form asks first, by Android's Back too", async () => {
  const app = await openApp(dataWith());
  await tap("tab", "Activities");
  await press("Add activity");
  await type("Name", "Cook");
  await app.pressBack();
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Cook");
  await press("Back", "Discard");
  expect(listed()).toEqual(["Run", "Read", "Guitar"]);
});

test("a swipe deletes, keeping history; Undo restores just that, for 5 seconds", async () => {
  const data = fiveBlockWeek({ activities: [activity("Run")], completions: [completion("run", NOW)] });
  const app = await openApp(data, { now: "2027-01-06T08:00:00Z" });
  await tap("tab", "Activities");
  await drag("swipe Run", { translationX: -60 });
  expect(listed()).toEqual(["Run"]);
  await drag("swipe Run", { translationX: -150 });
  expect(app.stored()).toMatchObject({
    activities: [],
    blocks: data.blocks.slice(0, 2),
    completions: data.completions,
  });

  await tap("tab", "Settings");
  await tap("switch", "Sound");
  await press("Undo");
  expect(app.stored()).toEqual({ ...data, settings: { ...data.settings, soundOn: false } });

  await tap("tab", "Activities");
  await press("Options for Run", "Delete");
  await wait(4800);
  sees("Undo");
  await wait(300);
  seesNo("Undo");
});

test("an activity can be archived, brought back and marked done by hand", async () => {
  const app = await openApp(dataWith());
  await tap("tab", "Activities");
  await drag("swipe Read", { translationX: 150 });
  expect(listed()).toEqual(["Run", "Guitar"]);
  await tap("checkbox", "Archived");
  await press("Options for Read", "Bring back", "Options for Read", "Mark done");
  expect(listed()).toHaveLength(3);
  expect(app.stored().completions).toMatchObject([{ activityId: "read", source: "manual", minutes: 30 }]);
});

test("search ignores case and accents, and chips filter by pool and tag", async () => {
  const activities = [
    activity("Révision", { poolIds: ["study"] }),
    activity("Run", { tags: ["Été"] }),
    activity("Nap", { poolIds: [] }),
  ];
  const app = await openApp(dataWith({ activities, pools: [pool("Evening"), pool("Study", 1)] }));
  await tap("tab", "Activities");
  for (const [query, names] of [
    ["REVI", ["Révision"]],
    ["ete", ["Run"]],
    ["zzz", []],
  ]) {
    await type("Search activities", query);
    expect(listed()).toEqual(names);
  }
  await press("Clear the filters");
  for (const [chip, name] of [
    ["No pool", "Nap"],
    ["#Été", "Run"],
  ]) {
    await tap("checkbox", chip);
    expect(listed()).toEqual([name]);
    await tap("checkbox", chip);
  }
  await tap("checkbox", "Study");
  await press("Add activity");
  await enter("Name", "Maths");
  expect(app.stored().activities[3].poolIds).toEqual(["study"]);
});

test("a category is renamed, recoloured and deleted, leaving its activities", async () => {
  const categories = [{ id: "body", name: "Body", color: "#62B3A6" }];
  const app = await openApp(dataWith({ categories, activities: [activity("Run", { categoryId: "body" })] }));
  await tap("tab", "Activities");
  await press("Categories", /^Body/);
  await tap("radio", "Gold");
  await enter("Category name", "Health");
  expect(app.stored().categories).toEqual([{ id: "body", name: "Health", color: "#EDB53F" }]);
  await press("Delete Health", "Close");
  sees("Uncategorized");
  expect(app.stored().activities).toEqual([activity("Run")]);
});

test("deletes in a row can all be undone, one tap each", async () => {
  const app = await openApp(dataWith());
  await tap("tab", "Activities");
  for (const name of ["Run", "Guitar"]) await drag(`swipe ${name}`, { translationX: -150 });
  await press("Undo");
  await tap("button", "Undo", { inPlace: true });
  sees("Deleted Run");
  await press("Undo");
  expect(app.stored()).toEqual(dataWith());
  seesNo("Undo");
});

test("the editor names a namesake, takes quick taps on a stepper, and no filter hides what it adds", async () => {
  await openApp(dataWith());
  await tap("tab", "Activities");
  await type("Search activities", "gui");
  await press("Add activity", "Increase duration");
  await tap("button", "Increase duration", { inPlace: true });
  sees("3 blocks · 90 min");
  await type("Name", "run ");
  sees("You already have an activity named “Run”.");
  await enter("Name", "Nap");
  expect(listed()).toContain("Nap");
});

test("a row's size may be reported after a search has shortened the list", async () => {
  await openApp(dataWith());
  await tap("tab", "Activities");
  let cell = the("button", "Options for Guitar");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await type("Search activities", "guitar");
  await act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }));
  expect(listed()).toEqual(["Guitar"]);
});
