import { screen, within } from "@testing-library/react-native";
import { openApp } from "@/testing/phone";
import { activity, dataWith } from "@/testing/records";

const LONG = "Answer the oldest letter in the drawer";
const HIDDEN = { includeHiddenElements: true };
const textsIn = (testID, text) => within(screen.getByTestId(testID, HIDDEN)).queryAllByText(text, HIDDEN);
const wheelOf = (count, nameAt) =>
  dataWith({ activities: Array.from({ length: count }, (_, at) => activity(`${nameAt(at)} ${at}`)) });

test("a crowded wheel shows the names that fit, and no stubs", async () => {
  await openApp(wheelOf(27, (at) => (at < 10 ? "Run" : LONG)));
  expect([textsIn("disc", /^Run/).length, textsIn("disc", /^Answer/).length]).toEqual([10, 0]);
});

test.each([
  ["Run", 1],
  [LONG, 2],
])("the sign gives “%s” %i line(s)", async (name, lines) => {
  await openApp(wheelOf(2, () => name));
  expect(textsIn("marquee", new RegExp(name))[0].props.numberOfLines).toBe(lines);
});
