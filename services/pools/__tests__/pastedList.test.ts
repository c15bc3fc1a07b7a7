import fc from "fast-check";
import { activitySchema } from "@/services/records/activity";
import samples from "@/testing/files/pasted-lists.json";
import { activity, at, dataWith } from "@/testing/records";
import { addNamesToPool } from "../addNames";
import { readPastedList } from "../pastedList";
import { NO_CHOICES, previewPaste } from "../pastePreview";
import { readLine } from "../typedLine";

const context = { today: samples.today, blockMinutes: 30 };
const entriesIn = (text) =>
  readPastedList(text, context).lines.flatMap(({ entry, skipped }) => (skipped ? [] : entry));

describe.each([
  ["as it is", (text) => text],
  ["from Windows", (text) => `\uFEFF${text.replace(/\r?\n/g, "\r\n")}\r\n`],
  ["with old line ends", (text) => text.replace(/\r?\n/g, "\r")],
  ["with stray space", (text) => `\n${text.replace(/\r?\n/g, " \n\n")} `],
])("a list %s", (_, vary) => {
  test.each(samples.cases)("$what", ({ text, activities }) => {
    expect(entriesIn(vary(text))).toEqual(activities);
  });
});

test.each([
  ["- Guitar\r\n\r\n* Read\r• Run\n", ["Guitar", "Read", "Run"]],
  ["1. Guitar\n2) Read\n(3) Run\n4\tCook\na) Swim", ["Guitar", "Read", "Run", "Cook", "Swim"]],
  ["\uFEFF- [ ] Guitar\n- [x] Read\n\t☐ Run\n- \n[ ]", ["Guitar", "Run"]],
  [
    "10 push-ups\n1.5 km run\n3. 20 squats\n-5 kg plan\n*NSYNC",
    ["10 push-ups", "1.5 km run", "20 squats", "-5 kg plan", "*NSYNC"],
  ],
  [
    "a. Guitar\niv. Read\n1.1. Run\n➢ Cook\n→ Swim\no\tNap\n***\n_____\n\u3164",
    ["Guitar", "Read", "Run", "Cook", "Swim", "Nap"],
  ],
  ['"Read\r\na book"\r\n"Watch ""Up"""\r\n"Dune"', ["Read a book", 'Watch "Up"', '"Dune"']],
  ["Garden\n======\nWeed\n\n**Shed**\n- Oil\n- Indoors:\n  - Dust", ["Weed", "Oil", "Dust"]],
  ["Weed\nRake\n---\nDust\nPay the rent ✅", ["Weed", "Rake", "Dust"]],
  ["# Habits\n✔️ Walk\n✔️ Floss", ["Walk", "Floss"]],
  [
    "I. Sweep\nII. Mop\nC. elegans notes\nD. melanogaster",
    ["Sweep", "Mop", "C. elegans notes", "D. melanogaster"],
  ],
  ["1 - 20 squats\n2 - Plank", ["20 squats", "Plank"]],
  ["5 - 10 push-ups\nPlank", ["5 - 10 push-ups", "Plank"]],
  ["TRUE\tDust\nFALSE\tMop\t2027-01-04\n•\tIron", ["Mop", "Iron"]],
  ["Task\tMinutes\nDust\t20\nTotal\t20", ["Dust"]],
  ["Task\tMinutes", []],
  ["Task\nDust\nMop", ["Dust", "Mop"]],
])("the pasted list %j", (text, names) => {
  expect(entriesIn(text).map(({ name }) => name)).toEqual(names);
});

