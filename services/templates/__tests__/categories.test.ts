import { mergeWith } from "@/services/merge/merge";
import { templateSchema } from "@/services/records/template";
import { activity, at, dataWith, plain } from "@/testing/records";
import { loadTemplate, saveTemplate } from "../templates";

const home = { id: "home", name: "Home", color: "#62B3A6" };
const saved = saveTemplate(
  dataWith({ activities: [activity("Cook", { categoryId: "home" })], categories: [home] }),
  { name: "Routine", activityIds: ["cook"] },
  at(),
);
const templates = saved.templates.map((template) => templateSchema.parse(plain(template)));
const emptied = dataWith({ activities: [], templates });
const loaded = (data) => loadTemplate(data, { template: data.templates[0], poolId: "evening" }, at());

test.each([
  ["renamed", { ...home, name: "House" }],
  ["made again", { ...home, id: "again", name: "HOME" }],
])("a category that was %s is used, and not doubled", (_, category) => {
  expect(loaded({ ...emptied, categories: [category] })).toMatchObject({
    categories: [category],
    activities: [{ categoryId: category.id }],
  });
});

test("no category comes back for an activity that is skipped", () => {
  expect(loaded({ ...emptied, activities: [activity("Cook")] }).categories).toEqual([]);
});

test("a merged template still brings its category back", () => {
  const ours = { ...home, id: "ours" };
  const merged = mergeWith(dataWith({ categories: [ours] }), { ...saved, templates });
  expect(loaded({ ...merged, activities: [], categories: [] })).toMatchObject({
    categories: [ours],
    activities: [{ categoryId: "ours" }],
  });
});
