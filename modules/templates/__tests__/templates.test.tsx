import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap } from "@/testing/phone";
import { activity, dataWith, rules } from "@/testing/records";

test("a template holds the chosen activities and the rules, and is renamed and deleted", async () => {
  const app = await openApp(dataWith({ ruleSets: [rules()] }));
  await tap("tab", "Activities");
  await press("Quick load", "Save current as template");
  await tap("checkbox", "Read");
  await press("Continue with 2 activities");
  await enter("Template name", "Routine");
  await press("Options for Routine", "Rename");
  await enter("Template name", "Term");
  const [template] = app.stored().templates;
  expect(template).toMatchObject({
    name: "Term",
    activities: [{ name: "Guitar" }, { name: "Run" }],
    ruleSet: rules(),
  });
  expect(template.activities[0]).not.toHaveProperty("id");
  await press("Options for Term", "Delete template");
  expect(app.stored().templates).toEqual([]);
});

test("loading skips namesakes, which join the pool, and applies rules without dead pools", async () => {
  const activities = [activity("RUN"), activity("Cook", { categoryId: "gone", durationBlocks: 3 })].map(
    ({ id, ...fields }) => fields,
  );
  const ruleSet = rules({ blockMinutes: 15, poolIds: ["gone", "evening"] });
  const templates = [
    { id: "routine", name: "Routine", activities, ruleSet, createdAt: activities[0].createdAt },
  ];
  const app = await openApp(dataWith({ templates, activities: [activity("Run", { archived: true })] }));
  await tap("tab", "Activities");
  await press("Quick load", /^Routine,.*Load$/, "New pool");
  await enter("Pool name", "Term");
  await tap("switch", "Apply its Auto-Week rules");
  sees(/Lengths stay the same/);
  await press("Load");
  for (const text of ["1 added", /^1 skipped/, /^1 archived/]) sees(text);

  const stored = app.stored();
  const poolId = stored.pools[1].id;
  expect(stored.activities).toMatchObject([
    { id: "run", poolIds: ["evening", poolId], durationBlocks: 2 },
    { name: "Cook", poolIds: [poolId], durationBlocks: 3 },
  ]);
  expect(stored.activities[1]).not.toHaveProperty("categoryId");
  expect(stored.ruleSets).toMatchObject([{ blockMinutes: 15, poolIds: ["evening", poolId] }]);
  await press("Undo");
  expect(app.stored()).toMatchObject({ activities: [activity("Run", { archived: true })], ruleSets: [] });
  seesNo("Template loaded");
});

test("loading says that a repeated name was skipped, and brings a deleted category back", async () => {
  const categories = [{ id: "home", name: "Home", color: "#62B3A6" }];
  const activities = ["read", "read-too"].map((id) => activity("Read", { id, categoryId: "home" }));
  const app = await openApp(dataWith({ activities, categories }));
  await tap("tab", "Activities");
  await press("Quick load", "Save current as template", /^Continue/);
  await enter("Template name", "Routine");
  await press("Back", "Select", "All", /^Continue/, "Delete", "Categories", "Delete Home", "Close");
  await press("Quick load", /^Routine,.*Load$/, "Load");
  for (const text of ["1 added", "1 skipped; the template repeats that name", "1 category brought back"])
    sees(text);
  expect(app.stored()).toMatchObject({ categories, activities: [{ name: "Read", categoryId: "home" }] });
});

test("of 200 templates only those near the screen are drawn", async () => {
  const { id, ...fields } = activity("Run");
  const templates = Array.from({ length: 200 }, (_, at) => ({
    id: `routine-${at}`,
    name: `Routine ${at}`,
    activities: [fields],
    createdAt: fields.createdAt,
  }));
  await openApp(dataWith({ templates }));
  await tap("tab", "Activities");
  await press("Quick load");
  expect(screen.getAllByText(/^Routine/).length).toBeLessThan(50);
});