test.each([
  ["Post it 10 min due Fri", { name: "Post it", length: 10, dueDay: "2027-01-15" }],
  [
    "Post it, due by Friday, 1.5h @town",
    { name: "Post it", length: 90, dueDay: "2027-01-15", tags: ["town"] },
  ],
  ["Tax (1 h 15 min, due 3 March)", { name: "Tax", length: 75, dueDay: "2027-03-03" }],
  ["Renew passport by Friday", { name: "Renew passport", dueDay: "2027-01-15" }],
  ["Send it by post 10 min (by Fri)", { name: "Send it by post", length: 10, dueDay: "2027-01-15" }],
  ["Bins due Tuesday", { name: "Bins", dueDay: "2027-01-12" }],
  ["Rent due 25/1/2027", { name: "Rent", dueDay: "2027-01-25" }],
  ["Piano (scales, 10 min)", { name: "Piano (scales)", length: 10 }],
  ["Read for half an hour", { name: "Read", length: 30 }],
  ["Yoga,20min", { name: "Yoga", length: 20 }],
  ["Chapter 3 - 20 min", { name: "Chapter 3", length: 20 }],
  ["Lesen #Bücher", { name: "Lesen", tags: ["Bücher"] }],
])("%s is understood", (line, entry) => {
  expect(readLine(line, context)).toEqual(entry);
});

test.each([
  "10 min",
  "#home",
  "Walk 10-15 min",
  "Walk 10–15 min",
  "Stretch every 2 hours",
  "Meet at 7h30",
  "Rent due 3/4",
  "Rest due to Friday",
  "Baby due May",
  "Stop by tomorrow",
  "Read a book by Friday Black",
  "In bed by 11pm",
  "Buy ~2kg flour~3 eggs",
  "Work out 2*3*4",
  "Edit __init__.py",
  "Learn <b> &amp; tags",
])("%s stays as it is", (name) => {
  expect(readLine(name, context)).toEqual({ name });
});

test("a table's columns may come in any order, and a cell that cannot be read is named", () => {
  const text =
    "| Done | Due | **Chore** | Hours |\n|---|:-:|---|---|\n| | Fri | Mop | 0,5 |\n| x | | Dust | |\n| | 3/4/2027 | Iron | |";
  expect(entriesIn(text)).toEqual([{ name: "Mop", length: 30, dueDay: "2027-01-15" }, { name: "Iron" }]);
  expect(readPastedList(text, context).lines.at(-1).unread).toEqual(["3/4/2027"]);
});

test("500 pasted lines are taken, and 501 are refused", () => {
  expect(entriesIn("Run\n\n".repeat(500))).toHaveLength(500);
  expect(readPastedList("Run\n".repeat(501), context)).toEqual({
    lines: [],
    error: "that is 501 lines; paste at most 500 at a time",
  });
});

const previewOf = (text) =>
  previewPaste(readPastedList(text, context).lines, NO_CHOICES, {
    ...context,
    activities: [],
    poolId: "evening",
  });

test.each(["*a ", "[", "due 1 ", "#a ", "(", ":*"])("a huge line of %j is left out as too long", (piece) => {
  expect(previewOf(`x${piece.repeat(100_000)}x${" ".repeat(100_000)}`).rows[0].heading).toMatch(
    /^1 too long/,
  );
});

test("a crossed-off one-off comes back with the day and length that are typed", () => {
  const data = dataWith({
    activities: [activity("Tax", { once: true, archived: true, dueDay: "2027-01-01" })],
  });
  const names = [readLine("tax 45 min due Fri", context)];
  expect(addNamesToPool(data, { poolId: "evening", names }, at()).activities).toMatchObject([
    { name: "Tax", archived: false, once: true, dueDay: "2027-01-15", durationBlocks: 2, minutes: 45 },
  ]);
});

test("whatever is pasted, the preview shows every line, and adds as many valid activities as it says", () => {
  const piece = fc.constantFrom(
    ..."Run|Task|- |[x] |# |#a|**|~~|:|(|)| | |\n|\n|\t|10 min|9 h|0 min|due |Fri|9999-01-01".split("|"),
  );
  const property = fc.property(fc.array(piece, { maxLength: 30, size: "max" }), (pieces) => {
    const { names, count, rows } = previewOf(pieces.join(""));
    expect(rows.filter((row) => "name" in row)).toHaveLength(
      readPastedList(pieces.join(""), context).lines.length,
    );
    const { activities } = addNamesToPool(dataWith({ activities: [] }), { poolId: "evening", names }, at());
    expect(activities.map((each) => activitySchema.parse(each))).toHaveLength(count);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
