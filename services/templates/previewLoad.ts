import { isCrossedOff } from "@/services/activities/kinds";
import { matchNames } from "@/services/pools/addNames";
import type { Data } from "@/services/records/data";
import type { Template } from "@/services/records/template";
import { findNamed, nameKey } from "@/services/text/matching";
import { byId, groupBy, notIn } from "@/services/utils/lists";

/** What loading a template would add, bring back and skip. */
export function previewLoad(data: Pick<Data, "activities" | "categories">, template: Template) {
  const { fresh, existing } = matchNames(data.activities, template.activities);
  const lost = byId(notIn(template.categories ?? [], data.categories));
  // A category that was made again under the same name stands in for the lost one.
  const added = fresh.map((fields) => {
    const category = lost.get(fields.categoryId ?? "");
    const namesake = category && findNamed(data.categories, category.name);
    return namesake ? { ...fields, categoryId: namesake.id } : fields;
  });
  const byName = groupBy(template.activities, ({ name }) => nameKey(name));
  return {
    added,
    addedCategories: [...lost.values()].filter(({ id }) => added.some(({ categoryId }) => categoryId === id)),
    /** Crossed-off one-offs, which return. */
    restored: existing.filter(isCrossedOff),
    /** The user's own activities, which join the pool in place of the template's. */
    kept: existing.filter((activity) => !isCrossedOff(activity)),
    /** Those whose name comes earlier in the template. */
    repeated: [...byName.values()].flatMap((namesakes) => namesakes.slice(1)),
  };
}

export type LoadPreview = ReturnType<typeof previewLoad>;
