import type { Category } from "@/services/records/activity";
import type { Data } from "@/services/records/data";
import { enforceInvariants } from "@/services/records/invariants";
import { throwIfInvalid, uniqueNameError } from "@/services/records/names";
import { editById, without } from "@/services/utils/lists";

export const NO_CATEGORY = "Uncategorized";

/** Adds a category, or replaces the one with its id. */
export function saveCategory(data: Data, category: Category): Data {
  throwIfInvalid(uniqueNameError("category", data.categories, category.name, category.id));
  const edited = editById(data.categories, category.id, () => ({ ...category }));
  return { ...data, categories: edited === data.categories ? [...edited, category] : edited };
}

export const deleteCategory = (data: Data, categoryId: string): Data =>
  enforceInvariants({ ...data, categories: without(data.categories, ({ id }) => id === categoryId) });
