import { NAME_LIMIT } from "@/services/records/fields";
import type { Template } from "@/services/records/template";
import { shorten } from "@/services/text/characters";
import { findNamed } from "@/services/text/matching";
import { isSameValue } from "@/services/utils/equal";
import { appended, notIn } from "@/services/utils/lists";

/** What loading it gives: its pools are chosen then, and its ids and times are not used. */
const contentOf = ({ activities, ruleSet }: Template) => ({
  activities: activities.map(({ poolIds, createdAt, updatedAt, ...fields }) => fields),
  ruleSet: ruleSet && { ...ruleSet, id: undefined },
});

function freeName(name: string, taken: readonly Template[], number = 2): string {
  const suffix = ` (${number})`;
  const numbered = shorten(name, NAME_LIMIT - suffix.length) + suffix;
  return findNamed(taken, numbered) ? freeName(name, taken, number + 1) : numbered;
}

/** Templates of one name become one if they hold the same. If not, the file's gets a number. */
export function mergeTemplates(ours: readonly Template[], theirs: readonly Template[]) {
  const incoming = notIn(theirs, ours);
  const [added, joined, renamed]: [Template[], Template[], Template[]] = [[], [], []];
  for (const template of incoming) {
    const namesake = findNamed(ours, template.name);
    if (!namesake) added.push(template);
    else if (isSameValue(contentOf(namesake), contentOf(template))) joined.push(namesake);
    else renamed.push({ ...template, name: freeName(template.name, [...ours, ...incoming, ...renamed]) });
  }
  return { templates: appended(ours, [...added, ...renamed]), joined, renamed };
}
