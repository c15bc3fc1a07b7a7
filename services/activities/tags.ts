import { activityFieldsSchema } from "@/services/records/activity";
import { nameKey } from "@/services/text/matching";

/** Adds typed tags, which commas may separate, to those there are; or says why not. */
export function addTypedTags(
  existing: readonly string[],
  typed: string,
): { tags?: string[]; error?: string } {
  const all = [...existing];
  for (const part of typed.split(",")) {
    const tag = part.replace(/^\s*#/, "").trim();
    if (tag && !all.some((other) => nameKey(other) === nameKey(tag))) all.push(tag);
  }
  const { data: tags, error } = activityFieldsSchema.shape.tags.safeParse(all);
  return { tags, error: error?.issues[0]?.message };
}
