import { enter, openApp, press, seesNo, tap, the, type } from "@/testing/phone";
import { dataWith, pool } from "@/testing/records";

const data = dataWith({ pools: [pool("Evening"), pool("Study", 1)] });

test("renaming and reordering a pool can be undone", async () => {
  const app = await openApp(data);
  await press("Edit pools", "Options for Study", "Rename", "Save");
  seesNo("Undo");
  await press("Options for Study", "Move earlier", "Options for Study", "Rename");
  await enter("Pool name", "Work");
  expect(app.stored().pools[1]).toMatchObject({ name: "Work", sortIndex: 0 });
  await press("Undo", "Undo");
  expect(app.stored()).toEqual(data);
});

test("Back from a pool and from Pools leads to the tab that opened them", async () => {
  const app = await openApp(data);
  await press("Edit pools", /^Evening,/, "Back", "Back", "Edit pools");
  await app.pressBack();
  await tap("radio", /^Study/);
  await press("Add activities", "Back");
  expect(the("button", "Edit pools")).toBeOnTheScreen();
  await tap("tab", "Activities");
  await press("Pools", "Back");
  expect(the("button", "Quick load")).toBeOnTheScreen();
});

test("Spin this pool returns to the wheel below without a question, and keeps a name just typed", async () => {
  const app = await openApp(data);
  await press("Edit pools", /^Evening,/);
  await type("Quick add", "Nap");
  await press("Spin this pool");
  expect(the("button", "Pull the lever")).toBeOnTheScreen();
  expect(app.stored().activities.at(-1).name).toBe("Nap");
});
