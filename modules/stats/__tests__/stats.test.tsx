import { screen } from "@testing-library/react-native";
import { openApp, press, sees, tap, the } from "@/testing/phone";
import { activity, completion, dataWith, DAY, NOW, pool, rules } from "@/testing/records";

const history = () =>
  screen
    .queryAllByLabelText(/^Delete completion/)
    .map(({ props }) => props.accessibilityLabel.match(/: (.*?),/)[1])
    .sort();

async function openStats(more) {
  const app = await openApp(
    dataWith({
      pools: [pool("Evening"), pool("Study", 1)],
      categories: [{ id: "body", name: "Body", color: "#62B3A6" }],
      activities: [activity("Run", { categoryId: "body" }), activity("Read", { poolIds: ["study"] })],
      completions: [
        completion("gone", NOW - 90 * DAY),
        completion("read", NOW - DAY, { source: "manual" }),
        completion("run", NOW),
      ],
      ...more,
    }),
  );
  await tap("tab", "Stats");
  return app;
}

test("the period sets the charts and the history", async () => {
  await openStats();
  expect(screen.getByLabelText("Monday 4 January: 1")).toBeOnTheScreen();
  for (const text of ["30 min · 100%", "1 time · 30 min"]) sees(text);
  await tap("radio", "Month");
  expect(history()).toEqual(["Read", "Run"]);
  await tap("radio", "All");
  sees("Completions per week");
  expect(history()).toEqual(["Deleted activity", "Read", "Run"]);
});

test("the week starts on the day of the rules", async () => {
  await openStats({ ruleSets: [rules({ weekStart: 0 })] });
  expect(history()).toEqual(["Read", "Run"]);
});

test.each([
  ["Pool", "Study", "Read"],
  ["Category", "Body", "Run"],
  ["Source", "Manual", "Read"],
])("the history filters by %s", async (kind, choice, name) => {
  await openStats();
  await tap("radio", "All");
  await press(`${kind} filter: Any`);
  await tap("radio", choice);
  expect(history()).toEqual([name]);
});

test("deleting a completion recomputes the streaks, and can be undone", async () => {
  await openStats();
  await press(/^Delete completion: Run/);
  expect(screen.getByLabelText("Best streak: 1 day")).toBeOnTheScreen();
  await press("Undo");
  expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
});

test("a bin that was pressed is not handed, with its focus, to another completion", async () => {
  await openStats({ completions: Array.from({ length: 60 }, (_, at) => completion("run", NOW - at * DAY)) });
  await tap("radio", "All");
  const name = /^Delete completion: Run, 4 Jan 2027/;
  const bin = the("button", name);
  await press(name);
  expect(screen.getAllByLabelText(/^Delete completion/).includes(bin)).toBe(false);
});

test("a double tap on a bin spares the row that slides under it", async () => {
  await openStats();
  await tap("radio", "Month");
  await press(/^Delete completion: Run/);
  await tap("button", /^Delete completion: Read/, { inPlace: true });
  expect(history()).toEqual(["Read"]);
});
